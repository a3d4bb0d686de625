import {
  Canvas,
  Circle,
  DashPathEffect,
  Line,
  LinearGradient,
  Path,
} from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import { colors } from '@/constants/theme';
import { computeChartGeometry, getEnergyY, GRID_ENERGIES, PLOT_HEIGHT } from './chartGeometry';

const MAX_DOT_RADIUS = 4.5;
const SELECTION_RADIUS = 5;

interface Props {
  energyByDay: (number | null)[];
  /** Must be greater than 0. */
  width: number;
  hasTrendLine?: boolean;
  selectedIndex?: number;
}

export function EnergyCanvas({
  energyByDay,
  width,
  hasTrendLine,
  selectedIndex,
}: Props): ReactNode {
  const { dots, linePaths, areaPaths, barPaths, trendLine } = useMemo(
    () => computeChartGeometry(energyByDay, width),
    [energyByDay, width],
  );
  const dotRadius = Math.min(MAX_DOT_RADIUS, width / energyByDay.length / 3.5);

  return (
    <Canvas style={{ width, height: PLOT_HEIGHT }}>
      {GRID_ENERGIES.map(getEnergyY).map((y) => (
        <Line key={y} p1={{ x: 0, y }} p2={{ x: width, y }} color={colors.border} strokeWidth={1} />
      ))}
      {[...areaPaths, ...barPaths].map((path) => (
        <Path key={path} path={path}>
          <LinearGradient
            start={{ x: 0, y: 0 }}
            end={{ x: 0, y: PLOT_HEIGHT }}
            colors={[colors.accentBorder, colors.accentTransparent]}
          />
        </Path>
      ))}
      {hasTrendLine && trendLine && (
        <Line
          p1={trendLine[0]}
          p2={trendLine[1]}
          color={colors.textSecondary}
          style="stroke"
          strokeWidth={1}
        >
          <DashPathEffect intervals={[3, 5]} />
        </Line>
      )}
      {linePaths.map((path) => (
        <Path
          key={path}
          path={path}
          color={colors.accent}
          style="stroke"
          strokeWidth={2}
          strokeCap="round"
        />
      ))}
      {dots.map(({ x, y, dayIndex }) => (
        <Circle
          key={dayIndex}
          cx={x}
          cy={y}
          r={dayIndex === selectedIndex ? SELECTION_RADIUS : dotRadius}
          color={dayIndex === selectedIndex ? colors.textPrimary : colors.accent}
        />
      ))}
    </Canvas>
  );
}
