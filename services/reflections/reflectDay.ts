import { setHours } from 'date-fns/setHours';
import { MIRROR_DEADLINE_HOUR } from '@/constants/limits';
import { parseIsoDate } from '@/utils/dates';
import { readResponse } from '../api/client';
import { isReadable, type Decrypted } from '../crypto/envelope';
import type { JobDefinition } from '../jobs/jobDefinition';
import type { Store } from '../journal/types';
import { hasUnsentFields } from '../pages/pageWrites';
import { parseRecordKey } from '../records/records';
import { getReflectionLanguage } from '../settings/settings';
import { countThemes } from './figures';
import { hashPageTexts, needsGeneration, readDayInput, type DayInput } from './periodInput';
import { listLatestMirrors, readReflection } from './reflectionRecords';
import { saveReflection } from './saveReflection';
import type { DailyMirror } from './schemas';

const KNOWN_THEME_MIRROR_COUNT = 30;
const MAX_KNOWN_THEME_COUNT = 30;

export const reflectDayJob: JobDefinition = {
  type: 'reflectDay',
  priority: 'processing',
  requirement: 'entitlement',
  retriesIndefinitely: false,
  waitsForAll: ['pull', 'deletePage', 'pushPage'],
  waitsForSameDates: ['renderPdf', 'syncSource', 'uploadPage', 'recognizePage', 'checkPeriod'],

  async run(journal, job) {
    const period = parseRecordKey<'dailyMirror'>(job.targetId);
    const input = await readDayInput(journal, period.id);
    const mirror = await readReflection(journal, period);
    if (!needsGeneration(period, input, mirror)) return;
    // Two phones with different inputs would replace each other's mirror without end.
    // The push that sends the change queues this day again.
    if (input.pageRows.some((page) => page.transcript && hasUnsentFields(page))) return;

    const deadline = setHours(parseIsoDate(period.id), MIRROR_DEADLINE_HOUR);
    const isBeforeDeadline = journal.dependencies.clock.getCurrentTime() < deadline;
    const hasUnfinishedPages = input.pageRows.some(({ status }) => status !== 'done');
    if (hasUnfinishedPages && isBeforeDeadline && !hasRevisedPages(journal, mirror, input)) {
      return { runAt: deadline };
    }

    const body = {
      language: getReflectionLanguage(journal),
      knownThemes: await listKnownThemes(journal),
      pages: input.pageTexts,
    };
    const content = await readResponse(journal.api.POST('/reflect', { body }));
    const pageIds = input.pageTexts.map(({ pageId }) => pageId);
    await saveReflection(journal, period, input.inputHash, {
      ...content,
      date: period.id,
      pageIds,
    });
  },
};

/** True when a page that `mirror` was made from has since been edited, moved or deleted. */
function hasRevisedPages(
  store: Store,
  mirror: Decrypted<DailyMirror> | null,
  input: DayInput,
): boolean {
  if (!isReadable(mirror)) return false;
  const pageTexts = input.pageTexts.filter(({ pageId }) => mirror.pageIds.includes(pageId));
  return hashPageTexts(store, pageTexts) !== mirror.inputHash;
}

/** Returns the most used themes of the latest mirrors. */
async function listKnownThemes(store: Store): Promise<string[]> {
  return countThemes(await listLatestMirrors(store, KNOWN_THEME_MIRROR_COUNT))
    .slice(0, MAX_KNOWN_THEME_COUNT)
    .map(({ theme }) => theme);
}
