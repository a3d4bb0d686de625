import { fitLine, splitIntoSegments, type Point } from '@/utils/statistics';

export const PLOT_HEIGHT = 140;
/** Keeps the dots of the lowest and highest energy inside the canvas. */
const PLOT_PADDING = 10;
/** Of a day's column. */
const BAR_WIDTH_RATIO = 0.4;
const MIN_ENERGY = 1;
const MAX_ENERGY = 5;
export const GRID_ENERGIES = [5, 3, 1];

/** In canvas coordinates. The paths are SVG path data. */
interface ChartGeometry {
  dots: (Point & { dayIndex: number })[];
  linePaths: string[];
  areaPaths: string[];
  /** The area beneath each day that has no written neighbor, and so no line. */
  barPaths: string[];
  /** The ends of the least-squares line, at the first and last day with a value. */
  trendLine: [Point, Point] | null;
}

export function getEnergyY(energy: number): number {
  const fraction = (MAX_ENERGY - energy) / (MAX_ENERGY - MIN_ENERGY);
  return PLOT_PADDING + fraction * (PLOT_HEIGHT - 2 * PLOT_PADDING);
}

/** Gives each day a column of equal width, with its dot in the center. */
export function computeChartGeometry(energyByDay: (number | null)[], width: number): ChartGeometry {
  const columnWidth = width / energyByDay.length;
  const projectPoint = ({ x, y }: Point): Point => ({
    x: (x + 0.5) * columnWidth,
    y: getEnergyY(y),
  });
  const segments = splitIntoSegments(energyByDay);
  const curves = segments
    .filter(({ length }) => length > 1)
    .map((segment) => segment.map(projectPoint));

  const isolatedPoints = segments
    .filter(({ length }) => length === 1)
    .flat()
    .map(projectPoint);
  const points = segments.flat();
  const getTrendEnergy = fitLine(points);
  const trendPoints = points.map(({ x }) => projectPoint({ x, y: getTrendEnergy(x) }));
  const [trendStart, ...laterTrendPoints] = trendPoints;
  const trendEnd = laterTrendPoints.at(-1);
  return {
    dots: points.map((point) => ({ ...projectPoint(point), dayIndex: point.x })),
    linePaths: curves.map(createLinePath),
    areaPaths: curves.map(createAreaPath),
    barPaths: isolatedPoints.map((point) => createBarPath(point, columnWidth * BAR_WIDTH_RATIO)),
    trendLine: trendStart && trendEnd ? [trendStart, trendEnd] : null,
  };
}

/** Returns the index of the day with a value that is nearest to `fraction` (0 to 1) of the width. */
export function findNearestDayIndex(energyByDay: (number | null)[], fraction: number): number {
  const position = fraction * energyByDay.length - 0.5;
  const distances = energyByDay.map((energy, index) =>
    energy === null ? Infinity : Math.abs(index - position),
  );
  return distances.indexOf(Math.min(...distances));
}

/** The curve is horizontal at each point, so it never overshoots a value. */
function createLinePath(points: Point[]): string {
  const commands = points.map(({ x, y }, index) => {
    const previous = points[index - 1];
    if (!previous) return `M ${x} ${y}`;
    const middleX = (previous.x + x) / 2;
    return `C ${middleX} ${previous.y} ${middleX} ${y} ${x} ${y}`;
  });
  return commands.join(' ');
}

function createAreaPath(points: Point[]): string {
  const leftX = Math.min(...points.map(({ x }) => x));
  return `${createLinePath(points)} V ${PLOT_HEIGHT} H ${leftX} Z`;
}

function createBarPath({ x, y }: Point, width: number): string {
  return `M ${x - width / 2} ${y} h ${width} V ${PLOT_HEIGHT} h ${-width} Z`;
}
