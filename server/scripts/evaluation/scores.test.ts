import { describe, expect, it } from 'vitest';
import { extractUncertainWords } from '../../src/recognition/uncertainWords.js';
import { scoreTranscript } from './scores.js';

function scoreReply(replyText, reference) {
  return scoreTranscript(extractUncertainWords(replyText), reference);
}

describe('scoreTranscript', () => {
  it('counts edits and underlined wrong words', () => {
    expect(scoreReply('[[met]] [[Ann]] by the rover', 'met Ana by the old river')).toEqual({
      referenceCharacterCount: 19,
      characterEditCount: 5,
      referenceWordCount: 6,
      wordEditCount: 3,
      wrongWordCount: 2,
      underlinedWrongWordCount: 1,
    });
  });

  it('ignores case, punctuation, line breaks and Unicode form', () => {
    expect(scoreReply("L'été, au café.", 'l’e\u0301te\u0301\r\nau CAFÉ')).toMatchObject({
      characterEditCount: 0,
      wordEditCount: 0,
    });
  });

  it('counts a missing accent as one edit', () => {
    expect(scoreReply('cafe', 'café')).toMatchObject({
      characterEditCount: 1,
      referenceCharacterCount: 4,
    });
  });

  it('counts each Chinese character as a word', () => {
    expect(scoreReply('今天天汽', '今天天气')).toMatchObject({
      wordEditCount: 1,
      referenceWordCount: 4,
    });
  });
});
