import { z } from 'zod';
import type { Config } from '../config.js';
import type { RenderedPart } from './ink.js';
import type { NotebookRenderer } from './notebookRenderer.js';
import type { ConnectRequest, ConnectResult } from './schemas.js';

const MAX_NAME_LENGTH = 255;

export interface AdapterContext {
  config: Config;
  renderer: NotebookRenderer;
  signal: AbortSignal;
  currentTime: Date;
}

/** What differs between the clouds. Batches, cursors and failures are handled above it. */
export interface CloudAdapter {
  connectAccount: (request: ConnectRequest) => Promise<ConnectResult>;
  openSession: (credentials: string) => CloudSession;
}

/** Read-only access to one account, for the length of one request. */
export interface CloudSession {
  /** The number of tablet pages in one pull. */
  pageBatchSize: number;
  /** Keeps those of `cachedEntries` that are known to be current. */
  startListing(cachedEntries: LibraryEntry[]): Promise<Listing>;
  /** Reads one of a listing's `pendingIds`, and returns what it adds to the listing. */
  readPendingId(id: string): Promise<Listing>;
  /** Reads the top level again, and throws when that fails. */
  checkAvailability(): Promise<unknown>;
  /** Omits a notebook that is not in the cloud. */
  findNotebooks(references: NotebookReference[]): Promise<CloudNotebook[]>;
  getRenewedCredentials(): string | null;
}

export const listingSchema = z.object({
  entries: z.array(
    z.object({
      id: z.string(),
      /** Null at the top level. */
      parentId: z.string().nullable(),
      version: z.string(),
      name: z.string().overwrite((name) => name.slice(0, MAX_NAME_LENGTH)),
      type: z.enum(['notebook', 'directory', 'deleted']),
      modifiedAt: z.string().nullable(),
    }),
  ),
  pendingIds: z.array(z.string()),
});

export type Listing = z.output<typeof listingSchema>;
export type LibraryEntry = Listing['entries'][number];

export interface NotebookReference {
  id: string;
  /** Where the notebook was last found, for a cloud that has no lookup by id. */
  location?: { directoryId: string; name: string };
}

export interface CloudNotebook extends NotebookReference {
  /** Changes with any change to the notebook. */
  version: string;
  /** Returns undefined when the notebook is in the trash. */
  listPages(): Promise<CloudPage[] | undefined>;
}

export interface CloudPage {
  id: string;
  version: string;
  /** The tablet's local time, without a zone. */
  createdAt: string | null;
  modifiedAt: string;
  /** Absent for a page that was never written on. */
  render?: () => Promise<RenderedPart[]>;
}
