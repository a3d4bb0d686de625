import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ReadOnlyBanner } from '@/components/billing/ReadOnlyBanner';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { STACK_OPTIONS } from '@/components/shell/stackOptions';
import { ScreenBannerContext } from '@/components/ui/Screen';
import { useAccess, useIsOnline } from '@/hooks/useJournal';
import { useReminderNavigation } from '@/hooks/useReminder';

/** Puts Home beneath a screen that a link opens. */
export const unstable_settings = { anchor: 'index' };

export default function JournalLayout(): ReactNode {
  const isOnline = useIsOnline();
  const { isEntitled } = useAccess();
  useReminderNavigation();

  const banners = (
    <>
      {!isOnline && <OfflineBanner />}
      {!isEntitled && <ReadOnlyBanner />}
    </>
  );
  return (
    <ScreenBannerContext value={banners}>
      <Stack screenOptions={STACK_OPTIONS} />
    </ScreenBannerContext>
  );
}
