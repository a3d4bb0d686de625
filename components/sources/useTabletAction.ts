import { router } from 'expo-router';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useIsOnline } from '@/hooks/useJournal';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { requestSourceSync } from '@/services/sources/sourceActions';
import type { SourceView } from '@/services/sources/sourceViews';

type ActionName = 'connect' | 'reconnect' | 'pick' | 'sync';

interface TabletAction {
  name: ActionName;
  isDisabled: boolean;
  error: Error | null;
  runAction(): void;
}

/** Returns the next step for a tablet. */
export function useTabletAction(source: SourceView): TabletAction {
  const { kind } = source;
  const isOnline = useIsOnline();
  const runIfEntitled = useEntitlementGuard();
  const sync = useJournalMutation((journal) => requestSourceSync(journal, kind));
  const name = getActionName(source);
  const handlers: Record<ActionName, () => void> = {
    connect: () => router.push(`/sources/${kind}/connect`),
    reconnect: () => router.push(`/sources/${kind}/connect`),
    pick: () => router.push(`/sources/${kind}/notebooks`),
    sync: () => sync.mutate(),
  };
  const isSyncing = source.status === 'connected' && source.isSyncing;
  return {
    name,
    isDisabled: !isOnline || isSyncing || source.status === 'unreadable',
    error: sync.error,
    runAction: () => runIfEntitled(handlers[name]),
  };
}

function getActionName(source: SourceView): ActionName {
  if (source.status === 'error') return 'reconnect';
  if (source.status !== 'connected') return 'connect';
  return source.notebooks.length === 0 ? 'pick' : 'sync';
}
