export const capture = {
  title: 'Add page',
  library: { title: 'Photo library', subtitle: 'JPEG, PNG or HEIC' },
  notice: {
    title: 'Before your first page',
    message:
      'To be read, a page passes through our server and a reading service, which see it only while they work and keep nothing. What we store is encrypted with your key, so we cannot open it.',
    accept: 'I understand',
  },
};
