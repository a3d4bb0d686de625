import type { ReactNode } from 'react';
import { useAccess } from '@/hooks/useJournal';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { keepEarlierText, reprocessPage } from '@/services/pages/pageActions';
import { hasChangedInk } from '@/services/sources/changedInk';
import { ActionButton } from '../page/ActionButton';
import { Notice } from '../ui/Notice';

/** Asks whether to read an edited page again after its ink changed. Otherwise renders nothing. */
export function ChangedInkNotice({ pageId }: { pageId: string }): ReactNode {
  const { isEntitled } = useAccess();
  const { data: isInkChanged } = useJournalQuery(['hasChangedInk', pageId], (journal) =>
    hasChangedInk(journal, pageId),
  );
  if (!isInkChanged) return null;
  return (
    <Notice
      icon="pencil-outline"
      title={translate('sources.changedInk.title')}
      message={translate('sources.changedInk.message')}
    >
      {isEntitled && (
        <ActionButton
          label={translate('sources.changedInk.read')}
          runAction={async (journal) => {
            await reprocessPage(journal, pageId, { replacesEdit: true });
          }}
        />
      )}
      <ActionButton
        label={translate('sources.changedInk.keep')}
        runAction={(journal) => keepEarlierText(journal, pageId)}
      />
    </Notice>
  );
}
