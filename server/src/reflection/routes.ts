import { consumeRateLimit, type RateLimit } from '../http/rateLimit.js';
import { defineRoute } from '../http/route.js';
import { MODEL_ERROR_CODES } from '../model/modelClient.js';
import { reflectDay } from './reflectDay.js';
import { dayReflectionSchema, dayRequestSchema } from './schemas.js';

const REFLECTION_LIMIT: RateLimit = {
  name: 'reflection',
  maxRequestCount: 1000,
  windowSeconds: 24 * 60 * 60,
};

export const reflectionRoutes = [
  defineRoute({
    method: 'post',
    path: '/reflect',
    summary: "Reflect on one day's transcripts; nothing is retained",
    access: 'entitlement',
    isRelay: true,
    body: dayRequestSchema,
    response: dayReflectionSchema,
    errors: ['no_citation', 'rate_limited', ...MODEL_ERROR_CODES],
    async handle({ session, body, signal }, dependencies) {
      await consumeRateLimit(dependencies, REFLECTION_LIMIT, session.user.id);
      return reflectDay(dependencies.modelClient, body, signal);
    },
  }),
];
