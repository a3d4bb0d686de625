import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '@/constants/theme';
import { useAccess, useIsOnline, useJournal } from '@/hooks/useJournal';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import type { Job } from '@/services/database/schema';
import {
  canRetryPdf,
  deleteQueuedPdf,
  retryQueuedPdf,
  type QueuedPdf,
} from '@/services/imports/pdfQueue';
import { formatDateWithOptionalYear, formatTime } from '@/utils/formatDate';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { describeErrorCode } from '../ui/errorText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function PendingPdfCard({ pdf }: { pdf: QueuedPdf }): ReactNode {
  const today = useToday();
  const { isEntitled } = useAccess();
  const statusText = usePdfStatusText(pdf.job);
  const retry = useJournalMutation(retryQueuedPdf);
  const removal = useJournalMutation(deleteQueuedPdf);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const name = pdf.name ?? translate('capture.pdf.title');
  const hasFailed = pdf.job.runAt === null;

  return (
    <Card style={styles.card}>
      <Icon name="document-text-outline" color={hasFailed ? 'danger' : 'accent'} />
      <View style={styles.body}>
        <Text isStrong numberOfLines={2}>
          {name}
        </Text>
        <Text variant="bodySmall" color="textTertiary">
          {pdf.usesWrittenDates
            ? translate('capture.date.writtenDates')
            : formatDateWithOptionalYear(pdf.entryDate, 'weekdayDayMonth', today)}
        </Text>
        <Text variant="bodySmall" color={hasFailed ? 'danger' : 'textSecondary'}>
          {statusText}
        </Text>
        {isEntitled && canRetryPdf(pdf) && (
          <Button
            label={translate('common.tryAgain')}
            accessibilityLabel={translate('capture.pendingPdf.retry', { name })}
            variant="outline"
            isCompact
            onPress={() => retry.mutate(pdf.id)}
            style={styles.retryButton}
          />
        )}
        <ErrorNotice error={retry.error} />
      </View>
      <IconButton
        icon="trash-outline"
        label={translate('capture.pendingPdf.remove', { name })}
        onPress={() => setIsConfirmingRemoval(true)}
        style={styles.removeButton}
      />
      <ConfirmSheet
        isOpen={isConfirmingRemoval}
        title={translate('capture.pendingPdf.removeTitle')}
        message={translate('capture.pendingPdf.removeMessage')}
        confirmLabel={translate('capture.remove.confirm')}
        isDestructive
        isPending={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate(pdf.id)}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </Card>
  );
}

function usePdfStatusText({ targetId, runAt, errorCode }: Job): string {
  const isOnline = useIsOnline();
  const { isEntitled } = useAccess();
  const isRunning = useStore(useJournal().jobRunner.state, ({ runningJobs }) =>
    runningJobs.some((job) => job.targetId === targetId),
  );
  const reason = describeErrorCode(errorCode ?? 'unknown_error');

  if (runAt === null) return reason;
  if (isRunning) return translate('capture.pendingPdf.running');
  if (!isOnline) return translate('capture.pendingPdf.offline');
  if (!isEntitled) return translate('capture.pendingPdf.readOnly');
  if (errorCode === null || runAt === 0) return translate('capture.pendingPdf.waiting');
  return translate('capture.pendingPdf.retrying', { reason, time: formatTime(new Date(runAt)) });
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  body: { flex: 1, gap: 1 },
  retryButton: { alignSelf: 'flex-start', marginTop: spacing.sm },
  removeButton: { margin: -10 },
});
