import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import {
  DRAIN_TIMEOUT_MS,
  HEADERS_TIMEOUT_MS,
  KEEP_ALIVE_TIMEOUT_MS,
  REQUEST_TIMEOUT_MS,
  STALL_TIMEOUT_MS,
} from '../limits.js';
import { listenOnPort } from './listen.js';

interface HttpServer {
  port: number;
  /** Refuses new connections, and waits up to `DRAIN_TIMEOUT_MS` for the requests in flight. */
  drain: () => Promise<void>;
}

export async function startHttpServer(
  app: RequestListener,
  port: number,
  host: string,
  stallTimeoutMs = STALL_TIMEOUT_MS,
): Promise<HttpServer> {
  const server = createServer({
    headersTimeout: HEADERS_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  });
  const pendingResponses = new Set<ServerResponse>();

  // `server.close` alone would wait for the keep-alive timeout of each connection that was busy.
  function closeConnectionsIfDrained(): void {
    if (!server.listening && pendingResponses.size === 0) server.closeAllConnections();
  }

  server.on('request', (request, response) => {
    pendingResponses.add(response);
    response.once('close', () => {
      pendingResponses.delete(response);
      closeConnectionsIfDrained();
    });
    response.setTimeout(stallTimeoutMs, () => {
      const isWaitingForHandler = request.complete && !response.headersSent;
      if (!isWaitingForHandler) response.destroy();
    });
    if (!server.listening) disableKeepAlive(response);
    app(request, response);
  });

  return {
    port: await listenOnPort(server, port, host),
    async drain() {
      const closeEvent = once(server.close(), 'close');
      const timer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      pendingResponses.forEach(disableKeepAlive);
      closeConnectionsIfDrained();
      await closeEvent;
      clearTimeout(timer);
    },
  };
}

function disableKeepAlive(response: ServerResponse): void {
  if (!response.headersSent) response.setHeader('Connection', 'close');
}
