import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runWithDatabase } from '@/test/serverDatabase';
import { expect, test } from './support/fixtures';

const WORDS = ['Marguerite', 'lighthouse', 'tangerines'];
const PAGE_TEXT = 'Marguerite met me at the lighthouse with a bag of tangerines.';
/** JPEG, with each segment that can come first, and PNG. */
const IMAGE_SIGNATURES = ['ffd8ffe0', 'ffd8ffe1', 'ffd8ffdb', '89504e470d0a1a0a'];

/** Returns the base64 characters that encode only `word`, for each of its three alignments. */
function listBase64Forms(word) {
  return [0, 1, 2].map((offset) => {
    const groupCount = Math.floor((word.length - offset) / 3);
    return btoa(word.slice(offset, offset + groupCount * 3));
  });
}

function readAllRows(server) {
  return runWithDatabase(server, async (client) => {
    const tables = await client.query(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
    );
    const rows = [];
    for (const { tablename } of tables.rows) {
      rows.push(...(await client.query(`SELECT * FROM ${tablename}`)).rows);
    }
    return rows;
  });
}

test('the server holds no word and no image of a page that has a mirror', async ({
  app,
  devApi,
  server,
}) => {
  await app.launchSignedIn({ path: '/add' });
  await app.pressButton('I understand');
  const content = await devApi.drawSamplePage(PAGE_TEXT);
  await app.pickFiles(/Photo library/, [{ name: 'page.jpg', content }]);
  const mirrorResponse = app.page.waitForResponse(
    (response) => response.url().includes('/records/dailyMirror/') && response.status() === 200,
  );
  await app.pressButton('Add 1 page');
  await app.getText('Read your mirror').click();
  await app.getText('A question for your next page').click();
  await expect(app.getText(/Marguerite/).first()).toBeVisible();
  await mirrorResponse;

  const rows = await readAllRows(server);
  const user = rows.find((row) => row.email === app.email && row.id);
  const directory = join(server.blobDirectory, user.id);
  const blobs = await Promise.all(
    (await readdir(directory)).map((name) => readFile(join(directory, name))),
  );
  const envelopes = rows
    .filter((row) => row.user_id === user.id)
    .flatMap((row) => row.transcript ?? row.ciphertext ?? [])
    .map((ciphertext) => Buffer.from(ciphertext, 'base64'));
  // An image and a thumbnail; a transcript and a mirror.
  expect([blobs.length, envelopes.length]).toEqual([2, 2]);

  const texts = [JSON.stringify(rows), server.getOutput()].map((text) => Buffer.from(text));
  const storedBytes = Buffer.concat([...texts, ...blobs, ...envelopes]);
  const wordForms = [...WORDS, ...WORDS.flatMap(listBase64Forms)];
  expect(wordForms.filter((form) => storedBytes.includes(form))).toEqual([]);
  expect(IMAGE_SIGNATURES.filter((hex) => storedBytes.includes(hex, 0, 'hex'))).toEqual([]);
});
