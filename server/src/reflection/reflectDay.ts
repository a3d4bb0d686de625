import { ApiError } from '../http/errors.js';
import type { ModelClient } from '../model/modelClient.js';
import { verifyStatements } from './citations.js';
import { buildDayPrompt } from './dayPrompt.js';
import { dayReplySchema } from './replySchemas.js';
import type { DayReflection, DayRequest } from './schemas.js';

const MAX_ATTEMPT_COUNT = 2;
const MAX_REPLY_TOKENS = 2048;

export async function reflectDay(
  modelClient: ModelClient,
  { language, knownThemes, pages }: DayRequest,
  signal: AbortSignal,
): Promise<DayReflection> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const reply = await modelClient.requestReply({
      instructions: buildDayPrompt(language),
      content: JSON.stringify({ knownThemes, pages: pages.map(({ text }) => text) }),
      replyName: 'day_reflection',
      replySchema: dayReplySchema,
      maxReplyTokens: MAX_REPLY_TOKENS,
      signal,
    });
    const themes = verifyStatements(reply.themes, pages);
    const reflection = verifyStatements(reply.reflection, pages);
    const [question] = verifyStatements([reply.question], pages);
    if (themes.length > 0 && reflection.length > 0 && question) {
      return { ...reply, themes, reflection, question };
    }
  }
  throw new ApiError('no_citation', 'Too few statements in the model reply quote the pages');
}
