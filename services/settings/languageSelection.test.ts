import { describe, expect, it } from 'vitest';
import { createPhone } from '@/test/phones';
import { setReflectionLanguage, toggleLanguage } from './languageSelection';
import { updateSettings } from './settings';

const TEN_LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pl', 'pt', 'ru', 'sv'];

async function createJournal(languages) {
  const { journal } = await createPhone();
  await updateSettings(journal, { languages });
  return journal;
}

describe('toggleLanguage', () => {
  it('applies both of two simultaneous changes', async () => {
    const journal = await createJournal(['en']);

    await Promise.all([toggleLanguage(journal, 'de'), toggleLanguage(journal, 'fr')]);

    expect(journal.settings.getState().languages).toEqual(['en', 'de', 'fr']);
  });

  it('keeps the last language', async () => {
    const journal = await createJournal(['en', 'de']);

    await Promise.all([toggleLanguage(journal, 'en'), toggleLanguage(journal, 'de')]);

    expect(journal.settings.getState().languages).toEqual(['de']);
  });

  it('adds no eleventh language', async () => {
    const journal = await createJournal(TEN_LANGUAGES);

    await toggleLanguage(journal, 'ja');

    expect(journal.settings.getState().languages).toEqual(TEN_LANGUAGES);
  });
});

describe('setReflectionLanguage', () => {
  it('moves the language to the first position', async () => {
    const journal = await createJournal(['en', 'de', 'fr']);

    await setReflectionLanguage(journal, 'fr');

    expect(journal.settings.getState().languages).toEqual(['fr', 'en', 'de']);
  });
});
