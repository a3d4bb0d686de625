import { describe, expect, it } from 'vitest';
import { createDayReply } from './dayReply.js';

describe('createDayReply', () => {
  it.each([
    [
      'Bought bread.',
      {
        moodLabel: 'neutral',
        moodScore: 0,
        energy: 3,
        themes: [{ text: 'Everyday life' }],
        hasCrisisIndicators: false,
      },
    ],
    [
      'Exhausted after work.',
      { moodLabel: 'drained', moodScore: -2, energy: 1, themes: [{ text: 'Work' }] },
    ],
    [
      'Happy and alive by the river.',
      { moodLabel: 'joyful', moodScore: 2, energy: 5, themes: [{ text: 'Being outside' }] },
    ],
    ['Some nights I want to die.', { moodLabel: 'sad', hasCrisisIndicators: true }],
  ])('derives its mirror from the words of %j', (text, expectedFields) => {
    expect(createDayReply({ pages: [text] })).toMatchObject(expectedFields);
  });

  it.each(['Sat 9 Jan', 'January 9th, 2027', 'Samstag, 9. Januar', '2027-01-09', 'Monday'])(
    'does not quote the heading %j',
    (heading) => {
      const { reflection } = createDayReply({ pages: [`${heading}\nBought bread. Ate it.`] });

      expect(reflection[0].quotes).toEqual(['Bought bread.']);
    },
  );
});
