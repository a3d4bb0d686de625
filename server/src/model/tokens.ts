// The operator chooses the tokenizer, so sizes are estimates. They are meant to be too high:
// English averages about 0.25 tokens a character.
const TOKENS_PER_ASCII_LETTER = 0.375;

/**
 * Other characters count by their length in UTF-8: 1 token for digits, punctuation, Cyrillic and
 * Arabic; 2 for CJK, Indic scripts and Thai; 4 for an emoji.
 */
export function estimateTokens(text: string): number {
  const otherCharacters = text.replace(/[a-z ]+/gi, '');
  const wideCharacters = otherCharacters.replace(/[^\u0800-\uffff]+/g, '');
  const letterCount = text.length - otherCharacters.length;
  return letterCount * TOKENS_PER_ASCII_LETTER + otherCharacters.length + wideCharacters.length;
}

/** Returns the size of `value` as an item of a JSON array, including its comma. */
export function estimateJsonTokens(value: unknown): number {
  return estimateTokens(JSON.stringify(value)) + 1;
}

/** Splits `items` in order into groups of at most `maxTokens`. A larger item is a group by itself. */
export function groupByTokens<Item>(items: Item[], maxTokens: number): Item[][] {
  const groups: Item[][] = [];
  let group: Item[] = [];
  let groupTokens = Infinity;
  for (const item of items) {
    const itemTokens = estimateJsonTokens(item);
    if (groupTokens + itemTokens > maxTokens) {
      group = [];
      groupTokens = 0;
      groups.push(group);
    }
    group.push(item);
    groupTokens += itemTokens;
  }
  return groups;
}

/** Returns the leading items that fit `maxTokens`. */
export function takeByTokens<Item>(items: Item[], maxTokens: number): Item[] {
  return groupByTokens(items, maxTokens)[0] ?? [];
}
