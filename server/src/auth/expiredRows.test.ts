import { describe, expect, it } from 'vitest';
import { createSignInClient, generateEmail } from '../../test/signIn.js';
import { advanceTime, freezeTime } from '../../test/systemTime.js';
import { startTestServer } from '../../test/testServer.js';
import { accountDeletions, rateLimits, sessions, signInRequests } from '../database/schema.js';
import { DAY_MS, HOUR_MS } from '../durations.js';
import { deleteExpiredAuthRows } from './expiredRows.js';

const server = await startTestServer();
const { database } = server.dependencies;
const { requestMail } = createSignInClient(server);

async function countRowsAfterCleanup(table, elapsedMs) {
  await database.delete(table);
  freezeTime();
  await server.createUser();
  const { client } = await server.createUser();
  await client.delete('/account');
  await requestMail(generateEmail());
  advanceTime(elapsedMs);
  await deleteExpiredAuthRows(server.dependencies);
  return database.$count(table);
}

describe.each([
  ['sign-in requests', signInRequests, HOUR_MS],
  ['rate limits', rateLimits, HOUR_MS],
  ['sessions', sessions, 90 * DAY_MS],
  ['account deletions', accountDeletions, 90 * DAY_MS],
])('deleteExpiredAuthRows on %s', (_name, table, lifetimeMs) => {
  it('keeps rows until they expire', async () => {
    expect(await countRowsAfterCleanup(table, lifetimeMs - 1)).toBeGreaterThan(0);
  });

  it('deletes expired rows', async () => {
    expect(await countRowsAfterCleanup(table, lifetimeMs)).toBe(0);
  });
});
