import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePage } from '@/hooks/usePages';
import { translate } from '@/locales';
import type { PageDetails } from '@/services/pages/pageDetails';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { navigateBack } from '../ui/navigateBack';
import { QueryResult } from '../ui/QueryResult';
import { Screen } from '../ui/Screen';
import { Skeleton, SkeletonBlock, SkeletonLines } from '../ui/Skeleton';
import { usePreviewHeight } from './PagePreview';

/** Loads the page of the route's `id`, and shows the loading, error and missing states. */
export function PageRoute({ children }: { children: (page: PageDetails) => ReactNode }): ReactNode {
  const { id } = useLocalSearchParams();
  const query = usePage(String(id));
  const previewHeight = usePreviewHeight();
  if (query.data) return children(query.data);

  const placeholder = (
    <Skeleton>
      <SkeletonBlock height={previewHeight} />
      <SkeletonLines />
    </Skeleton>
  );
  return (
    <Screen header={<Header title={translate('page.title')} />}>
      <QueryResult query={query} placeholder={placeholder}>
        {() => (
          <EmptyState
            icon="document-outline"
            title={translate('page.missing.title')}
            message={translate('page.missing.message')}
          >
            <Button
              label={translate('page.missing.goBack')}
              variant="outline"
              onPress={navigateBack}
            />
          </EmptyState>
        )}
      </QueryResult>
    </Screen>
  );
}
