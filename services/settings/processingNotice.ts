import { z } from 'zod';
import { readLocalValue, writeLocalValue } from '../database/localValues';
import type { Journal } from '../journal/types';
import { countPages } from '../pages/pageRows';

const IS_NOTICE_ACCEPTED = { key: 'isProcessingNoticeAccepted', schema: z.boolean() };

/**
 * Whether the user has seen that the relay reads a page in memory. A journal that has a page has
 * shown the notice before, possibly on another phone.
 */
export async function hasProcessingConsent(journal: Journal): Promise<boolean> {
  return (await readLocalValue(journal, IS_NOTICE_ACCEPTED)) ?? (await countPages(journal)) > 0;
}

export function acceptProcessingNotice(journal: Journal): Promise<void> {
  return journal.runTransaction((transaction) =>
    writeLocalValue(transaction, IS_NOTICE_ACCEPTED, true),
  );
}
