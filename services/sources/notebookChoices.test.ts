import { describe, expect, it } from 'vitest';
import { listNotebookChoices } from './notebookChoices';

const notebooks = [
  { id: '1', name: 'Café notes', directoryPath: ['Travel'], modifiedAt: null },
  { id: '2', name: 'Journal', directoryPath: [], modifiedAt: null },
];
const absentPick = { id: '3', name: 'Dreams' };

const listIds = (savedPicks, query = '', hasMore = false) =>
  listNotebookChoices({ notebooks, hasMore }, savedPicks, query).map(({ id }) => id);

describe('listNotebookChoices', () => {
  it.each([' CAFE ', 'travel'])('matches the query %j', (query) => {
    expect(listIds([], query)).toEqual(['1']);
  });

  it('lists saved picks first', () => {
    expect(listIds([notebooks[1]])).toEqual(['2', '1']);
  });

  it('includes a pick that has left the cloud', () => {
    expect(listIds([absentPick])).toEqual(['3', '1', '2']);
  });

  it('reports no pick as missing before the listing is complete', () => {
    expect(listIds([absentPick], '', true)).toEqual(['1', '2']);
  });
});
