import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

export const SOURCE_KINDS = ['photo', 'scan', 'remarkable', 'supernote'] as const;
export const PAGE_STATUSES = ['queued', 'uploading', 'recognising', 'done', 'failed'] as const;
export const RECORD_KINDS = ['dailyMirror', 'weeklyReport', 'monthlyOverview', 'source'] as const;
export const ENTITLEMENT_STATUSES = ['trial', 'active', 'grace', 'expired'] as const;
export const PLANS = ['monthly', 'yearly'] as const;

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  languages: text().array().notNull().default(['en']),
  dayStartHour: integer().notNull().default(0),
  timezone: text().notNull().default('UTC'),
  keyCheck: text(),
  /** The `changeNumber` of the user's latest write. */
  changeCounter: bigint({ mode: 'number' }).notNull().default(0),
  /** 0, or the Unix time in milliseconds at which the user's cursors were last expired. */
  cursorEpoch: bigint({ mode: 'number' }).notNull().default(0),
});

export const signInRequests = pgTable(
  'sign_in_requests',
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    codeHash: text(),
    wrongCodeCount: integer().notNull().default(0),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sign_in_requests_email').on(table.email)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const entitlements = pgTable('entitlements', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  status: text({ enum: ENTITLEMENT_STATUSES }).notNull(),
  plan: text({ enum: PLANS }).notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** A tombstone has `isDeleted` set and every nullable column null. */
export const pages = pgTable(
  'pages',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    changeNumber: bigint({ mode: 'number' }).notNull(),
    /** Increases when the image or the transcript is replaced. */
    version: bigint({ mode: 'number' }).notNull().default(0),
    isDeleted: boolean().notNull().default(false),
    entryDate: date(),
    contentHash: text(),
    sourceKind: text({ enum: SOURCE_KINDS }),
    createdAt: timestamp({ withTimezone: true }),
    status: text({ enum: PAGE_STATUSES }),
    errorCode: text(),
    transcript: text(),
    imageKey: text(),
    thumbnailKey: text(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    uniqueIndex('pages_content_hash').on(table.userId, table.contentHash),
    index('pages_change_number').on(table.userId, table.changeNumber),
    index('pages_entry_date').on(table.userId, table.entryDate),
  ],
);

export const records = pgTable(
  'records',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: RECORD_KINDS }).notNull(),
    id: text().notNull(),
    changeNumber: bigint({ mode: 'number' }).notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    /** Null in a tombstone. */
    ciphertext: text(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.id] }),
    index('records_change_number').on(table.userId, table.changeNumber),
  ],
);

/** Deleted accounts whose blobs have not all been removed yet. */
export const pendingBlobDeletions = pgTable('pending_blob_deletions', {
  userId: uuid().primaryKey(),
});

/** Sessions that deleted their account, so that a phone that missed the response can learn of it. */
export const accountDeletions = pgTable('account_deletions', {
  tokenHash: text().primaryKey(),
  deletedAt: timestamp({ withTimezone: true }).notNull(),
});

/** The columns and their order are those that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export type UserRow = typeof users.$inferSelect;
export type PageRow = typeof pages.$inferSelect;
export type RecordRow = typeof records.$inferSelect;
