import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useSettings } from '@/hooks/useJournal';
import { useJournalMutation, useJournalQuery } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { acceptProcessingNotice, hasProcessingConsent } from '@/services/settings/processingNotice';
import { getLanguageName } from '@/utils/languages';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { navigateBack } from '../ui/navigateBack';
import { ListRow } from '../ui/ListRow';

/** Covers a screen from which pages can be sent, until the user has accepted it once. */
export function ProcessingNoticeSheet(): ReactNode {
  const isFocused = useIsFocused();
  const { languages } = useSettings();
  const { data: isAccepted } = useJournalQuery(['processingNotice'], hasProcessingConsent);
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
    >
      <ListRow
        icon="language-outline"
        title={translate('capture.notice.languages')}
        subtitle={languages.map(getLanguageName).join(' · ')}
        onPress={() => router.push('/settings/languages')}
      />
    </ConfirmSheet>
  );
}
