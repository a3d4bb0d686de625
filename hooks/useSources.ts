import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiSchemas } from '@/services/api/types';
import { listNotebooks } from '@/services/sources/sourceActions';
import type { TabletKind } from '@/services/sources/sourceRecord';
import { readSourceView, type SourceView } from '@/services/sources/sourceViews';
import { useIsOnline, useJournal } from './useJournal';
import { useJournalQuery } from './useJournalQuery';

export type NotebookListing = UseQueryResult<ApiSchemas['NotebookList']>;

export function useSource(kind: TabletKind): UseQueryResult<SourceView> {
  return useJournalQuery(['source', kind], (journal) => readSourceView(journal, kind));
}

/** Lists the tablet's notebooks. The data grows, request by request, while it has `hasMore`. */
export function useNotebookList(kind: TabletKind): NotebookListing {
  const journal = useJournal();
  return useQuery({
    queryKey: ['notebooks', kind],
    queryFn: () => listNotebooks(journal, kind),
    enabled: useIsOnline(),
    gcTime: 0,
    staleTime: 0,
    refetchOnWindowFocus: false,
    // An interval of 0 would stop the refetching.
    refetchInterval: ({ state: { data, error } }) =>
      data?.hasMore && !error ? Math.max(1, data.retryAfterSeconds * 1000) : false,
  });
}
