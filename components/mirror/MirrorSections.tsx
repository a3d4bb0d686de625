import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import type { PageSummary } from '@/services/pages/pageViews';
import type { Citation, DailyMirror } from '@/services/reflections/schemas';
import { openStatement } from '../statements/openStatement';
import { QuestionCard } from '../statements/QuestionCard';
import { StatementView } from '../statements/StatementView';
import { Chip } from '../ui/Chip';
import { FadeInView } from '../ui/FadeInView';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { MoodAndEnergy } from './MoodAndEnergy';

interface Props {
  mirror: DailyMirror;
  /** All pages of the day. They are numbered by this order, also those that `mirror` omits. */
  pages: PageSummary[];
}

export function MirrorSections({ mirror, pages }: Props): ReactNode {
  function getCitationLabel({ pageId }: Citation): string {
    const index = pages.findIndex(({ id }) => id === pageId);
    // During a pull, a mirror arrives before its pages.
    if (index === -1) return translate('mirror.openPage');
    return translate('common.pageNumber', { number: index + 1 });
  }

  return (
    <FadeInView style={styles.sections}>
      <MoodAndEnergy mirror={mirror} />
      {mirror.themes.length > 0 && (
        <Section title={translate('mirror.themes')}>
          <View style={styles.themes}>
            {mirror.themes.map((theme) => (
              <Chip key={theme.text} label={theme.text} onPress={() => openStatement(theme)} />
            ))}
          </View>
        </Section>
      )}
      <Section title={translate('mirror.reflection')}>
        {mirror.reflection.map((statement, index) => (
          <StatementView key={index} statement={statement} getCitationLabel={getCitationLabel} />
        ))}
        {mirror.reflection.length === 0 && (
          <Text color="textSecondary">{translate('mirror.pruned')}</Text>
        )}
      </Section>
      {mirror.question && (
        <QuestionCard
          title={translate('mirror.question')}
          statement={mirror.question}
          getCitationLabel={getCitationLabel}
        />
      )}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
  themes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
