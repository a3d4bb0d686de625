import * as Sentry from '@sentry/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { createCrashReporter } from './crashReporter';

const JOURNAL_WORD = 'marzipan';

let server;
let dsn;
let requestBodies;

function throwInNamedFunction(message, options) {
  throw new RangeError(message, options);
}

function catchError(message, options) {
  try {
    throwInNamedFunction(message, options);
  } catch (error) {
    return error;
  }
}

async function readEnvelope() {
  await Sentry.flush();
  expect(requestBodies).toHaveLength(1);
  return requestBodies[0];
}

beforeEach(async () => {
  globalThis.fetch = globalThis.hostEnvironment.fetch;
  requestBodies = [];
  server = createServer(async (request, response) => {
    requestBodies.push(await readText(request));
    response.end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  dsn = `http://key@127.0.0.1:${server.address().port}/1`;
});

afterEach(async () => {
  await Sentry.close();
  server.close();
  server.closeAllConnections();
});

it('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined).reportError(new Error('Failure'));

  expect(Sentry.getClient()).toBeUndefined();
});

it('sends only the allowed fields of an error', async () => {
  createCrashReporter(dsn).reportError(catchError(JOURNAL_WORD));

  const event = JSON.parse((await readEnvelope()).split('\n').at(-1));
  expect(event.exception.values).toEqual([
    {
      type: 'RangeError',
      stacktrace: {
        frames: expect.arrayContaining([
          expect.objectContaining({ function: 'throwInNamedFunction' }),
        ]),
      },
    },
  ]);
  expect(Object.keys(event).sort().join(' ')).toBe(
    'dist environment event_id exception level platform release sdk timestamp',
  );
});

it.each([
  ['the message', () => catchError(`I ate the ${JOURNAL_WORD}`)],
  [
    'a message line that looks like a frame',
    () => catchError(`Text:\n    at ${JOURNAL_WORD} (home:10:30)`),
  ],
  [
    'a replaced message',
    () =>
      Object.assign(new Error('Wrapped'), {
        stack: `Error: Text:\n    at ${JOURNAL_WORD} (home:10:30)`,
      }),
  ],
  ['a cause', () => catchError('Failure', { cause: new Error(JOURNAL_WORD) })],
  ['a property', () => Object.assign(catchError('Failure'), { params: [JOURNAL_WORD] })],
  ['a thrown string', () => JOURNAL_WORD],
  ['a thrown object', () => ({ [JOURNAL_WORD]: JOURNAL_WORD })],
])('omits journal text in %s', async (_description, createError) => {
  createCrashReporter(dsn).reportError(createError());

  expect(await readEnvelope()).not.toContain(JOURNAL_WORD);
});

it('omits journal text in an uncaught error', async () => {
  createCrashReporter(dsn);

  // Sentry passes the error on to the preset's handler, which throws it.
  await expect(ErrorUtils.getGlobalHandler()(catchError(JOURNAL_WORD), true)).rejects.toThrow();

  expect(await readEnvelope()).not.toContain(JOURNAL_WORD);
});

it('does not throw when Sentry is unreachable', async () => {
  server.on('connection', (socket) => socket.destroy());
  const crashReporter = createCrashReporter(dsn);

  expect(() => crashReporter.reportError(catchError('Failure'))).not.toThrow();

  await Sentry.flush();
  expect(requestBodies).toEqual([]);
});
