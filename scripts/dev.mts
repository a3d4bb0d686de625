// Starts the development server and then the Expo CLI. When either exits, the other is stopped.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { copyCanvasKit, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo.mjs';

const ports = { PORT: process.env.PORT || '4000', APP_PORT: process.env.APP_PORT || '8081' };
const children: ChildProcess[] = [];

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function assertPortIsFree(settingName: string, port: string): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(Number(port)), 'listening');
  } catch {
    exitWithMessage(
      `Port ${port} is not available. Stop the program that uses it, or set ${settingName}.`,
    );
  }
  await once(server.close(), 'close');
}

function stopChildren(): void {
  for (const child of children) child.kill('SIGTERM');
}

function superviseChild(child: ChildProcess): void {
  children.push(child);
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}

if (!existsSync('server/node_modules')) {
  exitWithMessage("The server's packages are missing. Run: npm ci --prefix server");
}
for (const [settingName, port] of Object.entries(ports)) await assertPortIsFree(settingName, port);
copyCanvasKit();
process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
  cwd: 'server',
  stdio: ['ignore', 'pipe', 'inherit'],
  env: { ...process.env, ...ports },
});
superviseChild(server);

// The server prints its addresses once it is listening.
server.stdout.once('data', () => {
  console.log(`App     http://localhost:${ports.APP_PORT}`);
  const expoArguments = ['start', 'dev', '--dev-client', '--port', ports.APP_PORT];
  const env = { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_PORT: ports.PORT };
  superviseChild(
    spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], { stdio: 'inherit', env }),
  );
});
server.stdout.pipe(process.stdout);
