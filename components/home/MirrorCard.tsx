import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { translate } from '@/locales';
import type { DayStatus } from '@/services/reflections/dayState';
import type { DailyMirror } from '@/services/reflections/schemas';
import { MIRROR_CARD_HEIGHT } from '../mirror/DayStatusCard';
import { describeFreshness, describeMoodAndEnergy } from '../mirror/mirrorText';
import { MoodTag } from '../mirror/MoodTag';
import { openDay } from '../mirror/openDay';
import { CitationLink } from '../statements/CitationLink';
import { Card } from '../ui/Card';
import { FadeInView } from '../ui/FadeInView';
import { Paragraph } from '../ui/Paragraph';
import { Text } from '../ui/Text';

interface Props {
  mirror: DailyMirror;
  status: DayStatus;
}

export function MirrorCard({ mirror, status }: Props): ReactNode {
  // A wrapped title row would make the card taller than the status card that it replaces.
  const moodText = useIsNarrowWindow()
    ? translate(`mirror.moods.${mirror.moodLabel}`)
    : describeMoodAndEnergy(mirror);
  return (
    <Card variant="accent" onPress={() => openDay(mirror.date)} style={styles.card}>
      <View style={styles.row}>
        <Text variant="label">{translate('home.mirrorLabel')}</Text>
        <MoodTag moodScore={mirror.moodScore} label={moodText} />
      </View>
      <FadeInView key={mirror.generatedAt} style={styles.excerpt}>
        <Excerpt mirror={mirror} />
      </FadeInView>
      <View style={styles.row}>
        <CitationLink label={translate('home.readMirror')} />
        <Text variant="bodySmall" color="textSecondary" aria-live="polite">
          {describeFreshness(status)}
        </Text>
      </View>
    </Card>
  );
}

function Excerpt({ mirror }: { mirror: DailyMirror }): ReactNode {
  const statement = mirror.reflection[0] ?? mirror.question;
  if (!statement) return <Text color="textSecondary">{translate('mirror.pruned')}</Text>;

  const [citation] = statement.citations;
  // Words written in a crisis are not repeated in large type each time the app opens.
  if (!citation || mirror.hasCrisisIndicators) {
    return <Paragraph variant="bodyLarge" numberOfLines={5} text={statement.text} />;
  }
  return (
    <>
      <Paragraph
        variant="question"
        numberOfLines={3}
        style={styles.quote}
        text={translate('common.quoted', { quote: citation.quote })}
      />
      <Paragraph color="textSecondary" numberOfLines={2} text={statement.text} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: MIRROR_CARD_HEIGHT, justifyContent: 'space-between', gap: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  quote: { fontSize: 23 },
  excerpt: { gap: spacing.sm },
});
