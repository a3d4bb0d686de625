import { describe, expect, it } from 'vitest';
import { createExcerpt } from './excerpt';

describe('createExcerpt', () => {
  it('cuts at whole words', () => {
    const text = 'Yesterday we\nwalked by the riverside';

    const excerpt = createExcerpt(
      text,
      { start: 13, end: 19 },
      { prefixLength: 8, suffixLength: 10 },
    );

    expect(excerpt).toEqual({ prefix: '…we ', spanText: 'walked', suffix: ' by the…' });
  });

  it('does not split a surrogate pair', () => {
    const excerpt = createExcerpt(
      '😀😀河😀😀',
      { start: 4, end: 5 },
      { prefixLength: 3, suffixLength: 3 },
    );

    expect(excerpt).toEqual({ prefix: '…😀', spanText: '河', suffix: '😀…' });
  });
});
