const languageNames = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });
/** Undetermined, multiple languages and no linguistic content. */
const SPECIAL_CODES = ['und', 'mul', 'zxx'];

/** Returns the canonical primary subtag (`de` for `DE_at` or `deu`) of a language that exists. */
export function getPrimaryLanguage(tag: string): string | undefined {
  const code = /^[a-z]{2,3}(?=$|[-_])/.exec(tag.trim().toLowerCase())?.[0];
  if (!code || SPECIAL_CODES.includes(code) || !languageNames.of(code)) return undefined;
  return new Intl.Locale(code).language;
}

/** Returns `German (de-AT)` for `de-AT`, for use in a prompt. */
export function describeLanguage(tag: string): string {
  const code = getPrimaryLanguage(tag);
  return code ? `${languageNames.of(code)} (${tag})` : tag;
}
