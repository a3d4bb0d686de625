import { Buffer } from 'buffer';
import { v4 as generateUuid } from 'uuid';
import { BYTES_BODY_OPTIONS, readResponse } from '../api/client';
import type { Journal } from '../journal/types';
import { createDraft, type Draft } from './drafts';
import { deleteSourceFiles } from './sourceFile';

/** Renders `pdf` through the relay, and returns a draft with a temporary file for each page. */
export async function splitPdf(
  journal: Journal,
  pdf: Uint8Array,
  { name, fileHash }: Pick<Draft, 'name' | 'fileHash'>,
  signal?: AbortSignal,
): Promise<Draft[]> {
  const { temporaryFiles } = journal.dependencies;
  const { pages } = await readResponse(
    journal.api.POST('/pdf/render', { ...BYTES_BODY_OPTIONS, body: pdf, signal }),
  );
  const drafts: Draft[] = [];
  try {
    for (const [pageIndex, { image }] of pages.entries()) {
      const jpeg = new Uint8Array(Buffer.from(image, 'base64'));
      const uri = await temporaryFiles.createFile(`${generateUuid()}.jpg`, jpeg);
      drafts.push(createDraft({ uri, name, format: 'jpeg', fileHash }, pageIndex));
    }
    return drafts;
  } catch (error) {
    await deleteSourceFiles(journal.dependencies, drafts);
    throw error;
  }
}
