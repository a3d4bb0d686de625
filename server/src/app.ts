import express, { type Express } from 'express';
import helmet from 'helmet';
import { createAppLinkRouter } from './auth/appLinkRouter.js';
import type { Dependencies } from './dependencies.js';
import { createRouter } from './http/createRouter.js';
import { ApiError } from './http/errors.js';
import { handleError } from './http/handleError.js';
import { routes } from './routes.js';

/** Omits Helmet's `upgrade-insecure-requests`, which breaks the landing page over plain HTTP. */
const CSP_DIRECTIVES = {
  defaultSrc: "'none'",
  scriptSrc: "'self'",
  styleSrc: "'self'",
  fontSrc: "'self'",
  baseUri: "'none'",
  formAction: "'none'",
  frameAncestors: "'none'",
};

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  app.set('etag', false);
  app.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives: CSP_DIRECTIVES } }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(createRouter(routes, dependencies));
  app.use(createAppLinkRouter(dependencies.config));
  app.use(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
  app.use(handleError);
  return app;
}
