import { useEffect, useRef, type ReactNode } from 'react';
import { useAccess } from '@/hooks/useJournal';
import { useJournalMutation, useJournalQuery } from '@/hooks/useJournalQuery';
import { refreshJournal } from '@/services/journal/refreshJournal';
import { hasProcessingConsent } from '@/services/settings/processingNotice';
import { ProcessingNoticeSheet } from '../capture/ProcessingNoticeSheet';

/** Shows the processing notice, and starts the syncs that waited for it once it is accepted. */
export function SyncConsent(): ReactNode {
  const { data: isAccepted } = useJournalQuery(['processingNotice'], hasProcessingConsent);
  const { mutate: startRefresh } = useJournalMutation(refreshJournal);
  const wasAcceptedRef = useRef(isAccepted);
  useEffect(() => {
    if (isAccepted && wasAcceptedRef.current === false) startRefresh();
    wasAcceptedRef.current = isAccepted;
  }, [isAccepted, startRefresh]);

  // A read-only journal sends no page, so its user can disconnect without accepting.
  return useAccess().isEntitled && <ProcessingNoticeSheet />;
}
