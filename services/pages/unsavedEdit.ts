// The editor's text is stored while the user types, so that it survives a killed app or an ended
// session. It is not part of the transcript, and is not synchronized.
import { z } from 'zod';
import { readLocalValue, writeLocalValue, type LocalValue } from '../database/localValues';
import type { Journal, Store, Transaction } from '../journal/types';
import { findPageRow } from './pageRows';
import { transcriptSchema } from './transcript';

const unsavedEditSchema = z.object({ text: z.string(), baseTranscript: transcriptSchema });

export type UnsavedEdit = z.output<typeof unsavedEditSchema>;

function getLocalValue(pageId: string): LocalValue<UnsavedEdit> {
  return { key: `unsavedEdit/${pageId}`, schema: unsavedEditSchema };
}

export function readUnsavedEdit(store: Store, pageId: string): Promise<UnsavedEdit | null> {
  return readLocalValue(store, getLocalValue(pageId));
}

/** Stores nothing for a deleted page, or for an `edit` that changes nothing. */
export function writeUnsavedEdit(
  journal: Journal,
  pageId: string,
  edit: UnsavedEdit,
): Promise<void> {
  return journal.runTransaction(async (transaction) => {
    const hasChanges = edit.text !== edit.baseTranscript.text;
    const page = await findPageRow(transaction, pageId);
    await writeLocalValue(transaction, getLocalValue(pageId), page && hasChanges ? edit : null);
  });
}

export function deleteUnsavedEdit(transaction: Transaction, pageId: string): Promise<void> {
  return writeLocalValue(transaction, getLocalValue(pageId), null);
}
