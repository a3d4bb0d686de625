import { Semaphore } from 'async-mutex';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { min } from 'date-fns/min';
import { computeKeyedHash } from '@/services/crypto/keys';
import { pages } from '@/services/database/schema';
import type { Journal, Store, Transaction } from '@/services/journal/types';
import { writePageImages } from '@/services/pages/pageImages';
import { enqueuePageJob } from '@/services/pages/pageWrites';
import { encryptTranscript } from '@/services/pages/transcript';
import { writeRecord } from '@/services/records/records';
import { readPeriodInput } from '@/services/reflections/periodInput';
import { getPeriodRange } from '@/services/reflections/periods';
import { getToday, updateSettings } from '@/services/settings/settings';
import { parseIsoDate } from '@/utils/dates';
import type { DevApi } from '../devApi';
import { createSampleContent, type SamplePage, type SampleReflection } from './sampleContent';

const CONCURRENT_PAGE_COUNT = 4;
/** 21:12 */
const REFLECTION_MINUTE_OF_DAY = 21 * 60 + 12;

export interface SampleProgress {
  completedCount: number;
  totalCount: number;
}

/** Stores ten weeks of pages, mirrors and reports in an empty `journal`, and queues their upload. */
export async function fillSampleJournal(
  journal: Journal,
  devApi: DevApi,
  onProgress?: (progress: SampleProgress) => void,
): Promise<void> {
  const content = createSampleContent(getToday(journal));
  const totalCount = content.pages.length;
  const semaphore = new Semaphore(CONCURRENT_PAGE_COUNT);
  let completedCount = 0;
  await Promise.all(
    content.pages.map(async (page) => {
      await semaphore.runExclusive(() => storeImages(journal, devApi, page));
      completedCount += 1;
      onProgress?.({ completedCount, totalCount });
    }),
  );

  await updateSettings(journal, { languages: ['en', 'de'] });
  const currentTime = journal.dependencies.clock.getCurrentTime();
  // One transaction, so no job finds a page without text or a stale period and calls the model.
  await journal.runTransaction(async (transaction) => {
    for (const [index, page] of content.pages.entries()) await storePage(transaction, page, index);
    for (const reflection of content.reflections)
      await storeReflection(transaction, reflection, currentTime);
  });
}

function computePageHash({ keys }: Store, page: SamplePage): string {
  return computeKeyedHash(keys, [page.transcript.text]);
}

async function storeImages(journal: Journal, devApi: DevApi, page: SamplePage): Promise<void> {
  const { text, languages } = page.transcript;
  const image = await devApi.drawSamplePage(text, { languages });
  const imageOwner = { id: page.id, contentHash: computePageHash(journal, page) };
  await writePageImages(journal, imageOwner, { image, thumbnail: image });
}

/** The page is already `done`, so its upload is not followed by recognition. */
async function storePage(transaction: Transaction, page: SamplePage, index: number): Promise<void> {
  const { id, entryDate, transcript } = page;
  await transaction.database.insert(pages).values({
    id,
    entryDate,
    contentHash: computePageHash(transaction, page),
    sourceKind: 'photo',
    createdAt: addSeconds(parseIsoDate(entryDate), index).toISOString(),
    status: 'done',
    transcript: encryptTranscript(transaction.keys, id, transcript),
    isImageUnsent: true,
    isTranscriptUnsent: true,
    isStatusUnsent: true,
  });
  await enqueuePageJob(transaction, 'uploadPage', page);
}

async function storeReflection(
  transaction: Transaction,
  { period, content }: SampleReflection,
  currentTime: Date,
): Promise<void> {
  const { inputHash } = await readPeriodInput(transaction, period);
  const lastDay = parseIsoDate(getPeriodRange(period).lastDate);
  const generatedAt = min([
    addMinutes(lastDay, REFLECTION_MINUTE_OF_DAY),
    currentTime,
  ]).toISOString();
  await writeRecord(transaction, period, { ...content, inputHash, generatedAt });
}
