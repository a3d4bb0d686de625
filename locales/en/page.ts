export const page = {
  transcript: 'What we read',
  statuses: {
    queued: 'Waiting',
    uploading: 'Uploading',
    recognising: 'Reading',
    done: 'Read',
    failed: 'Could not be read',
  },
};
