import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { Router, type Request, type Response } from 'express';
import { authenticateSession, type Session } from '../auth/sessions.js';
import type { Dependencies } from '../dependencies.js';
import { assertEntitled } from '../entitlement/entitlements.js';
import { createConcurrencyLimit } from './concurrencyLimit.js';
import { parseBody, parseInput } from './parseRequest.js';
import type { Route } from './route.js';
import { stringifyInChunks } from './stringifyInChunks.js';

/** Each request is authorized before its body is read. */
export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  const runRelayTask = createConcurrencyLimit(dependencies.config.MAX_CONCURRENT_RELAY_REQUESTS);

  for (const route of routes) {
    const expressPath = route.path.replace(/{(\w+)}/g, ':$1');
    router[route.method](expressPath, async (request, response) => {
      const signal = createDisconnectSignal(response);
      const session = await authorizeRequest(route, request, dependencies);
      const handleRequest = async (): Promise<void> => {
        const params = route.params ? parseInput(route.params, request.params) : {};
        const query = route.query ? parseInput(route.query, request.query) : {};
        const body = await parseBody(route, request, response);
        const clientAddress = request.ip ?? '';
        const routeRequest = { params, query, body, session, clientAddress, signal };
        await sendOutput(route, await route.handle(routeRequest, dependencies), response);
      };
      try {
        await (route.isRelay ? runRelayTask(handleRequest) : handleRequest());
      } finally {
        // Discards a body that the handler did not read, so that the client can finish sending.
        request.unpipe().resume();
      }
    });
  }
  return router;
}

function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  response.once('close', () => {
    if (!response.writableEnded) controller.abort();
  });
  return controller.signal;
}

async function authorizeRequest(
  route: Route,
  request: Request,
  dependencies: Dependencies,
): Promise<Session | undefined> {
  if (route.access === 'public') return undefined;
  const session = await authenticateSession(dependencies, request.headers.authorization);
  if (route.access === 'entitlement') await assertEntitled(dependencies, session.user.id);
  return session;
}

async function sendOutput(route: Route, output: unknown, response: Response): Promise<void> {
  if (!route.response) {
    response.status(204).end();
  } else if (output instanceof Readable) {
    await pipeline(output, response.type('application/octet-stream'));
  } else if (route.isRelay) {
    // Serializing many page images at once would block the event loop.
    await pipeline(stringifyInChunks(output as object), deferChunks, response.type('json'));
  } else {
    response.json(output);
  }
}

/** Writes to a fast client complete synchronously, so other requests would get no turn. */
async function* deferChunks(chunks: Iterable<string>): AsyncGenerator<string> {
  for (const chunk of chunks) yield await setImmediate(chunk);
}
