import type { z } from 'zod';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit.js';
import { defineRoute, type Route } from '../http/route.js';
import type { Model } from '../model/modelClient.js';
import { MODEL_ERROR_CODES } from '../model/modelErrors.js';
import { reflectDay } from './reflectDay.js';
import { reflectMonth } from './reflectMonth.js';
import { reflectWeek } from './reflectWeek.js';
import {
  dayReflectionSchema,
  dayRequestSchema,
  monthReflectionSchema,
  monthRequestSchema,
  weekReflectionSchema,
  weekRequestSchema,
} from './schemas.js';

/** Days, weeks and months share one quota. */
export const REFLECTION_LIMIT: RateLimit = {
  name: 'reflection',
  maxRequestCount: 1000,
  windowSeconds: 24 * 60 * 60,
};

interface ReflectionRoute<Body extends z.ZodType, Output extends z.ZodType> {
  path: string;
  summary: string;
  body: Body;
  response: Output;
  reflect: (
    model: Model,
    request: z.output<Body>,
    signal: AbortSignal,
  ) => Promise<z.output<Output>>;
}

function defineReflectionRoute<Body extends z.ZodType, Output extends z.ZodType>({
  reflect,
  ...route
}: ReflectionRoute<Body, Output>): Route {
  return defineRoute({
    ...route,
    method: 'post',
    access: 'entitlement',
    isRelay: true,
    errors: ['no_citation', 'rate_limited', ...MODEL_ERROR_CODES],
    async handle({ session, body, signal }, dependencies) {
      await consumeRateLimit(dependencies, REFLECTION_LIMIT, session.user.id);
      return reflect(dependencies.modelClient, body, signal);
    },
  });
}

export const reflectionRoutes = [
  defineReflectionRoute({
    path: '/reflect',
    summary: "Reflect on one day's transcripts; nothing is retained",
    body: dayRequestSchema,
    response: dayReflectionSchema,
    reflect: reflectDay,
  }),
  defineReflectionRoute({
    path: '/reflect/week',
    summary: "Write a pattern note from a week's mirrors; nothing is retained",
    body: weekRequestSchema,
    response: weekReflectionSchema,
    reflect: reflectWeek,
  }),
  defineReflectionRoute({
    path: '/reflect/month',
    summary:
      "Write growth notes and perspective checks from a month's mirrors; nothing is retained",
    body: monthRequestSchema,
    response: monthReflectionSchema,
    reflect: reflectMonth,
  }),
];
