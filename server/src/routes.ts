import { accountRoutes } from './account/routes.js';
import { authRoutes } from './auth/routes.js';
import { entitlementRoutes } from './entitlement/routes.js';
import { healthRoutes } from './health/routes.js';
import type { Route } from './http/route.js';
import { pageRoutes } from './pages/routes.js';
import { pdfRoutes } from './pdf/routes.js';
import { recognitionRoutes } from './recognition/routes.js';
import { recordRoutes } from './records/routes.js';
import { reflectionRoutes } from './reflection/routes.js';
import { tabletRoutes } from './tablets/routes.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...entitlementRoutes,
  ...pageRoutes,
  ...recordRoutes,
  ...recognitionRoutes,
  ...reflectionRoutes,
  ...pdfRoutes,
  ...tabletRoutes,
];
