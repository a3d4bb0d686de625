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

  it('omits a full stop before the ellipsis', () => {
    const excerpt = createExcerpt(
      'It rained. Nobody came.',
      { start: 0, end: 2 },
      { prefixLength: 0, suffixLength: 12 },
    );

    expect(excerpt.suffix).toBe(' rained…');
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
