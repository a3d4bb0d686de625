import { defineConfig } from 'vitest/config';

const TEST_DIRECTORIES = '{components,dev,hooks,services,test,utils}';
const SAMPLE_TESTS = `${TEST_DIRECTORIES}/**/*.samples.test.ts`;

// `*.test.ts` files run here, in Node. `*.test.tsx` files need React Native, and run under Jest.
export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    maxWorkers: 1,
    // The test files of a worker share its modules, and so its server process.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'services',
          include: [`${TEST_DIRECTORIES}/**/*.test.ts`],
          exclude: [SAMPLE_TESTS],
        },
      },
      { extends: true, test: { name: 'samples', include: [SAMPLE_TESTS] } },
    ],
  },
});
