import type { Journal } from '../journal/types';
import { addPage, type NewPage } from '../pages/addPage';
import { computeContentHash } from './contentHash';
import type { Draft } from './drafts';
import { renderPageImages } from './renderPageImages';

/** Adds the image of `draft` as a page, and returns the page's id. Keeps the draft's file. */
export async function addDraftPage(
  journal: Journal,
  draft: Draft,
  page: Omit<NewPage, 'images' | 'contentHash' | 'sourceKind'>,
): Promise<string> {
  return addPage(journal, {
    ...page,
    images: await renderPageImages(journal.dependencies, draft),
    contentHash: computeContentHash(journal.keys, draft),
    sourceKind: draft.pdfPageIndex === null ? 'photo' : 'scan',
  });
}
