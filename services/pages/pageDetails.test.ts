import { describe, expect, it } from 'vitest';
import { addProcessedPage } from '@/test/pages';
import { createPhone, TODAY } from '@/test/phones';
import { dismissDateSuggestion } from './dateSuggestion';
import { readPageDetails } from './pageDetails';

describe('readPageDetails', () => {
  it('returns the position of the page within its day', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);
    await phone.addPage('The day before.', { entryDate: '2027-01-05' });
    const firstId = await phone.addPage('First.');
    const secondId = await phone.addPage('Second.');

    const { position } = await readPageDetails(phone.journal, firstId);

    expect(position).toEqual({ number: 1, pageCount: 2, previousId: undefined, nextId: secondId });
  });

  it.each([
    [{ year: 1998, month: 1, day: 22 }, TODAY, '1998-01-22'],
    [{ year: null, month: 12, day: 30 }, TODAY, '2026-12-30'],
    [{ year: null, month: 3, day: 2 }, TODAY, '2026-03-02'],
    [{ year: null, month: 1, day: 2 }, '1998-12-31', '1999-01-02'],
    [{ year: null, month: 1, day: 6 }, TODAY, null],
    [{ year: null, month: 1, day: 7 }, TODAY, null],
  ])(
    'for writtenDate %j and entryDate %s suggests %s',
    async (writtenDate, entryDate, expectedDate) => {
      const phone = await createPhone();

      const pageId = await addProcessedPage(phone, 'A dated page.', { entryDate }, { writtenDate });

      expect((await readPageDetails(phone.journal, pageId)).suggestedDate).toBe(expectedDate);
    },
  );

  it('suggests no date after a dismissal and a restart', async () => {
    const phone = await createPhone();
    const writtenDate = { year: 1998, month: 1, day: 22 };
    const pageId = await addProcessedPage(phone, 'A dated page.', {}, { writtenDate });

    await dismissDateSuggestion(phone.journal, pageId);
    await phone.restart();

    expect((await readPageDetails(phone.journal, pageId)).suggestedDate).toBeNull();
  });
});
