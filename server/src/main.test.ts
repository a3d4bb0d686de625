import { once } from 'node:events';
import { connect } from 'node:net';
import { fileURLToPath } from 'node:url';
import { describe, expect, it, onTestFinished } from 'vitest';
import { generateTemporaryDatabaseUrl } from '../dev/database.js';
import { startLoopbackServer } from '../dev/loopbackServer.js';
import { startDatabaseProxy } from '../test/databaseProxy.js';
import { createDeployment } from '../test/deployment.js';
import { startUpload, uploadPage, waitForBlobFile } from '../test/pages.js';
import { createTestDeployment } from '../test/testDeployment.js';

const deployment = await createTestDeployment();

async function expectStartFailure(overrides, expectedText) {
  const { exitCode, output } = await deployment.spawnServer(overrides).waitForExit();
  expect(output.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  expect(exitCode).toBe(1);
}

describe('a failed start prints one line', () => {
  it('for an invalid setting', async () => {
    await expectStartFailure({ PORT: 'eighty' }, 'PORT is invalid');
  });

  it('for an unreachable database', async () => {
    const proxy = await startDatabaseProxy(deployment.databaseUrl);
    await proxy.stop();

    await expectStartFailure(
      { DATABASE_URL: proxy.databaseUrl },
      'DATABASE_URL (connect ECONNREFUSED',
    );
  });

  it('for a database that does not exist', async () => {
    await expectStartFailure({ DATABASE_URL: generateTemporaryDatabaseUrl() }, 'does not exist');
  });

  it.each([
    ['that was never migrated', 'drop schema drizzle cascade'],
    ['with a pending migration', 'update drizzle.__drizzle_migrations set created_at = 0'],
  ])('for a database %s', async (_description, statement) => {
    const { database, databaseUrl, remove } = await createDeployment();
    onTestFinished(remove);
    await database.execute(statement);

    await expectStartFailure({ DATABASE_URL: databaseUrl }, 'run `npm run migrate`');
  });

  it('for an unwritable BLOB_DIRECTORY', async () => {
    const filePath = fileURLToPath(import.meta.url);

    await expectStartFailure({ BLOB_DIRECTORY: filePath }, 'Cannot write to BLOB_DIRECTORY');
  });

  it('for a port that is in use', async () => {
    const otherServer = await startLoopbackServer(() => undefined);
    onTestFinished(otherServer.stop);

    await expectStartFailure({ PORT: new URL(otherServer.url).port }, 'PORT (listen EADDRINUSE');
  });
});

describe('after SIGTERM', () => {
  async function terminateDuringUpload() {
    const instance = await deployment.startInstance();
    const { user, sessionToken } = await deployment.createTrialSession();
    const upload = startUpload(instance.url, sessionToken);
    await waitForBlobFile(deployment.blobDirectory, user.id);
    instance.kill('SIGTERM');
    const requestHealth = () =>
      instance
        .createClient(sessionToken)
        .get('/health')
        .catch((error) => error.message);
    await expect.poll(requestHealth).toMatch('ECONNREFUSED');
    return { instance, upload };
  }

  it('completes the upload in flight, then exits with status 0', async () => {
    const { instance, upload } = await terminateDuringUpload();

    expect(await upload.finish()).toMatchObject({ status: 200 });
    expect(await instance.waitForExit()).toMatchObject({ exitCode: 0 });
  });

  it('keeps draining when the signal is repeated', async () => {
    const { instance, upload } = await terminateDuringUpload();

    instance.kill('SIGTERM');

    expect(await upload.finish()).toMatchObject({ status: 200 });
  });
});

it('prints nothing about valid, malformed or interrupted requests', async () => {
  const instance = await deployment.startInstance();
  const { user, sessionToken } = await deployment.createTrialSession();
  const client = instance.createClient(sessionToken);
  const { host, hostname, port } = new URL(instance.url);

  const upload = startUpload(instance.url, sessionToken);
  await waitForBlobFile(deployment.blobDirectory, user.id);
  upload.disconnect();
  await uploadPage(client).expect(200);
  await client.get('/pages/%E0%A4%A/image').expect(400);
  await client.patch('/account').type('json').send('{"private').expect(400);
  await client
    .post('/process?languages=en')
    .type('application/octet-stream')
    .send(Buffer.from('private'))
    .expect(422);
  for (const requestLine of [
    'private \0',
    'GET http://localhost:private/ HTTP/1.1',
    'GET http://[private/ HTTP/1.1',
  ]) {
    const socket = connect(Number(port), hostname).resume();
    await once(socket.end(`${requestLine}\r\nHost: ${host}\r\n\r\n`), 'close');
  }

  const { output } = await instance.kill('SIGTERM');
  expect(output).toBe(`Longhand server listening on ${host}\n`);
});
