import { z } from 'zod';
import type { ApiSchemas } from '../api/types';
import { isReadable, UNREADABLE, type Decrypted } from '../crypto/envelope';
import { AppError } from '../errors';
import type { Store, Transaction } from '../journal/types';
import { readRecord, writeRecord } from '../records/records';

export type TabletKind = ApiSchemas['TabletKind'];

export const TABLET_KINDS: TabletKind[] = ['remarkable', 'supernote'];

// After a conflict, each top-level field that this phone changed replaces the server's.
const sourceSchema = z.object({
  /** `id` is new each time the user connects. */
  connection: z.object({ id: z.string(), credentials: z.string() }),
  /** An id and not a status, so that a late refusal on one phone cannot undo a reconnection. */
  rejectedConnectionId: z.string().nullable(),
  notebooks: z.array(z.object({ id: z.string(), name: z.string() })),
  /** Null imports every page. */
  importFrom: z.string().nullable(),
});

export type Source = z.output<typeof sourceSchema>;
export type Selection = Pick<Source, 'notebooks' | 'importFrom'>;

export function readSource(store: Store, kind: TabletKind): Promise<Decrypted<Source> | null> {
  return readRecord(store, { kind: 'source', id: kind }, sourceSchema);
}

export function isConnectionRejected({ connection, rejectedConnectionId }: Source): boolean {
  return connection.id === rejectedConnectionId;
}

export function canSync(source: Decrypted<Source> | null): source is Source {
  return isReadable(source) && !isConnectionRejected(source) && source.notebooks.length > 0;
}

/** Stores the result of `update`. Null stands for a tablet that is not connected. */
export async function updateSource(
  transaction: Transaction,
  kind: TabletKind,
  update: (source: Source | null) => Source | null,
): Promise<void> {
  const source = await readSource(transaction, kind);
  if (source === UNREADABLE) {
    throw new AppError('unreadable_record', `The source record ${kind} is unreadable`);
  }
  const updatedSource = update(source);
  if (updatedSource === source) return;
  await writeRecord(transaction, { kind: 'source', id: kind }, updatedSource);
}
