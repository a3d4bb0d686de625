import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  databaseUrl: string;
  blobDirectory: string;
  /** Everything that the server has printed. */
  getOutput(): string;
  stop(): Promise<void>;
}

/** Starts the development server with a temporary database. It also stops when this process ends. */
export async function startServerProcess(): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/temporaryMain.ts'], {
    cwd: 'server',
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));

  const firstLine = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).once('line', resolve);
    child.once('close', () => reject(new Error(`The server exited during start: ${output}`)));
  });
  child.unref();
  for (const stream of [child.stdin, child.stdout, child.stderr]) (stream as Socket).unref();

  return {
    ...JSON.parse(firstLine),
    getOutput: () => output,
    async stop() {
      child.ref();
      child.stdin.end();
      await once(child, 'exit');
    },
  };
}

let sharedServer: Promise<ServerProcess> | undefined;

/** Returns the server that all test files of this worker process use. */
export function getSharedServer(): Promise<ServerProcess> {
  sharedServer ??= startServerProcess();
  return sharedServer;
}
