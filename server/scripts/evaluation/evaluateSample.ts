import { readFile } from 'node:fs/promises';
import { ApiError } from '../../src/http/errors.js';
import type { ModelClient } from '../../src/model/modelClient.js';
import { BLANK_RECOGNITION } from '../../src/recognition/parseReply.js';
import { recognizePage } from '../../src/recognition/recognizePage.js';
import type { Sample } from './samples.js';
import { scoreTranscript, type Score } from './scores.js';

export interface SampleResult extends Score {
  durationSeconds: number;
  error?: ApiError;
}

/** A failed page is scored as an empty transcript, so that failing on hard pages is no advantage. */
export async function evaluateSample(
  modelClient: ModelClient,
  sample: Sample,
  languages: string[],
): Promise<SampleResult> {
  const request = { image: await readFile(sample.imagePath), languages, now: new Date() };
  const startTime = performance.now();
  let recognition = BLANK_RECOGNITION;
  let error: ApiError | undefined;
  try {
    recognition = await recognizePage(modelClient, request, new AbortController().signal);
  } catch (cause) {
    if (!(cause instanceof ApiError)) throw cause;
    error = cause;
  }
  const durationSeconds = (performance.now() - startTime) / 1000;
  return { ...scoreTranscript(recognition, sample.reference), durationSeconds, error };
}
