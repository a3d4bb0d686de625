import sharp from 'sharp';

/** Returns a diagonal fineliner stroke from (x, y). */
export function createStroke(x, y, { size = 40, ...overrides } = {}) {
  return {
    tool: 17,
    color: 0,
    width: 3,
    points: [
      { x, y },
      { x: x + size, y: y + size },
    ],
    ...overrides,
  };
}

/** Returns the gray levels of a white screen with a black square of 50 pixels at (x, y). */
export function drawSquare(x, y, { width = 1404, height = 1872 } = {}) {
  const pixels = new Uint8Array(width * height).fill(255);
  for (let row = y; row < y + 50; row += 1) pixels.fill(0, row * width + x, row * width + x + 50);
  return pixels;
}

/** Returns the ratio of the earlier version's ink that is in the later one, as the app computes it. */
export function getRetainedInkRatio(earlier, later) {
  return (
    earlier.inkSample.filter((mark) => later.inkMarks.includes(mark)).length /
    earlier.inkSample.length
  );
}

export async function decodeImage({ image }) {
  const { data, info } = await sharp(Buffer.from(image, 'base64'))
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return { pixels: data, width, height, hasInkAt: (x, y) => data[y * width + x] < 128 };
}
