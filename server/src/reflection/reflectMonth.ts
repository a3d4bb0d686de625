import type { Model } from '../model/modelClient.js';
import { verifyGrowthNotes } from './growthNotes.js';
import {
  MAX_GROWTH_NOTE_COUNT,
  MAX_PERSPECTIVE_CHECK_COUNT,
  MIN_PERSPECTIVE_CHECK_COUNT,
} from './limits.js';
import { buildMonthPrompt } from './monthPrompt.js';
import type { MonthReply } from './replySchemas.js';
import { requestReport } from './requestReport.js';
import { limitThemeList } from './requestVerifiedReply.js';
import type { MirrorSummary, MonthReflection, MonthRequest } from './schemas.js';
import { verifyStatements, type Verification } from './statements.js';

export function reflectMonth(
  model: Model,
  request: MonthRequest,
  signal: AbortSignal,
): Promise<MonthReflection> {
  const { language, mirrors } = request;
  const prompt = buildMonthPrompt(language);
  const figures = {
    ...request.figures,
    themeCounts: limitThemeList(model, request.figures.themeCounts),
    themeShifts: limitThemeList(model, request.figures.themeShifts),
  };

  return requestReport(
    model,
    {
      prompt,
      mirrors,
      figures,
      verifyReply: (reply, verification) => verifyMonthReply(reply, mirrors, verification),
    },
    signal,
  );
}

/** A month may show no growth, but a reply whose growth notes are all invalid is rejected. */
function verifyMonthReply(
  reply: MonthReply,
  mirrors: MirrorSummary[],
  verification: Verification,
): MonthReflection | undefined {
  const growthNotes = verifyGrowthNotes(reply.growthNotes, mirrors, verification);
  const perspectiveChecks = verifyStatements(reply.perspectiveChecks, verification);
  if (perspectiveChecks.length < MIN_PERSPECTIVE_CHECK_COUNT) {
    verification.problems.unshift(
      `perspectiveChecks needs ${MIN_PERSPECTIVE_CHECK_COUNT} different valid statements.`,
    );
    return undefined;
  }
  if (reply.growthNotes.length > 0 && growthNotes.length === 0) return undefined;
  return {
    growthNotes: growthNotes.slice(0, MAX_GROWTH_NOTE_COUNT),
    perspectiveChecks: perspectiveChecks.slice(0, MAX_PERSPECTIVE_CHECK_COUNT),
  };
}
