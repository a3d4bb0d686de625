import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccess } from '@/hooks/useJournal';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { changeSelection } from '@/services/sources/sourceActions';
import type { Selection } from '@/services/sources/sourceRecord';
import { hasCredentials, type ConnectedSource } from '@/services/sources/sourceViews';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ImportFromRow } from './ImportFromRow';
import { NotebookList } from './NotebookList';
import { TabletOverview } from './TabletOverview';
import { TabletRoute } from './TabletRoute';

export function NotebooksScreen(): ReactNode {
  const { isEntitled } = useAccess();
  return (
    <TabletRoute>
      {(source) =>
        isEntitled && hasCredentials(source) ? (
          <NotebookPicker source={source} />
        ) : (
          <TabletOverview source={source} />
        )
      }
    </TabletRoute>
  );
}

function NotebookPicker({ source }: { source: ConnectedSource }): ReactNode {
  const { kind } = source;
  const [changes, setChanges] = useState<Partial<Selection>>({});
  const { notebooks, importFrom } = { ...source, ...changes };
  const save = useJournalMutation((journal) => changeSelection(journal, kind, changes));
  const count = notebooks.length;
  const isRemovingAll = count === 0 && source.notebooks.length > 0;

  return (
    <Screen
      header={<Header title={translate('sources.notebooks.choose')} />}
      isScrollable={false}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button
            label={translate(isRemovingAll ? 'common.save' : 'sources.notebooks.submit', { count })}
            isDisabled={count === 0 && !isRemovingAll}
            isLoading={save.isPending}
            onPress={() =>
              save.mutate(undefined, { onSuccess: () => router.dismissTo(`/sources/${kind}`) })
            }
          />
        </>
      }
    >
      <NotebookList
        source={source}
        pickedNotebooks={notebooks}
        onChange={(pickedNotebooks) => setChanges({ ...changes, notebooks: pickedNotebooks })}
      >
        <ImportFromRow
          importFrom={importFrom}
          onChange={(date) => setChanges({ ...changes, importFrom: date })}
        />
      </NotebookList>
    </Screen>
  );
}
