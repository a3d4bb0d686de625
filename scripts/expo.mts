import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
/** Keeps the Expo CLI from contacting Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function runExpo(expoArguments: string[], environment: Record<string, string> = {}): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
  });
}

/** The browser preview loads Skia's WebAssembly from `dev/public`. */
export function copyCanvasKit(): void {
  cpSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), 'dev/public/canvaskit.wasm');
}
