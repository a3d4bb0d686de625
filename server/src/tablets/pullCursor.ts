import { hash } from 'node:crypto';
import { z } from 'zod';
import { NOTEBOOK_ERROR_CODES } from './notebookError.js';
import { decodeOpaqueValue, encodeOpaqueValue } from './opaqueValue.js';
import { failureCodeSchema, type PullRequest } from './schemas.js';

/** Incrementing it makes every phone pull again, including the files that could not be read. */
const CURSOR_FORMAT = 1;

const progressSchema = z.object({
  /** The version that was last delivered, skipped or failed. */
  version: z.string().optional(),
  failureCode: failureCodeSchema.optional(),
});

const pageStateSchema = progressSchema.extend({ key: z.string() });

const notebookStateSchema = progressSchema.extend({
  id: z.string(),
  location: z.object({ directoryId: z.string(), name: z.string() }).optional(),
  /** In notebook order. */
  pages: z.array(pageStateSchema),
});

const pullCursorSchema = z.object({
  format: z.literal(CURSOR_FORMAT),
  importFrom: z.string().nullable(),
  hasMore: z.boolean(),
  notebooks: z.array(notebookStateSchema),
});

type Progress = z.output<typeof progressSchema>;
export type PageState = z.output<typeof pageStateSchema>;
export type NotebookState = z.output<typeof notebookStateSchema>;

/** Returns a 48-bit hash of an id or version, which keeps a cursor small. */
export function shortenValue(value: string): string {
  return hash('sha256', value, 'base64url').slice(0, 8);
}

/**
 * Returns the state of each picked notebook. A cursor that is invalid or has another `importFrom`
 * counts as none, which is safe because the phone recognizes the pages that it already has.
 */
export function decodePullCursor(request: PullRequest): NotebookState[] {
  const decoded = decodeOpaqueValue(pullCursorSchema, request.cursor);
  const cursor = decoded?.importFrom === (request.importFrom ?? null) ? decoded : undefined;
  const statesById = new Map(cursor?.notebooks.map((state) => [state.id, state]));
  const states = [...new Set(request.notebookIds)].map(
    (id) => statesById.get(id) ?? { id, pages: [] },
  );
  // A transient failure is skipped for the rest of its sync, so that the sync can finish.
  return cursor?.hasMore ? states : states.map(clearTransientFailures);
}

export function encodePullCursor(
  request: PullRequest,
  notebooks: NotebookState[],
  hasMore: boolean,
): string {
  const importFrom = request.importFrom ?? null;
  return encodeOpaqueValue({ format: CURSOR_FORMAT, importFrom, hasMore, notebooks });
}

function clearTransientFailures(state: NotebookState): NotebookState {
  if (![state, ...state.pages].some(hasTransientFailure)) return state;
  const pages = state.pages.map((page) => (hasTransientFailure(page) ? { key: page.key } : page));
  return { id: state.id, location: state.location, pages };
}

function hasTransientFailure({ failureCode }: Progress): boolean {
  return failureCode !== undefined && !NOTEBOOK_ERROR_CODES.some((code) => code === failureCode);
}
