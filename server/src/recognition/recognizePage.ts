import { setTimeout } from 'node:timers/promises';
import type { MessageContent, Model, ModelClient } from '../model/modelClient.js';
import { isBlankImage } from './blankImage.js';
import { markDifferingWords } from './compareReadings.js';
import { BLANK_RECOGNITION, parseReply } from './parseReply.js';
import { prepareImage } from './prepareImage.js';
import { buildRecognitionPrompt } from './prompt.js';
import type { DateOrder, Recognition } from './schemas.js';

// After the first reading, the second may take the longer of these two.
const MIN_VERIFIER_TIMEOUT_MS = 1000;
const VERIFIER_TIMEOUT_RATIO = 0.25;

interface RecognitionRequest {
  image: Buffer;
  languages: string[];
  dateOrder?: DateOrder;
  /** Determines the century of a two-digit year. */
  now: Date;
}

export async function recognizePage(
  modelClient: ModelClient,
  { image, languages, dateOrder, now }: RecognitionRequest,
  signal: AbortSignal,
): Promise<Recognition> {
  const jpeg = await prepareImage(image);
  if (await isBlankImage(jpeg)) return BLANK_RECOGNITION;

  const prompt = buildRecognitionPrompt(languages, dateOrder);
  const url = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  const content: MessageContent = [{ type: 'image_url', image_url: { url } }];
  const controller = new AbortController();
  const readingSignal = AbortSignal.any([signal, controller.signal]);

  async function readPage(model: Model): Promise<Recognition> {
    return parseReply(await model.requestReply(prompt, content, readingSignal), languages, now);
  }

  if (!modelClient.verifier) return readPage(modelClient);
  try {
    return await combineReadings(readPage(modelClient), readPage(modelClient.verifier));
  } finally {
    controller.abort();
  }
}

/** Returns the first reading unchanged if the second fails or is late. */
async function combineReadings(
  firstRequest: Promise<Recognition>,
  secondRequest: Promise<Recognition>,
): Promise<Recognition> {
  const optionalSecondRequest = secondRequest.catch(() => undefined);
  const startTime = performance.now();
  const firstReading = await firstRequest;
  const durationMs = performance.now() - startTime;

  const timeoutMs = Math.max(MIN_VERIFIER_TIMEOUT_MS, durationMs * VERIFIER_TIMEOUT_RATIO);
  const timeout = setTimeout(timeoutMs, undefined, { ref: false });
  const secondReading = await Promise.race([optionalSecondRequest, timeout]);
  return secondReading ? markDifferingWords(firstReading, secondReading.text) : firstReading;
}
