import { foldText } from '@/utils/textSearch';
import type { ApiSchemas } from '../api/types';
import type { Selection } from './sourceRecord';

export type NotebookChoice = ApiSchemas['Notebook'] & { isMissing?: boolean };

/**
 * Returns the notebooks whose name or directory matches `query`, the saved picks first. A pick
 * that has left the cloud is included, so that it can be removed.
 */
export function listNotebookChoices(
  { notebooks, hasMore }: Pick<ApiSchemas['NotebookList'], 'notebooks' | 'hasMore'>,
  savedPicks: Selection['notebooks'],
  query: string,
): NotebookChoice[] {
  const listedIds = new Set(notebooks.map(({ id }) => id));
  const pickedIds = new Set(savedPicks.map(({ id }) => id));
  const missingPicks = hasMore ? [] : savedPicks.filter(({ id }) => !listedIds.has(id));
  const choices: NotebookChoice[] = [
    ...missingPicks.map((pick) => ({
      ...pick,
      directoryPath: [],
      modifiedAt: null,
      isMissing: true,
    })),
    ...notebooks.filter(({ id }) => pickedIds.has(id)),
    ...notebooks.filter(({ id }) => !pickedIds.has(id)),
  ];
  const foldedQuery = foldText(query).trim();
  return choices.filter(({ directoryPath, name }) =>
    foldText([...directoryPath, name].join(' ')).includes(foldedQuery),
  );
}
