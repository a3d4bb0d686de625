import { NATIVE_LANGUAGE_NAMES, type LanguageCode } from '@/constants/languages';
import { MAX_LANGUAGE_COUNT } from '@/constants/limits';
import { translate } from '@/locales';
import { foldText } from './textSearch';

/** Other codes that phones report for a supported language. */
const LANGUAGE_ALIASES = new Map<string, LanguageCode>([
  ['fil', 'tl'],
  ['in', 'id'],
  ['iw', 'he'],
  ['ji', 'yi'],
  ['nb', 'no'],
  ['nn', 'no'],
]);

const LANGUAGE_CODES = Object.keys(NATIVE_LANGUAGE_NAMES);

function isSupportedLanguage(code: string): code is LanguageCode {
  return LANGUAGE_CODES.includes(code);
}

function resolveAlias(code: string): string {
  return LANGUAGE_ALIASES.get(code) ?? code;
}

/** Returns `code` itself when the language is not supported. */
export function getLanguageName(code: string): string {
  const resolvedCode = resolveAlias(code);
  return isSupportedLanguage(resolvedCode)
    ? translate(`settings.languageNames.${resolvedCode}`)
    : code;
}

/** The supported languages among `deviceLanguageCodes`, in order, or English when there is none. */
export function selectSupportedLanguages(deviceLanguageCodes: string[]): string[] {
  const codes = [...new Set(deviceLanguageCodes.map(resolveAlias))].filter(isSupportedLanguage);
  return codes.length > 0 ? codes.slice(0, MAX_LANGUAGE_COUNT) : ['en'];
}

/** Returns `code` itself when the language is not supported. */
export function getNativeLanguageName(code: string): string {
  return isSupportedLanguage(code) ? NATIVE_LANGUAGE_NAMES[code] : code;
}

/** The languages whose name or native name contains `query`: `firstCodes`, then the rest by name. */
export function searchLanguages(query: string, firstCodes: string[]): string[] {
  const foldedQuery = foldText(query).trim();
  return [...new Set([...firstCodes, ...LANGUAGE_CODES])].filter((code) =>
    [getLanguageName(code), getNativeLanguageName(code)].some((name) =>
      foldText(name).includes(foldedQuery),
    ),
  );
}
