import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '@/constants/theme';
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
  const insets = useSafeAreaInsets();
  // An empty day has the button in its card.
  const hasFooter = query.data !== undefined && query.data.today.status !== 'empty';

  return (
    <Screen isScrollable={false} footer={hasFooter && <AddPageButton />}>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.md + (hasFooter ? 0 : insets.bottom) },
        ]}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={() => refresh.mutate()}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surfaceRaised}
          />
        }
      >
        <HomeHeader today={today} pendingPageCount={query.data?.pendingPageCount ?? 0} />
        <QueryResult
          query={query}
          placeholder={
            <Skeleton>
              <SkeletonBlock height={MIRROR_CARD_HEIGHT} />
              <SkeletonBlock height={72} />
            </Skeleton>
          }
        >
          {(view) => <HomeContent view={view} />}
        </QueryResult>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: sizes.screenPadding, paddingTop: spacing.xs },
});
