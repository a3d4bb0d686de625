import pLimit from 'p-limit';
import { z } from 'zod';
import { listingSchema, type CloudSession, type LibraryEntry } from './cloudAdapter.js';
import { hasErrorCode, MAX_CONCURRENT_CLOUD_REQUESTS } from './cloudRequest.js';
import { decodeOpaqueValue, encodeOpaqueValue } from './opaqueValue.js';
import type { ListRequest, ListResult, Notebook } from './schemas.js';

const LISTING_BATCH_SIZE = 30;
/** Ends a cycle of parent ids. */
const MAX_DIRECTORY_DEPTH = 20;

const listCursorSchema = listingSchema.extend({ unreadableCount: z.int() });

type ListCursor = z.output<typeof listCursorSchema>;

/** Continues an unfinished listing, or starts a new one with the finished one as its cache. */
export async function listNotebooks(
  session: CloudSession,
  cursorText: ListRequest['cursor'],
): Promise<ListResult> {
  const previous = decodeOpaqueValue(listCursorSchema, cursorText);
  const cursor = previous?.pendingIds.length
    ? previous
    : { ...(await session.startListing(previous?.entries ?? [])), unreadableCount: 0 };
  const retryAfterSeconds = await advanceListing(session, cursor);
  return {
    notebooks: describeNotebooks(cursor.entries),
    unreadableCount: cursor.unreadableCount,
    cursor: encodeOpaqueValue(cursor),
    hasMore: cursor.pendingIds.length > 0,
    remainingCount: cursor.pendingIds.length,
    retryAfterSeconds,
    renewedCredentials: session.getRenewedCredentials(),
  };
}

/** Reads one batch of pending ids into `cursor`, and returns the delay that the cloud asks for. */
async function advanceListing(session: CloudSession, cursor: ListCursor): Promise<number> {
  const previousUnreadableCount = cursor.unreadableCount;
  let attemptCount = 0;
  let retryAfterSeconds = 0;

  const readPendingId = async (id: string): Promise<void> => {
    if (retryAfterSeconds > 0) return;
    attemptCount += 1;
    try {
      const { entries, pendingIds } = await session.readPendingId(id);
      cursor.entries.push(...entries);
      cursor.pendingIds.push(...pendingIds);
    } catch (error) {
      if (hasErrorCode(error, 'source_unauthorized')) throw error;
      if (hasErrorCode(error, 'source_rate_limited')) {
        retryAfterSeconds = error.retryAfterSeconds ?? 1;
        return;
      }
      cursor.unreadableCount += 1;
    }
    cursor.pendingIds = cursor.pendingIds.filter((pendingId) => pendingId !== id);
  };

  while (cursor.pendingIds.length > 0 && attemptCount < LISTING_BATCH_SIZE && !retryAfterSeconds) {
    const ids = cursor.pendingIds.slice(0, LISTING_BATCH_SIZE - attemptCount);
    await pLimit(MAX_CONCURRENT_CLOUD_REQUESTS).map(ids, readPendingId);
  }
  // When the top level fails too, the cause is the cloud and not the items, and this throws.
  if (cursor.unreadableCount > previousUnreadableCount && !retryAfterSeconds)
    await session.checkAvailability();
  return retryAfterSeconds;
}

function describeNotebooks(entries: LibraryEntry[]): Notebook[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return [...entriesById.values()]
    .filter((entry) => entry.type === 'notebook')
    .flatMap(({ id, name, modifiedAt, parentId }) => {
      const ancestors = listAncestors(entriesById, parentId);
      if (ancestors.some((ancestor) => ancestor.type === 'deleted')) return [];
      return { id, name, modifiedAt, directoryPath: ancestors.map((ancestor) => ancestor.name) };
    })
    .sort((first, second) => (second.modifiedAt ?? '').localeCompare(first.modifiedAt ?? ''));
}

function listAncestors(
  entriesById: Map<string | null, LibraryEntry>,
  parentId: string | null,
): LibraryEntry[] {
  const ancestors: LibraryEntry[] = [];
  let parent = entriesById.get(parentId);
  while (parent && ancestors.length < MAX_DIRECTORY_DEPTH) {
    ancestors.unshift(parent);
    parent = entriesById.get(parent.parentId);
  }
  return ancestors;
}
