import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as baseTest, expect } from '@playwright/test';
import serveFiles from 'serve-handler';
import { DevApi } from '@/dev/devApi';
import { startServerProcess, type ServerProcess } from '@/test/serverProcess';
import { BrowserApp } from './BrowserApp';

interface TestFixtures {
  devApi: DevApi;
  app: BrowserApp;
  /** The app in another browser context: a second phone. */
  secondApp: BrowserApp;
}

interface WorkerFixtures {
  server: ServerProcess;
  previewUrl: string;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startServerProcess();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({}, provide) => {
      const options = {
        public: 'dev/dist',
        rewrites: [{ source: '**', destination: '/index.html' }],
      };
      const server = createServer((request, response) => serveFiles(request, response, options));
      await once(server.listen(0, '127.0.0.1'), 'listening');
      await provide(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  async devApi({ server }, provide) {
    const devApi = new DevApi(server.url);
    await devApi.resetStandIns();
    await provide(devApi);
  },

  async app({ page, server, devApi }, provide) {
    const app = await BrowserApp.create(page, server.url, devApi);
    await provide(app);
    expect(app.pageErrors).toEqual([]);
  },

  async secondApp({ browser, server, devApi }, provide) {
    const context = await browser.newContext();
    await provide(await BrowserApp.create(await context.newPage(), server.url, devApi));
    await context.close();
  },
});

export { expect };
