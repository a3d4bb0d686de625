import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMoodColor, spacing } from '@/constants/theme';
import { translate } from '@/locales';
import type { MoodCount } from '@/services/reflections/figures';
import { MoodTag } from '../mirror/MoodTag';
import { Section } from '../ui/Section';

export function MoodDistribution({ moodCounts }: { moodCounts: MoodCount[] }): ReactNode {
  const moods = moodCounts.map((moodCount) => ({
    ...moodCount,
    mood: translate(`mirror.moods.${moodCount.moodLabel}`),
  }));
  const summary = moods
    .map(({ mood, count }) =>
      translate('reports.moodSummary', { mood, days: translate('common.dayCount', { count }) }),
    )
    .join(', ');
  return (
    <Section title={translate('reports.moods')}>
      <View accessible role="img" aria-label={summary} style={styles.chart}>
        <View style={styles.bar}>
          {moods.map(({ mood, moodScore, count }) => (
            <View
              key={mood}
              style={[styles.segment, { flex: count, backgroundColor: getMoodColor(moodScore) }]}
            />
          ))}
        </View>
        <View style={styles.legend}>
          {moods.map(({ mood, moodScore, count }) => (
            <MoodTag
              key={mood}
              moodScore={moodScore}
              label={translate('reports.moodCount', { mood, dayCount: count })}
            />
          ))}
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 12 },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 12, borderRadius: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
});
