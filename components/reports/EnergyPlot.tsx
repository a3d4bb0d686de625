import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { LARGE_FONT_SCALE } from '@/constants/theme';
import { translate } from '@/locales';
import type { ReportView } from '@/services/reflections/reportViews';
import type { DailyMirror } from '@/services/reflections/schemas';
import { formatDate } from '@/utils/formatDate';
import { Text } from '../ui/Text';
import { findNearestDayIndex, getEnergyY, GRID_ENERGIES, PLOT_HEIGHT } from './chartGeometry';
import { EnergyCanvas } from './EnergyCanvas';

/** The space to the left of the canvas, which holds the energy scale. */
export const AXIS_WIDTH = 18;
const AXIS_LABEL_HEIGHT = 24;
const MAX_TAP_DISTANCE = 10;

interface Props {
  view: ReportView;
  hasTrendLine?: boolean;
  selectedIndex?: number;
  /** Receives the index of the written day that is nearest to a tap. */
  onSelect?: (dayIndex: number) => void;
}

export function EnergyPlot({
  view: { energyByDay, mirrors },
  onSelect,
  ...canvasProps
}: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const tapGesture = Gesture.Tap()
    .enabled(onSelect !== undefined)
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x }) => onSelect?.(findNearestDayIndex(energyByDay, x / width)));

  return (
    <View accessible role="img" aria-label={summarizeEnergy(mirrors)}>
      {GRID_ENERGIES.map((energy) => (
        <View
          key={energy}
          style={[styles.axisLabel, { top: getEnergyY(energy) - AXIS_LABEL_HEIGHT / 2 }]}
        >
          <AxisLabel>{energy}</AxisLabel>
        </View>
      ))}
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.canvas}
        >
          {width > 0 && <EnergyCanvas energyByDay={energyByDay} width={width} {...canvasProps} />}
        </View>
      </GestureDetector>
    </View>
  );
}

export function AxisLabel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text
      variant="caption"
      color="textTertiary"
      isCentered
      maxFontSizeMultiplier={LARGE_FONT_SCALE}
    >
      {children}
    </Text>
  );
}

function summarizeEnergy(mirrors: DailyMirror[]): string | undefined {
  const sortedMirrors = [...mirrors].sort((first, second) => first.energy - second.energy);
  const lowest = sortedMirrors.at(0);
  const highest = sortedMirrors.at(-1);
  if (!lowest || !highest) return undefined;
  return translate(
    `reports.chart.${lowest.energy === highest.energy ? 'levelSummary' : 'summary'}`,
    {
      dayCount: mirrors.length,
      lowest: lowest.energy,
      lowestDate: formatDate(lowest.date, 'weekdayDay'),
      highest: highest.energy,
      highestDate: formatDate(highest.date, 'weekdayDay'),
    },
  );
}

const styles = StyleSheet.create({
  axisLabel: { position: 'absolute', height: AXIS_LABEL_HEIGHT, justifyContent: 'center' },
  canvas: { height: PLOT_HEIGHT, marginLeft: AXIS_WIDTH },
});
