import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { STACK_OPTIONS } from '@/components/shell/stackOptions';
import { ScreenBannerContext } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useJournal';

/** Puts Home beneath a screen that a link opens. */
export const unstable_settings = { anchor: 'index' };

export default function JournalLayout(): ReactNode {
  const isOnline = useIsOnline();
  return (
    <ScreenBannerContext value={!isOnline && <OfflineBanner />}>
      <Stack screenOptions={STACK_OPTIONS} />
    </ScreenBannerContext>
  );
}
