import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

const PATHS_BY_SCREEN_NAME = {
  home: '/',
  journal: '/journal',
  mirror: '/day/2027-01-06',
  month: '/month',
  page: '/page/any',
  pending: '/pending',
  'sources-tablet': '/sources/remarkable',
  week: '/week',
};

/** From the next page load, each query of pages or records to the SQLite worker stalls or fails. */
function interceptQueries(page, fault: 'stall' | 'fail') {
  return page.addInitScript((value) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (/from "(pages|records)"/.test(message.data?.source)) {
        if (value === 'stall') return;
        message.data.source = 'invalid SQL';
      }
      postMessage.call(this, message);
    };
  }, fault);
}

for (const [screenName, path] of Object.entries(PATHS_BY_SCREEN_NAME)) {
  test(`${screenName} before its data has loaded`, async ({ app, page }) => {
    await interceptQueries(page, 'stall');
    await app.launchSignedIn({ path });
    await expect(page.getByRole('heading').first()).toBeVisible();
    await captureScreen(page, `${screenName}-loading`);

    await interceptQueries(page, 'fail');
    await page.reload();
    await expect(app.getText('Try again')).toBeVisible();
    await captureScreen(page, `${screenName}-load-error`);
  });
}
