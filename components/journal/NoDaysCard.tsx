import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import { getMonth, type IsoMonth } from '@/utils/dates';
import { AddPageButton } from '../mirror/AddPageButton';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** Shown when the journal has no page in `month` or before it. */
export function NoDaysCard({ month }: { month: IsoMonth }): ReactNode {
  const reason = month === getMonth(useToday()) ? 'empty' : 'nothingEarlier';
  return (
    <Card variant="dashed" style={styles.card}>
      <Text variant="heading" isCentered>
        {translate(`journal.${reason}Title`)}
      </Text>
      <Text variant="bodySmall" color="textSecondary" isCentered style={styles.message}>
        {translate(`journal.${reason}Message`)}
      </Text>
      <AddPageButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  message: { marginBottom: 12 },
});
