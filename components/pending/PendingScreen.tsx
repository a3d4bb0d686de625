import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { usePendingPageCount, usePendingPages } from '@/hooks/usePages';
import { translate } from '@/locales';
import { isStalled } from '@/services/pages/pageState';
import { retryStalledPages } from '@/services/pages/reprocessing';
import { PendingPdfList } from '../capture/PendingPdfList';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { navigateBack } from '../ui/navigateBack';
import { ErrorNotice, Notice } from '../ui/Notice';
import { QueryResult } from '../ui/QueryResult';
import { Screen } from '../ui/Screen';
import { ListSkeleton, ScreenList } from '../ui/ScreenList';
import { PendingPageRow } from './PendingPageRow';
import { PendingSummary } from './PendingSummary';

export function PendingScreen(): ReactNode {
  const query = usePendingPages();
  const pendingCount = usePendingPageCount();
  const hasStalledPage = query.data?.some(({ state }) => isStalled(state));
  return (
    <Screen
      header={<Header title={translate('page.pending.title')} />}
      footer={hasStalledPage && <ReprocessAllButton />}
      isScrollable={false}
    >
      <ScreenList
        data={query.data}
        renderItem={({ item }) => <PendingPageRow page={item} />}
        ListHeaderComponent={<PendingSummary pages={query.data ?? []} />}
        ListFooterComponent={PendingPdfList}
        ListEmptyComponent={
          <QueryResult query={query} placeholder={<ListSkeleton />}>
            {() => pendingCount === 0 && <NothingPending />}
          </QueryResult>
        }
      />
    </Screen>
  );
}

function ReprocessAllButton(): ReactNode {
  const runIfEntitled = useEntitlementGuard();
  const reprocessing = useJournalMutation(retryStalledPages);
  const skippedCount = reprocessing.data?.skippedCount ?? 0;
  return (
    <>
      <ErrorNotice error={reprocessing.error} />
      {skippedCount > 0 && (
        <Notice message={translate('page.pending.skipped', { count: skippedCount })} />
      )}
      <Button
        label={translate('page.pending.reprocessAll')}
        icon="refresh-outline"
        isLoading={reprocessing.isPending}
        onPress={() => runIfEntitled(() => reprocessing.mutate())}
      />
    </>
  );
}

function NothingPending(): ReactNode {
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title={translate('page.pending.emptyTitle')}
      message={translate('page.pending.emptyMessage')}
    >
      <Button
        label={translate('page.pending.openJournal')}
        onPress={() => router.replace('/journal')}
      />
      <Button label={translate('common.done')} variant="plain" onPress={navigateBack} />
    </EmptyState>
  );
}
