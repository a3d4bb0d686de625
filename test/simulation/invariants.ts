import { isNotNull } from 'drizzle-orm';
import { expect } from 'vitest';
import { jobs, pages, records, type PageRow } from '@/services/database/schema';
import { loadPageImage } from '@/services/pages/pageImages';
import { findPageRow } from '@/services/pages/pageRows';
import { decryptTranscript, type Transcript } from '@/services/pages/transcript';
import { isBelowThreshold, readPeriodInput } from '@/services/reflections/periodInput';
import { getDayPeriod, getMonthPeriod, getWeekPeriod } from '@/services/reflections/periods';
import { readReflection } from '@/services/reflections/reflectionRecords';
import { createSmallImage } from '../smallPages';
import type { TestPhone } from '../TestPhone';
import { ENTRY_DATES, type PageHistory } from './actions';

/** Returns what must be equal on all phones. A duplicate that awaits the user's decision is local. */
export async function readSharedState({ journal: { database } }: TestPhone) {
  const pageRows = await database.select().from(pages).orderBy(pages.id);
  return {
    pages: pageRows.filter((page) => !isBlockedDuplicate(page)),
    records: await database
      .select()
      .from(records)
      .where(isNotNull(records.ciphertext))
      .orderBy(records.kind, records.id),
    jobs: await database.select().from(jobs),
  };
}

/** Checks the page on `newPhone`, which holds the server's copy, against what the user did. */
export async function expectHistoryKept(
  newPhone: TestPhone,
  phones: TestPhone[],
  pageId: string,
  history: PageHistory,
  { isBackupRestored }: { isBackupRestored: boolean },
) {
  const { journal } = newPhone;
  const page = await findPageRow(journal, pageId);
  if (history.deletion === 'confirmed') expect(page, 'a deleted page').toBeUndefined();
  if (!page) {
    const localPages = await Promise.all(phones.map((phone) => findPageRow(phone.journal, pageId)));
    const isAccountedFor = history.deletion !== 'none' || localPages.some(isBlockedDuplicate);
    expect(isAccountedFor, `page ${pageId} is deleted or a duplicate`).toBe(true);
    return;
  }

  expect(page.transcript ?? page.errorCode, `the result of page ${pageId}`).not.toBeNull();
  const transcript = decryptTranscript(journal.keys, page) as Transcript | null;
  const keptTexts = [transcript?.text, ...(transcript?.conflictingTexts ?? [])];
  const expectedTexts = history.editedTexts.filter((text) => !history.replacedTexts.includes(text));
  expect(keptTexts, `the texts of page ${pageId}`).toEqual(expect.arrayContaining(expectedTexts));
  expect(await loadPageImage(journal, page, 'image')).toEqual(
    await createSmallImage(history.photoName),
  );
  // Dates carry no history, so after a restore the phone that recovers last can send an older one.
  if (!isBackupRestored) {
    expect([...history.lastDates.values()], `the dates of page ${pageId}`).toContain(
      page.entryDate,
    );
  }
}

/** Each period with enough input has a reflection of exactly that input, and no other period has one. */
export async function expectReflectionsCurrent({ journal }: TestPhone) {
  for (const date of ENTRY_DATES) {
    for (const period of [getDayPeriod(date), getWeekPeriod(date), getMonthPeriod(date)]) {
      const input = await readPeriodInput(journal, period);
      const expected = isBelowThreshold(period, input)
        ? null
        : expect.objectContaining({ inputHash: input.inputHash });
      expect(await readReflection(journal, period), `${period.kind} ${period.id}`).toEqual(
        expected,
      );
    }
  }
}

export async function expectNoOrphanedFiles({ journal, dependencies }: TestPhone) {
  const pageRows = await journal.database.select().from(pages);
  const paths = [...dependencies.fileStore.files.keys()];
  expect(paths.filter((path) => !pageRows.some(({ id }) => path.includes(id)))).toEqual([]);
}

function isBlockedDuplicate(page: PageRow | undefined) {
  return page?.blockReason === 'duplicate_page' && page.version === null;
}
