import type { DayDigest } from '../../src/reflection/digests.js';
import type { DraftGrowthNote, MonthReply, WeekReply } from '../../src/reflection/replySchemas.js';
import { DEFAULT_THEME, findMatches, rankByMatches, WORDS_BY_THEME } from './lexicon.js';

const MAX_GROWTH_NOTE_COUNT = 2;

export interface ReportInput {
  days: DayDigest[];
}

interface DayQuote extends DayDigest {
  quote: string;
}

/** Contrasts the day of the lowest energy with the day of the highest. */
export function createWeekReply({ days }: ReportInput): WeekReply {
  const [lowest, highest] = findEnergyExtremes(days);
  const text =
    lowest.energy === highest.energy
      ? `Your energy held level. ${describeSubjects(lowest, highest)}`
      : `Your energy was lowest on ${getWeekday(lowest)} and highest on ${getWeekday(highest)}. ${describeSubjects(lowest, highest)}`;
  return { patternNote: { text, quotes: [lowest.quote, highest.quote] } };
}

/** Sets the first quote on each frequent theme beside the last, or else the first day beside the last. */
export function createMonthReply({ days }: ReportInput): MonthReply {
  const dayQuotes = days.flatMap((day) => day.quotes.map((quote) => ({ ...day, quote })));
  const themes = rankByMatches(dayQuotes.map(({ quote }) => quote).join('\n'), WORDS_BY_THEME);
  const themeNotes = themes.flatMap((theme) =>
    createGrowthNotes(
      theme,
      dayQuotes.filter(({ quote }) => findMatches(quote, WORDS_BY_THEME[theme]).length > 0),
    ),
  );
  const growthNotes =
    themeNotes.length > 0 ? themeNotes : createGrowthNotes(DEFAULT_THEME, dayQuotes);
  const [lowest, highest] = findEnergyExtremes(days);
  return {
    growthNotes: growthNotes.slice(0, MAX_GROWTH_NOTE_COUNT),
    perspectiveChecks: [
      {
        text: `You sounded ${lowest.mood} when you wrote about ${getSubject(lowest)}. What do you know now that you did not know that day?`,
        quotes: [lowest.quote],
      },
      {
        text: `If a friend had written your page about ${getSubject(highest)}, what would you say matters to them?`,
        quotes: [highest.quote],
      },
    ],
  };
}

/** Returns one note, or none if `dayQuotes` are all from one date. */
function createGrowthNotes(theme: string, dayQuotes: DayQuote[]): DraftGrowthNote[] {
  const earlier = dayQuotes.at(0);
  const later = dayQuotes.at(-1);
  if (!earlier || !later || earlier.date === later.date) return [];
  const subject = theme.toLowerCase();
  const text =
    earlier.mood === later.mood
      ? `You return to ${subject} in the same mood as before. Here is how you put it each time.`
      : `When ${subject} first came up, you sounded ${earlier.mood}. The last time, you sounded ${later.mood}.`;
  return [{ text, earlierQuote: earlier.quote, laterQuote: later.quote }];
}

function findEnergyExtremes(days: DayDigest[]): [lowest: DayQuote, highest: DayQuote] {
  const quotedDays = days
    .flatMap((day) => (day.quotes[0] ? { ...day, quote: day.quotes[0] } : []))
    .sort((first, second) => first.energy - second.energy);
  const [lowest] = quotedDays;
  if (!lowest) throw new Error('days must contain a quote');
  return [lowest, quotedDays.at(-1) ?? lowest];
}

function describeSubjects(first: DayDigest, second: DayDigest): string {
  return getSubject(first) === getSubject(second)
    ? `Both of these pages come back to ${getSubject(first)}.`
    : `One page is about ${getSubject(first)}, the other about ${getSubject(second)}.`;
}

function getSubject({ themes }: DayDigest): string {
  return (themes[0] ?? DEFAULT_THEME).toLowerCase();
}

function getWeekday({ date }: DayDigest): string {
  return date.slice(0, date.indexOf(' '));
}
