import type { RecognitionReply } from '../../src/recognition/schemas.js';
import type { DayReply } from '../../src/reflection/replySchemas.js';

export const UNKNOWN_PAGE_REPLY: RecognitionReply = {
  text:
    'This is sample text, because no model is configured.\n\n' +
    'Took the long way home and did not look at my phone once. I keep calling that wasted time, ' +
    'but it was the only [[quiet]] part of the day.',
  languages: ['en'],
  writtenDate: null,
};

/** Builds a mirror from the first and last sentence of `pages`. */
export function createDayReply(pages: string[]): DayReply {
  const sentences = pages.flatMap((text) => text.split(/(?<=[.!?])\s+|\n+/));
  const firstQuotes = sentences.slice(0, 1);
  const lastQuotes = sentences.slice(-1);
  return {
    themes: [{ text: 'Everyday life', quotes: firstQuotes }],
    reflection: [{ text: 'You put this first, before anything else.', quotes: firstQuotes }],
    question: { text: 'What would the next sentence have been?', quotes: lastQuotes },
    moodLabel: 'calm',
    moodScore: 1,
    energy: 3,
    hasCrisisIndicators: false,
  };
}
