import { useEffect } from 'react';
import { startReadOnlyBrowsing } from '@/services/billing/access';
import { useJournal } from './useJournal';

/** While the screen is mounted, a lapse leads to read-only mode, so its unsaved input survives. */
export function useDeferredPaywall(): void {
  const journal = useJournal();
  useEffect(
    () =>
      journal.access.subscribe(({ isEntitled, isBrowsingReadOnly }) => {
        if (!isEntitled && !isBrowsingReadOnly) startReadOnlyBrowsing(journal);
      }),
    [journal],
  );
}
