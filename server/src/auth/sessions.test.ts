import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createTestSession } from '../../dev/accounts/testAccounts.js';
import { advanceTime } from '../../test/systemTime.js';
import { startTestServer } from '../../test/testServer.js';
import { sessions } from '../database/schema.js';
import { DAY_MS, MINUTE_MS } from '../durations.js';

const server = await startTestServer();

async function getAccountStatus({ sessionToken }) {
  const request = server.anonymousClient.get('/account').auth(sessionToken, { type: 'bearer' });
  return (await request).status;
}

function listSessionRows(user) {
  return server.dependencies.database.select().from(sessions).where(eq(sessions.userId, user.id));
}

describe('a session', () => {
  it('ends after 90 days without use', async () => {
    const session = await server.createUser();
    advanceTime(90 * DAY_MS);

    expect(await getAccountStatus(session)).toBe(401);
  });

  it('continues while it is used every 89 days', async () => {
    const session = await server.createUser();
    advanceTime(89 * DAY_MS);
    await getAccountStatus(session);
    advanceTime(89 * DAY_MS);

    expect(await getAccountStatus(session)).toBe(200);
  });

  it('is not written again within an hour', async () => {
    const { user, client } = await server.createUser();
    const expectedRows = await listSessionRows(user);
    advanceTime(30 * MINUTE_MS);

    await client.get('/account').expect(200);

    expect(await listSessionRows(user)).toEqual(expectedRows);
  });

  it('does not accept its stored hash as a bearer token', async () => {
    const { user } = await server.createUser();
    const [{ tokenHash }] = await listSessionRows(user);

    expect(await getAccountStatus({ sessionToken: tokenHash })).toBe(401);
  });
});

describe('signing out', () => {
  it.each([
    ['delete', '/auth/session', { current: 401, other: 200 }],
    ['delete', '/auth/other-sessions', { current: 200, other: 401 }],
    ['post', '/dev/sessions/end', { current: 401, other: 401 }],
  ])("with %s %s leaves the user's sessions answering %o", async (method, path, expected) => {
    const currentSession = await server.createUser();
    const { email } = currentSession.user;
    const otherSession = await createTestSession(server.dependencies, email);

    await currentSession.client[method](path).send({ email }).expect(204);

    expect({
      current: await getAccountStatus(currentSession),
      other: await getAccountStatus(otherSession),
    }).toEqual(expected);
  });
});
