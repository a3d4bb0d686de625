import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { createPatternImage } from '@/test/patternImage';
import { createPhone, createSecondPhone, TODAY } from '@/test/phones';
import { readZipFiles } from '@/test/readZip';
import { pages, records } from '../database/schema';
import { enqueuePdf } from '../imports/pdfQueue';
import { backUpPhoto } from '../imports/photoBackups';
import { getPageRow } from '../pages/pageRows';
import { decryptTranscript, encryptTranscript } from '../pages/transcript';
import { enqueuePull } from '../sync/pull';
import { deleteArchive } from './archives';
import { exportJournal } from './exportJournal';
import { EXPORT_PHASES } from './types';

const TEXT = 'Walked to the river.';
const IMAGE_PATH = `days/${TODAY}/page-01.jpg`;
const MARKDOWN_PATH = `days/${TODAY}/${TODAY}.md`;

async function createPhoneWithPage() {
  const phone = await createPhone();
  const pageId = await phone.addPage(TEXT);
  await phone.waitForJobs();
  return { phone, pageId };
}

async function runExport(phone, options = {}) {
  const result = await exportJournal(phone.journal, {
    signal: new AbortController().signal,
    ...options,
  });
  const parts = result.archives.map(({ uri }) => phone.dependencies.temporaryFiles.files.get(uri));
  const files = await readZipFiles(...parts);
  const readText = (path) => files.get(path).toString();
  return { ...result, parts, files, readText, json: JSON.parse(readText('journal.json')) };
}

async function expectImage(content, text) {
  expect(content.equals(await createPatternImage(text))).toBe(true);
}

function setTranscript(phone, pageId, transcript) {
  return phone.journal.runTransaction(({ database }) =>
    database.update(pages).set({ transcript }).where(eq(pages.id, pageId)),
  );
}

describe('the content of an export', () => {
  it('has the image and text of every page, also when the images must be downloaded', async () => {
    const phone = await createPhone();
    const entries = [
      ['2026-12-31', 'page-01.jpg', 'Grüße aus Köln 🙂'],
      [TODAY, 'page-01.jpg', TEXT],
      [TODAY, 'page-02.jpg', 'Я люблю утро.'],
    ];
    for (const [entryDate, , text] of entries) await phone.addPage(text, { entryDate });
    await phone.waitForJobs();

    const { files, readText, json, omissions } = await runExport(await createSecondPhone(phone));

    for (const [date, fileName, text] of entries) {
      await expectImage(files.get(`days/${date}/${fileName}`), text);
      expect(readText(`days/${date}/${date}.md`)).toContain(`${text}\n`);
    }
    const exportedPages = json.days.flatMap((day) => day.pages);
    expect(exportedPages.map(({ transcript }) => transcript.text)).toEqual(
      entries.map(([, , text]) => text),
    );
    expect(omissions).toEqual([]);
  });

  it.each(['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'])(
    'keeps the entry date in %s',
    async (timezone) => {
      vi.stubEnv('TZ', timezone);
      const phone = await createPhone();
      await phone.addPage(TEXT, { entryDate: '2020-03-29' });

      const { readText, json } = await runExport(phone);

      expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timezone);
      expect(readText('days/2020-03-29/2020-03-29.md')).toContain('# Sunday 29 March 2020');
      expect(json.days[0].date).toBe('2020-03-29');
    },
  );

  it('has a page that is waiting while the phone is offline', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);
    await phone.addPage(TEXT);

    const { files, readText } = await runExport(phone);

    await expectImage(files.get(IMAGE_PATH), TEXT);
    expect(readText(MARKDOWN_PATH)).toContain('This page has not been read yet.');
  });

  it('has an undated page in a directory of its own', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);
    await phone.addPage(TEXT, { batchId: 'batch' });

    const { files, json } = await runExport(phone);

    await expectImage(files.get('undated/page-01.jpg'), TEXT);
    expect(json.days.map(({ date }) => date)).toEqual([null]);
  });

  it('has a queued PDF under a safe name', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);
    const metadata = { fileHash: '00', entryDate: TODAY, usesWrittenDates: false, createdAtMs: 0 };
    await enqueuePdf(phone.journal, Buffer.from('%PDF-1.7'), {
      ...metadata,
      name: 'März/../a.PDF',
    });

    const { readText } = await runExport(phone);

    expect(readText(`waiting-pdfs/1_${TODAY}_März_a.pdf`)).toBe('%PDF-1.7');
  });

  it('has a camera photo that is not added yet', async () => {
    const phone = await createPhone();
    const uri = await phone.dependencies.temporaryFiles.createFile('1.jpg', Buffer.from('JFIF'));
    await backUpPhoto(phone.journal, uri, { entryDate: TODAY, usesWrittenDates: false });

    const { readText } = await runExport(phone);

    expect(readText(`waiting-photos/1_${TODAY}.jpg`)).toBe('JFIF');
  });

  it('has a page that is blocked', async () => {
    const phone = await createPhone();
    const secondPhone = await createSecondPhone(phone);
    await phone.addPage(TEXT, { entryDate: '2027-01-01' });
    await phone.waitForJobs();
    await secondPhone.addPage(TEXT);
    await secondPhone.waitForJobs();

    const { json } = await runExport(secondPhone);

    expect(json.days.at(-1).pages).toMatchObject([
      { blockReason: 'duplicate_page', imagePath: IMAGE_PATH },
    ]);
  });

  it('has both texts of a conflict', async () => {
    const { phone, pageId } = await createPhoneWithPage();
    const { keys } = phone.journal;
    const transcript = decryptTranscript(keys, await getPageRow(phone.journal, pageId));
    const conflictingTexts = ['Walked to the sea.'];
    await setTranscript(
      phone,
      pageId,
      encryptTranscript(keys, pageId, { ...transcript, conflictingTexts }),
    );

    const { readText, json } = await runExport(phone);

    expect(readText(MARKDOWN_PATH)).toMatch(/Walked to the river\.\n.*Walked to the sea\./s);
    expect(json.days[0].pages[0].transcript).toMatchObject({ text: TEXT, conflictingTexts });
  });

  it('is complete after the subscription has lapsed', async () => {
    const { phone } = await createPhoneWithPage();
    await phone.devApi.setEntitlementStatus(phone.sessionToken, 'expired');

    const { files } = await runExport(await createSecondPhone(phone));

    await expectImage(files.get(IMAGE_PATH), TEXT);
  });

  it('has the pages of a pull that is queued when it starts', async () => {
    const phone = await createPhone();
    const secondPhone = await createSecondPhone(phone);
    await phone.addPage(TEXT);
    await phone.waitForJobs();
    await secondPhone.journal.runTransaction(enqueuePull);

    const { pageCount, hasPendingPull } = await runExport(secondPhone);

    expect({ pageCount, hasPendingPull }).toEqual({ pageCount: 1, hasPendingPull: false });
  });
});

