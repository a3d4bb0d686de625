import type { IsoDate } from '@/utils/dates';
import type { Journal } from '../journal/types';
import { addPage, type NewPage } from '../pages/addPage';
import { computeContentHash } from './contentHash';
import { createDraft, type Draft } from './drafts';
import { renderPageImages } from './renderPageImages';
import { readSourceFile } from './sourceFile';

/** Adds the temporary image file at `uri` as a page, deletes the file, and returns the page's id. */
export async function importImage(
  journal: Journal,
  uri: string,
  entryDate: IsoDate,
): Promise<string> {
  const { dependencies } = journal;
  const file = { uri, name: null };
  try {
    const { format, fileHash } = await readSourceFile(dependencies, file);
    const draft = createDraft({ ...file, format, fileHash });
    const createdAt = dependencies.clock.getCurrentTime();
    return await addDraftPage(journal, draft, { entryDate, createdAt });
  } finally {
    await dependencies.temporaryFiles.deleteFile(uri);
  }
}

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
