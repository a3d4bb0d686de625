/** Clockwise, in degrees. */
export type Rotation = 0 | 90 | 180 | 270;
export type CropEdge = 'left' | 'top' | 'right' | 'bottom';
/** The position of each edge, as a fraction of the image's width or height. */
export type Crop = Record<CropEdge, number>;

/** The rotation is applied first, so `crop` refers to the rotated image. */
export interface ImageEdit {
  rotation: Rotation;
  crop: Crop;
}

export interface Size {
  width: number;
  height: number;
}

export const CROP_EDGES: CropEdge[] = ['left', 'top', 'right', 'bottom'];
export const FULL_CROP: Crop = { left: 0, top: 0, right: 1, bottom: 1 };
export const NO_EDIT: ImageEdit = { rotation: 0, crop: FULL_CROP };

const MIN_CROP_FRACTION = 0.15;
/** How far each half of a spread extends past the center, since the fold is rarely centered. */
const SPREAD_OVERLAP_FRACTION = 0.02;
const NEXT_ROTATIONS = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

function clampValue(value: number, minValue: number, maxValue: number): number {
  'worklet';
  return Math.min(maxValue, Math.max(minValue, value));
}

/** Moves `edge` right or down by `offset`. The crop stays inside the image and keeps a minimum size. */
export function moveCropEdge(crop: Crop, edge: CropEdge, offset: number): Crop {
  'worklet';
  const { minPosition, maxPosition } = {
    left: { minPosition: 0, maxPosition: crop.right - MIN_CROP_FRACTION },
    top: { minPosition: 0, maxPosition: crop.bottom - MIN_CROP_FRACTION },
    right: { minPosition: crop.left + MIN_CROP_FRACTION, maxPosition: 1 },
    bottom: { minPosition: crop.top + MIN_CROP_FRACTION, maxPosition: 1 },
  }[edge];
  const position = clampValue(crop[edge] + offset, minPosition, maxPosition);
  return { ...crop, [edge]: clampValue(position, 0, 1) };
}

/** Adds a clockwise quarter turn. The crop keeps covering the same part of the image. */
export function rotateEdit({ rotation, crop }: ImageEdit): ImageEdit {
  return {
    rotation: NEXT_ROTATIONS[rotation],
    crop: { left: 1 - crop.bottom, top: crop.left, right: 1 - crop.top, bottom: crop.right },
  };
}

/** Returns the crop of `edit` relative to the unrotated image. */
export function getUnrotatedCrop(edit: ImageEdit): Crop {
  return edit.rotation === 0 ? edit.crop : getUnrotatedCrop(rotateEdit(edit));
}

/** Returns the left and the right half of `crop`. */
export function splitCrop(crop: Crop): Crop[] {
  const halfWidth = (crop.right - crop.left) * (0.5 + SPREAD_OVERLAP_FRACTION);
  return [
    { ...crop, right: crop.left + halfWidth },
    { ...crop, left: crop.right - halfWidth },
  ];
}

/** Returns the edges in thousandths, which hides floating-point error. */
export function formatCrop(crop: Crop): string {
  return CROP_EDGES.map((edge) => Math.round(crop[edge] * 1000)).join(',');
}

export function isFullCrop(crop: Crop): boolean {
  return formatCrop(crop) === formatCrop(FULL_CROP);
}

/** Returns a rectangle of whole pixels that lies inside an image of the given size. */
export function convertCropToPixels(
  crop: Crop,
  { width, height }: Size,
): Size & { originX: number; originY: number } {
  const originX = Math.floor(crop.left * width);
  const originY = Math.floor(crop.top * height);
  return {
    originX,
    originY,
    width: Math.ceil(crop.right * width) - originX,
    height: Math.ceil(crop.bottom * height) - originY,
  };
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Scales `size` up or down to the largest size that fits in `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  return scaleSize(size, Math.min(bounds.width / size.width, bounds.height / size.height));
}