describe('the omissions of an export', () => {
  it('name an image that could not be fetched', async () => {
    const secondPhone = await createSecondPhone((await createPhoneWithPage()).phone);
    secondPhone.network.setIsOnline(false);

    const { files, readText, json, omissions } = await runExport(secondPhone);

    expect(omissions).toEqual([{ path: IMAGE_PATH, reason: 'fileUnavailable' }]);
    expect(json.omissions).toEqual(omissions);
    expect(readText('README.md')).toContain(`- ${IMAGE_PATH}: This could not be fetched.`);
    expect(files.has(IMAGE_PATH)).toBe(false);
  });

  it('name an image that cannot be decrypted', async () => {
    const { phone } = await createPhoneWithPage();
    for (const content of phone.dependencies.fileStore.files.values()) content[20] ^= 1;

    expect((await runExport(phone)).omissions).toEqual([
      { path: IMAGE_PATH, reason: 'fileUnreadable' },
    ]);
  });

  it('name an unreadable transcript', async () => {
    const { phone, pageId } = await createPhoneWithPage();
    await setTranscript(phone, pageId, 'AgAA');

    expect((await runExport(phone)).omissions).toEqual([
      { path: MARKDOWN_PATH, reason: 'transcriptUnreadable' },
    ]);
  });

  it('name an unreadable mirror and report', async () => {
    const { phone } = await createPhoneWithPage();
    await phone.addPage('Slept until ten.', { entryDate: '2027-01-05' });
    await phone.waitForJobs();
    await phone.journal.runTransaction(({ database }) =>
      database.update(records).set({ ciphertext: 'AgAA' }),
    );

    expect((await runExport(phone)).omissions).toEqual(
      ['days/2027-01-05/2027-01-05.md', MARKDOWN_PATH, 'weeks/2027-01-04.md'].map((path) => ({
        path,
        reason: 'reflectionUnreadable',
      })),
    );
  });

  it('say that a pull is pending', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);
    await phone.synchronize();

    expect((await runExport(phone)).readText('README.md')).toContain('could not check for changes');
  });
});

describe('the files of an export', () => {
  it('are split into parts below maxArchiveBytes that together hold every file', async () => {
    const { phone } = await createPhoneWithPage();
    for (const text of ['Slept until ten.', 'Rain all day.']) await phone.addPage(text);
    await phone.waitForJobs();
    const { files: expectedFiles } = await runExport(phone);
    const maxArchiveBytes =
      2 * Math.max(...[...expectedFiles.values()].map(({ length }) => length));

    const { archives, parts, files } = await runExport(phone, { maxArchiveBytes });

    expect(archives[1].fileName).toBe(`Longhand-${TODAY}-part-2-of-${parts.length}.zip`);
    expect(Math.max(...parts.map(({ length }) => length))).toBeLessThan(maxArchiveBytes);
    expect([...files.keys()]).toEqual([...expectedFiles.keys()]);
  });

  it.each(EXPORT_PHASES)('are deleted on cancellation in the phase %s', async (expectedPhase) => {
    const { phone } = await createPhoneWithPage();
    const controller = new AbortController();

    const result = await exportJournal(phone.journal, {
      signal: controller.signal,
      onProgress: ({ phase }) => phase === expectedPhase && controller.abort(),
    });

    expect(result).toBeNull();
    expect(phone.dependencies.temporaryFiles.files.size).toBe(0);
  });

  it('are deleted when writing the archive fails', async () => {
    const { phone } = await createPhoneWithPage();
    const { temporaryFiles } = phone.dependencies;
    const { createWriter } = temporaryFiles;
    const writeChunk = () => {
      throw new Error('No space left on device');
    };
    temporaryFiles.createWriter = async (name) => ({
      ...(await createWriter(name)),
      ...(name.endsWith('.zip') && { writeChunk }),
    });

    await expect(runExport(phone)).rejects.toThrow('No space left on device');
    expect(temporaryFiles.files.size).toBe(0);
  });

  it('are all gone once the archive is deleted', async () => {
    const { phone } = await createPhoneWithPage();
    const { archives } = await runExport(phone);

    await deleteArchive(phone.dependencies, archives[0], { isShared: false });

    expect(phone.dependencies.temporaryFiles.files.size).toBe(0);
  });
});
