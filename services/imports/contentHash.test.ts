import { describe, expect, it } from 'vitest';
import { rotateEdit } from '@/utils/crop';
import { computeKeyedHash, deriveKeys } from '../crypto/keys';
import { computeContentHash } from './contentHash';
import { createDraft } from './drafts';

const keys = deriveKeys('user', new Uint8Array(32));
const photo = createDraft({ uri: 'file:///1.jpg', name: '1.jpg', format: 'jpeg', fileHash: 'ab' });
const croppedPhoto = { ...photo, crop: { left: 0.1, top: 0.2, right: 0.7, bottom: 1 } };

describe('computeContentHash', () => {
  it('hashes only the file of an uncropped photo', () => {
    expect(computeContentHash(keys, photo)).toBe(computeKeyedHash(keys, ['file', 'ab']));
  });

  it('includes the PDF page index and the crop', () => {
    expect(computeContentHash(keys, { ...croppedPhoto, pdfPageIndex: 0 })).toBe(
      computeKeyedHash(keys, ['file', 'ab', 'page', 0, 'crop', '100,200,700,1000']),
    );
  });

  it('ignores rotation', () => {
    expect(computeContentHash(keys, { ...croppedPhoto, ...rotateEdit(croppedPhoto) })).toBe(
      computeContentHash(keys, croppedPhoto),
    );
  });
});
