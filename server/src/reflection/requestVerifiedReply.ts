import type { z } from 'zod';
import { ApiError } from '../http/errors.js';
import { buildSystemMessage, type Model, type Prompt } from '../model/modelClient.js';
import { estimateTokens, takeByTokens } from '../model/tokens.js';
import type { CitationFinder } from './citations.js';
import type { Verification } from './statements.js';

const MAX_ATTEMPT_COUNT = 2;
const MAX_PROBLEM_TOKENS = 300;
/** For the chat template and the property names of the input. */
const OVERHEAD_TOKENS = 100;
const THEME_LIST_RATIO = 0.05;

export interface VerifiedRequest<Schema extends z.ZodType, Result> {
  prompt: Prompt<Schema>;
  input: object;
  findCitation: CitationFinder;
  /** Returns undefined if too little of `reply` is left. */
  verifyReply: (reply: z.output<Schema>, verification: Verification) => Result | undefined;
}

/** Returns the number of tokens that the values of `input` may use in a request with `prompt`. */
export function getInputBudget(model: Model, prompt: Prompt): number {
  const promptTokens = estimateTokens(buildSystemMessage(prompt));
  return model.maxInputTokens - promptTokens - MAX_PROBLEM_TOKENS - OVERHEAD_TOKENS;
}

/** Shortens a list of themes so that it does not displace the journal in a small context. */
export function limitThemeList<Item>(model: Model, themes: Item[]): Item[] {
  return takeByTokens(themes, model.maxInputTokens * THEME_LIST_RATIO);
}

/** If too little of the reply is verified, asks once more and tells the model what was wrong. */
export async function requestVerifiedReply<Schema extends z.ZodType, Result>(
  model: Model,
  { prompt, input, findCitation, verifyReply }: VerifiedRequest<Schema, Result>,
  signal: AbortSignal,
): Promise<Result> {
  let previousProblems: string[] | undefined;
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    // Problems repeat text that derives from the journal, so they stay out of the system message.
    const content = JSON.stringify({ ...input, previousProblems });
    const reply = await model.requestReply(prompt, content, signal);
    const problems: string[] = [];
    const result = verifyReply(reply, { findCitation, problems });
    if (result) return result;
    previousProblems = takeByTokens([...new Set(problems)], MAX_PROBLEM_TOKENS);
  }
  throw new ApiError('no_citation', 'Too few statements in the model reply quote the journal');
}
