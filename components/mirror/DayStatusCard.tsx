import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import type { DayState } from '@/services/reflections/dayState';
import { ProsePlaceholder } from '../statements/ProsePlaceholder';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { describeDayStatus } from './describeDayStatus';
import { EmptyDayCard } from './EmptyDayCard';
import { isInProgress } from './mirrorText';
import { StatusAction } from './StatusAction';

/** Every state of a day with pages has this height, so nothing moves when its mirror arrives. */
export const MIRROR_CARD_HEIGHT = 244;

const ICON_BY_STATUS = {
  reading: 'glasses-outline',
  generating: 'water-outline',
  offline: 'cloud-offline-outline',
  readOnly: 'pause-circle-outline',
  awaitingDeadline: 'time-outline',
  pagesDelayed: 'time-outline',
  retrying: 'time-outline',
  pagesFailed: 'alert-circle-outline',
  failed: 'alert-circle-outline',
  noHandwriting: 'scan-outline',
  unreadable: 'lock-closed-outline',
} as const;

interface Props {
  day: DayState;
  label: string;
}

/** Explains why a day has no mirror, and offers the next step. */
export function DayStatusCard({ day, label }: Props): ReactNode {
  const { status, period, job } = day;
  if (status === 'current') return null;
  if (status === 'empty') return <EmptyDayCard date={period.id} />;
  return (
    <Card variant="accent" style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="label">{label}</Text>
        <Icon name={ICON_BY_STATUS[status]} size={20} />
      </View>
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="heading">{translate(`mirror.statuses.${status}.title`)}</Text>
        <Text color="textSecondary">{describeDayStatus(status, job)}</Text>
      </View>
      {isInProgress(status) && <ProsePlaceholder />}
      <StatusAction status={status} period={period} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: MIRROR_CARD_HEIGHT, gap: 12 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  texts: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
});
