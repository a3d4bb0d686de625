import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import type { AppPhase } from '@/services/auth/appPhase';
import { STACK_OPTIONS } from './stackOptions';

/** A guarded route does not exist outside its phase, so no link can open it. The rest are public. */
export function RootStack({ phase }: { phase: AppPhase }): ReactNode {
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={phase === 'entitled' || phase === 'readOnly'}>
        <Stack.Screen name="(journal)" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'paywall' || phase === 'readOnly'}>
        <Stack.Screen name="paywall" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'signedOut'}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'awaitingMail'}>
        <Stack.Screen name="check-inbox" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'accountDeleted'}>
        <Stack.Screen name="account-deleted" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'orphanedJournal'}>
        <Stack.Screen name="orphaned-journal" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'keySetup'}>
        <Stack.Screen name="key-setup" />
        <Stack.Screen name="key-confirm" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'keyRestore'}>
        <Stack.Screen name="key-restore" />
        <Stack.Screen name="key-lost" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'restoringJournal'}>
        <Stack.Screen name="restoring" />
      </Stack.Protected>
    </Stack>
  );
}
