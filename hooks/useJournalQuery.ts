import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Journal } from '@/services/journal/types';
import { useJournal } from './useJournal';

/** Queries whose key starts with this are refetched after every commit. */
export const JOURNAL_QUERY_KEY = 'journal';

/** Reads from the local database, and stays current as the journal changes. */
export function useJournalQuery<Data>(
  key: QueryKey,
  readData: (journal: Journal) => Promise<Data>,
): UseQueryResult<Data> {
  const journal = useJournal();
  return useQuery({ queryKey: [JOURNAL_QUERY_KEY, ...key], queryFn: () => readData(journal) });
}

export function useJournalMutation<Result, Variables = void>(
  mutate: (journal: Journal, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const journal = useJournal();
  return useMutation({ mutationFn: (variables) => mutate(journal, variables) });
}
