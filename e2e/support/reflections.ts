import { writeRecord } from '@/services/records/records';
import { getDayPeriod } from '@/services/reflections/periods';
import type { TestPhone } from '@/test/TestPhone';
import type { BrowserApp } from './BrowserApp';

/** Runs `changeJournal` on `phone`, then returns `app` to the foreground so that it pulls. */
export async function changeJournalRemotely(app: BrowserApp, phone: TestPhone, changeJournal) {
  await phone.restart();
  await phone.synchronize();
  await changeJournal();
  await phone.waitForJobs();
  await phone.close();
  await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Ends the subscription, and leaves the Paywall for Home. */
export async function makeReadOnly(app: BrowserApp, phone: TestPhone) {
  await phone.devApi.setEntitlementStatus(phone.sessionToken, 'expired');
  await app.page.goto('/');
  await app.pressButton('Read your journal');
}

export function storeUnreadableMirror(phone: TestPhone, date: string) {
  return phone.journal.runTransaction((transaction) =>
    writeRecord(transaction, getDayPeriod(date), { format: 'unknown' }),
  );
}
