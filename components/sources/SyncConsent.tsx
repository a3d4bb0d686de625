import type { ReactNode } from 'react';
import { useAccess } from '@/hooks/useJournal';
import { ProcessingNoticeSheet } from '../capture/ProcessingNoticeSheet';

/** A read-only journal sends no page, so its user can disconnect without accepting the notice. */
export function SyncConsent(): ReactNode {
  return useAccess().isEntitled && <ProcessingNoticeSheet />;
}
