import { diffArrays } from 'diff';
import type { Recognition } from './schemas.js';
import { mergeSpans } from './uncertainWords.js';
import { foldWords, splitWords, type Segment } from './words.js';

/** The time of a diff is quadratic in its number of edits. */
const MAX_EDIT_COUNT = 1000;

/**
 * Returns the words of `text` that `otherText` lacks or spells differently, ignoring case and
 * punctuation. Returns none if the texts are more than `maxEditLength` edits apart.
 */
export function findDifferingWords(
  text: string,
  otherText: string,
  maxEditLength = Infinity,
): Segment[] {
  const changes = diffArrays(foldWords(text), foldWords(otherText), { maxEditLength }) ?? [];
  const isDifferentByIndex = changes
    .filter((change) => !change.added)
    .flatMap((change) => change.value.map(() => change.removed));
  return splitWords(text).filter((_word, index) => isDifferentByIndex[index]);
}

/** Also marks as uncertain the words of `recognition` that `secondText` does not confirm. */
export function markDifferingWords(recognition: Recognition, secondText: string): Recognition {
  const words = findDifferingWords(recognition.text, secondText, MAX_EDIT_COUNT);
  return {
    ...recognition,
    lowConfidenceSpans: mergeSpans([...recognition.lowConfidenceSpans, ...words]),
  };
}
