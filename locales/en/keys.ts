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
    wrongWord: 'That does not match. Look at your list again.',
    showWords: 'Show the words again',
  },
};
