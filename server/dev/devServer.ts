import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { configSchema, parseConfig } from '../src/config.js';
import { createDependencies, type Dependencies } from '../src/dependencies.js';
import { startServer } from '../src/server.js';
import { createAccountsRouter } from './accounts/router.js';
import { prepareDatabase } from './database.js';
import { LOOPBACK_HOST } from './loopbackServer.js';
import { createMailRouter } from './mail/router.js';
import { createModelRouter } from './model/router.js';
import { requireTrustedClient } from './requireTrustedClient.js';
import { startStandIns, type StandIns } from './standIns.js';
import { createTabletsRouter } from './tablets/router.js';
import { DEVELOPMENT_WORKER_URL } from './workerUrl.js';

export interface DevServer {
  url: string;
  dependencies: Dependencies;
  standIns: StandIns;
  stop: () => Promise<void>;
}

const DEFAULT_SETTINGS = {
  HOST: LOOPBACK_HOST,
  PORT: '0',
  PUBLIC_URL: 'https://longhand.example',
  SERVER_SECRET: 'development-secret-of-at-least-32-characters',
  MAIL_FROM: 'Longhand <hello@longhand.example>',
};

/** Runs the production app against the stand-ins, with their control routes under `/dev`. */
export async function startDevServer(settings: NodeJS.ProcessEnv): Promise<DevServer> {
  const standIns = await startStandIns();
  const config = parseConfig(configSchema, {
    ...DEFAULT_SETTINGS,
    ...standIns.settings,
    ...settings,
  });
  await prepareDatabase(config.DATABASE_URL);
  const dependencies = createDependencies(config, DEVELOPMENT_WORKER_URL);

  const app = express();
  // The browser preview is served from another port of this computer.
  const origin = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
  app.use(cors({ origin, exposedHeaders: ['Retry-After', 'Date'], maxAge: 600 }));
  // The server is open to the local network, and each of these routes gives access to any account.
  const accessGuard = express
    .Router()
    .use(['/inbox', '/mails', '/sessions'], requireTrustedClient(settings.PHONE_ADDRESS));
  app.use(
    '/dev',
    accessGuard,
    express.json({ limit: '30mb' }),
    createAccountsRouter(dependencies),
    createMailRouter(standIns.inbox),
    createModelRouter(standIns.model, config),
    createTabletsRouter(standIns.tablets),
  );
  app.use(createApp(dependencies));

  const server = await startServer(app, dependencies);
  return {
    url: `http://${LOOPBACK_HOST}:${server.port}`,
    dependencies,
    standIns,
    async stop() {
      await standIns.stop();
      await server.stop();
    },
  };
}
