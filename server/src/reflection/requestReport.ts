import type { z } from 'zod';
import { ApiError } from '../http/errors.js';
import type { Model } from '../model/modelClient.js';
import { estimateJsonTokens } from '../model/tokens.js';
import { digestDays } from './digests.js';
import { createMirrorCitationFinder, listCitations } from './mirrors.js';
import {
  getInputBudget,
  requestVerifiedReply,
  type VerifiedRequest,
} from './requestVerifiedReply.js';
import type { MirrorSummary } from './schemas.js';

interface ReportRequest<Schema extends z.ZodType, Result> extends Pick<
  VerifiedRequest<Schema, Result>,
  'prompt' | 'verifyReply'
> {
  mirrors: MirrorSummary[];
  figures: object;
}

/** Requests the prose of a week or month, with every one of `mirrors` in the context. */
export async function requestReport<Schema extends z.ZodType, Result>(
  model: Model,
  { prompt, mirrors, figures, verifyReply }: ReportRequest<Schema, Result>,
  signal: AbortSignal,
): Promise<Result> {
  if (mirrors.flatMap(listCitations).length === 0) {
    throw new ApiError('no_citation', 'No item of mirrors has a citation');
  }
  const days = digestDays(mirrors, getInputBudget(model, prompt) - estimateJsonTokens(figures));
  const input = { figures, days };
  const findCitation = createMirrorCitationFinder(mirrors);
  return requestVerifiedReply(model, { prompt, input, findCitation, verifyReply }, signal);
}
