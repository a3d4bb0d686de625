import { readdir } from 'node:fs/promises';
import { readZipFiles } from '@/test/readZip';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const TEXT = 'Walked to the river before anyone was up.';

test('the export downloads as a ZIP file with the image and the text', async ({
  app,
  devApi,
  page,
}) => {
  await app.launchSignedIn({ path: '/export', prepareJournal: (phone) => phone.addPage(TEXT) });
  await app.pressButton('Create export');
  const download = page.waitForEvent('download');
  await app.pressButton('Save or share');

  const files = await readZipFiles(await (await download).path());

  expect(files.get('days/2027-01-06/page-01.jpg').equals(await devApi.drawSamplePage(TEXT))).toBe(
    true,
  );
  expect(files.get('days/2027-01-06/2027-01-06.md').toString()).toContain(TEXT);
  await expectAccessible(page, 'export');
});

test('deleting the account removes its blobs and ends on a confirmation', async ({
  app,
  server,
}) => {
  let userId;
  await app.launchSignedIn({
    path: '/delete-account',
    prepareJournal(phone) {
      userId = phone.journal.keys.userId;
      return phone.addPage(TEXT);
    },
  });
  const listBlobPaths = async () =>
    (await readdir(server.blobDirectory, { recursive: true })).filter((path) =>
      path.includes(userId),
    );
  expect(await listBlobPaths()).not.toEqual([]);

  await app.pressButton('Delete my account');
  await app.pressButton('Delete everything');

  await expect(app.page.getByRole('heading', { name: /account .*deleted/i })).toBeVisible();
  expect(await listBlobPaths()).toEqual([]);
});
