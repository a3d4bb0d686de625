import { DECEMBER_TEXTS, writeDays } from '@/test/reflections';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { changeJournalRemotely } from './support/reflections';

const writeTwoDays = (phone) =>
  writeDays(phone, { '2027-01-04': 'Exhausted by work.', '2027-01-06': 'Laughed at work.' });
const writeYesterday = (phone) =>
  writeDays(phone, { '2027-01-05': 'Proud and energetic at work.' });

test('the week includes a page added for yesterday when it is next opened', async ({
  app,
  page,
}) => {
  const phone = await app.launchSignedIn({ path: '/week', prepareJournal: writeTwoDays });
  await expect(page.getByRole('button', { name: 'Work, 2 days' })).toBeVisible();
  await app.pressButton('Back');

  await changeJournalRemotely(app, phone, () => writeYesterday(phone));
  await app.pressButton('Week');

  await expect(page.getByRole('button', { name: 'Work, 3 days' })).toBeVisible();
});

test('the figures and the pattern of an open week follow a new page', async ({ app, page }) => {
  const phone = await app.launchSignedIn({ path: '/week', prepareJournal: writeTwoDays });
  await expect(page.getByLabel('2.5 average energy')).toBeVisible();

  await changeJournalRemotely(app, phone, () => writeYesterday(phone));

  await expect(page.getByLabel('3.3 average energy')).toBeVisible();
  await expect(app.getText(/highest on Tuesday/)).toBeVisible();
  await expectAccessible(page, 'Week');
});

test('a week with pages on one day asks for two days', async ({ app }) => {
  await app.launchSignedIn({ prepareJournal: writeYesterday });

  await app.pressButton('Week');

  await expect(app.getText('1 of 2')).toBeVisible();
  await expect(app.getText('Write on two days to see patterns')).toBeVisible();
});

test('a tap on the month chart leads to the nearest written day', async ({ app, page }) => {
  await app.launchSignedIn({
    path: '/month?date=2026-12-01',
    prepareJournal: (phone) => writeDays(phone, DECEMBER_TEXTS),
  });

  await page.getByRole('img', { name: /^Energy on 5 days/ }).click();
  await page.getByRole('link', { name: /^Tuesday 15/ }).click();

  await expect(app.getText('Tuesday 15 December 2026')).toBeVisible();
});
