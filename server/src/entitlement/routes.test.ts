import { describe, expect, it } from 'vitest';
import { setEntitlementStatus } from '../../dev/accounts/testAccounts.js';
import { uploadPage } from '../../test/pages.js';
import { advanceTime, freezeTime } from '../../test/systemTime.js';
import { startTestServer } from '../../test/testServer.js';
import { DAY_MS } from '../durations.js';

const server = await startTestServer();

function startTrial(client, plan = 'yearly') {
  return client.post('/entitlement/trial').send({ plan });
}

describe('GET /entitlement', () => {
  it('returns none before the trial', async () => {
    const { client } = await server.createUser('none');

    const { body } = await client.get('/entitlement');

    expect(body).toEqual({ status: 'none', plan: null, expiresAt: null });
  });

  it.each(['trial', 'active', 'grace'])('changes %s to expired at expiresAt', async (status) => {
    const { client } = await server.createUser(status);
    const { body } = await client.get('/entitlement');
    freezeTime(body.expiresAt);

    expect((await client.get('/entitlement')).body).toEqual({ ...body, status: 'expired' });
  });
});

describe('POST /entitlement/trial', () => {
  it('starts 14 days on the chosen plan', async () => {
    freezeTime('2027-03-01T12:00:00Z');
    const { client } = await server.createUser('none');

    const { body } = await startTrial(client, 'monthly');

    expect(body).toEqual({
      status: 'trial',
      plan: 'monthly',
      expiresAt: '2027-03-15T12:00:00.000Z',
    });
  });

  it('returns a running trial unchanged', async () => {
    const { client } = await server.createUser('none');
    const { body } = await startTrial(client);
    advanceTime(13 * DAY_MS);

    expect(await startTrial(client, 'monthly')).toMatchObject({ status: 200, body });
  });

  it('refuses a second trial', async () => {
    const { client } = await server.createUser('none');
    await startTrial(client);
    advanceTime(14 * DAY_MS);

    expect(await startTrial(client)).toMatchObject({ status: 409, body: { code: 'trial_used' } });
  });

  it('does not replace a subscription', async () => {
    const { client } = await server.createUser('active');

    await startTrial(client).expect(409);

    expect((await client.get('/entitlement')).body.status).toBe('active');
  });
});

describe('entitlement enforcement', () => {
  it.each([
    ['none', 402],
    ['trial', 200],
    ['active', 200],
    ['grace', 200],
    ['expired', 402],
  ])('answers an upload under the status %s with %i', async (entitlementStatus, status) => {
    const { client } = await server.createUser(entitlementStatus);

    expect(await uploadPage(client)).toMatchObject({ status });
  });

  it.each([
    ['get', '/pages'],
    ['get', '/pages/{id}/image'],
    ['get', '/records'],
    ['delete', '/pages/{id}'],
  ])('allows %s %s after expiry', async (method, path) => {
    const { user, client } = await server.createUser();
    const { body: page } = await uploadPage(client);
    await setEntitlementStatus(server.dependencies, user.id, 'expired');

    const response = await client[method](path.replace('{id}', page.id));

    expect(response.ok).toBe(true);
  });
});
