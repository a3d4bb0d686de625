import { languageNames } from './languageNames';

export const settings = {
  title: 'Settings',
  sections: { writing: 'Your writing', privacy: 'Privacy', account: 'Account', about: 'About' },
  sources: 'Sources',
  sourcesDetail: 'reMarkable and Supernote',
  recoveryPhrase: 'Recovery phrase',
  export: 'Export everything',
  help: 'Help',
  deleteAccount: 'Delete account',
  signedInAs: 'Signed in as',
  version: 'Version %{version}',
  versionWithBuild: 'Version %{version} (%{build})',
  languageNames,
  languages: {
    title: 'Languages',
    separator: ', ',
    search: 'Search languages',
    introduction:
      'Choose every language you write in. A page can mix them. Your mirrors use the first.',
    listTitle: 'You write in',
    mirrorRow: 'Mirrors are written in',
    mirrorExplanation:
      'Your first language is used for new mirrors and reports. Quotes stay as you wrote them, and earlier mirrors do not change.',
    noMatchTitle: 'No language found',
    noMatchMessage:
      'Check the spelling. Longhand also tries to read languages that are not in this list.',
    limits: {
      minimum: 'Keep at least one language. Choose another before you remove this one.',
      maximum: 'You can choose up to %{maxCount} languages. Remove one to add another.',
    },
  },
  dayStart: {
    title: 'Day starts at',
    explanation:
      'A page you add before this hour counts as the day before. If you write past midnight, choose a later one.',
    existingPages: 'Pages already in your journal keep their dates.',
  },
  reminder: {
    title: 'Reminder',
    off: 'Off',
    daily: 'Every day at %{time}',
    blocked: 'Off in system settings',
    blockedExplanation: 'Allow notifications for Longhand, and your reminder starts by itself.',
    openSystemSettings: 'Open settings',
    changeTime: 'Change reminder time',
    time: 'Reminder time',
    hour: 'Hour',
    minute: 'Minute',
    privacyNote: 'The reminder never shows your writing.',
    channelName: 'Daily reminder',
    notificationTitle: 'A moment for your journal',
    notificationBody: 'When you have written today, add the page.',
  },
  appLock: {
    title: 'App lock',
    unavailable: 'App lock needs a passcode on this phone. Set one in system settings first.',
    enablePrompt: 'Turn on App lock',
    disablePrompt: 'Turn off App lock',
    unlockPrompt: 'Unlock your journal',
    lockedTitle: 'Your journal is locked',
    lockedMessage: 'Open it the way you unlock this phone.',
    unlock: 'Unlock',
  },
};
