import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { translate } from '@/locales';
import type { HomeView } from '@/services/reflections/dayViews';
import { ListRow } from '../ui/ListRow';

/** Counts all pending work. Hidden when the row of today's pages already accounts for it. */
export function PendingRow({ view }: { view: HomeView }): ReactNode {
  const { today, pendingPageCount } = view;
  const unreadTodayCount = today.pages.filter(({ status }) => status !== 'done').length;
  if (pendingPageCount <= unreadTodayCount) return null;

  return (
    <ListRow
      icon="hourglass-outline"
      title={translate('home.pending.pages', { count: pendingPageCount })}
      subtitle={translate('home.pending.message')}
      onPress={() => router.push('/pending')}
    />
  );
}
