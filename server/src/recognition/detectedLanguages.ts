import { MAX_LANGUAGE_COUNT } from '../limits.js';
import { getPrimaryLanguage } from '../model/languages.js';

/** Returns each detected language once, as the user's own tag for it or else as its primary subtag. */
export function normalizeLanguages(detectedTags: string[], userTags: string[]): string[] {
  const tags = detectedTags.flatMap((detectedTag) => {
    if (userTags.includes(detectedTag)) return detectedTag;
    const language = getPrimaryLanguage(detectedTag);
    if (!language) return [];
    return userTags.find((userTag) => getPrimaryLanguage(userTag) === language) ?? language;
  });
  return [...new Set(tags)].slice(0, MAX_LANGUAGE_COUNT);
}
