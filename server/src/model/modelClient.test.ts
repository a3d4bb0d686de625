import { once } from 'node:events';
import express from 'express';
import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { startLoopbackServer } from '../../dev/loopbackServer.js';
import { modelConfigSchema, parseConfig } from '../config.js';
import { createModelClient } from './modelClient.js';

const PROMPT = {
  instructions: 'Read the page.',
  replyName: 'reading',
  replySchema: z.object({ text: z.string() }),
};

let requests;
let sendResponse;
const server = await startLoopbackServer(
  express().use(express.json(), (request, response) => {
    requests.push(request);
    sendResponse(response);
  }),
);

beforeEach(() => {
  requests = [];
  sendResponse = (response) => response.json(createCompletion());
});
afterEach(() => vi.unstubAllEnvs());
afterAll(() => server.stop());

function createCompletion(message = { content: '{"text":"Dear diary"}' }, finishReason = 'stop') {
  return { choices: [{ finish_reason: finishReason, message }] };
}

function createClient(settings = {}) {
  const environment = { MODEL_BASE_URL: server.url, MODEL_NAME: 'first', ...settings };
  return createModelClient(parseConfig(modelConfigSchema, environment));
}

function requestReply(model = createClient(), signal = new AbortController().signal) {
  return model.requestReply(PROMPT, 'Dear diary', signal);
}

describe('the request', () => {
  it('disables storage and leaves the temperature to the server', async () => {
    await requestReply();

    expect(requests[0].body).toMatchObject({ model: 'first', store: false });
    expect(requests[0].body).not.toHaveProperty('temperature');
  });

  it('divides MODEL_CONTEXT_TOKENS between input and reply', async () => {
    const client = createClient({ MODEL_CONTEXT_TOKENS: '16384' });

    await requestReply(client);

    expect([client.maxInputTokens, requests[0].body.max_completion_tokens]).toEqual([12_288, 4096]);
  });

  it('names MODEL_VERIFIER_NAME for the verifier', async () => {
    await requestReply(createClient({ MODEL_VERIFIER_NAME: 'second' }).verifier);

    expect(requests[0].body.model).toBe('second');
  });

  it('authenticates with MODEL_API_KEY', async () => {
    await requestReply(createClient({ MODEL_API_KEY: 'configured-key' }));

    expect(requests[0].headers.authorization).toBe('Bearer configured-key');
  });

  it('takes nothing from OPENAI_* environment variables', async () => {
    for (const name of ['API_KEY', 'ADMIN_KEY', 'ORG_ID', 'PROJECT_ID']) {
      vi.stubEnv(`OPENAI_${name}`, 'leaked');
    }
    vi.stubEnv('OPENAI_BASE_URL', `${server.url}/leaked`);
    vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'Authorization: leaked\nX-Other: leaked');

    await requestReply();

    expect(JSON.stringify([requests[0].url, requests[0].headers])).not.toContain('leaked');
  });

  it('is not repeated at the target of a redirect', async () => {
    sendResponse = (response) => response.redirect(307, '/elsewhere');

    await expect(requestReply()).rejects.toMatchObject({ code: 'model_unavailable' });
    expect(requests).toHaveLength(1);
  });

  it('is cancelled by its signal', async () => {
    const controller = new AbortController();
    let closeEvent;
    sendResponse = (response) => {
      closeEvent = once(response, 'close');
      controller.abort();
    };

    await expect(requestReply(createClient(), controller.signal)).rejects.toThrow();
    await expect(closeEvent).resolves.toEqual([]);
  });
});

describe('the response', () => {
  it('is parsed with the reply schema', async () => {
    expect(await requestReply()).toEqual({ text: 'Dear diary' });
  });

  it.each([
    [400, null, 'model_request_rejected'],
    [400, 'content_policy_violation', 'model_refused'],
    [401, null, 'model_request_rejected'],
    [404, null, 'model_request_rejected'],
    [408, null, 'model_unavailable'],
    [429, null, 'model_unavailable'],
    [429, 'insufficient_quota', 'model_request_rejected'],
    [500, null, 'model_unavailable'],
    [503, null, 'model_unavailable'],
  ])('with status %i and code %s becomes %s', async (status, code, expectedCode) => {
    sendResponse = (response) =>
      response.status(status).json({ error: { code, message: 'Dear diary' } });

    await expect(requestReply()).rejects.toMatchObject({
      code: expectedCode,
      message: expect.not.stringMatching(/diary|\d/),
    });
  });

  it.each([
    ['a refusal', createCompletion({ content: null, refusal: 'No' }), 'model_refused'],
    ['a filtered reply', createCompletion(undefined, 'content_filter'), 'model_refused'],
    ['a truncated reply', createCompletion(undefined, 'length'), 'model_reply_invalid'],
    ['prose', createCompletion({ content: 'Dear diary' }), 'model_reply_invalid'],
    ['JSON of another schema', createCompletion({ content: '{"diary":1}' }), 'model_reply_invalid'],
    ['no message', { choices: [{ finish_reason: 'stop' }] }, 'model_reply_invalid'],
    ['no choices', { error: 'diary' }, 'model_reply_invalid'],
    ['null', null, 'model_reply_invalid'],
  ])('with %s is rejected', async (_name, body, code) => {
    sendResponse = (response) => response.json(body);

    await expect(requestReply()).rejects.toMatchObject({
      code,
      message: expect.not.stringContaining('diary'),
    });
  });

  it.each(['json', 'html'])('with a malformed body of type %s is rejected', async (type) => {
    sendResponse = (response) => response.type(type).send('<p>Dear diary');

    await expect(requestReply()).rejects.toMatchObject({ code: 'model_reply_invalid' });
  });

  it('is retryable when the connection is reset', async () => {
    sendResponse = (response) => response.destroy();

    await expect(requestReply()).rejects.toMatchObject({ code: 'model_unavailable' });
  });

  it.each([
    ['headers', () => undefined],
    ['body', (response) => response.type('json').write('{"choices":')],
  ])('times out when the server stalls in its %s', async (_name, stallResponse) => {
    sendResponse = stallResponse;

    await expect(requestReply(createClient({ MODEL_TIMEOUT_MS: '200' }))).rejects.toMatchObject({
      code: 'model_timeout',
    });
  });
});
