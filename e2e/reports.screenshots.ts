import { DECEMBER_TEXTS, writeDays } from '@/test/reflections';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';
import { changeJournalRemotely, makeReadOnly, storeUnreadableMirror } from './support/reflections';

const TEXTS = {
  '2026-11-24': 'The deadline moved again, and nobody told me.',
  '2026-11-26': 'Another deadline. I ate lunch at my desk.',
  '2026-12-01': 'Tired. I wasted the whole afternoon on the sofa, sorry self.',
  '2026-12-02': 'A slow day, worried about the review. I should have prepared.',
  '2026-12-04': 'Exhausted. I said yes again before I could think.',
  '2026-12-10': 'I noticed how much I wanted an hour alone.',
  '2026-12-11': 'Heavy legs, but I walked the long way home.',
  '2026-12-14': 'Tired and anxious. I agreed again before I could think.',
  '2026-12-15': 'Exhausted. I keep saying yes and then lying awake.',
  '2026-12-17': 'Slept until ten. An ordinary day alone, finally.',
  '2026-12-18': 'Happy and alive by the river, but I said yes to Marta.',
  '2026-12-19': 'A quiet morning to myself. For once I said no.',
  '2026-12-24': 'Laughed with my sister for the first time in months.',
  '2026-12-25': 'Grateful and alive. I only wish Dad had come.',
  '2026-12-28': 'Rested. A nap on the sofa, and for once no apology.',
  '2026-12-29': 'Energetic and hopeful. I want more mornings alone.',
};

test('month', async ({ app, page }) => {
  await app.launchSignedIn({
    path: '/month?date=2026-12-01',
    prepareJournal: (phone) => writeDays(phone, TEXTS),
  });
  await expect(app.getText(/^Then · \d/).first()).toBeVisible();
  await captureScreen(page, 'month', 2150);

  await app.pressButton(/^Time alone, \+/);
  await captureScreen(page, 'theme');
  await app.pressButton('Back');
  await app.pressButton('Show all 8');
  await page.getByRole('img', { name: /^Energy on/ }).click();
  await captureScreen(page, 'month-day-selected');
  await app.pressButton('Previous month');
  await expect(app.getText('2 of 5')).toBeVisible();
  await captureScreen(page, 'month-threshold');

  await page.goto('/theme?name=Gardening');
  await expect(app.getText('This theme is not here')).toBeVisible();
  await captureScreen(page, 'theme-empty');
});

test('month without prose or a previous month', async ({ app, devApi, page }) => {
  await devApi.setModelBehavior({ replyNames: ['month_reflection'], refusal: 'No.' });
  await app.launchSignedIn({
    path: '/month?date=2026-12-01',
    prepareJournal: (phone) => writeDays(phone, DECEMBER_TEXTS),
  });
  await expect(app.getText('Try again')).toBeVisible();
  await captureScreen(page, 'month-failed', 1450);

  await devApi.setModelBehavior({ delayMs: 30_000 });
  await app.pressButton('Try again');
  await expect(app.getText('Perspective checks')).toBeVisible();
  await captureScreen(page, 'month-generating', 1450);
});

test('week', async ({ app, devApi, page }) => {
  const weekTexts = Object.entries(TEXTS).filter(
    ([date]) => date >= '2026-12-14' && date <= '2026-12-24',
  );
  const phone = await app.launchSignedIn({
    path: '/week?date=2026-12-14',
    prepareJournal: (phone) => writeDays(phone, Object.fromEntries(weekTexts)),
  });
  await expect(app.getText('Friday')).toBeVisible();
  await captureScreen(page, 'week', 1450);
  await app.pressButton('Next week');
  await expect(app.getText('1 of 2')).toBeVisible();
  await captureScreen(page, 'week-threshold');

  await devApi.setModelBehavior({ replyNames: ['week_reflection'], refusal: 'No.' });
  await changeJournalRemotely(app, phone, async () => {
    await writeDays(phone, { '2026-12-25': TEXTS['2026-12-25'] });
    await devApi.setModelBehavior({ refusal: 'No.' });
    await writeDays(phone, { '2026-12-26': 'A page that cannot be read.' });
  });
  await expect(app.getText('Try again')).toBeVisible();
  await captureScreen(page, 'week-failed', 1450);

  await app.setIsOnline(false);
  await expect(app.getText(/when you are back online/)).toBeVisible();
  await captureScreen(page, 'week-offline', 1450);
  await app.setIsOnline(true);

  await makeReadOnly(app, phone);
  await app.pressButton('Week');
  await captureScreen(page, 'week-empty');
  await app.pressButton('Previous week');
  await expect(app.getText(/A new reflection needs a subscription/)).toBeVisible();
  await captureScreen(page, 'week-read-only', 1450);

  await changeJournalRemotely(app, phone, () => storeUnreadableMirror(phone, '2026-12-25'));
  await expect(app.getText(/cannot be opened on this phone/)).toBeVisible();
  await captureScreen(page, 'week-unreadable');
});
