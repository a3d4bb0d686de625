import { Router } from 'express';
import { z } from 'zod';
import type { Config } from '../../src/config.js';
import { recognitionReplySchema } from '../../src/recognition/schemas.js';
import { extractUncertainWords } from '../../src/recognition/uncertainWords.js';
import { drawPage } from './drawPage.js';
import { behaviorSchema, type ModelServer } from './modelServer.js';

const knownPageSchema = z.object({ image: z.string(), reply: recognitionReplySchema });

export function createModelRouter({ url, state }: ModelServer, config: Config): Router {
  const router = Router();

  router.get('/model', (_request, response) => {
    const isStandIn = config.MODEL_BASE_URL === url;
    response.json({ isStandIn, name: config.MODEL_NAME, requestCounts: state.requestCounts });
  });

  router.put('/model/behavior', (request, response) => {
    state.behavior = behaviorSchema.parse(request.body);
    response.status(204).end();
  });

  router.post('/model/reset', (_request, response) => {
    state.behavior = {};
    state.requestCounts = {};
    response.status(204).end();
  });

  // Makes the stand-in answer the base64 `image` with `reply`.
  router.post('/model/known-pages', async (request, response) => {
    const { image, reply } = knownPageSchema.parse(request.body);
    await state.knownPages.addPage(Buffer.from(image, 'base64'), reply);
    response.status(204).end();
  });

  // Draws a page of the reply's text, and makes the stand-in answer that page with the reply.
  router.post('/model/sample-pages', async (request, response) => {
    const reply = recognitionReplySchema.parse(request.body);
    const image = await drawPage(extractUncertainWords(reply.text).text);
    await state.knownPages.addPage(image, reply);
    response.type('jpeg').send(image);
  });

  return router;
}
