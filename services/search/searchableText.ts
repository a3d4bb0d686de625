import { foldText } from '@/utils/textSearch';
import { isReadable } from '../crypto/envelope';
import type { Journal } from '../journal/types';
import { decryptTranscriptNatively } from '../pages/transcript';
import type { SearchRow } from './searchRows';

interface SearchableText {
  revision: string | null;
  text: string;
  foldedText: string;
}

/** Decrypted texts by page id, which make later searches fast. It is never written to disk. */
export type TextCache = Map<string, SearchableText>;

/** The text is empty for a page without a readable transcript. */
export async function readSearchableText(
  journal: Journal,
  row: SearchRow,
  textCache: TextCache,
): Promise<SearchableText> {
  const cachedText = textCache.get(row.id);
  if (cachedText?.revision === row.revision) return cachedText;

  const transcript = await decryptTranscriptNatively(journal, row);
  const text = isReadable(transcript) ? transcript.text : '';
  const searchableText = { revision: row.revision, text, foldedText: foldText(text) };
  textCache.set(row.id, searchableText);
  return searchableText;
}
