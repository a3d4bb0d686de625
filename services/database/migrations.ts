import type { SqliteConnection } from './connection';

/** Append only: `PRAGMA user_version` counts the entries that a database has applied. */
const MIGRATIONS = [
  `
  CREATE TABLE pages (
    id TEXT PRIMARY KEY NOT NULL,
    entry_date TEXT NOT NULL,
    content_hash TEXT NOT NULL,
    source_kind TEXT NOT NULL,
    created_at TEXT NOT NULL,
    status TEXT NOT NULL,
    error_code TEXT,
    version INTEGER,
    change_number INTEGER NOT NULL,
    is_image_unsent INTEGER NOT NULL,
    is_transcript_unsent INTEGER NOT NULL,
    is_entry_date_unsent INTEGER NOT NULL,
    is_status_unsent INTEGER NOT NULL,
    block_reason TEXT,
    batch_id TEXT,
    is_undated INTEGER NOT NULL,
    is_unconfirmed INTEGER NOT NULL DEFAULT 0,
    transcript TEXT
  );
  -- Covers the queries of calendars and reports, so that they read no transcript.
  CREATE INDEX pages_entry_date ON pages
    (entry_date, created_at, id, is_undated, block_reason, version, status, content_hash);
  CREATE INDEX pages_content_hash ON pages (content_hash);
  CREATE INDEX pages_batch ON pages (batch_id) WHERE batch_id IS NOT NULL;
  CREATE INDEX pages_unfinished ON pages (id)
    WHERE status <> 'done' OR is_image_unsent OR block_reason IS NOT NULL;

  CREATE TABLE page_tombstones (
    id TEXT PRIMARY KEY NOT NULL,
    is_unconfirmed INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE image_files (
    path TEXT PRIMARY KEY NOT NULL,
    page_id TEXT NOT NULL,
    content_hash TEXT NOT NULL,
    variant TEXT NOT NULL,
    byte_count INTEGER NOT NULL,
    used_at INTEGER NOT NULL
  );
  CREATE INDEX image_files_usage ON image_files (variant, used_at, byte_count);

  CREATE TABLE records (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    version INTEGER NOT NULL,
    is_unsent INTEGER NOT NULL,
    is_unconfirmed INTEGER NOT NULL DEFAULT 0,
    ciphertext TEXT,
    base_ciphertext TEXT,
    PRIMARY KEY (kind, id)
  );

  CREATE TABLE jobs (
    type TEXT NOT NULL,
    target_id TEXT NOT NULL,
    revision TEXT NOT NULL,
    first_date TEXT,
    last_date TEXT,
    attempt_count INTEGER NOT NULL,
    run_at INTEGER,
    error_code TEXT,
    PRIMARY KEY (type, target_id)
  );
  CREATE INDEX jobs_date ON jobs (type, first_date DESC);
  CREATE INDEX jobs_target ON jobs (target_id);
  CREATE INDEX jobs_run_at ON jobs (run_at);

  CREATE TABLE local_values (key TEXT PRIMARY KEY NOT NULL, ciphertext TEXT NOT NULL);
  `,
];

export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const rows = await connection.runQuery('PRAGMA user_version', []);
  const appliedCount = Number(rows[0]?.[0]);
  if (appliedCount > MIGRATIONS.length) {
    throw new Error(`user_version must be at most ${MIGRATIONS.length}, received ${appliedCount}`);
  }
  for (let index = appliedCount; index < MIGRATIONS.length; index += 1) {
    await connection.runScript(
      `BEGIN; ${MIGRATIONS[index]} PRAGMA user_version = ${index + 1}; COMMIT;`,
    );
  }
}
