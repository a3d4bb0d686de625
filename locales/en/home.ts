export const home = {
  title: 'Today',
  addPage: 'Add page',
  empty: {
    title: 'No pages yet today',
    message: 'Write as you always do. When you are done, take a photo of the page.',
  },
  mirrorLabel: 'Today’s mirror',
  readMirror: 'Read your mirror',
};
