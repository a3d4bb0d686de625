import { parseISO } from 'date-fns/parseISO';
import { between } from 'drizzle-orm';
import { getEntryDate, type IsoDate } from '@/utils/dates';
import type { ApiSchemas } from '../api/types';
import { computeKeyedHash } from '../crypto/keys';
import { pages, pageTombstones, type PageRow } from '../database/schema';
import { getErrorCode } from '../errors';
import type { Journal, Store } from '../journal/types';
import { addPage } from '../pages/addPage';
import { loadPageImage } from '../pages/pageImages';
import { findPageRow, hasContentHash } from '../pages/pageRows';
import { getToday } from '../settings/settings';
import { replacePageInk } from './changedInk';
import { extractInkSample, isInkKept } from './inkSample';
import { derivePageId, getGeneration, getPageIdPrefix, isFirstInkKept } from './pageIds';
import { renderTabletImages } from './renderTabletImages';
import type { TabletKind } from './sourceRecord';

type TabletPage = ApiSchemas['TabletPage'];

/**
 * Adds a pulled page or replaces the ink of its journal page, and returns whether it did either.
 * The decision reads only the journal and no cursor, so every phone makes the same one.
 */
export async function importTabletPage(
  journal: Journal,
  kind: TabletKind,
  tabletPage: TabletPage,
  createdAt: Date,
): Promise<boolean> {
  const { dependencies, keys } = journal;
  const { externalId, inkHash, writtenAt, modifiedAt } = tabletPage;
  const contentHash = computeKeyedHash(keys, ['tablet', externalId, inkHash]);
  const lastPageIds = await listLastGenerationIds(journal, externalId);
  if (await hasContentHash(journal, contentHash)) return false;

  for (const pageId of lastPageIds) {
    const page = await findPageRow(journal, pageId);
    if (!page && isFirstInkKept(keys, pageId, tabletPage)) return false;
    if (page && (await isStoredInkKept(journal, page, tabletPage))) {
      const images = await renderTabletImages(dependencies, tabletPage);
      const isReplaced = await replacePageInk(journal, page, contentHash, images);
      return isReplaced || importTabletPage(journal, kind, tabletPage, createdAt);
    }
  }

  const [lastPageId] = lastPageIds;
  const id = derivePageId(keys, tabletPage, lastPageId ? getGeneration(lastPageId) + 1 : 0);
  try {
    await addPage(journal, {
      id,
      images: await renderTabletImages(dependencies, tabletPage),
      contentHash,
      sourceKind: kind,
      entryDate: getTabletEntryDate(journal, lastPageId ? modifiedAt : writtenAt),
      createdAt,
      waitsWhenDateIsFull: true,
    });
    return true;
  } catch (error) {
    // A pull can bring the same page from another phone, or its tombstone, at any moment.
    if ((await listLastGenerationIds(journal, externalId)).includes(id)) return false;
    throw error;
  }
}

/** `timestamp` is an instant or a local time. A tablet's clock can be ahead of the phone's. */
export function getTabletEntryDate(journal: Journal, timestamp: string): IsoDate {
  const entryDate = getEntryDate(parseISO(timestamp), journal.settings.getState().dayStartHour);
  const today = getToday(journal);
  return entryDate < today ? entryDate : today;
}

/** Pages come before tombstones. There are several only if phones imported different ink at once. */
async function listLastGenerationIds(
  { database, keys }: Store,
  externalId: string,
): Promise<string[]> {
  const prefix = getPageIdPrefix(keys, externalId);
  const ids: string[] = [];
  for (const table of [pages, pageTombstones]) {
    // `~` sorts after every hex digit. Unlike LIKE, a range uses the primary key.
    const matchPrefix = between(table.id, prefix, `${prefix}~`);
    const rows = await database.select({ id: table.id }).from(table).where(matchPrefix);
    ids.push(...rows.map(({ id }) => id));
  }
  const lastGeneration = Math.max(...ids.map(getGeneration));
  return ids.filter((id) => getGeneration(id) === lastGeneration);
}

/** False when the image is lost or unreadable, so that its page is never overwritten. */
async function isStoredInkKept(
  journal: Journal,
  page: PageRow,
  { inkMarks }: TabletPage,
): Promise<boolean> {
  try {
    const image = await loadPageImage(journal, page, 'image', { cachesDownload: false });
    const inkSample = extractInkSample(image);
    return inkSample !== null && isInkKept(inkSample, inkMarks);
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'not_found' || errorCode === 'unreadable_record') return false;
    throw error;
  }
}
