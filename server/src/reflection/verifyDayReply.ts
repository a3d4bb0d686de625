import { MAX_PARAGRAPH_COUNT, MAX_THEME_COUNT, MAX_THEME_LENGTH } from './limits.js';
import { clampMoodScore } from './moods.js';
import type { DayReply } from './replySchemas.js';
import type { DayReflection, DayRequest } from './schemas.js';
import { verifyStatements, type Verification } from './statements.js';
import { normalizeTheme } from './themes.js';

/** Returns undefined unless a theme, a paragraph and the question are left. */
export function verifyDayReply(
  reply: DayReply,
  { knownThemes, language }: DayRequest,
  verification: Verification,
): DayReflection | undefined {
  const themeDrafts = reply.themes.map(({ text, quotes }) => ({
    text: normalizeTheme(text, knownThemes, language),
    quotes,
  }));
  const themes = verifyStatements(themeDrafts, verification, MAX_THEME_LENGTH);
  const reflection = verifyStatements(reply.reflection, verification);
  const [question] = verifyStatements([reply.question], verification);
  if (themes.length === 0 || reflection.length === 0 || !question) {
    verification.problems.unshift('themes, reflection and question each need a valid statement.');
    return undefined;
  }
  return {
    ...reply,
    themes: themes.slice(0, MAX_THEME_COUNT),
    reflection: reflection.slice(0, MAX_PARAGRAPH_COUNT),
    question,
    moodScore: clampMoodScore(reply.moodLabel, reply.moodScore),
  };
}
