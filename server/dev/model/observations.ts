interface ObservationRule {
  /** Comma-separated, as in the lexicon. */
  words: string;
  /** `{word}` stands for the matched word. */
  observation: string;
  question: string;
}

/** The first two rules that match different sentences give a day's reflection; the first gives its question. */
export const OBSERVATION_RULES: ObservationRule[] = [
  {
    words: 'first time, for once, zum ersten Mal',
    observation: 'Something happened that usually does not, and you give it a single line.',
    question: 'What was different about today that made room for it?',
  },
  {
    words: 'I keep, immer wieder',
    observation: 'You catch yourself in a habit here, and name it without excusing it.',
    question: 'If you stopped for one day, what would you notice first?',
  },
  {
    words: 'sorry, guilty, lazy, wasted, faul',
    observation: 'You judge yourself almost in passing. The word you reach for is “{word}”.',
    question: 'What would you call it if a friend had spent the day this way?',
  },
  {
    words: 'should, ought, supposed to, sollte',
    observation: 'You write “{word}”, and leave out who is asking.',
    question: 'How does this sentence end if it begins with what you want?',
  },
  {
    words: 'finally, at last, endlich',
    observation: 'With “{word}”, you let slip how long you had been waiting.',
    question: 'When did the waiting begin?',
  },
  {
    words: 'again, wieder',
    observation: 'You tell this as one moment, but the word you use is “{word}”.',
    question: 'What happens in the minute just before, each time?',
  },
  {
    words: 'always, never, everyone, nobody, immer, nie',
    observation: 'One day turns into a rule here, on the strength of “{word}”.',
    question: 'When was the last exception, and who was there?',
  },
  {
    words: 'fine, okay, whatever, egal',
    observation: 'You close the subject with “{word}”, and move on quickly.',
    question: 'What would you have written with three more lines for it?',
  },
  {
    words: 'maybe, perhaps, I think, vielleicht',
    observation: 'You come close to saying it outright, then soften it with “{word}”.',
    question: 'How does that sentence sound without the doubt in it?',
  },
  {
    words: 'want, wanted, wish, möchte',
    observation: 'Among everything that happened, this line is about what you want.',
    question: 'Who else knows that you want this?',
  },
  {
    words: 'but, though, aber',
    observation: 'This sentence turns on “{word}”. You let both halves stand.',
    question: 'Which half of that sentence would you say out loud?',
  },
  {
    words: 'only, just, nur',
    observation: 'You make this smaller with “{word}”, and still you wrote it down.',
    question: 'What made this worth the ink?',
  },
];

/** Applies to the first sentence when no rule matches. */
export const DEFAULT_RULE = {
  observation: 'Of everything in the day, this is what you put first.',
  question: 'What about this moment would you like to remember in a year?',
};

/** Replaces all other rules when the day has crisis indicators. */
export const CRISIS_RULE = {
  observation: 'You put something very heavy into words today.',
  question: 'Who could be with you for a while tonight?',
};
