import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { translate } from '@/locales';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props<Data> {
  query: UseQueryResult<Data>;
  placeholder: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error or success state of `query`. */
export function QueryResult<Data>({ query, placeholder, children }: Props<Data>): ReactNode {
  if (query.isPending) return placeholder;
  if (query.isLoadingError) return <LoadFailure onRetry={() => void query.refetch()} />;
  return children(query.data);
}

export function LoadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={translate('common.loadFailed.title')}
      message={translate('common.loadFailed.message')}
    >
      <Button label={translate('common.tryAgain')} variant="outline" onPress={onRetry} />
    </EmptyState>
  );
}
