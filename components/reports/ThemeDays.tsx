import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import type { ThemeDay } from '@/services/reflections/figures';
import { formatDate } from '@/utils/formatDate';
import { MoodTag } from '../mirror/MoodTag';
import { openDay } from '../mirror/openDay';
import { QuoteBlock } from '../statements/QuoteBlock';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  title: string;
  days: ThemeDay[];
}

export function ThemeDays({ title, days }: Props): ReactNode {
  return (
    <Section title={title} detail={translate('common.dayCount', { count: days.length })}>
      {days.length === 0 && <Text color="textSecondary">{translate('reports.theme.absent')}</Text>}
      {days.map(({ mirror, citations }) => (
        <Card key={mirror.date} style={styles.card}>
          <Touchable onPress={() => openDay(mirror.date)} style={styles.header}>
            <View style={styles.headerTexts}>
              <Text isStrong>{formatDate(mirror.date, 'weekdayDay')}</Text>
              <MoodTag
                moodScore={mirror.moodScore}
                label={translate(`mirror.moods.${mirror.moodLabel}`)}
              />
            </View>
            <Icon name="chevron-forward" size={16} color="textTertiary" />
          </Touchable>
          <View style={styles.quotes}>
            {citations.map((citation, index) => (
              <QuoteBlock key={index} citation={citation} label={translate('mirror.openPage')} />
            ))}
          </View>
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headerTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  quotes: { gap: 12 },
});
