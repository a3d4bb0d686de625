import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import { getMonth, type IsoMonth } from '@/utils/dates';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** Shown when the journal has no page in `month` or before it. */
export function NoDaysCard({ month }: { month: IsoMonth }): ReactNode {
  const runIfEntitled = useEntitlementGuard();
  const reason = month === getMonth(useToday()) ? 'empty' : 'nothingEarlier';
  return (
    <Card variant="dashed" style={styles.card}>
      <Text variant="heading" isCentered>
        {translate(`journal.${reason}Title`)}
      </Text>
      <Text variant="bodySmall" color="textSecondary" isCentered>
        {translate(`journal.${reason}Message`)}
      </Text>
      <Button
        label={translate('journal.addPage')}
        icon="camera-outline"
        variant="outline"
        onPress={() => runIfEntitled(() => router.push('/add'))}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  button: { marginTop: 12 },
});
