export const auth = {
  welcome: {
    tagline: 'Keep writing by hand.\nSee what your pages say back.',
    sampleEntry:
      'Sat 9 Jan\nWalked to the river before anyone was up. I keep saying I have no time, and then an hour like that turns up.',
    emailLabel: 'Your e-mail',
    emailPlaceholder: 'writer@example.com',
    emailInvalid: 'Enter an e-mail address, like writer@example.com.',
    submit: 'Send me a sign-in link',
    footnote: 'No password. Your journal is stored encrypted, with a key that only you hold.',
  },
  inbox: {
    title: 'Check your inbox',
    message: 'We sent a sign-in link to %{email}.',
    changeAddress: 'Use another address',
  },
  link: {
    signingIn: 'Signing you in',
    failedTitle: 'That link did not work',
    requestNew: 'Get a new link',
  },
};
