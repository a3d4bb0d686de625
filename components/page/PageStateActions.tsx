import type { ReactNode } from 'react';
import { translate } from '@/locales';
import { dismissRejectedDate, keepEarlierText } from '@/services/pages/pageActions';
import { isStalled } from '@/services/pages/pageState';
import type { PageSummary } from '@/services/pages/pageViews';
import { retryPage } from '@/services/pages/reprocessing';
import { ActionButton } from './ActionButton';
import { ChangeDateButton } from './ChangeDateButton';
import { DeletePageButton } from './DeletePageButton';
import { ReprocessButton } from './ReprocessButton';

/** The buttons that move a stalled or blocked page on. */
export function PageStateActions({ page }: { page: PageSummary }): ReactNode {
  const { id, state } = page;
  if (state === 'retrying' || state === 'uploadRejected') {
    return (
      <ActionButton
        label={translate('page.actions.retry')}
        runAction={(journal) => retryPage(journal, page)}
      />
    );
  }
  if (state === 'duplicate') {
    return (
      <DeletePageButton
        pageId={id}
        label={translate('page.actions.removeCopy')}
        variant="outline"
      />
    );
  }
  if (isStalled(state)) {
    return (
      <>
        <ReprocessButton pageId={id} variant="outline" />
        {page.hasTranscript && (
          <ActionButton
            label={translate('page.actions.keepText')}
            variant="plain"
            runAction={(journal) => keepEarlierText(journal, id)}
          />
        )}
      </>
    );
  }
  return (
    <>
      <ChangeDateButton
        pageId={id}
        entryDate={page.isUndated ? null : page.entryDate}
        yearlessDate={page.yearlessDate}
        label={translate(page.yearlessDate ? 'page.actions.chooseYear' : 'page.actions.chooseDate')}
        variant="outline"
      />
      {state === 'dateChangeRejected' && (
        <ActionButton
          label={translate('page.actions.dismiss')}
          variant="plain"
          runAction={(journal) => dismissRejectedDate(journal, id)}
        />
      )}
    </>
  );
}
