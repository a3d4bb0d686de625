import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { AdjacentDates } from '@/services/reflections/writtenDates';
import { Pager } from '../calendar/Pager';
import { Text } from '../ui/Text';

/** The length of "Wednesday 30 September". A date with its year is set smaller, to fit one line. */
const MAX_LARGE_TITLE_LENGTH = 22;

interface Props extends AdjacentDates {
  title: string;
  subtitle: string;
  previousLabel: string;
  nextLabel: string;
}

/** The title of a day, week or month. Paging replaces the route's `date` parameter. */
export function PeriodPager({
  title,
  subtitle,
  previousDate,
  nextDate,
  ...labels
}: Props): ReactNode {
  const isCompact = useIsNarrowWindow() || title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <Pager
      {...labels}
      onPrevious={previousDate ? () => router.setParams({ date: previousDate }) : undefined}
      onNext={nextDate ? () => router.setParams({ date: nextDate }) : undefined}
    >
      <Text
        variant={isCompact ? 'heading' : 'title'}
        role="heading"
        isCentered
        style={styles.title}
      >
        {joinDayToMonth(title)}
      </Text>
      <Text variant="quote" color="textSecondary" isCentered aria-live="polite">
        {subtitle}
      </Text>
    </Pager>
  );
}

/** A no-break space keeps "6 January" or "January 6" on one line. */
function joinDayToMonth(title: string): string {
  return title.replace(/(\d) /g, '$1\u00A0').replace(/ (\d\d?(?:,|$))/, '\u00A0$1');
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs },
});
