import pg from 'pg';

/** SQLSTATE classes: connection, authorization, unknown database, resources, operator action. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|28|3D|53|57)/;

const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

/** The errors that node-postgres creates itself have no code. */
const DRIVER_MESSAGE_PREFIXES = [
  'Client has encountered a connection error',
  'Connection terminated',
  'Query read timeout',
  'timeout exceeded when trying to connect',
];

/** Returns whether `error`, or one of its causes, means that PostgreSQL is unavailable. */
export function isConnectionError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '', syscall, message, cause }: NodeJS.ErrnoException = error;
  return (
    syscall === 'connect' ||
    SOCKET_ERROR_CODES.includes(code) ||
    DRIVER_MESSAGE_PREFIXES.some((prefix) => message.startsWith(prefix)) ||
    isConnectionError(cause)
  );
}
