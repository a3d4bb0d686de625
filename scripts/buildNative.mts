import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from './expo.mjs';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const NON_PRODUCTION_MODULE_PATTERN = /^\/?(dev|e2e|test|bench|scripts|server)\//;

function listBundledModules(platform: string): string[] {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.hbc.map'));
  if (!sourceMapName) throw new Error(`${directory} has no source map of Hermes bytecode`);
  return JSON.parse(readFileSync(join(directory, sourceMapName), 'utf8')).sources;
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
runExpo(['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://longhand.example',
});

for (const platform of PLATFORMS) {
  const modulePaths = listBundledModules(platform);
  if (!modulePaths.includes('/AppRoot.tsx')) {
    throw new Error(
      `The ${platform} source map does not list /AppRoot.tsx, so its paths cannot be checked`,
    );
  }
  const unexpectedPaths = modulePaths.filter((path) => NON_PRODUCTION_MODULE_PATTERN.test(path));
  if (unexpectedPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${unexpectedPaths.join(', ')}`);
  }
  console.log(`${platform}: Hermes bytecode of ${modulePaths.length} modules, none from dev/`);
}
