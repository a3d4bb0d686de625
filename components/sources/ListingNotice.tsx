import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/useJournal';
import type { NotebookListing } from '@/hooks/useSources';
import { translate } from '@/locales';
import { getErrorCode } from '@/services/errors';
import type { TabletKind } from '@/services/sources/sourceRecord';
import { Button } from '../ui/Button';
import { describeError } from '../ui/errorText';
import { Notice } from '../ui/Notice';

interface Props {
  kind: TabletKind;
  listing: NotebookListing;
}

/** Says why the list of notebooks is incomplete, if it is. */
export function ListingNotice({ kind, listing }: Props): ReactNode {
  const isOnline = useIsOnline();
  const { data, error } = listing;
  const retryButton = (
    <Button
      label={translate('common.tryAgain')}
      variant="outline"
      isCompact
      isLoading={listing.isFetching}
      onPress={() => void listing.refetch()}
    />
  );

  if (!isOnline && (!data || data.hasMore)) {
    return <Notice icon="cloud-offline-outline" message={translate('sources.notebooks.offline')} />;
  }
  if (getErrorCode(error) === 'source_unauthorized') {
    return (
      <Notice tone="danger" message={describeError(error)}>
        <Button
          label={translate('sources.actions.reconnect')}
          variant="outline"
          isCompact
          onPress={() => router.replace(`/sources/${kind}/connect`)}
        />
      </Notice>
    );
  }
  if (error) {
    return (
      <Notice tone="danger" message={describeError(error)}>
        {retryButton}
      </Notice>
    );
  }
  if (data?.hasMore) {
    const message = translate('sources.notebooks.listing', { count: data.remainingCount });
    return <Notice icon="sync-outline" message={message} />;
  }
  if (!data?.unreadableCount) return null;
  return (
    <Notice message={translate('sources.notebooks.unreadable', { count: data.unreadableCount })}>
      {retryButton}
    </Notice>
  );
}
