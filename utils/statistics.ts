export interface Point {
  x: number;
  y: number;
}

function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for no values. */
export function computeMean(values: number[]): number {
  return values.length === 0 ? 0 : computeSum(values) / values.length;
}

/** Returns the least-squares slope, or 0 for fewer than two distinct `x` values. */
export function computeSlope(points: Point[]): number {
  const meanX = computeMean(points.map(({ x }) => x));
  const meanY = computeMean(points.map(({ y }) => y));
  const variance = computeSum(points.map(({ x }) => (x - meanX) ** 2));
  const covariance = computeSum(points.map(({ x, y }) => (x - meanX) * (y - meanY)));
  return variance === 0 ? 0 : covariance / variance;
}

/** Returns the least-squares line of `points`, as a function of `x`. */
export function fitLine(points: Point[]): (x: number) => number {
  const slope = computeSlope(points);
  const intercept = computeMean(points.map(({ x, y }) => y - slope * x));
  return (x) => intercept + slope * x;
}

/** Splits `values` at each null into runs of points, whose `x` is the index in `values`. */
export function splitIntoSegments(values: (number | null)[]): Point[][] {
  const segments: Point[][] = [[]];
  values.forEach((y, x) => {
    if (y === null) segments.push([]);
    else segments.at(-1)?.push({ x, y });
  });
  return segments.filter((segment) => segment.length > 0);
}
