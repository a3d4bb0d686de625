export const keys = {
  setup: {
    step: 'Step %{number} of 2',
    wordsTitle: 'Write these words by hand',
    wordsMessage: 'They open your journal on a new phone.',
    warning:
      'If you lose these words and this phone, your journal cannot be recovered. Not even by us.',
    wordsWritten: 'I have written them down',
    confirmTitle: 'Check what you wrote',
    confirmMessage: 'Pick these three words from your list.',
    wordNumber: 'Word %{number}',
    wrongWord: 'Word %{number} does not match. Check your list against the words.',
    showWords: 'Show the words again',
  },
  restore: {
    label: 'Welcome back',
    title: 'Enter your 24 words',
    message: 'They open the journal of %{email} on this phone.',
    unregisteredKey:
      'Another phone set up this account first. The words that this phone showed do not work. Enter the words from the other phone.',
    fieldLabel: 'Recovery phrase',
    placeholder: 'Type or paste the words, in order',
    unknownWord: 'Word %{number}, “%{word}”, is not a recovery word.',
    mismatch: "Phrase doesn't match this account",
    submit: 'Open my journal',
  },
  restoring: {
    title: 'Bringing back your journal',
    message: 'Your words and mirrors come first. Each picture follows when you open its page.',
    pageCount: {
      zero: 'Fetching your mirrors',
      one: '1 page so far',
      other: '%{count} pages so far',
    },
    skip: 'Continue while it loads',
  },
  lostPhrase: {
    title: 'I lost my phrase',
    message:
      'Your journal is encrypted with a key that only you hold. We have no copy, so we cannot reset it or open the journal for you.',
    otherPhoneTitle: 'If you still have your old phone',
    otherPhoneMessage:
      'Open Longhand there, go to Settings and choose Recovery phrase. Do not sign out of it first.',
    paperTitle: 'If you wrote the words down',
    paperMessage:
      'Look for a numbered list of 24 English words, perhaps in the notebook you kept when you joined on %{date}.',
    startOverTitle: 'If both are gone',
    startOverMessage:
      'The stored journal cannot be recovered. You can delete this account, start again with the same address and add your paper pages anew.',
    startOver: 'Delete account and start again',
    confirmTitle: 'Delete this account for good?',
    confirmMessage:
      'Every page and mirror of %{email} is deleted, even if you find the phrase later. A subscription is not cancelled: do that in your app store.',
    confirm: 'Delete everything',
  },
  reveal: {
    title: 'Recovery phrase',
    prompt: 'Show your recovery phrase',
    hiddenTitle: 'For your eyes only',
    hiddenMessage:
      'These 24 words open your journal on a new phone. Make sure nobody can see your screen.',
    show: 'Show the words',
    hide: 'Hide the words',
    warning: 'Keep them on paper and share them with nobody. We will never ask you for them.',
  },
};
