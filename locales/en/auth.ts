export const auth = {
  otherAddress: {
    button: 'Use another address',
    title: 'Use another address?',
    message:
      'You are signed in as %{email}. Signing out deletes nothing, and a new link brings you back here.',
  },
  welcome: {
    tagline: 'Keep writing by hand.\nSee what your pages say back.',
    sampleEntry:
      'Sat 9 Jan\nWalked to the river before anyone was up. I keep saying I have no time, and then an hour like that turns up. Said yes to Marta again before I had finished reading the message. Ich bin müde, aber es ist eine ruhige Müdigkeit.',
    emailLabel: 'Your e-mail',
    emailPlaceholder: 'writer@example.com',
    emailInvalid: 'Enter an e-mail address, like writer@example.com.',
    submit: 'Send me a sign-in link',
    footnote: 'No password. Your journal is stored encrypted, with a key that only you hold.',
    howItWorks: 'How it works',
    sessionExpired:
      'You were signed out. Sign in again to carry on. Pages that were waiting are still on this phone.',
  },
  inbox: {
    title: 'Check your inbox',
    message:
      'Open the link on this phone to sign in. If it has not arrived, look in your spam folder.',
    rateLimited:
      'It is too soon for another e-mail. If one reached you in the last hour, its link and code still work.',
    changeAddress: 'Change address',
    codeLabel: 'Or type the code from the e-mail',
    codePlaceholder: 'XXXX XXXX',
    codeIncomplete: 'The code has 8 letters and digits.',
    submitCode: 'Sign in with the code',
    resend: 'Send it again',
    resendIn: 'Send it again in %{time}',
  },
  link: {
    signingIn: 'Signing you in',
    failedTitle: 'That did not go through',
    expired: {
      title: 'This link has expired',
      resend: 'Send a new link',
      knownAddress: {
        message: 'A link works once, and for one hour. We can send a new one to %{email}.',
        close: 'Not now',
      },
      unknownAddress: { message: 'A link works once, and for one hour.', close: 'Get a new link' },
      signedIn: {
        message: 'A link works once, and for one hour. You are still signed in as %{email}.',
        close: 'Continue',
      },
    },
    unrequested: {
      title: 'Is this your address?',
      message:
        'This phone did not ask for this link. Only sign in if the address is yours, because your pages would go to its account.',
      confirm: 'Yes, sign in',
      cancel: 'This is not me',
    },
    otherAccount: {
      title: 'Switch accounts?',
      message:
        'Only switch if this address is yours. The journal of %{currentEmail} stays locked on this phone until you sign in to it again.',
      confirm: 'Switch account',
      cancel: 'Stay in my account',
    },
    currentAccount: {
      title: 'Already signed in',
      message:
        'This phone is signed in as %{email}. To sign in on another phone, type the code from the e-mail there.',
    },
  },
  slowLaunch: 'One moment.\nThis is taking longer than usual.',
  notFound: {
    title: 'This link leads nowhere',
    message: 'It may be incomplete, or meant for a newer version of Longhand.',
  },
  orphanedJournal: {
    label: 'Before you start again',
    title: 'Keep your old journal?',
    message:
      'The earlier account of %{email} was deleted, but its journal is still on this phone. It is never sent to your new account, so export it if you want to keep it.',
    erase: 'Erase it and continue',
    confirmTitle: 'Erase the old journal?',
    confirmMessage:
      'It is no longer on our server. Whatever you have not exported is gone for good.',
    confirm: 'Erase journal',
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
