import type { IsoDate } from '@/utils/dates';
import { isReadable, UNREADABLE } from '../crypto/envelope';
import { pages, type PageRow } from '../database/schema';
import type { Store } from '../journal/types';
import { findPageRow, PAGE_ORDER } from '../pages/pageRows';
import { decryptTranscript, type Transcript } from '../pages/transcript';
import type { ExportContext } from './types';

type PageFields = Pick<PageRow, 'id' | 'createdAt' | 'sourceKind' | 'status' | 'blockReason'>;

/** A page without its content, so that a list of all pages stays small. */
export interface PageListing extends PageFields {
  contentHash: string;
  imagePath: string;
}

/** The key is null for the pages that have no date yet. */
export type PagesByDate = Map<IsoDate | null, PageListing[]>;

export interface ExportedPage extends PageFields {
  /** Null when the image is omitted. */
  imagePath: string | null;
  transcript: Omit<Transcript, 'editIds'> | typeof UNREADABLE | null;
}

function getDayDirectory(date: IsoDate | null): string {
  return date === null ? 'undated' : `days/${date}`;
}

export function getDayMarkdownPath(date: IsoDate | null): string {
  return `${getDayDirectory(date)}/${date ?? 'undated'}.md`;
}

/** Lists every page, also those that are waiting, blocked or undated. */
export async function listPagesByDate({ database }: Store): Promise<PagesByDate> {
  const { id, createdAt, sourceKind, status, blockReason, contentHash } = pages;
  const rows = await database
    .select({
      entryDate: pages.entryDate,
      isUndated: pages.isUndated,
      page: { id, createdAt, sourceKind, status, blockReason, contentHash },
    })
    .from(pages)
    .orderBy(...PAGE_ORDER);

  const pagesByDate: PagesByDate = new Map();
  for (const { entryDate, isUndated, page } of rows) {
    const date = isUndated ? null : entryDate;
    const listings = pagesByDate.get(date) ?? [];
    const pageNumber = String(listings.length + 1).padStart(2, '0');
    listings.push({ ...page, imagePath: `${getDayDirectory(date)}/page-${pageNumber}.jpg` });
    pagesByDate.set(date, listings);
  }
  return pagesByDate;
}

/** Requires that the images are staged, so that their omissions are known. */
export async function readExportedPages(
  { journal, omissions }: ExportContext,
  date: IsoDate | null,
  listings: PageListing[],
): Promise<ExportedPage[]> {
  const exportedPages: ExportedPage[] = [];
  for (const { contentHash, imagePath, ...fields } of listings) {
    const row = await findPageRow(journal, fields.id);
    const transcript = row ? decryptTranscript(journal.keys, row) : null;
    if (transcript === UNREADABLE) {
      omissions.push({ path: getDayMarkdownPath(date), reason: 'transcriptUnreadable' });
    }
    exportedPages.push({
      ...fields,
      imagePath: omissions.some(({ path }) => path === imagePath) ? null : imagePath,
      transcript: isReadable(transcript) ? omitEditIds(transcript) : transcript,
    });
  }
  return exportedPages;
}

function omitEditIds({ editIds, ...transcript }: Transcript): Omit<Transcript, 'editIds'> {
  return transcript;
}
