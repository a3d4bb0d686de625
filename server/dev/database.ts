import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { describeError } from '../src/commands/runCommand.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/longhand';

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the URL of a database with a new name, on the development PostgreSQL server. */
export function generateTemporaryDatabaseUrl(): string {
  const name = `longhand_test_${randomUUID().replaceAll('-', '')}`;
  return replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
}

/** Creates the database if it does not exist, and applies the migrations. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runWithMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(name)}`);
  });
  await migrateDatabase(databaseUrl);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runWithMaintenanceClient(databaseUrl, async (client) => {
    await client.query(`drop database if exists ${identifier} with (force)`);
  });
}

export async function runWithMaintenanceClient(
  databaseUrl: string,
  runQueries: (client: pg.Client) => Promise<void>,
): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error: unknown) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${describeError(error)}). ` +
        'Start it, or set DATABASE_URL=postgres://user:password@host:port/longhand.',
    );
  });
  try {
    await runQueries(client);
  } finally {
    await client.end();
  }
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}
