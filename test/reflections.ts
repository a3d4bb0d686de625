import { records } from '@/services/database/schema';
import { matchRecord, type RecordKey } from '@/services/records/records';
import type { TestPhone } from './TestPhone';

/** Five days of December 2026, enough for a month overview. The 7th and 8th share a week. */
export const DECEMBER_TEXTS = {
  '2026-12-01': 'Exhausted after work. I wasted the whole evening, sorry self.',
  '2026-12-07': 'Tired, and worried about the deadline at work.',
  '2026-12-08': 'A quiet walk in the park. Maybe that is enough.',
  '2026-12-15': 'Laughed with my sister for the first time in weeks.',
  '2026-12-22': 'I feel alive. Proud of how I left work on time.',
};

/** Adds one page for each date, waits for the jobs, and returns the page ids in order. */
export async function writeDays(phone: TestPhone, textsByDate: Record<string, string>) {
  const pageIds: string[] = [];
  // Offline, no report is generated before the last page is there.
  phone.network.setIsOnline(false);
  for (const [entryDate, text] of Object.entries(textsByDate)) {
    pageIds.push(await phone.addPage(text, { entryDate }));
  }
  phone.network.setIsOnline(true);
  await phone.waitForJobs();
  return pageIds;
}

/** Adds a page for today whose recognition fails permanently, or as `behavior` says. */
export async function addFailingPage(phone: TestPhone, behavior: object = { refusal: 'No.' }) {
  await phone.devApi.setModelBehavior({ replyNames: ['recognition'], ...behavior });
  const pageId = await phone.addPage('The ink ran in the rain.');
  await phone.waitForJobs();
  await phone.devApi.setModelBehavior({});
  return pageId;
}

export function corruptRecord(phone: TestPhone, key: RecordKey) {
  return phone.journal.runTransaction(({ database }) =>
    database.update(records).set({ ciphertext: 'AQID' }).where(matchRecord(key)),
  );
}

export async function getRequestCounts(phone: TestPhone) {
  return (await phone.devApi.getModelStatus()).requestCounts;
}
