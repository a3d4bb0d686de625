import type { UseQueryResult } from '@tanstack/react-query';
import type { Period } from '@/services/reflections/periods';
import { readReflectionState, type ReflectionState } from '@/services/reflections/reflectionState';
import type { ReflectionKind } from '@/services/reflections/schemas';
import { useJournalQuery } from './useJournalQuery';

export function useReflection<Kind extends ReflectionKind>(
  period: Period<Kind>,
): UseQueryResult<ReflectionState<Kind>> {
  return useJournalQuery(['reflection', period], (journal) => readReflectionState(journal, period));
}
