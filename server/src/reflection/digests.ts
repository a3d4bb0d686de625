import { estimateJsonTokens } from '../model/tokens.js';
import { listCitations, sortByDate, type Mirror } from './mirrors.js';
import type { MirrorSummary } from './schemas.js';
import { splitText } from './splitText.js';

/** A mirror as the model receives it: without page ids, and reduced to a number of tokens. */
export interface Digest {
  mood: Mirror['moodLabel'];
  energy: number;
  themes: string[];
  observations: string[];
  quotes: string[];
}

export interface DayDigest extends Digest {
  /** Such as `Monday 2027-01-04`. */
  date: string;
}

const weekdayFormat = new Intl.DateTimeFormat('en', { weekday: 'long', timeZone: 'UTC' });

/** Always keeps the mood, the energy and the start of the first quote; then adds whatever fits. */
export function digestMirror(mirror: Mirror, maxTokens: number): Digest {
  const { moodLabel: mood, energy } = mirror;
  const digest: Digest = { mood, energy, themes: [], observations: [], quotes: [] };
  let remainingTokens = maxTokens - estimateJsonTokens(digest);

  function addTexts(list: string[], texts: string[]): void {
    for (const text of texts) {
      const textTokens = estimateJsonTokens(text);
      if (textTokens > remainingTokens) continue;
      list.push(text);
      remainingTokens -= textTokens;
    }
  }

  const [firstQuote, ...otherQuotes] = new Set(listCitations(mirror).map(({ quote }) => quote));
  if (firstQuote) addTexts(digest.quotes, splitText(firstQuote, remainingTokens).slice(0, 1));
  addTexts(
    digest.themes,
    mirror.themes.map(({ text }) => text),
  );
  addTexts(digest.quotes, otherQuotes);
  addTexts(
    digest.observations,
    mirror.reflection.map(({ text }) => text),
  );
  return digest;
}

/** Returns a digest of every day in date order, each with an equal share of `maxTokens`. */
export function digestDays(mirrors: MirrorSummary[], maxTokens: number): DayDigest[] {
  return sortByDate(mirrors).map((mirror) => {
    const date = `${weekdayFormat.format(new Date(mirror.date))} ${mirror.date}`;
    const digestTokens = maxTokens / mirrors.length - estimateJsonTokens({ date });
    return { date, ...digestMirror(mirror, digestTokens) };
  });
}
