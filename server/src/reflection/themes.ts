import { getPrimaryLanguage } from '../model/languages.js';
import { foldText } from '../recognition/words.js';

/** Returns the spelling that the app counts a theme by: a known theme's, or else sentence case. */
export function normalizeTheme(theme: string, knownThemes: string[], language: string): string {
  const name = theme
    .normalize('NFC')
    .replace(/["“”„«»「」]|^#|[.。]$/g, '')
    .replace(/[\s_]+/g, ' ')
    .trim();
  const key = getThemeKey(name);
  const knownTheme = knownThemes.find((candidate) => getThemeKey(candidate) === key);
  return knownTheme ?? capitalizeTheme(name, language);
}

function getThemeKey(theme: string): string {
  return foldText(theme).replaceAll('-', '');
}

function capitalizeTheme(theme: string, language: string): string {
  return theme.replace(/^\p{Changes_When_Titlecased}/u, (letter) =>
    letter.toLocaleUpperCase(getPrimaryLanguage(language)),
  );
}
