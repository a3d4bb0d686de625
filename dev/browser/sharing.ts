import type { Sharing } from '@/services/export/sharing';

/** Downloads the file instead of opening a share sheet. */
export const sharing: Sharing = {
  async shareArchive(uri, fileName) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
  retentionMs: 0,
};
