import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { AppError } from '../errors';
import type { SqliteConnection, SqliteDatabases } from './connection';
import { migrateDatabase } from './migrations';

/** SQLite's text for SQLITE_FULL. The native modules pass on no result code. */
const DISK_FULL_MESSAGE = 'database or disk is full';

export type Database = SqliteRemoteDatabase;

export interface OpenDatabase {
  /** Each statement waits for a running transaction, so it must not be used inside one. */
  database: Database;
  runTransaction<Result>(run: (transaction: Database) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** There is one connection, so a mutex keeps other statements out of an open transaction. */
export async function openDatabase(
  databases: SqliteDatabases,
  name: string,
): Promise<OpenDatabase> {
  const connection = await databases.openDatabase(name);
  await migrateDatabase(connection).catch(async (error: unknown) => {
    await connection.close();
    throw error;
  });

  const mutex = new Mutex();
  const transaction = createQueryBuilder(connection.runQuery);
  return {
    database: createQueryBuilder((sql, params) =>
      mutex.runExclusive(() => connection.runQuery(sql, params)),
    ),
    runTransaction: (run) =>
      mutex.runExclusive(() => commitOrRollBack(connection, () => run(transaction))),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}

function createQueryBuilder(runQuery: SqliteConnection['runQuery']): Database {
  // Drizzle reads `casing` only from the third argument.
  return drizzle(async (sql, params) => ({ rows: await runQuery(sql, params) }), undefined, {
    casing: 'snake_case',
  });
}

async function commitOrRollBack<Result>(
  connection: SqliteConnection,
  run: () => Promise<Result>,
): Promise<Result> {
  await connection.runScript('BEGIN IMMEDIATE');
  try {
    const result = await run();
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.runScript('ROLLBACK').catch(() => undefined);
    throw isDiskFullError(error) ? new AppError('storage_full', DISK_FULL_MESSAGE) : error;
  }
}

/** Drizzle wraps the error of a statement as `cause`. */
function isDiskFullError(error: unknown): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return String(cause ?? error).includes(DISK_FULL_MESSAGE);
}
