import { z } from 'zod';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit.js';
import { readBytes } from '../http/parseRequest.js';
import { bytesSchema, defineRoute } from '../http/route.js';
import { languageListSchema } from '../http/schemas.js';
import { MAX_IMAGE_BYTES } from '../limits.js';
import { MODEL_ERROR_CODES } from '../model/modelErrors.js';
import { recognizePage } from './recognizePage.js';
import { dateOrderSchema, recognitionSchema } from './schemas.js';

export const RECOGNITION_LIMIT: RateLimit = {
  name: 'recognition',
  maxRequestCount: 500,
  windowSeconds: 24 * 60 * 60,
};

export const recognitionRoutes = [
  defineRoute({
    method: 'post',
    path: '/process',
    summary: 'Transcribe a JPEG or PNG image; nothing is retained',
    access: 'entitlement',
    isRelay: true,
    query: z.object({
      languages: z
        .string()
        .describe('Comma-separated language tags')
        .transform((list) => list.split(','))
        .pipe(languageListSchema),
      dateOrder: dateOrderSchema
        .optional()
        .describe('How to read a heading such as 3/4 on an English page'),
    }),
    body: bytesSchema,
    maxBodyBytes: MAX_IMAGE_BYTES,
    response: recognitionSchema,
    errors: ['image_unreadable', 'page_text_too_long', 'rate_limited', ...MODEL_ERROR_CODES],
    async handle({ session, query, body, signal }, dependencies) {
      await consumeRateLimit(dependencies, RECOGNITION_LIMIT, session.user.id);
      const request = {
        ...query,
        image: await readBytes(body),
        now: dependencies.getCurrentTime(),
      };
      return recognizePage(dependencies.modelClient, request, signal);
    },
  }),
];
