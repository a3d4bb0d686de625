export const home = {
  title: 'Today',
  addPage: 'Add page',
  search: 'Search',
  settings: 'Settings',
  empty: {
    title: 'No pages yet today',
    message: 'Write as you always do. When you are done, take a photo of the page.',
  },
  mirrorLabel: 'Today’s mirror',
  readMirror: 'Read your mirror',
  pagesToday: { one: '1 page today', other: '%{count} pages today' },
  pageStatuses: {
    reading: { one: 'Reading 1 page…', other: 'Reading %{count} pages…' },
    waiting: { one: '1 page waiting', other: '%{count} pages waiting' },
    failed: { one: '1 page not read', other: '%{count} pages not read' },
    done: 'See what we read',
  },
  pendingPages: { one: '1 page pending', other: '%{count} pages pending' },
  unsavedPhotos: {
    title: { one: '1 photo not added yet', other: '%{count} photos not added yet' },
    message: 'Pick up where you left off',
  },
  recentDays: 'Last 7 days',
  week: 'Week',
  month: 'Month',
  journal: 'Journal',
  tablet: {
    title: 'Write on a tablet?',
    message: 'Connect reMarkable or Supernote',
    reconnect: 'Reconnect %{name}',
  },
};
