import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

const TEXTS = ['Snow on the allotment, and nobody out.', 'Mum rang twice. I let it ring.'];
const UPLOAD_URL_PATTERN = /\/pages\/[^/]+\?/;

async function openReview(app, devApi, texts, reply = {}) {
  await app.launchSignedIn({ path: '/add' });
  await app.pressButton('I understand');
  const photos = await Promise.all(texts.map((text) => devApi.drawSamplePage(text, reply)));
  await app.pickFiles(
    /Photo library/,
    photos.map((content, index) => ({ name: `page-${index}.jpg`, content })),
  );
}

async function saveWithWrittenDates(app) {
  await app.pressButton(/Written today/);
  await app.getText('Use the dates on the pages').click();
  await app.pressButton('Add 2 pages');
}

async function capturePendingPage(app, stateTitle, stateName) {
  await expect(app.getText(stateTitle).first()).toBeVisible();
  await captureScreen(app.page, `pending-${stateName}`);
  await app.getText(stateTitle).first().click();
  await expect(app.page.getByLabel('Enlarge the page')).toBeVisible();
  await captureScreen(app.page, `page-${stateName}`);
  await app.pressButton('Back');
}

for (const [stateName, status, code, stateTitle] of [
  ['duplicate', 409, 'duplicate_page', 'This page is already in your journal'],
  ['day-full', 422, 'daily_page_limit', 'Needs another date'],
  ['upload-rejected', 413, 'body_too_large', 'Could not be uploaded'],
]) {
  test(`an upload that is refused with ${code}`, async ({ app, devApi, page }) => {
    await page.route(UPLOAD_URL_PATTERN, (route) => route.fulfill({ status, json: { code } }));
    await openReview(app, devApi, TEXTS.slice(0, 1));
    await app.pressButton('Add 1 page');
    await app.pressButton('1 page pending');

    await capturePendingPage(app, stateTitle, stateName);
  });
}

test('pages without a written date', async ({ app, devApi, page }) => {
  await page.route(/\/process/, (route) => route.fulfill({ status: 503 }), { times: 1 });
  await openReview(app, devApi, TEXTS);
  await saveWithWrittenDates(app);
  await capturePendingPage(app, 'Waiting for its date', 'awaiting-batch');

  await app.pressButton('Try now');
  await capturePendingPage(app, 'Needs a date', 'date-required');
});

test('pages without a written year', async ({ app, devApi, page }) => {
  await openReview(app, devApi, TEXTS, { writtenDate: { year: null, month: 9, day: 22 } });
  await saveWithWrittenDates(app);
  await capturePendingPage(app, 'Needs a year', 'year-required');
  await app.pressButton('Choose the year');
  await captureScreen(page, 'pending-year-picker');
});
