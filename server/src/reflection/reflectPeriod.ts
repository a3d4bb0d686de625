import { ApiError } from '../http/errors.js';
import type { ModelClient } from '../model/modelClient.js';
import { verifyStatements } from './citations.js';
import { MAX_PERSPECTIVE_CHECK_COUNT, MIN_PERSPECTIVE_CHECK_COUNT } from './limits.js';
import { monthReplySchema, weekReplySchema } from './replySchemas.js';
import type {
  MirrorSummary,
  MonthReflection,
  MonthRequest,
  PageText,
  WeekReflection,
  WeekRequest,
} from './schemas.js';

const MAX_REPLY_TOKENS = 2048;

function listQuotes(mirrors: MirrorSummary[]): PageText[] {
  return mirrors
    .flatMap(({ themes, reflection }) => [...reflection, ...themes])
    .flatMap(({ citations }) => citations.map(({ pageId, quote }) => ({ pageId, text: quote })));
}

export async function reflectWeek(
  modelClient: ModelClient,
  request: WeekRequest,
  signal: AbortSignal,
): Promise<WeekReflection> {
  const reply = await modelClient.requestReply({
    instructions:
      'Name one pattern in these daily mirrors, in the second person, with exact quotes.',
    content: JSON.stringify(request),
    replyName: 'week_reflection',
    replySchema: weekReplySchema,
    maxReplyTokens: MAX_REPLY_TOKENS,
    signal,
  });
  const [patternNote] = verifyStatements([reply.patternNote], listQuotes(request.mirrors));
  if (!patternNote) throw new ApiError('no_citation', 'patternNote quotes no mirror');
  return { patternNote };
}

export async function reflectMonth(
  modelClient: ModelClient,
  request: MonthRequest,
  signal: AbortSignal,
): Promise<MonthReflection> {
  const reply = await modelClient.requestReply({
    instructions:
      'Write growth notes and perspective checks for these daily mirrors, in the second person, with exact quotes.',
    content: JSON.stringify(request),
    replyName: 'month_reflection',
    replySchema: monthReplySchema,
    maxReplyTokens: MAX_REPLY_TOKENS,
    signal,
  });
  const quotes = listQuotes(request.mirrors);
  const perspectiveChecks = verifyStatements(reply.perspectiveChecks, quotes).slice(
    0,
    MAX_PERSPECTIVE_CHECK_COUNT,
  );
  if (perspectiveChecks.length < MIN_PERSPECTIVE_CHECK_COUNT)
    throw new ApiError('no_citation', 'Too few perspectiveChecks quote a mirror');
  return { growthNotes: verifyStatements(reply.growthNotes, quotes), perspectiveChecks };
}
