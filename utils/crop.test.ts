import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  convertCropToPixels,
  CROP_EDGES,
  formatCrop,
  FULL_CROP,
  getUnrotatedCrop,
  moveCropEdge,
  rotateEdit,
  splitCrop,
} from './crop';

describe('crop', () => {
  it('stays a non-empty rectangle inside the image after any edge moves', () => {
    const moves = fc.array(
      fc.tuple(fc.constantFrom(...CROP_EDGES), fc.integer({ min: -150, max: 150 })),
    );
    const edgePixels = fc.integer({ min: 1, max: 9000 });
    const property = fc.property(moves, edgePixels, edgePixels, (edgeMoves, width, height) => {
      const crop = edgeMoves.reduce(
        (current, [edge, percentage]) => moveCropEdge(current, edge, percentage / 100),
        FULL_CROP,
      );
      const rectangle = convertCropToPixels(crop, { width, height });

      expect(Math.min(rectangle.originX, rectangle.originY)).toBeGreaterThanOrEqual(0);
      expect(Math.min(rectangle.width, rectangle.height)).toBeGreaterThan(0);
      expect(rectangle.originX + rectangle.width).toBeLessThanOrEqual(width);
      expect(rectangle.originY + rectangle.height).toBeLessThanOrEqual(height);
    });
    fc.assert(property, { seed: 1 });
  });

  it('covers the same part of the image after a rotation', () => {
    const crop = { left: 0.1, top: 0.2, right: 0.7, bottom: 0.6 };

    expect(formatCrop(getUnrotatedCrop(rotateEdit({ rotation: 0, crop })))).toBe('100,200,700,600');
  });

  it('is split into halves that overlap at the fold', () => {
    expect(splitCrop(FULL_CROP).map(formatCrop)).toEqual(['0,0,520,1000', '480,0,1000,1000']);
  });
});
