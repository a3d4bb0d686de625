import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSource } from '@/hooks/useSources';
import { translate } from '@/locales';
import { TABLET_KINDS, type TabletKind } from '@/services/sources/sourceRecord';
import type { SourceView } from '@/services/sources/sourceViews';
import { Header } from '../ui/Header';
import { LoadFailure } from '../ui/QueryResult';
import { Screen } from '../ui/Screen';
import { ListSkeleton } from '../ui/ScreenList';
import { SourcesScreen } from './SourcesScreen';
import { SyncConsent } from './SyncConsent';

interface Props {
  children: (source: SourceView) => ReactNode;
}

/** Validates the route's `kind`, and renders `children` once that tablet's source is loaded. */
export function TabletRoute({ children }: Props): ReactNode {
  const params = useLocalSearchParams();
  const kind = TABLET_KINDS.find((tabletKind) => tabletKind === params.kind);
  if (!kind) return <SourcesScreen />;
  return (
    <>
      <SourceLoader key={kind} kind={kind}>
        {children}
      </SourceLoader>
      <SyncConsent />
    </>
  );
}

function SourceLoader({ kind, children }: Props & { kind: TabletKind }): ReactNode {
  const { data: source, isError, refetch } = useSource(kind);
  if (source) return children(source);
  return (
    <Screen header={<Header title={translate(`sources.names.${kind}`)} />}>
      {isError ? <LoadFailure onRetry={() => void refetch()} /> : <ListSkeleton />}
    </Screen>
  );
}
