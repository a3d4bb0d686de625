import { z } from 'zod';
import { readLocalValue, writeLocalValue, type LocalValue } from '../database/localValues';
import type { Store, Transaction } from '../journal/types';
import type { TabletKind } from './sourceRecord';

const syncStateSchema = z.object({
  lastSync: z.object({ finishedAt: z.string(), importedPageCount: z.number() }).nullable(),
  /** Null unless a sync has stored a batch and has more to pull. */
  progress: z
    .object({
      /** Pages pulled so far, and known so far. */
      completedCount: z.number(),
      totalCount: z.number(),
      importedPageCount: z.number(),
      remainingNotebookCount: z.number(),
    })
    .nullable(),
  failures: z.array(
    z.object({ notebookId: z.string(), pageNumber: z.number().nullable(), code: z.string() }),
  ),
  /** Unix time in milliseconds before which the cloud must not be asked again. */
  rateLimitedUntil: z.number(),
  /** Kept on the phone, so that a renewal cannot overwrite another phone's reconnection. */
  renewedConnection: z.object({ id: z.string(), credentials: z.string() }).nullable(),
});

/** What this phone knows about its own syncs of one tablet. */
export type SyncState = z.output<typeof syncStateSchema>;

const INITIAL_SYNC_STATE: SyncState = {
  lastSync: null,
  progress: null,
  failures: [],
  rateLimitedUntil: 0,
  renewedConnection: null,
};

function getStoredSyncState(kind: TabletKind): LocalValue<SyncState> {
  return { key: `source/${kind}/syncState`, schema: syncStateSchema };
}

/** Cursors are large, so they are stored apart from the state that screens read. */
export function getStoredCursor(kind: TabletKind, route: 'notebooks' | 'pull'): LocalValue<string> {
  return { key: `source/${kind}/${route}Cursor`, schema: z.string() };
}

export async function readSyncState(store: Store, kind: TabletKind): Promise<SyncState> {
  return (await readLocalValue(store, getStoredSyncState(kind))) ?? INITIAL_SYNC_STATE;
}

export async function updateSyncState(
  transaction: Transaction,
  kind: TabletKind,
  changes: Partial<SyncState>,
): Promise<void> {
  const state = await readSyncState(transaction, kind);
  await writeLocalValue(transaction, getStoredSyncState(kind), { ...state, ...changes });
}

export async function deleteLocalState(transaction: Transaction, kind: TabletKind): Promise<void> {
  await writeLocalValue(transaction, getStoredSyncState(kind), null);
  await writeLocalValue(transaction, getStoredCursor(kind, 'notebooks'), null);
  await writeLocalValue(transaction, getStoredCursor(kind, 'pull'), null);
}
