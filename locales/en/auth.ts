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
  signOut: {
    row: 'Sign out',
    title: 'Sign out of this phone?',
    message:
      'Your journal and its key are removed from this phone. To open it again you will need your 24-word recovery phrase.',
    unsentPages: {
      one: '1 page has not been sent yet. If you sign out now, it is lost.',
      other: '%{count} pages have not been sent yet. If you sign out now, they are lost.',
    },
    unsentChanges:
      'Your latest changes have not been sent yet. If you sign out now, they are lost.',
    showPhrase: 'Check my phrase first',
    confirm: 'Sign out',
    confirmWithLoss: 'Sign out anyway',
  },
  signOutOthers: {
    row: 'Sign out other phones',
    title: 'Sign out your other phones?',
    message:
      'Each is signed out the next time it connects, and needs a new link from your e-mail to get back in. This phone stays signed in.',
    confirm: 'Sign them out',
    done: 'Only this phone is signed in',
  },
  accountDeleted: {
    title: 'Your account is deleted',
    message:
      'Your pages, mirrors and key are gone from this phone, and from our server within 24 hours.',
    subscription:
      'Deleting an account does not cancel a subscription. If you have one, cancel it in the App Store or Google Play.',
  },
};
