import { createJpeg, createPdf, drawMarkedImage, inspectStoredImages } from '@/test/importFiles';
import { expectAccessible } from './support/accessibility';
import { openCamera } from './support/camera';
import { expect, test } from './support/fixtures';

/** Waits until `phone`, a second device, has downloaded `pageCount` pages, and inspects them. */
async function waitForUploads(phone, pageCount) {
  await phone.restart();
  let images;
  await expect(async () => {
    await phone.synchronize();
    images = await inspectStoredImages(phone);
    expect(images).toHaveLength(pageCount);
  }).toPass({ timeout: 60_000 });
  await phone.close();
  return images;
}

function pickPhotos(app, ...photos) {
  return app.pickFiles(
    /Photo library/,
    photos.map((content, index) => ({ name: `page-${index + 1}.jpg`, content })),
  );
}

test('a photo goes from queued to done, and its mirror links to the page', async ({
  app,
  devApi,
  page,
}) => {
  await app.launchSignedIn();
  await app.pressButton('Add page');
  await app.pressButton('I understand');
  await pickPhotos(app, await devApi.drawSamplePage('Walked to the river before anyone was up.'));
  await expect(app.getText('Written today')).toBeVisible();
  await expectAccessible(page, 'review');
  await app.setIsOnline(false);
  await app.pressButton('Add 1 page');
  await expect(app.getText('1 page waiting')).toBeVisible();

  await app.setIsOnline(true);
  await expect(app.getText('See what we read')).toBeVisible();
  await app.getText('Read your mirror').click();

  for (const title of ['What you wrote about', 'Mood', 'Energy']) {
    await expect(app.getText(title)).toBeVisible();
  }
  await app.getText('A question for your next page').click();
  await expect(app.getText('What we read')).toBeVisible();
});

test('the camera takes several pages in a row', async ({ app }) => {
  const phone = await openCamera(app);
  await app.pressButton('Take photo');
  await expect(app.getText('Page 2')).toBeVisible();
  await app.page
    .locator('video')
    .evaluate((video) => new Promise((resolve) => video.requestVideoFrameCallback(resolve)));
  await app.pressButton('Take photo');
  await app.pressButton('Review 2 pages');
  await app.pressButton('Add 2 pages');

  expect(await waitForUploads(phone, 2)).toHaveLength(2);
});

test('a camera photo that was not saved is offered again after a restart', async ({
  app,
  page,
}) => {
  const phone = await openCamera(app);
  await app.pressButton('Take photo');
  await expect(app.getText('Page 2')).toBeVisible();

  await page.goto('/');
  await app.pressButton(/1 photo not added yet/);
  await app.pressButton('Add 1 page');

  expect(await waitForUploads(phone, 1)).toHaveLength(1);
});

test('pages are stored upright, rotated, cropped and flattened on white', async ({ app, page }) => {
  const phone = await app.launchSignedIn({ path: '/add' });
  await app.pressButton('I understand');
  await pickPhotos(
    app,
    await drawMarkedImage(300, 400).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    await drawMarkedImage(300, 400, 'none').png().toBuffer(),
  );

  await app.pressButton('Rotate');
  await page
    .getByTestId('crop-top-left')
    .dragTo(page.getByTestId('crop-top'), { steps: 40, force: true });
  await app.pressButton('Add 2 pages');

  expect(await waitForUploads(phone, 2)).toEqual([
    { width: expect.closeTo(150, -1.5), height: 400, darkQuarters: ['bottomLeft', 'bottomRight'] },
    { width: 300, height: 400, darkQuarters: ['topLeft'] },
  ]);
});

test('the pages of a PDF can be reordered in Review', async ({ app }) => {
  const phone = await app.launchSignedIn({ path: '/add' });
  await app.pressButton('I understand');
  const content = await createPdf([
    [100, 400],
    [400, 100],
  ]);

  await app.pickFiles(/PDF scan/, [{ name: 'SCAN.PDF', content, mimeType: 'application/pdf' }]);
  await app.pressButton('Arrange');
  await app.pressButton('Move later');
  await app.pressButton('Add 2 pages');

  expect(await waitForUploads(phone, 2)).toMatchObject([{ width: 2560 }, { height: 2560 }]);
});

test('an old notebook without years is dated by choosing one year', async ({
  app,
  devApi,
  page,
}) => {
  await app.launchSignedIn({ path: '/add' });
  await app.pressButton('I understand');
  await pickPhotos(
    app,
    await devApi.drawSamplePage('30 Dec\nSnow at last.', {
      writtenDate: { year: null, month: 12, day: 30 },
    }),
    await devApi.drawSamplePage('2 Jan\nBack to work.', {
      writtenDate: { year: null, month: 1, day: 2 },
    }),
  );
  await app.pressButton(/Written today/);
  await app.getText('Use the dates on the pages').click();
  await app.pressButton('Add 2 pages');

  await app.pressButton('Choose the year');
  await page.getByRole('radio', { name: '2011' }).click();
  await app.pressButton('Open your journal');

  await expect(app.getText('December 2011')).toBeVisible();
  await expect(app.getText('January 2012')).toBeVisible();
});

test('the same photo is rejected the second time', async ({ app }) => {
  const photo = await createJpeg();
  await app.launchSignedIn({ path: '/add' });
  await app.pressButton('I understand');
  await pickPhotos(app, photo);
  await app.pressButton('Add 1 page');

  await app.pressButton('Add page');
  await pickPhotos(app, photo);

  await expect(app.getText('This page is already in your journal')).toBeVisible();
});

test('two photos added offline wait across a reload, and then upload', async ({ app, page }) => {
  const phone = await app.launchSignedIn({ path: '/add' });
  await app.pressButton('I understand');
  await app.setIsOnline(false);
  await pickPhotos(app, await createJpeg(60, 80), await createJpeg(70, 80));
  await app.pressButton('Add 2 pages');
  await expect(app.getText('Offline — 2 pages waiting')).toBeVisible();

  await page.reload();
  await expect(app.getText('Offline — 2 pages waiting')).toBeVisible();
  await app.setIsOnline(true);

  expect(await waitForUploads(phone, 2)).toMatchObject([{ width: 60 }, { width: 70 }]);
});

test('a photo in Review survives the end of the trial', async ({ app, devApi }) => {
  const phone = await app.launchSignedIn({ path: '/add' });
  await app.pressButton('I understand');
  await pickPhotos(app, await createJpeg(60, 80));
  await app.setIsOnline(false);
  await expect(app.getText('Offline')).toBeVisible();

  await devApi.setEntitlementStatus(phone.sessionToken, 'expired');
  await app.setIsOnline(true);

  await expect(app.getText('Read-only')).toBeVisible();
  await expect(app.getText('Add 1 page')).toBeVisible();
});
