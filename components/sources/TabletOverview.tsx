import type { ReactNode } from 'react';
import { translate } from '@/locales';
import { hasCredentials, type SourceView } from '@/services/sources/sourceViews';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { DisconnectRow } from './DisconnectRow';
import { FailureList } from './FailureList';
import { SelectionSection } from './SelectionSection';
import { SyncPanel } from './SyncPanel';

export function TabletOverview({ source }: { source: SourceView }): ReactNode {
  return (
    <Screen header={<Header title={translate(`sources.names.${source.kind}`)} />}>
      <SyncPanel source={source} />
      {hasCredentials(source) && (
        <>
          <FailureList source={source} />
          <SelectionSection source={source} />
          <DisconnectRow kind={source.kind} />
        </>
      )}
    </Screen>
  );
}
