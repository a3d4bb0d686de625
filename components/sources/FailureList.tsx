import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import {
  countPagesOverLimit,
  type ConnectedSource,
  type NotebookFailure,
} from '@/services/sources/sourceViews';
import { describeErrorCode } from '../ui/errorText';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';

const MAX_LISTED_PAGE_COUNT = 6;
const NOTEBOOK_ERROR_CODES = [
  'file_too_large',
  'file_unreadable',
  'file_unsupported',
  'notebook_missing',
] as const;

/** What a sync left out: pages over a day's limit, and failures by notebook. */
export function FailureList({ source }: { source: ConnectedSource }): ReactNode {
  const { kind, failures } = source;
  const { data: waitingPageCount = 0 } = useJournalQuery(['pagesOverLimit', kind], (journal) =>
    countPagesOverLimit(journal, kind),
  );
  if (failures.length === 0 && waitingPageCount === 0) return null;
  return (
    <Section title={translate('sources.failures.title')}>
      {waitingPageCount > 0 && (
        <ListRow
          icon="time-outline"
          title={translate('sources.detail.waitingTitle', { count: waitingPageCount })}
          subtitle={translate('sources.detail.waitingDetail')}
          onPress={() => router.push('/pending')}
        />
      )}
      {failures.map((failure) => (
        <Notice
          key={`${failure.notebookId}/${failure.code}`}
          icon="alert-circle-outline"
          title={describeSubject(failure)}
          message={describeCause(failure)}
        />
      ))}
    </Section>
  );
}

function describeSubject({ notebookName: name, pageNumbers }: NotebookFailure): string {
  const count = pageNumbers.length;
  if (count === 0) return name;
  return count > MAX_LISTED_PAGE_COUNT
    ? translate('sources.failures.manyPages', { name, count })
    : translate('sources.failures.pages', { name, count, pageNumbers: pageNumbers.join(', ') });
}

function describeCause({ code }: NotebookFailure): string {
  const notebookErrorCode = NOTEBOOK_ERROR_CODES.find((errorCode) => errorCode === code);
  return notebookErrorCode
    ? translate(`sources.failures.${notebookErrorCode}`)
    : describeErrorCode(code);
}
