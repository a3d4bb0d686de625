import { hasLetter, splitWords } from '../../src/recognition/words.js';
import type { DayInput } from '../../src/reflection/reflectDay.js';
import type { DayReply, DraftStatement } from '../../src/reflection/replySchemas.js';
import {
  CRISIS_WORDS,
  DEFAULT_ENERGY,
  DEFAULT_THEME,
  findMatches,
  rankByMatches,
  SCORE_BY_MOOD,
  WORDS_BY_ENERGY,
  WORDS_BY_MOOD,
  WORDS_BY_THEME,
} from './lexicon.js';
import { CRISIS_RULE, DEFAULT_RULE, OBSERVATION_RULES } from './observations.js';

const MAX_THEME_COUNT = 3;
const MAX_OBSERVATION_COUNT = 2;
const MAX_HEADING_WORD_COUNT = 5;
const DATE_PATTERN =
  /\d[./-]\d|\d(?:st|nd|rd|th|\.)? (?:jan|feb|m[aä]r|apr|ma[iy]|ju[nl]|aug|sep|o[ck]t|nov|de[cz])|\p{L} \d{1,2}(?:st|nd|rd|th)?(?:, \d{4})?$|^(?:mon|tues|wednes|thurs|fri|satur|sun)day\W*$/iu;

interface Finding {
  observation: string;
  question: string;
  quote: string;
}

/** Builds a mirror from the words of the lexicon. It is in English for every language. */
export function createDayReply(input: DayInput): DayReply {
  const texts = 'pages' in input ? input.pages : input.parts.flatMap(({ quotes }) => quotes);
  const text = texts.join('\n');
  const sentences = splitSentences(text);
  const hasCrisisIndicators = findMatches(text, CRISIS_WORDS).length > 0;
  const moodLabel = hasCrisisIndicators
    ? 'sad'
    : (rankByMatches(text, WORDS_BY_MOOD)[0] ?? 'neutral');

  const defaultFinding = {
    ...(hasCrisisIndicators ? CRISIS_RULE : DEFAULT_RULE),
    quote: sentences[0] ?? '',
  };
  const [firstFinding = defaultFinding, ...otherFindings] = hasCrisisIndicators
    ? []
    : applyRules(sentences);
  return {
    themes: createThemes(sentences),
    reflection: [firstFinding, ...otherFindings].map(({ observation, quote }) => ({
      text: observation,
      quotes: [quote],
    })),
    question: { text: firstFinding.question, quotes: [firstFinding.quote] },
    moodLabel,
    moodScore: SCORE_BY_MOOD[moodLabel],
    energy: Number(rankByMatches(text, WORDS_BY_ENERGY)[0] ?? DEFAULT_ENERGY),
    hasCrisisIndicators,
  };
}

/** Skips date headings, unless `text` has nothing else. */
function splitSentences(text: string): string[] {
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter(hasLetter);
  const bodyLines = lines.filter((line) => !isDateHeading(line));
  return (bodyLines.length > 0 ? bodyLines : lines)
    .flatMap((line) => line.split(/(?<=[.!?])\s+|(?<=[。！？])/))
    .filter(hasLetter);
}

function isDateHeading(line: string): boolean {
  return DATE_PATTERN.test(line) && splitWords(line).length <= MAX_HEADING_WORD_COUNT;
}

function findSentence(sentences: string[], wordList: string): string | undefined {
  return sentences.find((sentence) => findMatches(sentence, wordList).length > 0);
}

function createThemes(sentences: string[]): DraftStatement[] {
  const themes = rankByMatches(sentences.join('\n'), WORDS_BY_THEME);
  if (themes.length === 0) return [{ text: DEFAULT_THEME, quotes: sentences.slice(0, 1) }];
  return themes.slice(0, MAX_THEME_COUNT).map((theme) => ({
    text: theme,
    quotes: [findSentence(sentences, WORDS_BY_THEME[theme]) ?? ''],
  }));
}

function applyRules(sentences: string[]): Finding[] {
  const findings: Finding[] = [];
  for (const { words, observation, question } of OBSERVATION_RULES) {
    const quote = findSentence(sentences, words);
    if (!quote || findings.some((finding) => finding.quote === quote)) continue;
    const [word = ''] = findMatches(quote, words);
    findings.push({ observation: observation.replace('{word}', word), question, quote });
  }
  return findings.slice(0, MAX_OBSERVATION_COUNT);
}
