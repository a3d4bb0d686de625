import { ApiError } from '../http/errors.js';
import { MAX_PAGE_TEXT_LENGTH } from '../limits.js';
import { normalizeLanguages } from './detectedLanguages.js';
import { hasRepetitionLoop } from './repetitionLoop.js';
import type { Recognition, RecognitionReply } from './schemas.js';
import { extractUncertainWords } from './uncertainWords.js';
import { normalizeWrittenDate } from './writtenDate.js';

/** Control characters other than tab and line feed, and unpaired surrogates. */
const INVALID_CHARACTER_PATTERN = /(?![\t\n])[\p{Cc}\p{Cs}]/gu;

export const BLANK_RECOGNITION: Recognition = {
  text: '',
  languages: [],
  lowConfidenceSpans: [],
  writtenDate: null,
};

export function parseReply(
  reply: RecognitionReply,
  userLanguages: string[],
  now: Date,
): Recognition {
  const replyText = reply.text.replace(INVALID_CHARACTER_PATTERN, '').trim();
  const { text, lowConfidenceSpans } = extractUncertainWords(replyText);
  if (text.trim() === '') return BLANK_RECOGNITION;
  if (hasRepetitionLoop(text)) {
    throw new ApiError('model_reply_invalid', 'The model reply contains a repetition loop');
  }
  if (text.length > MAX_PAGE_TEXT_LENGTH) {
    const message = `The text has ${text.length} characters; the limit is ${MAX_PAGE_TEXT_LENGTH}`;
    throw new ApiError('page_text_too_long', message);
  }
  return {
    text,
    languages: normalizeLanguages(reply.languages, userLanguages),
    lowConfidenceSpans,
    writtenDate: reply.writtenDate && normalizeWrittenDate(reply.writtenDate, now),
  };
}
