import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/constants/theme';
import type { Search, SearchResult } from '@/hooks/useSearch';
import { translate } from '@/locales';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';
import { LoadFailure } from '../ui/QueryResult';
import { ListSkeleton, ScreenList } from '../ui/ScreenList';
import { Text } from '../ui/Text';
import { SearchMatchRow } from './SearchMatchRow';

/** Fits the progress bar, so the results do not move when the search completes. */
const STATUS_HEIGHT = 52;

export function SearchResults({ result, hasFailed, retry }: Search): ReactNode {
  if (hasFailed || !result) {
    const placeholder = hasFailed ? <LoadFailure onRetry={retry} /> : <ListSkeleton />;
    return <View style={styles.placeholder}>{placeholder}</View>;
  }
  const noMatches = (
    <EmptyState
      icon="search-outline"
      title={translate('journal.search.emptyTitle')}
      message={translate('journal.search.emptyMessage')}
    />
  );
  return (
    <ScreenList
      // A new query starts at the top of its list.
      key={result.query}
      data={result.matches}
      renderItem={({ item }) => <SearchMatchRow match={item} query={result.query} />}
      ListHeaderComponent={<SearchStatus {...result} />}
      ListEmptyComponent={result.isComplete ? noMatches : <ListSkeleton />}
    />
  );
}

function SearchStatus({ matches, isComplete, searchedCount, totalCount }: SearchResult): ReactNode {
  return (
    <View style={styles.status}>
      {!isComplete && (
        <ProgressBar
          label={translate('journal.search.inProgress')}
          completedCount={searchedCount}
          totalCount={totalCount}
        />
      )}
      {isComplete && matches.length > 0 && (
        <Text variant="label" role="heading" aria-live="polite">
          {translate('journal.search.results', { count: matches.length })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: STATUS_HEIGHT + spacing.sm,
  },
  status: { minHeight: STATUS_HEIGHT, justifyContent: 'center', paddingBottom: spacing.sm },
});
