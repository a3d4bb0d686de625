import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { changeSelection } from '@/services/sources/sourceActions';
import type { ConnectedSource } from '@/services/sources/sourceViews';
import type { IsoDate } from '@/utils/dates';
import { ListRow } from '../ui/ListRow';
import { ErrorNotice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { ImportFromRow } from './ImportFromRow';

const MAX_LISTED_NAME_COUNT = 3;

export function SelectionSection({ source }: { source: ConnectedSource }): ReactNode {
  const runIfEntitled = useEntitlementGuard();
  const dateChange = useJournalMutation((journal, importFrom: IsoDate | null) =>
    changeSelection(journal, source.kind, { importFrom }),
  );
  return (
    <Section title={translate('sources.detail.notebooksSection')}>
      <ListRow
        icon="book-outline"
        title={translate('sources.notebooks.title')}
        subtitle={summarizeNotebooks(source)}
        onPress={() => runIfEntitled(() => router.push(`/sources/${source.kind}/notebooks`))}
      />
      <ImportFromRow importFrom={source.importFrom} onChange={dateChange.mutate} />
      <ErrorNotice error={dateChange.error} />
    </Section>
  );
}

function summarizeNotebooks({ notebooks }: ConnectedSource): string {
  if (notebooks.length === 0) return translate('sources.notebooks.none');
  const names = notebooks
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(({ name }) => name)
    .join(', ');
  const count = notebooks.length - MAX_LISTED_NAME_COUNT;
  return count > 0 ? translate('sources.notebooks.summary', { names, count }) : names;
}
