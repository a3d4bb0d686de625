import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { translate } from '@/locales';
import type { DayState } from '@/services/reflections/dayState';
import { openPage } from '../page/openPage';
import { PageThumbnail } from '../page/PageThumbnail';
import { ListRow } from '../ui/ListRow';

/** Leads to the pending pages while any of today's is unread, and then to the first page. */
export function TodayPagesRow({ today }: { today: DayState }): ReactNode {
  const thumbnailCount = useIsNarrowWindow() ? 1 : 3;
  const { pages } = today;
  const [firstPage] = pages;
  if (!firstPage) return null;

  const isEveryPageRead = pages.every(({ status }) => status === 'done');
  return (
    <ListRow
      leading={
        <View style={styles.thumbnails}>
          {pages.slice(-thumbnailCount).map((page) => (
            <PageThumbnail key={page.id} page={page} width={36} isDimmed={page.status !== 'done'} />
          ))}
        </View>
      }
      title={translate('home.pagesToday', { count: pages.length })}
      subtitle={describePages(today)}
      subtitleColor={isEveryPageRead ? 'textSecondary' : 'accent'}
      onPress={() => (isEveryPageRead ? openPage(firstPage.id) : router.push('/pending'))}
    />
  );
}

function describePages({ pages, status }: DayState): string {
  const failedCount = pages.filter((page) => page.status === 'failed').length;
  const queuedCount = pages.filter((page) => page.status !== 'done').length - failedCount;
  if (status === 'reading') return translate('home.pageStatuses.reading', { count: queuedCount });
  if (failedCount > 0) return translate('home.pageStatuses.failed', { count: failedCount });
  if (queuedCount > 0) return translate('home.pageStatuses.waiting', { count: queuedCount });
  return translate('home.pageStatuses.done');
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', gap: 6, marginLeft: -4 },
});
