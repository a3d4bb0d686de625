import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useAppPhase } from '@/hooks/useAppPhase';
import { useJournalRefresh } from '@/hooks/useJournalLifecycle';
import { useSessionState } from '@/hooks/useSession';
import { AccountScope } from './AccountScope';
import { LaunchScreen } from './LaunchScreen';
import { RootStack } from './RootStack';
import { StorageUnavailableScreen } from './StorageUnavailableScreen';

/** Mounts the navigator only when the phase is known, so no wrong screen appears at launch. */
export function SessionGate(): ReactNode {
  const state = useSessionState();
  const phase = useAppPhase();
  const journal =
    state.status === 'ready' || state.status === 'restoringJournal' ? state.journal : null;
  useJournalRefresh(journal);
  useEffect(() => {
    if (phase !== 'loading') hideSplashScreen();
  }, [phase]);

  if (phase === 'loading') return <LaunchScreen />;
  if (phase === 'storageUnavailable') return <StorageUnavailableScreen />;
  return (
    <AccountScope key={journal?.keys.userId} journal={journal}>
      <RootStack phase={phase} />
    </AccountScope>
  );
}
