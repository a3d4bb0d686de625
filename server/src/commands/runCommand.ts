/** Runs the body of an entry point. A failure prints one line and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  // Express parses some request URLs with `url.parse`, whose deprecation warning prints the URL.
  process.noDeprecation ||= true;
  try {
    await command();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}

/** Returns the message of the innermost cause; Drizzle and Node wrap connection errors. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? describeError(error.cause) : error.message;
}

/** A repeated SIGTERM is ignored: a supervisor and a parent `npm` process can each send one. */
export async function waitForStopSignal(): Promise<void> {
  await new Promise((resolve) => process.on('SIGTERM', resolve).once('SIGINT', resolve));
}
