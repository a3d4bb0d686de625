import { acceptProcessingNotice } from '@/services/settings/processingNotice';
import type { TabletKind } from '@/services/sources/sourceRecord';
import { dropRequest, interceptRequests, UPLOAD_PATTERN } from './interceptors';
import { createPhone, createSecondPhone } from './phones';
import type { TestPhone } from './TestPhone';
import { TestTablet } from './TestTablet';

export const PULL_PATTERN = /\/pull$/;

export const FIRST_TEXT = 'Walked to the river before anyone was up.';
export const ADDED_TEXT = 'Then it rained.';
export const EXTENDED_TEXT = `${FIRST_TEXT}\n\n${ADDED_TEXT}`;
export const OTHER_TEXT = 'Cooked soup for my sister, and we talked until midnight.';

/** Returns a phone that has not connected, and a tablet with `FIRST_TEXT` on 2027-01-04. */
export async function createTablet(kind: TabletKind) {
  const phone = await createPhone();
  const tablet = await TestTablet.create(phone.devApi, kind);
  await tablet.addPage(FIRST_TEXT);
  return { phone, tablet };
}

export async function createSyncedTablet(kind: TabletKind) {
  const { phone, tablet } = await createTablet(kind);
  await tablet.connectAndSync(phone);
  return { phone, tablet };
}

/** Returns a second phone that has synced the tablets without a cursor. */
export async function createRestoredPhone(firstPhone: TestPhone) {
  const phone = await createSecondPhone(firstPhone);
  await acceptProcessingNotice(phone.journal);
  await phone.synchronize();
  return phone;
}

/** Drops the phone's page uploads until the returned function is called. */
export function failUploads(phone: TestPhone) {
  interceptRequests(phone, UPLOAD_PATTERN, dropRequest);
  return () => (phone.network.interceptor = null);
}
