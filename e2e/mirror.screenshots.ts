import { editTranscript } from '@/services/pages/editTranscript';
import { deletePage } from '@/services/pages/pageActions';
import { writeDays } from '@/test/reflections';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';
import { changeJournalRemotely } from './support/reflections';

const TODAY_PATH = '/day/2027-01-06';

test('daily mirror', async ({ app, devApi, page }) => {
  let pageId;
  const phone = await app.launchSignedIn({
    path: TODAY_PATH,
    async prepareJournal(phone) {
      [, pageId] = await writeDays(phone, {
        '2027-01-04': 'הלכתי לנהר לפני שכולם התעוררו, והאוויר הקר עשה יותר מהקפה.',
        '2027-01-06':
          'A quiet hour by myself before anyone was up. I keep saying I have no time, and then an hour like that turns up. Said yes to Marta again before I had finished reading the message.',
      });
      await phone.addPage('Soup for dinner, and an early night.');
    },
  });
  await expect(app.getText('Page 2')).toBeVisible();
  await captureScreen(page, 'mirror', 1450);

  await app.pressButton('Understood');
  await app.pressButton('Previous day');
  await captureScreen(page, 'mirror-right-to-left');
  await app.pressButton('Next day');

  await devApi.setModelBehavior({ refusal: 'No.' });
  await changeJournalRemotely(app, phone, () => editTranscript(phone.journal, pageId, 'Slept.'));
  await expect(app.getText('Try again')).toBeVisible();
  await captureScreen(page, 'mirror-failed');

  await changeJournalRemotely(app, phone, () => deletePage(phone.journal, pageId));
  await expect(app.getText(/quoted a page that is no longer here/)).toBeVisible();
  await captureScreen(page, 'mirror-pruned');

  await devApi.setModelBehavior({ delayMs: 30_000 });
  await app.pressButton('Try again');
  await expect(app.getText('Updating…')).toBeVisible();
  await captureScreen(page, 'mirror-updating');

  await app.setIsOnline(false);
  await expect(app.getText('Not up to date')).toBeVisible();
  await captureScreen(page, 'mirror-offline');
});

test('a mirror with the longest texts that the server accepts', async ({ app, devApi, page }) => {
  const quote =
    'Die Grundstücksverkehrsgenehmigungszuständigkeit hat mich den ganzen Tag beschäftigt. '.repeat(
      3,
    );
  const statement = {
    quotes: [quote],
    text: 'The permit fills the page, and the house that it is for never appears. '.repeat(8),
  };
  const reply = {
    themes: [
      'Grundstücksverkehrsgenehmigungszuständigkeit',
      'Waiting for other people to make up their minds',
    ].map((text) => ({ ...statement, text })),
    reflection: [statement],
    question: statement,
    moodLabel: 'thoughtful',
    moodScore: 0,
    energy: 3,
    hasCrisisIndicators: false,
  };
  await devApi.setModelBehavior({ replyNames: ['day_reflection'], content: JSON.stringify(reply) });
  await app.launchSignedIn({
    prepareJournal: (phone) =>
      writeDays(phone, { '2027-01-05': quote, '2027-01-06': quote.repeat(8) }),
  });
  await expect(app.getText('1 page today')).toBeVisible();
  await captureScreen(page, 'home-long-text');
  await app.getText('Read your mirror').click();
  await captureScreen(page, 'mirror-long-text', 2200);
  await app.pressButton('Page 1');
  await captureScreen(page, 'page-long-text');
  await page.goto('/week');
  await expect(app.getText('2 days').first()).toBeVisible();
  await captureScreen(page, 'week-long-text', 1700);
  await app.pressButton(/^Grundstück/);
  await captureScreen(page, 'theme-long-text');
});

test('days without a mirror', async ({ app, page }) => {
  await app.launchSignedIn({ path: '/day/1998-09-23' });
  await expect(app.getText('No pages on this day')).toBeVisible();
  await captureScreen(page, 'mirror-empty');

  await page.goto('/day/2027-02-30');
  await expect(app.getText('This day does not exist')).toBeVisible();
  await captureScreen(page, 'mirror-invalid-date');
});

test('care', async ({ app, page }) => {
  await app.launchSignedIn({
    prepareJournal: (phone) => phone.addPage('Some nights I want to die.'),
  });
  await expect(app.getText('1 page today')).toBeVisible();
  await captureScreen(page, 'home-care');
  await app.getText('Read your mirror').click();
  await captureScreen(page, 'mirror-care');
  await app.getText('This sounds like a lot to carry').click();
  await captureScreen(page, 'help');
});

test.describe('in a country without a listed helpline', () => {
  test.use({ locale: 'en-SG' });

  test('help', async ({ app, page }) => {
    await page.goto('/help');
    await expect(app.getText('Helplines')).toBeVisible();
    await captureScreen(page, 'help-other-country');
  });
});
