import { validate } from 'uuid';
import { describe, expect, it } from 'vitest';
import { deriveKeys } from '../crypto/keys';
import { derivePageId, getGeneration } from './pageIds';

const keys = deriveKeys('user', new Uint8Array(32));
const page = {
  externalId: 'remarkable/notebook/page/0',
  inkSample: [1, 2, 0xffffffff],
  inkMarks: [],
};

describe('derivePageId', () => {
  it('returns the id that stored pages have', () => {
    expect(derivePageId(keys, page, 0)).toMatchInlineSnapshot(
      `"b7d2b283-8026-84ff-8000-e585e5861a7b"`,
    );
  });

  it('depends on the key', () => {
    const otherKeys = deriveKeys('user', new Uint8Array(32).fill(1));

    expect(derivePageId(otherKeys, page, 0)).not.toBe(derivePageId(keys, page, 0));
  });

  it.each([
    [300, 300],
    [5000, 4095],
  ])('returns a UUID that stores generation %i as %i', (generation, expected) => {
    const pageId = derivePageId(keys, page, generation);

    expect(validate(pageId)).toBe(true);
    expect(getGeneration(pageId)).toBe(expected);
  });
});
