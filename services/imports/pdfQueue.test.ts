import { describe, expect, it, vi } from 'vitest';
import { createJpeg, createPdf, importFiles, inspectStoredImages } from '@/test/importFiles';
import { createPhone, TODAY } from '@/test/phones';
import { AppError } from '../errors';
import { deletePage } from '../pages/pageActions';
import { listPagesOfDate } from '../pages/pageViews';
import { deleteQueuedPdf, listQueuedPdfs, retryQueuedPdf } from './pdfQueue';

const pdf = await createPdf([
  [100, 400],
  [400, 100],
  [200, 200],
]);
const ASPECT_RATIOS = [0.25, 4, 1];

async function listAspectRatios(phone) {
  return (await inspectStoredImages(phone)).map(({ width, height }) => width / height);
}

async function importOffline(files = { 'scan.pdf': pdf }, usesWrittenDates = false) {
  const phone = await createPhone();
  phone.network.setIsOnline(false);
  await importFiles(phone, files, usesWrittenDates);
  return phone;
}

async function reconnectPhone(phone) {
  phone.network.setIsOnline(true);
  await phone.waitForJobs();
}

function listPdfFiles(phone) {
  return [...phone.dependencies.fileStore.files].filter(([path]) => path.endsWith('.pdf'));
}

function failPdfRequests(phone) {
  phone.network.interceptor = async (request, forwardRequest) =>
    request.url.endsWith('/pdf/render') ? new Response(null, { status: 503 }) : forwardRequest();
}

describe('a PDF that is picked online', () => {
  it('becomes undistorted pages in order', async () => {
    const phone = await createPhone();

    await importFiles(phone, { 'scan.pdf': pdf });

    expect(await listAspectRatios(phone)).toEqual(ASPECT_RATIOS);
  });

  it('is a duplicate when picked again offline', async () => {
    const phone = await createPhone();
    await importFiles(phone, { 'scan.pdf': pdf });
    phone.network.setIsOnline(false);

    expect(await importFiles(phone, { 'copy.pdf': pdf })).toMatchObject([
      { errorCode: 'duplicate_page' },
    ]);
  });

  it('is queued when the server is unavailable', async () => {
    const phone = await createPhone();
    failPdfRequests(phone);

    await importFiles(phone, { 'scan.pdf': pdf });

    expect(await listQueuedPdfs(phone.journal)).toMatchObject([
      { name: 'scan.pdf', job: { firstDate: TODAY, lastDate: TODAY } },
    ]);
  });
});

describe('a queued PDF', () => {
  it('is stored only as ciphertext', async () => {
    const phone = await importOffline();

    const [[, content]] = listPdfFiles(phone);
    expect(Buffer.from(content).includes('%PDF')).toBe(false);
    expect(phone.dependencies.temporaryFiles.files.size).toBe(0);
  });

  it('is split at its position in the batch after a restart and a reconnection', async () => {
    const phone = await importOffline({
      'before.jpg': await createJpeg(20, 40),
      'scan.pdf': pdf,
      'after.jpg': await createJpeg(40, 20),
    });

    await phone.restart();
    await reconnectPhone(phone);

    expect(await listAspectRatios(phone)).toEqual([0.5, ...ASPECT_RATIOS, 2]);
  });

  it('leaves no file behind once it is split', async () => {
    const phone = await importOffline();

    await reconnectPhone(phone);

    expect(listPdfFiles(phone)).toEqual([]);
    expect(phone.dependencies.temporaryFiles.files.size).toBe(0);
  });

  it('can use the dates on its pages', async () => {
    const phone = await importOffline({ 'scan.pdf': pdf }, true);
    const reply = {
      text: 'Snow all day.',
      languages: ['en'],
      writtenDate: { year: 1998, month: 1, day: 22 },
    };
    await phone.devApi.setModelBehavior({
      replyNames: ['recognition'],
      content: JSON.stringify(reply),
    });

    await reconnectPhone(phone);

    expect(await listPagesOfDate(phone.journal, '1998-01-22')).toHaveLength(3);
  });

  it('is not queued a second time', async () => {
    const phone = await importOffline();

    expect(await importFiles(phone, { 'copy.pdf': pdf })).toMatchObject([
      { errorCode: 'duplicate_page' },
    ]);
  });

  it('neither repeats nor restores a page when an interrupted run is repeated', async () => {
    const phone = await importOffline();
    vi.spyOn(phone.dependencies.temporaryFiles, 'deleteFile').mockImplementation(async () => {
      const pages = await listPagesOfDate(phone.journal, TODAY);
      if (pages.length === 2)
        throw new AppError('storage_full', 'Interrupted before the third page');
    });
    await reconnectPhone(phone);
    vi.restoreAllMocks();
    await deletePage(phone.journal, (await listPagesOfDate(phone.journal, TODAY))[0].id);

    await phone.advanceMinutes(1);

    expect(await listAspectRatios(phone)).toEqual(ASPECT_RATIOS.slice(1));
  });

  it('fails without a retry when the server rejects it', async () => {
    const phone = await importOffline({ 'long.pdf': await createPdf(Array(21).fill([200, 200])) });

    await reconnectPhone(phone);

    expect(await listQueuedPdfs(phone.journal)).toMatchObject([
      { job: { runAt: null, errorCode: 'pdf_too_many_pages' } },
    ]);
  });

  it('is split at once when the user retries it', async () => {
    const phone = await importOffline();
    failPdfRequests(phone);
    await reconnectPhone(phone);
    phone.network.interceptor = null;

    await retryQueuedPdf(phone.journal, (await listQueuedPdfs(phone.journal))[0].id);
    await phone.waitForJobs();

    expect(await listAspectRatios(phone)).toEqual(ASPECT_RATIOS);
  });

  it('is removed together with its file', async () => {
    const phone = await importOffline();

    await deleteQueuedPdf(phone.journal, (await listQueuedPdfs(phone.journal))[0].id);

    expect(await listQueuedPdfs(phone.journal)).toEqual([]);
    expect(listPdfFiles(phone)).toEqual([]);
  });
});
