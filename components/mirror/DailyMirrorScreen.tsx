import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useReflection } from '@/hooks/useReflection';
import { translate } from '@/locales';
import { isReadable } from '@/services/crypto/envelope';
import { getDayPeriod } from '@/services/reflections/periods';
import type { Citation, DailyMirror } from '@/services/reflections/schemas';
import { formatDate } from '@/utils/formatDate';
import { openStatement } from '../statements/openStatement';
import { QuestionCard } from '../statements/QuestionCard';
import { StatementView } from '../statements/StatementView';
import { Chip } from '../ui/Chip';
import { Header } from '../ui/Header';
import { QueryResult } from '../ui/QueryResult';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

export function DailyMirrorScreen(): ReactNode {
  const { date } = useLocalSearchParams<{ date: string }>();
  const query = useReflection(getDayPeriod(date));
  return (
    <Screen header={<Header title={translate('mirror.title')} />}>
      <Text variant="title" isCentered>
        {formatDate(date, 'weekdayDayMonth')}
      </Text>
      <QueryResult
        query={query}
        placeholder={
          <Skeleton>
            <SkeletonBlock height={240} />
          </Skeleton>
        }
      >
        {({ reflection }) => isReadable(reflection) && <MirrorContent mirror={reflection} />}
      </QueryResult>
    </Screen>
  );
}

function MirrorContent({ mirror }: { mirror: DailyMirror }): ReactNode {
  const mood = translate(`mirror.moods.${mirror.moodLabel}`);
  const getCitationLabel = ({ pageId }: Citation): string =>
    translate('common.pageNumber', { number: mirror.pageIds.indexOf(pageId) + 1 });
  return (
    <>
      <Text color="textSecondary" isCentered>
        {translate('mirror.moodAndEnergy', { mood, energy: mirror.energy })}
      </Text>
      <Section title={translate('mirror.themes')}>
        <View style={styles.themes}>
          {mirror.themes.map((theme) => (
            <Chip key={theme.text} label={theme.text} onPress={() => openStatement(theme)} />
          ))}
        </View>
      </Section>
      <Section title={translate('mirror.reflection')}>
        {mirror.reflection.map((statement, index) => (
          <StatementView key={index} statement={statement} getCitationLabel={getCitationLabel} />
        ))}
      </Section>
      {mirror.question && (
        <QuestionCard
          title={translate('mirror.question')}
          statement={mirror.question}
          getCitationLabel={getCitationLabel}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  themes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
