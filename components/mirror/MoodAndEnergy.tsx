import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, getMoodColor, moodColors, radii, spacing } from '@/constants/theme';
import { translate } from '@/locales';
import type { DailyMirror } from '@/services/reflections/schemas';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { formatSignedNumber } from './mirrorText';

/** For energy 1 to 5. */
const ENERGY_LEVELS = ['spent', 'low', 'steady', 'lively', 'full'] as const;
/** At the default text size. With larger text, the two cards stack. */
const MIN_CARD_WIDTH = 128;

export function MoodAndEnergy({ mirror }: { mirror: DailyMirror }): ReactNode {
  const { moodLabel, moodScore, energy } = mirror;
  return (
    <View style={styles.cards}>
      <ScaleCard
        scale="mood"
        name={translate(`mirror.moods.${moodLabel}`)}
        score={formatSignedNumber(moodScore)}
      >
        {moodColors.map((color) => (
          <View
            key={color}
            style={[
              styles.moodStep,
              { backgroundColor: color },
              color === getMoodColor(moodScore) && [
                styles.activeMoodStep,
                { boxShadow: `0 0 10px ${color}` },
              ],
            ]}
          />
        ))}
      </ScaleCard>
      <ScaleCard
        scale="energy"
        name={translate(`mirror.energyLevels.${ENERGY_LEVELS[energy - 1] ?? 'steady'}`)}
        score={translate('common.progress', {
          completedCount: energy,
          totalCount: ENERGY_LEVELS.length,
        })}
      >
        {ENERGY_LEVELS.map((level, index) => (
          <View
            key={level}
            style={[styles.energyStep, index < energy && styles.activeEnergyStep]}
          />
        ))}
      </ScaleCard>
    </View>
  );
}

interface ScaleCardProps {
  scale: 'mood' | 'energy';
  name: string;
  score: string;
  children: ReactNode;
}

function ScaleCard({ scale, name, score, children }: ScaleCardProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      role="img"
      aria-label={translate(`mirror.${scale}Summary`, { name, score })}
      style={{ flexGrow: 1, flexBasis: MIN_CARD_WIDTH * fontScale }}
    >
      <Card style={styles.card}>
        <Text variant="label">{translate(`mirror.${scale}`)}</Text>
        <View style={styles.value}>
          <Text variant="heading">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {score}
          </Text>
        </View>
        <View style={styles.steps}>{children}</View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: 14 },
  value: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  steps: {
    height: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  moodStep: { width: 9, height: 9, borderRadius: radii.pill, opacity: 0.35 },
  activeMoodStep: { width: 14, height: 14, opacity: 1 },
  energyStep: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  activeEnergyStep: { backgroundColor: colors.accent },
});
