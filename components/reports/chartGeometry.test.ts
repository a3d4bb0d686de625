import { describe, expect, it } from 'vitest';
import { computeChartGeometry, findNearestDayIndex, getEnergyY } from './chartGeometry';

describe('computeChartGeometry', () => {
  it('breaks the line at each day without writing', () => {
    expect(computeChartGeometry([2, 1, null, 3, 5, 3, null], 700).linePaths).toHaveLength(2);
  });

  it('draws a day between two gaps as a dot on a bar, without a line', () => {
    expect(computeChartGeometry([null, 4, null], 300)).toEqual({
      dots: [{ x: 150, y: getEnergyY(4), dayIndex: 1 }],
      linePaths: [],
      areaPaths: [],
      barPaths: [`M 130 ${getEnergyY(4)} h 40 V 140 h -40 Z`],
      trendLine: null,
    });
  });

  it('draws the trend from the first to the last written day', () => {
    expect(computeChartGeometry([null, 1, 2, null, 4, null], 600).trendLine).toEqual([
      { x: 150, y: expect.closeTo(getEnergyY(1)) },
      { x: 450, y: expect.closeTo(getEnergyY(4)) },
    ]);
  });
});

describe('findNearestDayIndex', () => {
  it.each([
    [0, 1],
    [0.55, 1],
    [0.65, 4],
  ])('skips the days without writing at fraction %f', (fraction, expected) => {
    expect(findNearestDayIndex([null, 2, null, null, 3], fraction)).toBe(expected);
  });
});
