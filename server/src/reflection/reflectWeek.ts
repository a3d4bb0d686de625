import type { Model } from '../model/modelClient.js';
import { estimateJsonTokens } from '../model/tokens.js';
import { digestDays } from './digests.js';
import { assertHasCitation, createMirrorCitationFinder } from './mirrors.js';
import { getInputBudget, limitThemeList, requestVerifiedReply } from './requestVerifiedReply.js';
import type { WeekReflection, WeekRequest } from './schemas.js';
import { verifyStatements } from './statements.js';
import { buildWeekPrompt } from './weekPrompt.js';

export async function reflectWeek(
  model: Model,
  request: WeekRequest,
  signal: AbortSignal,
): Promise<WeekReflection> {
  const { language, mirrors } = request;
  assertHasCitation(mirrors);
  const prompt = buildWeekPrompt(language);
  const figures = {
    ...request.figures,
    themeCounts: limitThemeList(model, request.figures.themeCounts),
  };
  const days = digestDays(mirrors, getInputBudget(model, prompt) - estimateJsonTokens(figures));

  return requestVerifiedReply(
    model,
    {
      prompt,
      input: { figures, days },
      findCitation: createMirrorCitationFinder(mirrors),
      verifyReply(reply, verification) {
        const [patternNote] = verifyStatements([reply.patternNote], verification);
        return patternNote && { patternNote };
      },
    },
    signal,
  );
}
