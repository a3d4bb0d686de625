import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { PageStatus, RecordKind, SourceKind } from '../api/types';
import type { ErrorCode } from '../errors';

export type JobType =
  | 'checkPeriod'
  | 'deletePage'
  | 'pull'
  | 'pushPage'
  | 'pushRecord'
  | 'pushSettings'
  | 'recognizePage'
  | 'reflectDay'
  | 'reflectReport'
  | 'renderPdf'
  | 'repairImages'
  | 'syncSource'
  | 'uploadPage';

/** Why a page needs a decision from the user. */
export type BlockReason =
  'daily_page_limit' | 'date_required' | 'duplicate_page' | 'upload_rejected';

export const pages = sqliteTable('pages', {
  id: text().primaryKey(),
  entryDate: text().notNull(),
  contentHash: text().notNull(),
  sourceKind: text().$type<SourceKind>().notNull(),
  /** ISO 8601. Orders the pages of a date. */
  createdAt: text().notNull(),
  /** `uploading` and `recognising` are not stored; they are derived from the running jobs. */
  status: text().$type<PageStatus>().notNull(),
  errorCode: text(),
  /** Ciphertext. */
  transcript: text(),
  /** The server's version, or null until the server has the page. */
  version: integer(),
  /** Of the last server copy that was merged. */
  changeNumber: integer().notNull().default(0),
  isImageUnsent: integer({ mode: 'boolean' }).notNull().default(false),
  isTranscriptUnsent: integer({ mode: 'boolean' }).notNull().default(false),
  isEntryDateUnsent: integer({ mode: 'boolean' }).notNull().default(false),
  isStatusUnsent: integer({ mode: 'boolean' }).notNull().default(false),
  blockReason: text().$type<BlockReason>(),
  /** Shared by the pages of an import that uses the dates written on them. */
  batchId: text(),
  /** While set, `entryDate` is provisional and the page belongs to no day. */
  isUndated: integer({ mode: 'boolean' }).notNull().default(false),
  /** Set after the server was restored from a backup, until its copy has been compared. */
  isUnconfirmed: integer({ mode: 'boolean' }).notNull().default(false),
});

export const pageTombstones = sqliteTable('page_tombstones', {
  id: text().primaryKey(),
  isUnconfirmed: integer({ mode: 'boolean' }).notNull().default(false),
});

/** A row is written before its file, so every image file has one. */
export const imageFiles = sqliteTable('image_files', {
  path: text().primaryKey(),
  pageId: text().notNull(),
  contentHash: text().notNull(),
  variant: text({ enum: ['image', 'thumbnail'] }).notNull(),
  byteCount: integer().notNull(),
  /** Unix time in milliseconds. */
  usedAt: integer().notNull(),
});

export const records = sqliteTable(
  'records',
  {
    kind: text().$type<RecordKind>().notNull(),
    id: text().notNull(),
    /** Null in a tombstone. */
    ciphertext: text(),
    /** The server's version; 0 until the server has the record. */
    version: integer().notNull().default(0),
    isUnsent: integer({ mode: 'boolean' }).notNull().default(false),
    /** While `isUnsent`, the server's content from before the local change. */
    baseCiphertext: text(),
    isUnconfirmed: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
);

export const jobs = sqliteTable(
  'jobs',
  {
    type: text().$type<JobType>().notNull(),
    targetId: text().notNull(),
    /** Replaced each time the job is queued, so a run can tell that it was superseded. */
    revision: text().notNull(),
    /** The entry dates that the job concerns, if any. */
    firstDate: text(),
    lastDate: text(),
    attemptCount: integer().notNull(),
    /** Unix time in milliseconds, or null once the job has failed permanently. */
    runAt: integer(),
    errorCode: text().$type<ErrorCode>(),
  },
  (table) => [primaryKey({ columns: [table.type, table.targetId] })],
);

/** Encrypted values that stay on this phone. */
export const localValues = sqliteTable('local_values', {
  key: text().primaryKey(),
  ciphertext: text().notNull(),
});

export type PageRow = typeof pages.$inferSelect;
export type RecordRow = typeof records.$inferSelect;
export type ImageFile = typeof imageFiles.$inferSelect;
export type Job = typeof jobs.$inferSelect;
