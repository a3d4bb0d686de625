// The stand-in derives a mirror from these English and German words, and tests may rely on them.
// An entry matches whole words, ignoring case. Negation is not understood.
import type { MoodLabel } from '../../src/reflection/moods.js';

/** A day gets the three themes with the most matches; of equals, the first listed. */
export const WORDS_BY_THEME = {
  Work: 'work, office, meeting, meetings, boss, project, review, Arbeit, Büro',
  Deadlines: 'deadline, deadlines, overdue, Frist, Abgabe',
  Family: 'family, mum, mom, mother, dad, father, sister, brother, Familie, Mama, Papa, Oma',
  Friends: 'friend, friends, Freund, Freundin, Freunde',
  'Saying yes': 'said yes, say yes, saying yes, said no, agreed, zugesagt',
  'Time alone': 'alone, by myself, to myself, before anyone, allein',
  'Being outside': 'walk, walked, river, park, garden, outside, way home, Spaziergang, Fluss',
  Sleep: 'sleep, slept, awake, bed, Schlaf, geschlafen',
  Rest: 'rest, rested, resting, nap, sofa, quiet, Pause, Ruhe',
  Movement: 'run, ran, running, swim, swam, gym, yoga, bike, gelaufen',
  Money: 'money, rent, bills, salary, Geld, Miete',
  'Making things': 'drawing, painting, piano, pottery, baked, cooked, gekocht',
};
export const DEFAULT_THEME = 'Everyday life';

/** A day gets the mood with the most matches; of equals, the first listed; with none, neutral. */
export const WORDS_BY_MOOD: Record<Exclude<MoodLabel, 'neutral'>, string> = {
  joyful: 'happy, joy, laughed, wonderful, glücklich, gelacht',
  proud: 'proud, stolz',
  grateful: 'grateful, thankful, dankbar',
  hopeful: 'hope, hopeful, looking forward, Hoffnung',
  calm: 'calm, quiet, peaceful, ruhig, ruhige',
  thoughtful: 'wonder, wondering, noticed, realised, nachgedacht',
  restless: 'restless, distracted, unruhig',
  anxious: 'anxious, worried, nervous, afraid, Angst, Sorgen',
  angry: 'angry, furious, unfair, wütend',
  sad: 'sad, cried, lonely, traurig',
  drained: 'drained, exhausted, tired, erschöpft, müde',
};

export const SCORE_BY_MOOD: Record<MoodLabel, number> = {
  joyful: 2,
  proud: 2,
  grateful: 1,
  hopeful: 1,
  calm: 1,
  thoughtful: 0,
  neutral: 0,
  restless: -1,
  anxious: -1,
  angry: -1,
  sad: -2,
  drained: -2,
};

/** A day gets the energy with the most matches; of equals, the lowest; with none, 3. */
export const WORDS_BY_ENERGY = {
  '1': 'exhausted, drained, erschöpft',
  '2': 'tired, slow, heavy, müde',
  '4': 'rested, lively, laughed, ran, swam, munter',
  '5': 'energetic, alive, unstoppable, lebendig',
};
export const DEFAULT_ENERGY = 3;

/** Any match sets `hasCrisisIndicators`, and the mood to sad. */
export const CRISIS_WORDS =
  'want to die, end my life, kill myself, hurt myself, suicide, nicht mehr leben';

const patternByWordList = new Map<string, RegExp>();

/** Returns each occurrence of an entry of the comma-separated `wordList`, as `text` spells it. */
export function findMatches(text: string, wordList: string): string[] {
  const pattern = patternByWordList.get(wordList) ?? compilePattern(wordList);
  patternByWordList.set(wordList, pattern);
  return text.match(pattern) ?? [];
}

function compilePattern(wordList: string): RegExp {
  const alternatives = wordList.split(', ').join('|');
  return new RegExp(
    String.raw`(?<![\p{L}\p{N}\p{M}'’])(?:${alternatives})(?![\p{L}\p{N}\p{M}'’])`,
    'giu',
  );
}

/** Returns the keys whose words occur in `text`, the most frequent first. */
export function rankByMatches<Key extends string>(
  text: string,
  wordsByKey: Record<Key, string>,
): Key[] {
  return (Object.keys(wordsByKey) as Key[])
    .map((key) => ({ key, matchCount: findMatches(text, wordsByKey[key]).length }))
    .filter(({ matchCount }) => matchCount > 0)
    .sort((first, second) => second.matchCount - first.matchCount)
    .map(({ key }) => key);
}
