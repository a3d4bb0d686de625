import { Buffer } from 'node:buffer';
import { editTranscript } from '@/services/pages/editTranscript';
import { getPageRow } from '@/services/pages/pageRows';
import { updatePageRow } from '@/services/pages/pageWrites';
import { addProcessedPage, refuseRecognition, saveConcurrentEdits } from '@/test/pages';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';
import { launchOnPage } from './support/pages';

const QUOTE = 'I keep saying I have no time, and then an hour like that turns up.';
const TEXT = `Walked to the river before anyone was up. ${QUOTE} Said yes to [[Marta]] again before I had finished reading the message. Ich bin müde, aber es ist eine [[ruhige]] Müdigkeit.`;
const MIXED_TEXT =
  'הלכתי לנהר לפני שכולם קמו. אני כל הזמן [[אומרת]] שאין לי זמן.\nBack by eight, with wet shoes and no regrets.\nمشيت إلى النهر قبل أن يستيقظ أحد.\n';

/** The browser has no on-screen keyboard, so the viewport shrinks to what one would leave. */
async function captureAboveKeyboard(page, name) {
  await page.setViewportSize({ width: 320, height: 376 });
  await expect(page.getByLabel('Zoom out')).toBeHidden();
  await page.screenshot({ path: `screenshots/320/${name}-keyboard.png` });
  await page.setViewportSize({ width: 390, height: 844 });
}

test('a page and its actions', async ({ app, page }) => {
  await launchOnPage(app, TEXT, { reply: { languages: ['en', 'de'] } });
  await expect(app.getText('What we read')).toBeVisible();
  await page.goto(`${page.url()}?quote=${encodeURIComponent(QUOTE)}`);
  await expect(page.getByLabel('Enlarge the page')).toBeVisible();
  await captureScreen(page, 'page');

  await app.pressButton('Enlarge the page');
  await captureScreen(page, 'page-image');
  await page.mouse.dblclick(120, 280);
  await captureScreen(page, 'page-image-zoomed');
  await app.pressButton('Back');

  await page.getByRole('link', { name: 'Marta' }).click();
  await captureScreen(page, 'page-word');
  await captureAboveKeyboard(page, 'page-word');
  await app.pressButton('Back');

  await app.pressButton('Edit text');
  await captureScreen(page, 'page-edit');
  await captureAboveKeyboard(page, 'page-edit');
  await page.getByLabel('Text of the page').fill('Far too much. '.repeat(900));
  await app.pressButton('Save');
  await captureScreen(page, 'page-edit-error');
  await app.pressButton('Back');
  await captureScreen(page, 'page-edit-discard');
  await app.pressButton('Keep editing');
  await page.goto(page.url().replace('/edit', ''));
  await expect(app.getText('Finish your unsaved edit')).toBeVisible();
  await captureScreen(page, 'page-unsaved-edit');
  await app.pressButton('Finish your unsaved edit');
  await page.getByLabel('Text of the page').fill('Walked to the river.');
  await app.pressButton('Save');

  for (const [buttonName, screenName] of [
    ['Change date', 'page-date'],
    ['Reprocess', 'page-reprocess'],
    ['Delete', 'page-delete'],
  ]) {
    await app.pressButton(buttonName);
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, screenName);
    await app.pressButton('Close');
  }
});

test('the results of reading a page', async ({ app, page }) => {
  const pageIds = { missing: 'none' };
  await app.launchSignedIn({
    async prepareJournal(phone) {
      const addPage = (text, entryDate, reply = {}) =>
        addProcessedPage(phone, text, { entryDate }, reply);
      pageIds['hard-to-read'] = await addPage(
        '[[Slept]] [[badly]], the [[?]] again.',
        '1998-09-22',
      );
      pageIds['right-to-left'] = await addPage(MIXED_TEXT.repeat(3), '1998-09-22');
      pageIds['written-date'] = await addPage('30 Dec\nSnow at last.', '2027-01-06', {
        writtenDate: { year: null, month: 12, day: 30 },
      });
      pageIds.blank = await addPage('.', '2027-01-02');
      await editTranscript(phone.journal, pageIds.blank, '');
      pageIds.unreadable = await addPage('Written by a later version.', '2027-01-01');
      await phone.journal.runTransaction(async (transaction) =>
        updatePageRow(transaction, await getPageRow(transaction, pageIds.unreadable), {
          transcript: Buffer.alloc(64, 2).toString('base64'),
          isTranscriptUnsent: true,
        }),
      );
    },
  });
  await expect(app.getText('Read your mirror')).toBeVisible();

  for (const [stateName, pageId] of Object.entries(pageIds)) {
    await page.goto(`/page/${pageId}`);
    await expect(page.getByRole('button', { name: /Enlarge the page|Go back/ })).toBeVisible();
    await captureScreen(page, `page-${stateName}`);
  }
});

