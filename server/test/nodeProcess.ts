import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { LOOPBACK_HOST } from '../dev/loopbackServer.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

interface ProcessResult {
  exitCode: number | null;
  /** Standard output and standard error. */
  output: string;
}

export interface NodeProcess {
  pid: number | undefined;
  /** Resolves once the process prints a line that ends with its port. */
  waitForUrl: () => Promise<string>;
  waitForExit: () => Promise<ProcessResult>;
  kill: (signal: NodeJS.Signals) => Promise<ProcessResult>;
}

/** Runs Node in the server's directory, with `settings` as its whole environment. */
export function spawnNodeProcess(
  nodeArguments: string[],
  settings: NodeJS.ProcessEnv,
): NodeProcess {
  const child = spawn(process.execPath, nodeArguments, { cwd: SERVER_DIRECTORY, env: settings });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const firstOutput = once(child.stdout, 'data');
  const result = once(child, 'close').then(() => ({ exitCode: child.exitCode, output }));

  return {
    pid: child.pid,
    async waitForUrl() {
      await Promise.race([firstOutput, result]);
      const port = output.match(/listening on \S+:(\d+)$/m)?.[1];
      if (!port) throw new Error(`The process did not start listening; its output is: ${output}`);
      return `http://${LOOPBACK_HOST}:${port}`;
    },
    waitForExit: () => result,
    kill(signal) {
      child.kill(signal);
      return result;
    },
  };
}
