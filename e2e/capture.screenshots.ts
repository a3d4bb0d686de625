import { createJpeg, createPdf } from '@/test/importFiles';
import { openCamera } from './support/camera';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

const PAGE_TEXTS = [
  'Wed 6 Jan\nWalked to the river before anyone was up. I keep saying I have no time, and then an hour like that turns up.',
  'Said yes to Marta again before I had finished reading the message.',
];
const LONG_PDF_NAME = 'Scanned notebook from the winter in Lisbon, second half, final copy.pdf';

async function pickPdf(app, name, pageCount) {
  const content = await createPdf(Array(pageCount).fill([300, 400]));
  await app.pickFiles(/PDF scan/, [{ name, content, mimeType: 'application/pdf' }]);
}

async function captureSheet(app, buttonName, screenName) {
  await app.pressButton(buttonName);
  await captureScreen(app.page, screenName);
  await app.pressButton('Close');
}

test('add page', async ({ app, page }) => {
  await app.launchSignedIn({ path: '/add' });
  await expect(app.getText('Before your first page')).toBeVisible();
  await captureScreen(page, 'add-notice');
  await app.pressButton('I understand');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'add');
  await captureSheet(app, /Photograph your pages/, 'add-camera-denied');
  await app.setIsOnline(false);
  await captureScreen(page, 'add-offline');
  await app.setIsOnline(true);
  await expect(app.getText('Offline')).toBeHidden();
  await page.route('**/pdf/render', () => undefined);
  await pickPdf(app, 'scan.pdf', 1);
  await captureScreen(page, 'add-opening');
});

test('add page when read-only', async ({ app, page }) => {
  await app.launchSignedIn({ status: 'expired' });
  await app.pressButton('Read your journal');
  await expect(app.getText('No pages yet today')).toBeVisible();
  // Only a link leads here, and a page load would start at the Paywall again.
  await page.evaluate(() => {
    history.pushState(null, '', '/add');
    dispatchEvent(new PopStateEvent('popstate'));
  });
  await expect(app.getText('Adding pages is paused')).toBeVisible();
  await captureScreen(page, 'add-read-only');
});

test('camera', async ({ app, page }) => {
  await openCamera(app);
  await captureScreen(page, 'add-camera');
  await app.pressButton('Turn the torch on');
  await app.pressButton('Take photo');
  await expect(app.getText('Review')).toBeVisible();
  await captureScreen(page, 'add-camera-shot');

  await page.goto('/');
  await expect(app.getText('1 photo not added yet')).toBeVisible();
  await captureScreen(page, 'home-unsaved-photo');
  await page.route(/\/process/, () => undefined);
  await app.pressButton(/1 photo not added yet/);
  await app.pressButton('Add 1 page');
  await expect(app.getText('Reading your handwriting')).toBeVisible();
  await captureScreen(page, 'home-reading');
});

test('a camera photo that does not decrypt', async ({ app, page }) => {
  await openCamera(app);
  await app.pressButton('Take photo');
  await expect(app.getText('Review')).toBeVisible();

  await page.addInitScript(() => (crypto.subtle.decrypt = () => Promise.reject(new Error())));
  await page.reload();
  await expect(app.getText('A photo did not open')).toBeVisible();
  await captureScreen(page, 'add-unreadable-photo');
});

test('a notebook that is being read', async ({ app, devApi, page }) => {
  await app.launchSignedIn({ path: '/add' });
  await app.pressButton('I understand');
  await app.setIsOnline(false);
  const files = Array.from({ length: 10 }, async (_, index) => ({
    name: `IMG_${2000 + index}.jpg`,
    content: await devApi.drawSamplePage(`${index + 1} May 1998\n${'Rain. '.repeat(index + 1)}`, {
      writtenDate: { year: 1998, month: 5, day: index + 1 },
    }),
  }));
  await app.pickFiles(/Photo library/, await Promise.all(files));
  await app.pressButton('Add 10 pages');
  await app.pressButton('Use the dates on the pages');
  await expect(app.getText('Pages read')).toBeVisible();

  let requestCount = 0;
  await page.route(/\/process/, async (route) => {
    requestCount += 1;
    if (requestCount <= 2) await route.continue();
  });
  await app.setIsOnline(true);
  await expect(app.getText('2 of 10')).toBeVisible();
  await captureScreen(page, 'pending-notebook');
});

