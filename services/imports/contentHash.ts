import { formatCrop, getUnrotatedCrop, isFullCrop } from '@/utils/crop';
import { computeKeyedHash, type JournalKeys } from '../crypto/keys';
import type { Draft } from './drafts';

/**
 * Identifies a page by its source file, PDF page index and crop; rotation does not change it.
 * Stored hashes are compared with new ones, so the input must stay the same in every release.
 */
export function computeContentHash(keys: JournalKeys, draft: Draft): string {
  const parts: (string | number)[] = ['file', draft.fileHash];
  if (draft.pdfPageIndex !== null) parts.push('page', draft.pdfPageIndex);
  if (!isFullCrop(draft.crop)) parts.push('crop', formatCrop(getUnrotatedCrop(draft)));
  return computeKeyedHash(keys, parts);
}
