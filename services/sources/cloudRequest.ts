import { readLocalValue } from '../database/localValues';
import { getErrorCode } from '../errors';
import type { Journal } from '../journal/types';
import { getStoredCursor, readSyncState, updateSyncState } from './localState';
import { updateSource, type Source, type TabletKind } from './sourceRecord';

interface CloudRequest<Result> {
  kind: TabletKind;
  route: 'notebooks' | 'pull';
  connection: Source['connection'];
  sendRequest(body: { credentials: string; cursor: string | null }): Promise<Result>;
}

/** Supplies the credentials and the cursor, and records a renewal or refusal of the credentials. */
export async function sendCloudRequest<Result extends { renewedCredentials: string | null }>(
  journal: Journal,
  { kind, route, connection, sendRequest }: CloudRequest<Result>,
): Promise<Result> {
  const { id } = connection;
  const { renewedConnection } = await readSyncState(journal, kind);
  const { credentials } = renewedConnection?.id === id ? renewedConnection : connection;
  const cursor = await readLocalValue(journal, getStoredCursor(kind, route));
  try {
    const result = await sendRequest({ credentials, cursor });
    if (result.renewedCredentials !== null) {
      const changes = { renewedConnection: { id, credentials: result.renewedCredentials } };
      await journal.runTransaction((transaction) => updateSyncState(transaction, kind, changes));
    }
    return result;
  } catch (error) {
    if (getErrorCode(error) === 'source_unauthorized') {
      await journal.runTransaction((transaction) =>
        updateSource(transaction, kind, (source) =>
          source?.connection.id === id ? { ...source, rejectedConnectionId: id } : source,
        ),
      );
    }
    throw error;
  }
}
