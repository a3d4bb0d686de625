import { randomUUID } from 'node:crypto';
import { isReadable } from '@/services/crypto/envelope';
import { pages, type PageRow } from '@/services/database/schema';
import { editTranscript } from '@/services/pages/editTranscript';
import { readPage } from '@/services/pages/pageViews';
import { EMPTY_TRANSCRIPT, encryptTranscript } from '@/services/pages/transcript';
import type { TestPhone } from './TestPhone';

type PageEntry = Partial<PageRow> & { entryDate: string; text?: string };

/** Adds a page and waits until its jobs have run. */
export async function addProcessedPage(
  phone: TestPhone,
  ...page: Parameters<TestPhone['addPage']>
) {
  const pageId = await phone.addPage(...page);
  await phone.waitForJobs();
  return pageId;
}

export async function readTranscript(phone: TestPhone, pageId: string) {
  const transcript = (await readPage(phone.journal, pageId))?.transcript;
  if (!isReadable(transcript)) throw new Error(`Page ${pageId} has no readable transcript`);
  return transcript;
}

/** Saves each of `texts` as an edit of the same transcript. */
export async function saveConcurrentEdits(phone: TestPhone, pageId: string, texts: string[]) {
  const baseTranscript = await readTranscript(phone, pageId);
  for (const text of texts) await editTranscript(phone.journal, pageId, text, baseTranscript);
}

/** Makes the stand-in model refuse every page, which fails it without a retry. */
export function refuseRecognition({ devApi }: TestPhone) {
  return devApi.setModelBehavior({ replyNames: ['recognition'], refusal: 'Refused' });
}

/** Stores finished pages on the phone alone, without images. */
export async function insertPages({ journal }: TestPhone, entries: PageEntry[]) {
  const rows = entries.map(({ text = '', ...columns }) => {
    const id = randomUUID();
    return {
      id,
      createdAt: `${columns.entryDate}T12:00:00.000Z`,
      transcript: encryptTranscript(journal.keys, id, { ...EMPTY_TRANSCRIPT, text }),
      contentHash: id,
      sourceKind: 'photo' as const,
      status: 'done' as const,
      ...columns,
    };
  });
  await journal.runTransaction(async ({ database }) => {
    await database.insert(pages).values(rows);
  });
  return rows.map(({ id }) => id);
}
