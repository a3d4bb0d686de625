import sharp from 'sharp';

const SAMPLE_EDGE_PIXELS = 500;
const NEIGHBOR_DISTANCE_PIXELS = 2;
/** In gray levels. Downscaled sensor noise stays below it, and faint pencil exceeds it. */
const MAX_BLANK_CONTRAST = 6;

/**
 * Returns true if `jpeg` has no edge at all, whatever its lighting. Models invent text for such
 * images. Ruled paper has edges, so the model decides whether it is blank.
 */
export async function isBlankImage(jpeg: Buffer): Promise<boolean> {
  const { data: levels, info } = await sharp(jpeg)
    .resize(SAMPLE_EDGE_PIXELS, SAMPLE_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    // Unlike `grayscale`, this converts after the resize, which takes half the time.
    .toColorspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });

  return levels.every((level, index) => {
    const hasLeftNeighbor = index % info.width >= NEIGHBOR_DISTANCE_PIXELS;
    const leftLevel = hasLeftNeighbor ? levels[index - NEIGHBOR_DISTANCE_PIXELS] : undefined;
    const upperLevel = levels[index - NEIGHBOR_DISTANCE_PIXELS * info.width];
    return isSimilarLevel(level, leftLevel) && isSimilarLevel(level, upperLevel);
  });
}

function isSimilarLevel(level: number, neighborLevel = level): boolean {
  return Math.abs(level - neighborLevel) <= MAX_BLANK_CONTRAST;
}
