import { describe, expect, it, vi } from 'vitest';
import { drawPage } from '../../dev/model/drawPage.js';
import { createDayRequest } from '../../test/reflections.js';
import { startTestServer } from '../../test/testServer.js';
import { consumeRateLimit } from '../http/rateLimit.js';
import { RECOGNITION_LIMIT } from '../recognition/routes.js';
import { REFLECTION_LIMIT } from '../reflection/routes.js';

const POLL_OPTIONS = { timeout: 30_000 };
const server = await startTestServer({ MAX_CONCURRENT_RELAY_REQUESTS: '1' });
const modelState = server.standIns.model.state;
const image = await drawPage('A quiet day.');

describe.each([
  {
    path: '/process',
    limit: RECOGNITION_LIMIT,
    sendRequest: (client) =>
      client.post('/process?languages=en').type('application/octet-stream').send(image),
  },
  {
    path: '/reflect',
    limit: REFLECTION_LIMIT,
    sendRequest: (client) => client.post('/reflect').send(createDayRequest(['A quiet day.'])),
  },
])('POST $path', ({ limit, sendRequest }) => {
  async function startStalledRequest(client) {
    modelState.behavior = { delayMs: 600_000 };
    const request = sendRequest(client);
    request.end(() => undefined);
    await vi.waitUntil(() => modelState.openRequestCount === 1, POLL_OPTIONS);
    return () => void request.abort();
  }

  it('cancels the model request when the client disconnects', async () => {
    const { client } = await server.createUser();
    const abortRequest = await startStalledRequest(client);

    abortRequest();

    await expect.poll(() => modelState.openRequestCount, POLL_OPTIONS).toBe(0);
  });

  it('answers 503 past MAX_CONCURRENT_RELAY_REQUESTS', async ({ onTestFinished }) => {
    const { client } = await server.createUser();
    const abortRequest = await startStalledRequest(client);
    onTestFinished(async () => {
      abortRequest();
      await vi.waitUntil(() => modelState.openRequestCount === 0, POLL_OPTIONS);
    });

    expect(await sendRequest(client)).toMatchObject({ status: 503, body: { code: 'server_busy' } });
  });

  it('answers 429 past the daily quota', async () => {
    const { client, user } = await server.createUser();
    for (let requestCount = 1; requestCount < limit.maxRequestCount; requestCount += 1) {
      await consumeRateLimit(server.dependencies, limit, user.id);
    }

    expect(await sendRequest(client)).toMatchObject({ status: 200 });
    expect(await sendRequest(client)).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.any(String) },
    });
  });
});
