import { describe, expect, it } from 'vitest';
import { mergeTranscripts } from './mergeTranscripts';

const createEdit = (text, editIds, conflictingTexts = []) => ({
  text,
  editIds,
  conflictingTexts,
  editedByUser: true,
});
const createRecognition = (text, editIds) => ({
  ...createEdit(text, editIds),
  editedByUser: false,
});

describe('mergeTranscripts', () => {
  it('takes the edit that descends from the other', () => {
    const earlier = createEdit('First', ['a']);
    const later = createEdit('Second', ['a', 'b']);

    expect([mergeTranscripts(earlier, later), mergeTranscripts(later, earlier)]).toEqual([
      later,
      later,
    ]);
  });

  it('reports no conflict between edits with the same text', () => {
    expect(mergeTranscripts(createEdit('Same', ['a']), createEdit('Same', ['b']))).toEqual(
      createEdit('Same', ['b', 'a']),
    );
  });

  it('adds a third edit to an open conflict', () => {
    const merged = mergeTranscripts(
      createEdit('Third', ['c']),
      createEdit('First', ['a', 'b'], ['Second']),
    );

    expect(merged).toEqual(createEdit('First', ['a', 'b', 'c'], ['Second', 'Third']));
  });

  it('prefers an edit to text that was recognised after a concurrent edit', () => {
    const edit = createEdit('Edited', ['a']);
    const recognition = createRecognition('Recognised', ['b']);

    const expected = { text: 'Edited', conflictingTexts: [] };
    expect([
      mergeTranscripts(edit, recognition),
      mergeTranscripts(recognition, edit),
    ]).toMatchObject([expected, expected]);
  });
});
