import { getDayRange, type IsoDate } from '@/utils/dates';
import type { Journal, Store } from '../journal/types';
import { readDateSuggestion } from './dateSuggestion';
import { listPageIds } from './pageRows';
import { readPage, type Page } from './pageViews';
import { readUnsavedEdit, type UnsavedEdit } from './unsavedEdit';

/** Where a page stands among the pages of its day. */
interface PagePosition {
  number: number;
  pageCount: number;
  previousId: string | undefined;
  nextId: string | undefined;
}

/** Everything that Page Detail shows, read at once so that its layout does not shift. */
export interface PageDetails extends Page {
  /** Null while the page belongs to no day. */
  position: PagePosition | null;
  suggestedDate: IsoDate | null;
  unsavedEdit: UnsavedEdit | null;
}

export async function readPageDetails(
  journal: Journal,
  pageId: string,
): Promise<PageDetails | null> {
  const page = await readPage(journal, pageId);
  if (!page) return null;
  return {
    ...page,
    position: await readPagePosition(journal, page),
    suggestedDate: await readDateSuggestion(journal, page),
    unsavedEdit: await readUnsavedEdit(journal, pageId),
  };
}

async function readPagePosition(store: Store, page: Page): Promise<PagePosition | null> {
  const pageIds = await listPageIds(store, getDayRange(page.entryDate));
  const index = pageIds.indexOf(page.id);
  if (index === -1) return null;
  return {
    number: index + 1,
    pageCount: pageIds.length,
    previousId: pageIds[index - 1],
    nextId: pageIds[index + 1],
  };
}
