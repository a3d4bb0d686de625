import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { DevApi } from '@/dev/devApi';
import { TestPhone } from '@/test/TestPhone';

/** Wednesday 2027-01-06, 12:00 in the browser's time zone. */
const START_TIME = new Date('2027-01-06T12:00:00+01:00');

/** Drives the development entry in one browser context. */
export class BrowserApp {
  readonly pageErrors: Error[] = [];
  email = `${randomUUID()}@example.com`;

  private constructor(
    readonly page: Page,
    private readonly apiUrl: string,
    private readonly devApi: DevApi,
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  static async create(page: Page, apiUrl: string, devApi: DevApi) {
    await page.addInitScript((settings) => (globalThis.longhandDevSettings = settings), {
      apiUrl,
      isMenuVisible: false,
    });
    const app = new BrowserApp(page, apiUrl, devApi);
    await app.setTime(START_TIME);
    return app;
  }

  /** Sets the app's clock, which keeps running, also across a reload. */
  async setTime(time: Date) {
    const setOffset = (clockOffsetMs) =>
      Object.assign(globalThis.longhandDevSettings ?? {}, { clockOffsetMs });
    await this.page.addInitScript(setOffset, time.getTime() - Date.now());
    await this.page.evaluate(setOffset, time.getTime() - Date.now());
  }

  /**
   * Creates an account through the services, lets `prepareJournal` fill it, and launches the app
   * signed in to it. Resolves with the closed phone; `restart` reopens it as a second device.
   */
  async launchSignedIn({ status = 'trial', path = '/', prepareJournal = undefined } = {}) {
    const phone = new TestPhone(this.apiUrl, fetch);
    phone.email = this.email;
    phone.drawsHandwriting = true;
    await phone.createAccount(status);
    await prepareJournal?.(phone);
    await phone.waitForJobs();
    await phone.close();

    const { preferenceStore, secretStore } = phone.dependencies;
    const entries = [
      ...[...preferenceStore.items].map(([key, value]) => [`preference.${key}`, value]),
      ...[...secretStore.items].map(([key, value]) => [`secret.${key}`, value]),
    ];
    await this.page.goto('/metadata.json');
    await this.page.evaluate(
      (items) => items.forEach(([key, value]) => localStorage.setItem(key, value)),
      entries,
    );
    await this.page.goto(path);
    return phone;
  }

  async requestSignInLink() {
    await this.page.getByLabel('Your e-mail').fill(this.email);
    await this.pressButton('Send me a sign-in link');
    await expect(this.getText('Check your inbox')).toBeVisible();
  }

  async openSignInLink() {
    const [mail] = await this.devApi.listMails(this.email);
    await this.page.goto(`/auth/open?token=${mail.token}`);
  }

  /** Offline, only the server is unreachable: the app's bundle stays available, as on a phone. */
  async setIsOnline(isOnline: boolean) {
    const context = this.page.context();
    const apiPattern = `${this.apiUrl}/**`;
    if (isOnline) await context.unroute(apiPattern);
    else await context.route(apiPattern, (route) => route.abort('internetdisconnected'));
    await this.page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
  }

  /** Presses the control that opens a file picker, and picks `files`: `{ name, content }`. */
  async pickFiles(buttonName: string | RegExp, files) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (
      await fileChooser
    ).setFiles(
      files.map(({ name, content, mimeType = 'image/jpeg' }) => ({
        name,
        mimeType,
        buffer: Buffer.from(content),
      })),
    );
  }

  pressButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Ignores the screens beneath the top one, which stay in the document. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }
}
