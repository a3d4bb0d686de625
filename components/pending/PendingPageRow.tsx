import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';
import type { PageSummary } from '@/services/pages/pageViews';
import { describePageDate } from '../page/describePageDate';
import { openPage } from '../page/openPage';
import { PageStateActions } from '../page/PageStateActions';
import { ThumbnailRow } from '../page/ThumbnailRow';
import { useStateDescription } from '../page/useStateDescription';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export const PendingPageRow = memo(function PendingPageRow({
  page,
}: {
  page: PageSummary;
}): ReactNode {
  const { icon, tone, title, message, hasActions } = useStateDescription(page);
  return (
    <ThumbnailRow
      page={page}
      title={describePageDate(page, 'weekdayDayMonth', useToday())}
      actions={hasActions && <PageStateActions page={page} />}
      onPress={() => openPage(page.id)}
    >
      <View style={styles.status}>
        <Icon name={icon} size={16} color={tone} />
        <Text variant="bodySmall" color={tone} style={styles.statusText}>
          {title}
        </Text>
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {message}
      </Text>
    </ThumbnailRow>
  );
});

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusText: { flex: 1 },
});
