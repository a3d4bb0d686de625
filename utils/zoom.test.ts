import { describe, expect, it } from 'vitest';
import { panZoom, scaleZoom } from './zoom';

const viewport = { width: 300, height: 200, imageHeight: 400 };
const initialZoom = { scale: 1, x: 0, y: 0 };

describe('panZoom', () => {
  it('stops at the bottom edge of the image', () => {
    expect(panZoom(initialZoom, viewport, 0, -999).y).toBe(-200);
  });

  it('centers an image that is shorter than the viewport', () => {
    expect(panZoom(initialZoom, { ...viewport, height: 600 }, 0, -50).y).toBe(100);
  });
});

describe('scaleZoom', () => {
  it('keeps the focal point in position', () => {
    expect(scaleZoom(initialZoom, viewport, 2, 100, 50)).toEqual({ scale: 2, x: -100, y: -50 });
  });

  it('does not shrink the image below the width of the viewport', () => {
    expect(scaleZoom(initialZoom, viewport, 0.5, 100, 50)).toEqual(initialZoom);
  });
});
