import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { translate } from '@/locales';
import type { HomeView } from '@/services/reflections/dayViews';
import { ListRow } from '../ui/ListRow';

/** Counts all pending work. Hidden when the row of today's pages already accounts for it. */
export function PendingRow({ view }: { view: HomeView }): ReactNode {
  const { today, pendingPageCount, pendingPdfCount } = view;
  const unreadTodayCount = today.pages.filter(({ status }) => status !== 'done').length;
  const [title, subtitle = translate('home.pending.message')] = [
    pendingPageCount > unreadTodayCount &&
      translate('home.pending.pages', { count: pendingPageCount }),
    pendingPdfCount > 0 && translate('home.pending.pdfs', { count: pendingPdfCount }),
  ].filter((line) => line !== false);
  if (title === undefined) return null;

  return (
    <ListRow
      icon="hourglass-outline"
      title={title}
      subtitle={subtitle}
      onPress={() => router.push('/pending')}
    />
  );
}
