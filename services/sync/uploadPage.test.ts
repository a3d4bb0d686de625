import { describe, expect, it } from 'vitest';
import { countRequests, interceptNextRequest, UPLOAD_PATTERN } from '@/test/interceptors';
import { createPhone, createSecondPhone, TODAY } from '@/test/phones';
import { addProcessedSmallPage, addSmallPage } from '@/test/smallPages';
import { editTranscript } from '../pages/editTranscript';
import { reprocessPage } from '../pages/pageActions';
import { readPage } from '../pages/pageViews';
import { getDayPeriod } from '../reflections/periods';
import { readReflection } from '../reflections/reflectionRecords';

describe('a page whose upload a proxy rejects', () => {
  async function addRejectedPage() {
    const phone = await createPhone();
    interceptNextRequest(
      phone,
      UPLOAD_PATTERN,
      async () => new Response('<html>', { status: 413 }),
    );
    const pageId = await addSmallPage(phone);
    await phone.waitForJobs();
    return { phone, pageId };
  }

  it('is blocked instead of being retried', async () => {
    const { phone, pageId } = await addRejectedPage();

    await phone.advanceMinutes(60);

    expect(await readPage(phone.journal, pageId)).toMatchObject({ blockReason: 'upload_rejected' });
    expect(countRequests(phone, UPLOAD_PATTERN)).toBe(1);
  });

  it('does not delay the mirror of its day', async () => {
    const { phone, pageId } = await addRejectedPage();
    await editTranscript(phone.journal, pageId, 'Rain all day.');

    const otherPageId = await addProcessedSmallPage(phone);

    expect(await readReflection(phone.journal, getDayPeriod(TODAY))).toMatchObject({
      pageIds: [otherPageId],
    });
  });

  it('is uploaded again by Reprocess', async () => {
    const { phone, pageId } = await addRejectedPage();

    await reprocessPage(phone.journal, pageId);
    await phone.waitForJobs();

    expect(await readPage(phone.journal, pageId)).toMatchObject({
      status: 'done',
      blockReason: null,
    });
  });
});

describe('a page whose file is lost before its upload', () => {
  async function addPageWithoutFile() {
    const phone = await createPhone();
    phone.network.setIsOnline(false);
    const pageId = await addSmallPage(phone);
    phone.dependencies.fileStore.files.clear();
    return { phone, pageId };
  }

  it('fails with image_missing and leaves no job', async () => {
    const { phone, pageId } = await addPageWithoutFile();

    phone.network.setIsOnline(true);
    await phone.waitForJobs();

    expect(await readPage(phone.journal, pageId)).toMatchObject({
      status: 'failed',
      errorCode: 'image_missing',
      job: null,
    });
  });

  it('still sends its text', async () => {
    const { phone, pageId } = await addPageWithoutFile();
    await editTranscript(phone.journal, pageId, 'Rain all day.');

    phone.network.setIsOnline(true);
    await phone.waitForJobs();

    const { journal } = await createSecondPhone(phone);
    expect(await readPage(journal, pageId)).toMatchObject({
      status: 'done',
      transcript: { text: 'Rain all day.' },
    });
  });
});