test('camera that does not start', async ({ app, context, page }) => {
  await context.grantPermissions(['camera']);
  await app.launchSignedIn({ path: '/add' });
  await app.pressButton('I understand');
  // The permission request asks for any video; the preview asks for a particular camera.
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = async ({ video }) => {
      if (video === true) return new MediaStream();
      throw new DOMException('The camera is in use', 'NotReadableError');
    };
  });
  await app.pressButton(/Photograph your pages/);
  await expect(app.getText('The camera did not start')).toBeVisible();
  await captureScreen(page, 'add-camera-failed');
});

test('review', async ({ app, devApi, page }) => {
  await app.launchSignedIn({ path: '/add' });
  await app.pressButton('I understand');
  const photos = await Promise.all(PAGE_TEXTS.map((text) => devApi.drawSamplePage(text)));
  await app.pickFiles(/Photo library/, [
    ...photos.map((content, index) => ({ name: `IMG_204${index}.jpg`, content })),
    { name: 'IMG_2043.jpg', content: photos[0].subarray(0, 5000) },
    { name: 'יומן ישן.jpg', content: Buffer.from('text') },
  ]);
  await expect(app.getText('2 could not be added')).toBeVisible();
  await captureScreen(page, 'review-rejections');
  await app.pressButton('Continue');
  await captureScreen(page, 'review');
  await app.pressButton('Crop');
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) await app.pressButton('Trim more');
  await captureScreen(page, 'review-crop');
  await app.pressButton('Done');
  await captureSheet(app, 'Split', 'review-split');
  await captureSheet(app, 'Arrange', 'review-arrange');
  await captureSheet(app, 'Add more pages', 'review-sources');
  await captureSheet(app, 'Remove this page', 'review-remove');
  await captureSheet(app, 'Back', 'review-discard');
  await app.pressButton(/Written today/);
  await captureScreen(page, 'review-date');
  await app.pressButton(/choose another month/);
  await captureScreen(page, 'review-month');
  await app.pressButton(/choose another year/);
  await captureScreen(page, 'review-year');
  await app.getText('Use the dates on the pages').click();
  await app.pressButton('Rotate');
  await app.pressButton('Split');
  await app.pressButton('Split this photo');
  await captureScreen(page, 'review-spread');
});

test('a batch over the daily limit', async ({ app, page }) => {
  await app.launchSignedIn({ path: '/add' });
  await app.pressButton('I understand');
  await app.setIsOnline(false);
  const files = Array.from({ length: 120 }, async (_, index) => ({
    name: `IMG_${2000 + index}.jpg`,
    content: await createJpeg(900 + index, 1200),
  }));
  await app.pickFiles(/Photo library/, await Promise.all(files));
  await expect(app.getText('Add 120 pages')).toBeVisible();
  await captureScreen(page, 'review-long-offline');
  await app.pressButton('Add 120 pages');
  await captureScreen(page, 'review-large-batch');
  await app.pressButton('Add them to today');
  await captureScreen(page, 'review-saving');
  await expect(app.getText('90 could not be added')).toBeVisible({ timeout: 120_000 });
  await captureScreen(page, 'review-daily-limit');
});

test('queued PDFs', async ({ app, page }) => {
  await app.launchSignedIn({ path: '/add' });
  await app.pressButton('I understand');
  await app.setIsOnline(false);
  await pickPdf(app, LONG_PDF_NAME, 21);
  await captureScreen(page, 'review-pdf-offline');
  await app.pressButton(/Written today/);
  await app.getText('Use the dates on the pages').click();
  await app.pressButton('Add to journal');
  await expect(app.getText('PDF scans')).toBeVisible();
  await captureScreen(page, 'pdf-waiting');
  await app.setIsOnline(true);
  await expect(app.getText(/more than 20 pages/)).toBeVisible();
  await captureScreen(page, 'pdf-failed');
  await captureSheet(app, `Remove ${LONG_PDF_NAME}`, 'pdf-remove');
});
