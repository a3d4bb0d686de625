import { describe, expect, it, vi } from 'vitest';
import { countRequests, interceptRequests } from '@/test/interceptors';
import { createSecondPhone } from '@/test/phones';
import {
  createSyncedTablet,
  createTablet,
  FIRST_TEXT,
  OTHER_TEXT,
  PULL_PATTERN,
} from '@/test/tablets';
import { listPages, listTexts } from '@/test/TestTablet';
import { AppError } from '../errors';
import { listJobs } from '../jobs/jobQueue';
import { getDayPeriod } from '../reflections/periods';
import { readReflection } from '../reflections/reflectionRecords';
import { changeSelection, disconnectSource } from './sourceActions';
import { TABLET_KINDS } from './sourceRecord';

const REMARKABLE_BATCH_SIZE = 10;

const countPulls = (phone) => countRequests(phone, PULL_PATTERN);

describe.each(TABLET_KINDS)('a %s sync', (kind) => {
  it('leads to a mirror of the imported page', async () => {
    const { phone } = await createSyncedTablet(kind);

    const mirror = await readReflection(phone.journal, getDayPeriod('2027-01-04'));

    expect(mirror.pageIds).toEqual([(await listPages(phone))[0].id]);
  });

  it('downloads only the picked notebook, and nothing when it has not changed', async () => {
    const { phone, tablet } = await createSyncedTablet(kind);

    await phone.synchronize();

    expect(await tablet.getDownloadCounts()).toEqual({ Diary: 1 });
    expect((await tablet.readView(phone)).lastSync.importedPageCount).toBe(0);
  });

  it('lists a corrupt page and imports the rest', async () => {
    const { phone, tablet } = await createTablet(kind);
    await tablet.addPage(OTHER_TEXT);
    await tablet.editPage('corrupt');

    await tablet.connectAndSync(phone);

    expect(await listTexts(phone)).toEqual([OTHER_TEXT]);
    expect((await tablet.readView(phone)).failures).toMatchObject([
      { notebookName: 'Diary', pageNumbers: [1] },
    ]);
  });

  it('lists a failing notebook and imports the rest', async () => {
    const { phone, tablet } = await createTablet(kind);
    await tablet.setBehavior({ status: 503, notebookName: 'Work' });

    await tablet.connectAndSync(phone, ['Work', 'Diary']);

    expect(await listTexts(phone)).toEqual([FIRST_TEXT]);
    expect((await tablet.readView(phone)).failures).toMatchObject([
      { notebookName: 'Work', code: 'source_unavailable' },
    ]);
  });

  it.each([
    [429, 'source_rate_limited'],
    [503, 'source_unavailable'],
    [400, 'source_protocol_changed'],
  ])('reports status %i as %s and stays connected', async (status, errorCode) => {
    const { phone, tablet } = await createTablet(kind);
    await tablet.connect(phone);
    await tablet.setBehavior({ status });

    await changeSelection(phone.journal, kind, { notebooks: [{ id: '1', name: 'Diary' }] });
    await phone.waitForJobs();

    expect(await tablet.readView(phone)).toMatchObject({ status: 'connected', errorCode });
  });
});

describe('a tablet sync', () => {
  it('imports a page older than 30 days only after importFrom is cleared', async () => {
    const { phone, tablet } = await createTablet('supernote');
    await tablet.addPage(OTHER_TEXT, new Date(2026, 10, 1, 12));
    await tablet.connectAndSync(phone);
    expect(await listTexts(phone)).toEqual([FIRST_TEXT]);

    await changeSelection(phone.journal, 'supernote', { importFrom: null });
    await phone.waitForJobs();

    expect(await listTexts(phone)).toEqual([OTHER_TEXT, FIRST_TEXT]);
  });

  it('sends nothing before Retry-After, and then continues', async () => {
    const { phone, tablet } = await createSyncedTablet('supernote');
    await tablet.addPage(OTHER_TEXT);
    await tablet.setBehavior({ status: 429, retryAfterSeconds: 600 });
    await phone.synchronize();
    await tablet.setBehavior({});
    const pullCount = countPulls(phone);

    await phone.synchronize();
    expect(countPulls(phone)).toBe(pullCount);
    await phone.advanceMinutes(11);

    expect(await listTexts(phone)).toEqual([FIRST_TEXT, OTHER_TEXT]);
  });

  it('pulls a batch again when its pages could not be stored', async () => {
    const { phone, tablet } = await createTablet('supernote');
    const writeFile = vi
      .spyOn(phone.dependencies.fileStore, 'writeFile')
      .mockRejectedValue(new AppError('storage_full', 'The disk is full'));
    await tablet.connectAndSync(phone);
    expect(await tablet.readView(phone)).toMatchObject({ errorCode: 'storage_full' });

    writeFile.mockRestore();
    await phone.advanceMinutes(2);

    expect(await listTexts(phone)).toEqual([FIRST_TEXT]);
  });

  it('reports its progress between batches', async () => {
    const { phone, tablet } = await createTablet('remarkable');
    for (let index = 0; index < REMARKABLE_BATCH_SIZE; index += 1) await tablet.addPage(FIRST_TEXT);
    let progress;
    interceptRequests(phone, PULL_PATTERN, async (_request, forwardRequest) => {
      ({ progress } = await tablet.readView(phone));
      return forwardRequest();
    });

    await tablet.connectAndSync(phone);

    expect(progress).toMatchObject({ completedCount: 10, totalCount: 11 });
    expect(await tablet.readView(phone)).toMatchObject({
      progress: null,
      lastSync: { importedPageCount: 11 },
    });
  });

  it('generates the mirror of a date once when its pages span two batches', async () => {
    const { phone, tablet } = await createTablet('remarkable');
    for (let index = 0; index < REMARKABLE_BATCH_SIZE; index += 1) await tablet.addPage(FIRST_TEXT);
    const listPageJobs = () =>
      listJobs(phone.journal, ['uploadPage', 'recognizePage', 'pushPage', 'checkPeriod']);
    interceptRequests(phone, PULL_PATTERN, async (_request, forwardRequest) => {
      await expect.poll(listPageJobs, { timeout: 60_000 }).toEqual([]);
      return forwardRequest();
    });

    await tablet.connectAndSync(phone);

    expect((await phone.devApi.getModelStatus()).requestCounts.day_reflection).toBe(1);
  });

  it('discards a batch that arrives after the tablet was disconnected', async () => {
    const { phone, tablet } = await createTablet('supernote');
    interceptRequests(phone, PULL_PATTERN, async (_request, forwardRequest) => {
      await disconnectSource(phone.journal, 'supernote');
      return forwardRequest();
    });

    await tablet.connectAndSync(phone);

    expect(countPulls(phone)).toBe(1);
    expect(await listPages(phone)).toEqual([]);
  });

  it('syncs on a restored phone without showing the processing notice again', async () => {
    const { phone } = await createSyncedTablet('supernote');

    const secondPhone = await createSecondPhone(phone);

    expect(countPulls(secondPhone)).toBe(1);
  });
});
