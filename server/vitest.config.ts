import { defineConfig } from 'vitest/config';

const SAMPLE_TESTS = '{src,dev,scripts,test}/**/*.samples.test.ts';

export default defineConfig({
  test: {
    maxWorkers: 1,
    // Each file still starts its own server and database; only the loaded modules are shared.
    isolate: false,
    unstubEnvs: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          globalSetup: 'test/buildServer.ts',
          include: ['{src,dev,scripts,test}/**/*.test.ts'],
          exclude: [SAMPLE_TESTS],
        },
      },
      { extends: true, test: { name: 'samples', include: [SAMPLE_TESTS] } },
    ],
  },
});
