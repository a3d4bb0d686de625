import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('a statement of the daily mirror opens the page that it quotes', async ({ app, page }) => {
  let quotedPageId;
  await app.launchSignedIn({
    async prepareJournal(phone) {
      await phone.addPage('Soup for dinner.');
      quotedPageId = await phone.addPage('The ice has gone. I keep saying I have no time.');
    },
  });
  await app.getText('Read your mirror').click();
  const quote = page.getByRole('link', { name: /I keep saying I have no time.*Page 2/ });
  await expect(quote).toBeVisible();
  await expectAccessible(page, 'Daily Mirror');

  await quote.click();

  await expect(page).toHaveURL(new RegExp(`/page/${quotedPageId}`));
  await expect(app.getText('The ice has gone. I keep saying I have no time.')).toBeVisible();
});
