import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DevApi } from '@/dev/devApi';
import { runWithDatabase } from './serverDatabase';
import { getSharedServer } from './serverProcess';

export interface Backup {
  userId: string;
  /** JSON of the account's rows. */
  tables: { user: string; pages: string; records: string };
  blobs: Map<string, Buffer>;
}

/** Copies one account's rows and then its blobs, in the order that docs/server.md prescribes. */
export async function createBackup(userId: string): Promise<Backup> {
  const server = await getSharedServer();
  const { rows } = await runWithDatabase(server, (client) =>
    client.query(
      `SELECT (SELECT to_json(users)::text FROM users WHERE id = $1) AS user,
              (SELECT json_agg(pages)::text FROM pages WHERE user_id = $1) AS pages,
              (SELECT json_agg(records)::text FROM records WHERE user_id = $1) AS records`,
      [userId],
    ),
  );
  const directory = await createBlobDirectory(userId);
  const blobs = new Map<string, Buffer>();
  for (const name of await readdir(directory)) {
    // The running server may have deleted the blob since it was listed.
    const content = await readFile(join(directory, name)).catch(() => null);
    if (content) blobs.set(name, content);
  }
  return { userId, tables: rows[0], blobs };
}

/** Sets the account back to `backup` and expires all cursors. No request may be running. */
export async function restoreBackup({ userId, tables, blobs }: Backup) {
  const server = await getSharedServer();
  await runWithDatabase(server, async (client) => {
    await client.query('BEGIN');
    const columns = 'change_counter, cursor_epoch, languages, day_start_hour, timezone, key_check';
    await client.query(
      `UPDATE users SET (${columns}) = (SELECT ${columns} FROM json_populate_record(null::users, $2))
       WHERE id = $1`,
      [userId, tables.user],
    );
    for (const table of ['pages', 'records'] as const) {
      await client.query(`DELETE FROM ${table} WHERE user_id = $1`, [userId]);
      await client.query(
        `INSERT INTO ${table} SELECT * FROM json_populate_recordset(null::${table}, $1)`,
        [tables[table]],
      );
    }
    await client.query('COMMIT');
  });

  const directory = await createBlobDirectory(userId);
  for (const name of await readdir(directory)) await rm(join(directory, name), { force: true });
  for (const [name, content] of blobs) await writeFile(join(directory, name), content);
  await new DevApi(server.url).sendRequest('POST', '/cursors/expire');
}

async function createBlobDirectory(userId: string) {
  const directory = join((await getSharedServer()).blobDirectory, userId);
  await mkdir(directory, { recursive: true });
  return directory;
}
