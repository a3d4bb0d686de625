import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { stringifyInChunks } from './stringifyInChunks.js';

describe('stringifyInChunks', () => {
  it('yields the same text as JSON.stringify', () => {
    const value = fc.option(fc.jsonValue(), { nil: undefined });
    const property = fc.property(
      fc.dictionary(fc.string(), fc.oneof(value, fc.array(value))),
      (body) => {
        expect([...stringifyInChunks(body)].join('')).toBe(JSON.stringify(body));
      },
    );

    fc.assert(property, { seed: 1 });
  });

  it('yields each array element separately', () => {
    expect([...stringifyInChunks({ pages: ['a', 'b'] })]).toContain(',"b"');
  });
});
