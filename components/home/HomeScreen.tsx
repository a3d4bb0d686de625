import type { ReactNode } from 'react';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { useHomeView } from '@/hooks/useReflection';
import { useToday } from '@/hooks/useToday';
import { refreshJournal } from '@/services/journal/refreshJournal';
import { AddPageButton } from '../mirror/AddPageButton';
import { MIRROR_CARD_HEIGHT } from '../mirror/DayStatusCard';
import { QueryResult } from '../ui/QueryResult';
import { Screen } from '../ui/Screen';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { HomeContent } from './HomeContent';
import { HomeHeader } from './HomeHeader';

export function HomeScreen(): ReactNode {
  const today = useToday();
  const query = useHomeView(today);
  const refresh = useJournalMutation(refreshJournal);
  // An empty day has the button in its card.
  const hasFooter = query.data !== undefined && query.data.today.status !== 'empty';

  return (
    <Screen
      footer={hasFooter && <AddPageButton />}
      isRefreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
    >
      <HomeHeader today={today} pendingPageCount={query.data?.pendingPageCount ?? 0} />
      <QueryResult
        query={query}
        placeholder={
          <Skeleton>
            <SkeletonBlock height={MIRROR_CARD_HEIGHT} />
            <SkeletonBlock height={72} />
            <SkeletonBlock height={12} width="28%" />
            <SkeletonBlock height={56} />
            <SkeletonBlock height={68} />
          </Skeleton>
        }
      >
        {(view) => <HomeContent view={view} />}
      </QueryResult>
    </Screen>
  );
}
