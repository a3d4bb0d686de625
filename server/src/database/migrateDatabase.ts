import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Database } from './client.js';

const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};
const UNDEFINED_TABLE_SQLSTATE = '42P01';

/** Uses a connection without a query timeout. A concurrent call waits for this one to finish. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrateDatabase'))");
    await migrate(drizzle({ client }), MIGRATION_CONFIG);
  } finally {
    await client.end();
  }
}

/** Applies the rule of Drizzle's migrator: a migration is pending if no later one was applied. */
export async function hasPendingMigrations(database: Database): Promise<boolean> {
  const latestMigration = readMigrationFiles(MIGRATION_CONFIG).at(-1);
  try {
    const { rowCount } = await database.$client.query(
      'select from drizzle.__drizzle_migrations where created_at >= $1',
      [latestMigration?.folderMillis],
    );
    return rowCount === 0;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE) return true;
    throw error;
  }
}
