import { Client } from 'pg';
import type { ServerProcess } from './serverProcess';

/** Calls `run` with a connection to the server's database. */
export async function runWithDatabase<Result>(
  server: ServerProcess,
  run: (client: Client) => Promise<Result>,
) {
  const client = new Client(server.databaseUrl);
  await client.connect();
  try {
    return await run(client);
  } finally {
    await client.end();
  }
}
