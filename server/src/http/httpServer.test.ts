import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { LOOPBACK_HOST } from '../../dev/loopbackServer.js';
import { startHttpServer } from './httpServer.js';

async function startTestHttpServer(app, stallTimeoutMs) {
  const server = await startHttpServer(app, 0, LOOPBACK_HOST, stallTimeoutMs);
  onTestFinished(server.drain);
  return { ...server, url: `http://${LOOPBACK_HOST}:${server.port}` };
}

describe('the stall timeout', () => {
  it('closes a connection whose request body stops arriving', async () => {
    const { url } = await startTestHttpServer((request) => request.resume(), 50);
    const upload = request(url, { method: 'PUT' });

    upload.write('first chunk');

    const [error] = await once(upload, 'error');
    expect(error.code).toBe('ECONNRESET');
  });

  it('does not apply while the handler is working', async () => {
    const respondAfterTimeout = ({ socket }, response) =>
      socket.once('timeout', () => response.end('done'));
    const { url } = await startTestHttpServer(respondAfterTimeout, 50);

    const response = await fetch(url);

    expect(await response.text()).toBe('done');
  });
});

describe('drain', () => {
  it('ends keep-alive for a response in flight', async () => {
    const server = await startTestHttpServer((_request, response) => {
      server.drain();
      response.end();
    });

    const response = await fetch(server.url);

    expect(response.headers.get('Connection')).toBe('close');
  });
});
