import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { spawnNodeProcess } from '../../test/nodeProcess.js';
import { uploadPage } from '../../test/pages.js';
import { startTestServer } from '../../test/testServer.js';
import { pages, users } from '../database/schema.js';
import { expireCursors } from './expireCursors.js';

const server = await startTestServer();
const { config, database } = server.dependencies;

describe('expireCursors', () => {
  it('expires page and record cursors when run as a command', async () => {
    const { client } = await server.createUser();
    const { cursor } = (await client.get('/pages')).body;

    const nodeArguments = ['dist/commands/expireCursors.js'];
    const command = spawnNodeProcess(nodeArguments, { DATABASE_URL: config.DATABASE_URL });

    expect(await command.waitForExit()).toMatchObject({ exitCode: 0 });
    for (const path of ['/pages', '/records']) {
      expect((await client.get(path).query({ cursor })).body.code).toBe('cursor_expired');
    }
  });

  it('lets a phone list from the start and continue with the new cursor', async () => {
    const { client } = await server.createUser();
    const { body: oldPage } = await uploadPage(client);
    await expireCursors(database, new Date());

    const { items, cursor } = (await client.get('/pages')).body;
    const { body: newPage } = await uploadPage(client);

    expect(items).toEqual([oldPage]);
    expect((await client.get('/pages').query({ cursor })).body.items).toEqual([newPage]);
  });

  it('issues a version and changeNumber above those that the restore lost', async () => {
    const { client, user } = await server.createUser();
    const { id, version, changeNumber } = (await uploadPage(client)).body;
    const writeTranscript = (transcript) =>
      client.patch(`/pages/${id}`).send({ transcript, baseVersion: version });
    const { body: lostPage } = await writeTranscript('AAAA');
    await database
      .update(pages)
      .set({ transcript: null, version, changeNumber })
      .where(eq(pages.id, id));
    await database.update(users).set({ changeCounter: changeNumber }).where(eq(users.id, user.id));

    await expireCursors(database, new Date());

    const { body: page } = await writeTranscript('BBBB');
    expect(page.version).toBeGreaterThan(lostPage.version);
    expect(page.changeNumber).toBeGreaterThan(lostPage.changeNumber);
  });
});
