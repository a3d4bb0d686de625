import type { ReactNode } from 'react';
import type { NotebookListing } from '@/hooks/useSources';
import { translate } from '@/locales';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListSkeleton } from '../ui/ScreenList';

export function EmptyNotebookList({ listing }: { listing: NotebookListing }): ReactNode {
  const { data, isFetching } = listing;
  if (listing.isError || !listing.isEnabled) return null;
  if (!data || data.hasMore) return <ListSkeleton />;
  if (data.notebooks.length > 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={translate('sources.notebooks.noMatchTitle')}
        message={translate('sources.notebooks.noMatchMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="book-outline"
      title={translate('sources.notebooks.emptyTitle')}
      message={translate('sources.notebooks.emptyMessage')}
    >
      <Button
        label={translate('sources.notebooks.lookAgain')}
        variant="outline"
        isLoading={isFetching}
        onPress={() => void listing.refetch()}
      />
    </EmptyState>
  );
}
