import type { Model } from '../model/modelClient.js';
import { requestReport } from './requestReport.js';
import { limitThemeList } from './requestVerifiedReply.js';
import type { WeekReflection, WeekRequest } from './schemas.js';
import { verifyStatements } from './statements.js';
import { buildWeekPrompt } from './weekPrompt.js';

export function reflectWeek(
  model: Model,
  request: WeekRequest,
  signal: AbortSignal,
): Promise<WeekReflection> {
  const { language, mirrors } = request;
  const prompt = buildWeekPrompt(language);
  const figures = {
    ...request.figures,
    themeCounts: limitThemeList(model, request.figures.themeCounts),
  };

  return requestReport(
    model,
    {
      prompt,
      mirrors,
      figures,
      verifyReply(reply, verification) {
        const [patternNote] = verifyStatements([reply.patternNote], verification);
        return patternNote && { patternNote };
      },
    },
    signal,
  );
}
