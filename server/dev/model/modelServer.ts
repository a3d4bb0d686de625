import { finished } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import express from 'express';
import { z } from 'zod';
import type { DayInput } from '../../src/reflection/reflectDay.js';
import { startLoopbackServer, type LoopbackServer } from '../loopbackServer.js';
import { createDayReply } from './dayReply.js';
import { createKnownPages, type KnownPages } from './knownPages.js';
import { createMonthReply, createWeekReply, type ReportInput } from './reportReplies.js';

/** Makes the stand-in slow, failing or wrong. An empty object is the normal behavior. */
export const behaviorSchema = z
  .object({
    /** Limits the behavior to requests for these replies, such as `recognition`. */
    replyNames: z.array(z.string()),
    delayMs: z.number(),
    status: z.int(),
    finishReason: z.string(),
    refusal: z.string(),
    /** Replaces the content of the reply. */
    content: z.string(),
  })
  .partial();

const imageContentSchema = z.tuple([z.object({ image_url: z.object({ url: z.string() }) })]);

const chatRequestSchema = z.object({
  messages: z.tuple([
    z.object({ content: z.string() }),
    z.object({ content: z.union([z.string(), imageContentSchema]) }),
  ]),
  response_format: z.object({ json_schema: z.object({ name: z.string() }) }),
});

type ChatRequest = z.output<typeof chatRequestSchema>;

interface ModelState {
  behavior: z.output<typeof behaviorSchema>;
  /** The number of requests for each reply name. */
  requestCounts: Record<string, number>;
  /** The number of requests that are neither answered nor cancelled. */
  openRequestCount: number;
  knownPages: KnownPages;
}

export interface ModelServer extends LoopbackServer {
  state: ModelState;
}

/** Starts a stand-in for an OpenAI-compatible chat completions server. */
export async function startModelServer(): Promise<ModelServer> {
  const state: ModelState = {
    behavior: {},
    requestCounts: {},
    openRequestCount: 0,
    knownPages: createKnownPages(),
  };
  const app = express();

  app.post('/chat/completions', express.json({ limit: '20mb' }), async (request, response) => {
    const chatRequest = chatRequestSchema.parse(request.body);
    const replyName = chatRequest.response_format.json_schema.name;
    state.requestCounts[replyName] = (state.requestCounts[replyName] ?? 0) + 1;
    state.openRequestCount += 1;
    finished(response, () => (state.openRequestCount -= 1));

    const isAffected = state.behavior.replyNames?.includes(replyName) ?? true;
    const behavior = isAffected ? state.behavior : {};
    const content = behavior.content ?? JSON.stringify(await createReply(chatRequest, state));
    await setTimeout(behavior.delayMs ?? 0, undefined, { ref: false });
    response.status(behavior.status ?? 200).json({
      choices: [
        {
          finish_reason: behavior.finishReason ?? 'stop',
          message: { role: 'assistant', content, refusal: behavior.refusal ?? null },
        },
      ],
    });
  });

  return { ...(await startLoopbackServer(app)), state };
}

async function createReply(chatRequest: ChatRequest, state: ModelState): Promise<object> {
  const { content } = chatRequest.messages[1];
  if (typeof content !== 'string') {
    const image = Buffer.from(content[0].image_url.url.replace(/^data:.*?,/, ''), 'base64');
    return state.knownPages.findReply(image);
  }
  switch (chatRequest.response_format.json_schema.name) {
    case 'week_reflection':
      return createWeekReply(JSON.parse(content) as ReportInput);
    case 'month_reflection':
      return createMonthReply(JSON.parse(content) as ReportInput);
    default:
      return createDayReply(JSON.parse(content) as DayInput);
  }
}
