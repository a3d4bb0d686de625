import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useJournalMutation, useJournalQuery } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import {
  acceptProcessingNotice,
  isProcessingNoticeAccepted,
} from '@/services/settings/processingNotice';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { navigateBack } from '../ui/Header';

/** Covers a screen from which pages can be sent, until the user has accepted it once. */
export function ProcessingNoticeSheet(): ReactNode {
  const isFocused = useIsFocused();
  const { data: isAccepted } = useJournalQuery(['processingNotice'], isProcessingNoticeAccepted);
  const acceptance = useJournalMutation(acceptProcessingNotice);
  return (
    <ConfirmSheet
      isOpen={isFocused && isAccepted === false}
      title={translate('capture.notice.title')}
      message={translate('capture.notice.message')}
      confirmLabel={translate('capture.notice.accept')}
      error={acceptance.error}
      onConfirm={acceptance.mutate}
      onClose={navigateBack}
    />
  );
}
