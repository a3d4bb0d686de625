import { v4 as generateUuid } from 'uuid';
import { shiftDate, type IsoDate } from '@/utils/dates';
import { readResponse } from '../api/client';
import type { ApiSchemas } from '../api/types';
import { isReadable } from '../crypto/envelope';
import { writeLocalValue } from '../database/localValues';
import { AppError } from '../errors';
import { cancelJobs, enqueueJob } from '../jobs/jobQueue';
import type { Journal, Transaction } from '../journal/types';
import { getToday } from '../settings/settings';
import { enqueuePull } from '../sync/pull';
import { sendCloudRequest } from './cloudRequest';
import { deleteLocalState, getStoredCursor } from './localState';
import { readSource, updateSource, type Selection, type TabletKind } from './sourceRecord';

export const DEFAULT_IMPORT_DAY_COUNT = 30;

export function getDefaultImportFrom(today: IsoDate): IsoDate {
  return shiftDate(today, -DEFAULT_IMPORT_DAY_COUNT);
}

/** Also queues a pull, since a sync decides by the pages and the source of every phone. */
async function enqueueSourceSync(transaction: Transaction, kind: TabletKind): Promise<void> {
  await enqueuePull(transaction);
  await enqueueJob(transaction, 'syncSource', kind);
}

export function requestSourceSync(journal: Journal, kind: TabletKind): Promise<void> {
  return journal.runTransaction((transaction) => enqueueSourceSync(transaction, kind));
}

/** Sends one step of a login, and stores the credentials after the last. Picks are kept. */
export async function connectSource(
  journal: Journal,
  kind: TabletKind,
  body: ApiSchemas['ConnectRequest'],
): Promise<ApiSchemas['ConnectResult']> {
  const result = await readResponse(
    journal.api.POST('/sources/{kind}/connect', { params: { path: { kind } }, body }),
  );
  if (result.status !== 'connected') return result;

  await journal.runTransaction(async (transaction) => {
    await updateSource(transaction, kind, (source) => ({
      rejectedConnectionId: null,
      notebooks: [],
      importFrom: getDefaultImportFrom(getToday(journal)),
      ...source,
      connection: { id: generateUuid(), credentials: result.credentials },
    }));
    await enqueueSourceSync(transaction, kind);
  });
  return result;
}

/** Continues the listing where it stopped. Call it again while the result has `hasMore`. */
export async function listNotebooks(
  journal: Journal,
  kind: TabletKind,
): Promise<ApiSchemas['NotebookList']> {
  const source = await readSource(journal, kind);
  if (!isReadable(source)) {
    throw new AppError('source_unauthorized', `The source ${kind} is not connected`);
  }
  const result = await sendCloudRequest(journal, {
    kind,
    route: 'notebooks',
    connection: source.connection,
    sendRequest: (body) =>
      readResponse(
        journal.api.POST('/sources/{kind}/notebooks', { params: { path: { kind } }, body }),
      ),
  });
  await journal.runSilentTransaction((transaction) =>
    writeLocalValue(transaction, getStoredCursor(kind, 'notebooks'), result.cursor),
  );
  return result;
}

export function changeSelection(
  journal: Journal,
  kind: TabletKind,
  changes: Partial<Selection>,
): Promise<void> {
  return journal.runTransaction(async (transaction) => {
    await updateSource(transaction, kind, (source) => source && { ...source, ...changes });
    await enqueueSourceSync(transaction, kind);
  });
}

/** Deletes the credentials and the picks on every phone. The pages stay. */
export function disconnectSource(journal: Journal, kind: TabletKind): Promise<void> {
  return journal.runTransaction(async (transaction) => {
    await updateSource(transaction, kind, () => null);
    await cancelJobs(transaction, ['syncSource'], kind);
    await deleteLocalState(transaction, kind);
  });
}