test('two edits of a page', async ({ app, page }) => {
  const text = TEXT.replace(/[[\]]/g, '');
  const edits = [text.replace('Marta', 'Maria'), text.replace('river', 'old mill')];
  await launchOnPage(app, TEXT, {
    prepareJournal: (phone, pageId) => saveConcurrentEdits(phone, pageId, edits),
  });
  await expect(app.getText('Edited on two phones')).toBeVisible();
  await captureScreen(page, 'page-conflict');
  await app.pressButton('Compare versions');
  await page.getByRole('radio', { name: /Version 2/ }).click();
  await captureScreen(page, 'page-versions');

  const versionsUrl = page.url();
  await app.pressButton('Keep this version');
  await expect(app.getText('What we read')).toBeVisible();
  await page.goto(versionsUrl);
  await expect(app.getText('Nothing to choose')).toBeVisible();
  await captureScreen(page, 'page-versions-resolved');
});

test('a page without its image', async ({ app, page }) => {
  await page.route('**/pages/*/image', () => {});
  await launchOnPage(app, TEXT);
  await expect(app.getText('What we read')).toBeVisible();
  await captureScreen(page, 'page-image-loading');

  await page.route('**/pages/*/image', (route) => route.abort());
  await app.setIsOnline(false);
  await page.reload();
  await expect(app.getText(/back online/)).toBeVisible();
  await captureScreen(page, 'page-offline');

  await app.setIsOnline(true);
  await expect(app.getText(/did not load/)).toBeVisible();
  await captureScreen(page, 'page-image-error');
});

test('a read-only page', async ({ app, devApi, page }) => {
  const phone = await launchOnPage(app, TEXT);
  await expect(app.getText('What we read')).toBeVisible();
  await devApi.setEntitlementStatus(phone.sessionToken, 'expired');
  await page.goto('/');
  await app.pressButton('Read your journal');
  await app.pressButton('Journal');
  await captureScreen(page, 'journal-read-only');
  await app.getText('Wednesday 6').click();
  await app.pressButton('Page 1');
  await captureScreen(page, 'page-read-only');
  await app.pressButton('Edit text');
  await expect(page).toHaveURL(/paywall/);
});

test('pending pages', async ({ app, devApi, page }) => {
  await app.launchSignedIn({
    path: '/pending',
    async prepareJournal(phone) {
      await refuseRecognition(phone);
      await addProcessedPage(phone, TEXT, { entryDate: '2026-09-30' });
      await devApi.setModelBehavior({ status: 503 });
      await addProcessedPage(phone, QUOTE, { entryDate: '2027-01-05' });
      await addProcessedPage(phone, 'Slept until ten.');
    },
  });
  await page.getByRole('button', { name: 'Reprocess', exact: true }).nth(2).click();
  await expect(app.getText(/Trying again at/)).toBeVisible();
  await captureScreen(page, 'pending');

  for (const [rowName, screenName] of [
    [/Could not be read/, 'page-failed'],
    [/another phone/, 'page-other-phone'],
    [/Trying again/, 'page-retrying'],
  ]) {
    await app.pressButton(rowName);
    await captureScreen(page, screenName);
    await app.pressButton('Back');
  }

  await app.setIsOnline(false);
  await app.pressButton('Reprocess all');
  await expect(app.getText('3 pages on their way')).toBeVisible();
  await captureScreen(page, 'pending-offline');

  await devApi.setModelBehavior({ replyNames: ['recognition'], delayMs: 5000 });
  await app.pressButton(/30 September/);
  await app.setIsOnline(true);
  await expect(app.getText('Reading')).toBeVisible();
  await captureScreen(page, 'page-reading');
  await app.pressButton('Back');
  await expect(app.getText('Nothing is waiting')).toBeVisible();
  await captureScreen(page, 'pending-empty');
});

test('a rejected date change', async ({ app, page }) => {
  await launchOnPage(app, TEXT);
  await page.route('**/pages/*', (route) =>
    route.request().postDataJSON()?.entryDate
      ? route.fulfill({ status: 422, json: { code: 'daily_page_limit', message: 'Full' } })
      : route.fallback(),
  );
  await app.pressButton('Change date');
  await app.pressButton('Yesterday');
  await expect(app.getText('The date was not changed')).toBeVisible();
  await captureScreen(page, 'page-blocked');
  await page.goto('/pending');
  await expect(app.getText('The date was not changed')).toBeVisible();
  await captureScreen(page, 'pending-blocked');
});
