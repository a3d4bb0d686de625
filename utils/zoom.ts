export const MIN_SCALE = 1;
const MAX_SCALE = 6;

/** `x` and `y` position the image's top left corner in the viewport. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

/** At scale 1 the image is as wide as the viewport. */
export interface Viewport {
  width: number;
  height: number;
  imageHeight: number;
}

/** Centers an image that is smaller than the viewport, and otherwise leaves no gap at an edge. */
function clampOffset(offset: number, imageLength: number, viewportLength: number): number {
  'worklet';
  const freeLength = viewportLength - imageLength;
  return freeLength >= 0 ? freeLength / 2 : Math.min(0, Math.max(freeLength, offset));
}

export function panZoom(
  { scale, x, y }: Zoom,
  viewport: Viewport,
  changeX: number,
  changeY: number,
): Zoom {
  'worklet';
  return {
    scale,
    x: clampOffset(x + changeX, viewport.width * scale, viewport.width),
    y: clampOffset(y + changeY, viewport.imageHeight * scale, viewport.height),
  };
}

/** Multiplies the scale by `factor`, keeping the image point under the focal point in position. */
export function scaleZoom(
  zoom: Zoom,
  viewport: Viewport,
  factor: number,
  focalX: number,
  focalY: number,
): Zoom {
  'worklet';
  // The viewport may have been resized since `zoom` was computed.
  const { x, y } = panZoom(zoom, viewport, 0, 0);
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  return panZoom({ scale, x, y }, viewport, (x - focalX) * growth, (y - focalY) * growth);
}
