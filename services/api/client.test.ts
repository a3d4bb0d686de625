import { once } from 'node:events';
import { describe, expect, it, vi } from 'vitest';
import { createApiClient, readResponse } from './client';

/** Returns a client whose server never answers, and whose timeout elapses at once. */
function createStalledClient() {
  const timeoutController = new AbortController();
  vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeoutController.signal);
  return createApiClient({
    apiUrl: 'https://longhand.example',
    async fetch(_request, { signal }) {
      const abortEvent = once(signal, 'abort');
      timeoutController.abort();
      await abortEvent;
      throw signal.reason;
    },
  });
}

describe('the API client', () => {
  it('rejects with network_error when a request times out', async () => {
    const request = readResponse(createStalledClient().GET('/account'));

    await expect(request).rejects.toMatchObject({ code: 'network_error' });
  });

  it.each([
    ['GET', '/pages?cursor=1', 30],
    ['PATCH', '/pages/1', 30],
    ['PUT', '/pages/1?entryDate=2027-01-06', 600],
    ['GET', '/pages/1/image', 600],
    ['POST', '/process?languages=en', 600],
    ['POST', '/reflect/month', 600],
  ])('gives %s %s a timeout of %i seconds', async (method, path, expectedSeconds) => {
    await Promise.allSettled([createStalledClient().request(method, path)]);

    expect(AbortSignal.timeout).toHaveBeenCalledWith(expectedSeconds * 1000);
  });
});
