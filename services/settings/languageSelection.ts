import { MAX_LANGUAGE_COUNT } from '@/constants/limits';
import type { Journal } from '../journal/types';
import { updateSettings } from './settings';

export type LanguageLimit = 'minimum' | 'maximum';

/** Returns the limit that adding or removing `code` would exceed, or null. */
export function findExceededLimit(languages: string[], code: string): LanguageLimit | null {
  if (languages.includes(code)) return languages.length === 1 ? 'minimum' : null;
  return languages.length >= MAX_LANGUAGE_COUNT ? 'maximum' : null;
}

/** Adds or removes `code`, unless that would exceed a limit. */
export function toggleLanguage(journal: Journal, code: string): Promise<void> {
  return updateSettings(journal, ({ languages }) => {
    if (findExceededLimit(languages, code)) return { languages };
    return {
      languages: languages.includes(code) ? removeCode(languages, code) : [...languages, code],
    };
  });
}

export function setReflectionLanguage(journal: Journal, code: string): Promise<void> {
  return updateSettings(journal, ({ languages }) => ({
    languages: [code, ...removeCode(languages, code)],
  }));
}

function removeCode(languages: string[], code: string): string[] {
  return languages.filter((language) => language !== code);
}
