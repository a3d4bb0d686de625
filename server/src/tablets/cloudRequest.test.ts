import { afterAll, describe, expect, it } from 'vitest';
import { startLoopbackServer } from '../../dev/loopbackServer.js';
import { sendCloudRequest } from './cloudRequest.js';

// Sends the start of a body and never ends it.
const server = await startLoopbackServer((_request, response) => response.write(Buffer.alloc(100)));
const { signal } = new AbortController();
afterAll(() => server.stop());

describe('sendCloudRequest', () => {
  it('reports a stalled body as an outage', async () => {
    await expect(sendCloudRequest(server.url, { signal, timeoutMs: 50 })).rejects.toMatchObject({
      code: 'source_unavailable',
    });
  });

  it('stops reading at maxBytes', async () => {
    await expect(sendCloudRequest(server.url, { signal, maxBytes: 99 })).rejects.toMatchObject({
      code: 'file_too_large',
    });
  });
});
