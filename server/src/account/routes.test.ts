import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer.js';

const server = await startTestServer();

function putKeyCheck(client, keyCheck) {
  return client.put('/account/key-check').send({ keyCheck });
}

describe('GET /account', () => {
  it("returns a new user's defaults and no internal column", async () => {
    const { user, client } = await server.createUser();

    expect((await client.get('/account')).body).toEqual({
      id: user.id,
      email: user.email,
      createdAt: user.createdAt.toISOString(),
      languages: ['en'],
      dayStartHour: 0,
      timezone: 'UTC',
      keyCheck: null,
    });
  });
});

describe('PATCH /account', () => {
  it.each([
    { languages: ['de', 'zh-Hant'] },
    { dayStartHour: 23 },
    { timezone: 'America/Argentina/Buenos_Aires' },
    { timezone: 'Etc/GMT+5' },
    {},
  ])('stores %j and keeps the other settings', async (settings) => {
    const { client } = await server.createUser();
    const { body: account } = await client.get('/account');

    await client.patch('/account').send(settings).expect(200);

    expect((await client.get('/account')).body).toEqual({ ...account, ...settings });
  });

  it.each([
    ['languages', []],
    ['languages', ['German']],
    ['dayStartHour', 24],
    ['dayStartHour', 1.5],
    ['timezone', ''],
  ])('names %s when its value is %j', async (field, value) => {
    const { client } = await server.createUser();

    const { body } = await client.patch('/account').send({ [field]: value });

    expect(body).toEqual({ code: 'invalid_request', message: expect.stringContaining(field) });
  });

  it('ignores fields that are not settings', async () => {
    const { user, client } = await server.createUser();

    await client.patch('/account').send({ email: 'ben@example.com', keyCheck: 'AAAA' });

    expect((await client.get('/account')).body).toMatchObject({
      email: user.email,
      keyCheck: null,
    });
  });
});

describe('PUT /account/key-check', () => {
  it('stores the value before the trial has started', async () => {
    const { client } = await server.createUser('none');

    await putKeyCheck(client, 'AAAA');

    expect((await client.get('/account')).body.keyCheck).toBe('AAAA');
  });

  it('accepts the stored value again', async () => {
    const { client } = await server.createUser();
    await putKeyCheck(client, 'AAAA');

    expect(await putKeyCheck(client, 'AAAA')).toMatchObject({ status: 204 });
  });

  it('rejects a different second value', async () => {
    const { client } = await server.createUser();
    await putKeyCheck(client, 'AAAA');

    const response = await putKeyCheck(client, 'BBBB');

    expect(response).toMatchObject({ status: 409, body: { code: 'key_check_exists' } });
  });

  it('accepts and stores exactly one of two concurrent values', async () => {
    const { client } = await server.createUser();
    const values = ['AAAA', 'BBBB'];

    const responses = await Promise.all(values.map((value) => putKeyCheck(client, value)));

    const acceptedValues = values.filter((_, index) => responses[index].ok);
    expect(acceptedValues).toEqual([(await client.get('/account')).body.keyCheck]);
  });

  it.each(['', 'not base64', null])('rejects %j', async (value) => {
    const { client } = await server.createUser();

    expect(await putKeyCheck(client, value)).toMatchObject({ status: 400 });
  });
});
