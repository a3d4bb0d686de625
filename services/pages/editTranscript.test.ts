import { describe, expect, it } from 'vitest';
import { MAX_PAGE_TEXT_LENGTH } from '@/constants/limits';
import { addProcessedPage, readTranscript, saveConcurrentEdits } from '@/test/pages';
import { createPhone, createSecondPhone, TODAY } from '@/test/phones';
import { getDayPeriod } from '../reflections/periods';
import { readReflection } from '../reflections/reflectionRecords';
import { confirmWord, correctWord, editTranscript, resolveConflict } from './editTranscript';

const listUncertainWords = ({ text, lowConfidenceSpans }) =>
  lowConfidenceSpans.map(({ start, end }) => text.slice(start, end));

async function createPage() {
  const phone = await createPhone();
  const pageId = await addProcessedPage(phone, 'Met [[Marta]] at the [[mill]] today.');
  const transcript = await readTranscript(phone, pageId);
  return {
    phone,
    journal: phone.journal,
    pageId,
    transcript,
    span: transcript.lowConfidenceSpans[0],
  };
}

describe('editTranscript', () => {
  it('keeps the underlines of untouched words', async () => {
    const { phone, journal, pageId } = await createPage();

    await editTranscript(journal, pageId, 'I met Maria at the mill today.');

    expect(listUncertainWords(await readTranscript(phone, pageId))).toEqual(['mill']);
  });

  it('keeps an edit that arrived from another phone while the editor was open', async () => {
    const { phone, journal, pageId, transcript } = await createPage();
    const secondPhone = await createSecondPhone(phone);
    await editTranscript(secondPhone.journal, pageId, 'Their text.');
    await secondPhone.waitForJobs();
    await phone.synchronize();

    await editTranscript(journal, pageId, 'My text.', transcript);

    expect(await readTranscript(phone, pageId)).toMatchObject({
      text: 'Their text.',
      conflictingTexts: ['My text.'],
    });
  });

  it('keeps the conflicting texts', async () => {
    const { phone, journal, pageId } = await createPage();
    await saveConcurrentEdits(phone, pageId, ['First.', 'Second.']);

    await editTranscript(journal, pageId, 'First, edited.');

    expect((await readTranscript(phone, pageId)).conflictingTexts).toEqual(['Second.']);
  });

  it('removes the mirror when the only text of the day is erased offline', async () => {
    const { phone, journal, pageId } = await createPage();
    phone.network.setIsOnline(false);

    await editTranscript(journal, pageId, '');

    expect(await readReflection(journal, getDayPeriod(TODAY))).toBeNull();
  });

  it('rejects a text over the length limit', async () => {
    const { journal, pageId } = await createPage();

    const edit = editTranscript(journal, pageId, 'a'.repeat(MAX_PAGE_TEXT_LENGTH + 1));

    await expect(edit).rejects.toMatchObject({ code: 'page_text_too_long' });
  });
});

describe('resolveConflict', () => {
  it('leaves only the chosen text on every phone', async () => {
    const { phone, journal, pageId } = await createPage();
    await saveConcurrentEdits(phone, pageId, ['First.', 'Second.']);
    await phone.waitForJobs();
    const secondPhone = await createSecondPhone(phone);

    await resolveConflict(journal, pageId, 'Second.');
    await phone.waitForJobs();
    await secondPhone.synchronize();

    expect(await readTranscript(secondPhone, pageId)).toMatchObject({
      text: 'Second.',
      conflictingTexts: [],
    });
  });

  it('keeps an edit that the user had not seen', async () => {
    const { phone, journal, pageId } = await createPage();
    await saveConcurrentEdits(phone, pageId, ['First.', 'Second.']);
    const shownTranscript = await readTranscript(phone, pageId);
    await editTranscript(journal, pageId, 'Third.');

    await resolveConflict(journal, pageId, 'Second.', shownTranscript);

    expect(await readTranscript(phone, pageId)).toMatchObject({
      text: 'Third.',
      conflictingTexts: ['Second.'],
    });
  });
});

describe('correctWord', () => {
  it.each([
    ['Anna Maria', 'Met Anna Maria at the mill today.'],
    ['', 'Met at the mill today.'],
  ])(
    'replaces the word with %j and moves the next underline',
    async (replacement, expectedText) => {
      const { journal, pageId, transcript, span } = await createPage();

      const savedTranscript = await correctWord(journal, pageId, { span, replacement }, transcript);

      expect(savedTranscript.text).toBe(expectedText);
      expect(listUncertainWords(savedTranscript)).toEqual(['mill']);
    },
  );
});

describe('confirmWord', () => {
  it('removes the underline on every phone', async () => {
    const { phone, journal, pageId, span } = await createPage();

    await confirmWord(journal, pageId, span);
    await phone.waitForJobs();

    const transcript = await readTranscript(await createSecondPhone(phone), pageId);
    expect(listUncertainWords(transcript)).toEqual(['mill']);
  });

  it('does not conflict with an edit on another phone', async () => {
    const { phone, journal, pageId, span } = await createPage();
    const secondPhone = await createSecondPhone(phone);
    await editTranscript(secondPhone.journal, pageId, 'Their text.');
    await secondPhone.waitForJobs();

    await confirmWord(journal, pageId, span);
    await phone.waitForJobs();

    expect(await readTranscript(phone, pageId)).toMatchObject({
      text: 'Their text.',
      conflictingTexts: [],
    });
  });
});
