import { expect, onTestFinished } from 'vitest';
import type { Entitlement } from '@/services/api/types';
import { getSharedServer } from './serverProcess';
import { TestPhone } from './TestPhone';

/** The entry date on which a `TestClock` starts. */
export const TODAY = '2027-01-06';

/** Returns a phone that is closed after the test, which fails if the phone reported an error. */
export async function createSignedOutPhone() {
  const phone = new TestPhone((await getSharedServer()).url, fetch);
  onTestFinished(async () => {
    await phone.close();
    await phone.devApi.resetStandIns();
    expect(phone.dependencies.crashReporter.reportedErrors).toEqual([]);
  });
  return phone;
}

export async function createPhone(status?: Entitlement['status']) {
  const phone = await createSignedOutPhone();
  await phone.createAccount(status);
  return phone;
}

export async function createSecondPhone(firstPhone: TestPhone) {
  const phone = await createSignedOutPhone();
  await phone.joinAccount(firstPhone);
  return phone;
}
