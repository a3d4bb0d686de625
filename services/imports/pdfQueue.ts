// A queued PDF is a `renderPdf` job, an encrypted file and an encrypted local value with one id.
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { getDayRange } from '@/utils/dates';
import { decryptFile, encryptFile } from '../crypto/envelope';
import { readLocalValue, writeLocalValue, type LocalValue } from '../database/localValues';
import type { Job } from '../database/schema';
import { AppError } from '../errors';
import { cancelJobs, enqueueJob, listJobs } from '../jobs/jobQueue';
import type { Journal, Store } from '../journal/types';

const pdfMetadataSchema = z.object({
  name: z.string().nullable(),
  fileHash: z.string(),
  entryDate: z.string(),
  usesWrittenDates: z.boolean(),
  /** The `createdAt` of its first page, as Unix time. */
  createdAtMs: z.number(),
});

type PdfMetadata = z.output<typeof pdfMetadataSchema>;

export interface QueuedPdf extends PdfMetadata {
  id: string;
  job: Job;
}

function getMetadataValue(pdfId: string): LocalValue<PdfMetadata> {
  return { key: `queuedPdf/${pdfId}`, schema: pdfMetadataSchema };
}

function getPdfPath({ keys }: Store, pdfId: string): string {
  return `${keys.userId}/${pdfId}.pdf`;
}

/** Stores `pdf` encrypted, to be split into pages when the server can be reached. */
export async function enqueuePdf(
  journal: Journal,
  pdf: Uint8Array,
  metadata: PdfMetadata,
): Promise<void> {
  const { fileStore, imageCipher } = journal.dependencies;
  const id = generateUuid();
  const envelope = await encryptFile(imageCipher, journal.keys, { kind: 'pdf', id }, pdf);
  await fileStore.writeFile(getPdfPath(journal, id), envelope);
  try {
    await journal.runTransaction(async (transaction) => {
      await writeLocalValue(transaction, getMetadataValue(id), metadata);
      await enqueueJob(transaction, 'renderPdf', id, getDayRange(metadata.entryDate));
    });
  } catch (error) {
    await fileStore.deleteFile(getPdfPath(journal, id));
    throw error;
  }
}

export function readPdfMetadata(store: Store, pdfId: string): Promise<PdfMetadata | null> {
  return readLocalValue(store, getMetadataValue(pdfId));
}

export async function readPdfContent(journal: Journal, pdfId: string): Promise<Uint8Array> {
  const { fileStore, imageCipher } = journal.dependencies;
  const envelope = await fileStore.readFile(getPdfPath(journal, pdfId));
  if (!envelope) throw new AppError('pdf_unreadable', `Queued PDF ${pdfId} has no file`);
  return decryptFile(imageCipher, journal.keys, { kind: 'pdf', id: pdfId }, envelope);
}

/** Lists the PDFs that are waiting or have failed, oldest first. */
export async function listQueuedPdfs(store: Store): Promise<QueuedPdf[]> {
  const queuedPdfs: QueuedPdf[] = [];
  for (const job of await listJobs(store, ['renderPdf'])) {
    const metadata = await readPdfMetadata(store, job.targetId);
    if (metadata) queuedPdfs.push({ ...metadata, id: job.targetId, job });
  }
  return queuedPdfs.sort((first, second) => first.createdAtMs - second.createdAtMs);
}

/** True after a failed run, unless the PDF itself is at fault. */
export function canRetryPdf({ job }: QueuedPdf): boolean {
  return job.errorCode !== null && !job.errorCode.startsWith('pdf_');
}

export function retryQueuedPdf(journal: Journal, pdfId: string): Promise<void> {
  return journal.runTransaction(async (transaction) => {
    const metadata = await readPdfMetadata(transaction, pdfId);
    if (!metadata) return;
    await enqueueJob(transaction, 'renderPdf', pdfId, getDayRange(metadata.entryDate));
  });
}

export async function deleteQueuedPdf(journal: Journal, pdfId: string): Promise<void> {
  await journal.runTransaction(async (transaction) => {
    await cancelJobs(transaction, ['renderPdf'], pdfId);
    await writeLocalValue(transaction, getMetadataValue(pdfId), null);
  });
  await journal.dependencies.fileStore.deleteFile(getPdfPath(journal, pdfId));
}
