import { addFailingPage, writeDays } from '@/test/reflections';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';
import { changeJournalRemotely, makeReadOnly, storeUnreadableMirror } from './support/reflections';

const TODAY_TEXT =
  'A quiet walk to the river before anyone was up. I keep saying I have no time, and then an hour like that turns up.';
const EARLIER_TEXTS = {
  '2026-12-31': 'An ordinary last day.',
  '2027-01-01': 'Worried about work already.',
  '2027-01-02': 'Exhausted, and I said yes again.',
  '2027-01-04': 'I noticed the light coming back.',
  '2027-01-05': 'Laughed with my sister.',
};

test('home without pages', async ({ app, page }) => {
  const phone = await app.launchSignedIn();
  await expect(app.getText('No pages yet today')).toBeVisible();
  await captureScreen(page, 'home-empty');

  await changeJournalRemotely(app, phone, () => phone.addPage('A coffee cup', {}, { text: '' }));
  await expect(app.getText('No handwriting found')).toBeVisible();
  await captureScreen(page, 'home-no-handwriting');

  await changeJournalRemotely(app, phone, () => addFailingPage(phone));
  await expect(app.getText('Your writing could not be read')).toBeVisible();
  await captureScreen(page, 'home-pages-failed');

  await changeJournalRemotely(app, phone, () => phone.addPage(TODAY_TEXT));
  await expect(app.getText('Waiting for a page')).toBeVisible();
  await captureScreen(page, 'home-awaiting-deadline');

  await makeReadOnly(app, phone);
  await expect(app.getText('Mirrors are paused')).toBeVisible();
  await captureScreen(page, 'home-read-only');
});

test('home while a mirror is made', async ({ app, devApi, page }) => {
  await devApi.setModelBehavior({ replyNames: ['day_reflection'], refusal: 'No.' });
  await app.launchSignedIn({ prepareJournal: (phone) => phone.addPage(TODAY_TEXT) });
  await expect(app.getText('Your mirror could not be made')).toBeVisible();
  await captureScreen(page, 'home-failed');

  await devApi.setModelBehavior({ status: 503 });
  await app.pressButton('Try again');
  await expect(app.getText('Your mirror is delayed')).toBeVisible();
  await captureScreen(page, 'home-retrying');

  await devApi.setModelBehavior({ delayMs: 30_000 });
  await app.pressButton('Try again');
  await expect(app.getText('Reflecting on your words')).toBeVisible();
  await captureScreen(page, 'home-generating');

  await app.setIsOnline(false);
  await expect(app.getText('Waiting for a connection')).toBeVisible();
  await captureScreen(page, 'home-offline');
});

test('home with a mirror', async ({ app, devApi, page }) => {
  const phone = await app.launchSignedIn({
    prepareJournal: (phone) => writeDays(phone, { ...EARLIER_TEXTS, '2027-01-06': TODAY_TEXT }),
  });
  await expect(app.getText('1 page today')).toBeVisible();
  await captureScreen(page, 'home-mirror');

  await devApi.setModelBehavior({ replyNames: ['recognition'], status: 503 });
  await changeJournalRemotely(app, phone, async () => {
    await writeDays(phone, { '2027-01-03': 'An older page.', '2027-01-06': 'A second page.' });
    await phone.addPage('A third page.');
  });
  await expect(app.getText('3 pages pending')).toBeVisible();
  await captureScreen(page, 'home-pending');

  await changeJournalRemotely(app, phone, () => storeUnreadableMirror(phone, '2027-01-06'));
  await expect(app.getText('This mirror will not open')).toBeVisible();
  await captureScreen(page, 'home-unreadable');
});

test('Home before the trial', async ({ app, page }) => {
  await app.launchSignedIn({ status: 'none' });
  await app.pressButton('Not now');
  await expect(app.getText(/Start your free trial/)).toBeVisible();
  await captureScreen(page, 'home-new');
});
