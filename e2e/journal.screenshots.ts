import { addProcessedPage, refuseRecognition } from '@/test/pages';
import { listDates } from '@/utils/dates';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

const TEXTS = [
  'Exhausted and sad. I let the phone ring out and walked home along the river.',
  'Worried about the deadline, and said nothing about it.',
  'An ordinary day, finally. Soup, the river, an early night.',
  'A calm morning by the River Inn. There is nothing to fix tonight.',
  'Laughed until it hurt. So happy, so grateful for these friends.',
  'הלכתי לנהר לפני שכולם קמו, the river, ואני כל הזמן אומרת שאין לי זמן.',
];
const DAYS = [1, 2, 4, 5, 7, 10, 11, 12, 14, 16, 19, 21, 22, 24, 25, 28, 30, 31];

test('the Journal and its search', async ({ app, page }) => {
  await app.launchSignedIn({
    path: '/journal',
    async prepareJournal(phone) {
      for (const [index, day] of DAYS.entries()) {
        const entryDate = `2026-12-${String(day).padStart(2, '0')}`;
        await phone.addPage(`${day} Dec\n${TEXTS[index % TEXTS.length]}`, { entryDate });
      }
      await addProcessedPage(phone, TEXTS[3]);
      await refuseRecognition(phone);
      await phone.addPage('Too tired to write.', { entryDate: '2026-12-29' });
      for (const entryDate of listDates({ firstDate: '1998-01-10', lastDate: '1998-01-22' })) {
        await phone.addPage(`Snow on ${entryDate}.`, { entryDate });
      }
    },
  });
  await expect(app.getText('Wednesday 6')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Wednesday 30 .*“/ }).locator('img'),
  ).toBeVisible();
  await captureScreen(page, 'journal', 2600);
  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getText('Your journal begins here.')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
  await captureScreen(page, 'journal-first-day');
  await app.pressButton('Previous month');
  await page.mouse.wheel(0, -2000);
  await captureScreen(page, 'journal-month');
  await app.pressButton(/choose another month/);
  await captureScreen(page, 'journal-month-picker');
  await page.getByRole('radio', { name: 'Mar' }).click();
  await captureScreen(page, 'journal-nothing-earlier');

  await app.setIsOnline(false);
  await page.getByRole('searchbox').fill('river');
  await expect(app.getText(/Found on/)).toBeVisible();
  await captureScreen(page, 'journal-search-offline');
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(app.getText('No page says that')).toBeVisible();
  await captureScreen(page, 'journal-search-empty');

  // In a new launch, stalls the search at the decryption of its tenth transcript.
  await page.reload();
  await page.evaluate(() => {
    const decrypt = crypto.subtle.decrypt.bind(crypto.subtle);
    let transcriptCount = 0;
    crypto.subtle.decrypt = (algorithm, ...values) => {
      if (new TextDecoder().decode(algorithm.additionalData).includes('/transcript/'))
        transcriptCount += 1;
      return transcriptCount === 10
        ? new Promise(() => (transcriptCount += 1))
        : decrypt(algorithm, ...values);
    };
  });
  await page.getByRole('searchbox').fill('river');
  await expect(app.getText('Searching older pages')).toBeVisible();
  await captureScreen(page, 'journal-search-progress');
});

test('an empty Journal', async ({ app, page }) => {
  await app.launchSignedIn({ path: '/journal' });
  await expect(app.getText('Your days will gather here')).toBeVisible();
  await captureScreen(page, 'journal-empty');
});
