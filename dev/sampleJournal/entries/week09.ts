import type { SampleEntry } from '../types';

export const week09: SampleEntry[] = [
  {
    daysAgo: 12,
    languages: ['de'],
    pages: [
      'Zum ersten Mal beim Rommé gewonnen! Ich habe auch geschummelt. Sie hat es gesehen, den Eierlikör geholt und gesagt: „Ich heiße Hilde.“ Nach sechzehn Monaten im selben Haus. Auf der Treppe habe ich gesungen.',
    ],
    uncertainWord: 'Eierlikör',
    moodLabel: 'joyful',
    moodScore: 2,
    energy: 4,
    themes: { 'Frau Behrens': 'Ich heiße Hilde.' },
    reflection: [
      [
        'She offered her first name on the day you stopped behaving perfectly.',
        'Ich habe auch geschummelt.',
      ],
    ],
    question: ['What did you sing?', 'Auf der Treppe habe ich gesungen.'],
  },
  {
    daysAgo: 10,
    languages: ['en'],
    pages: [
      'Couldn’t think of the word for colander. In either language. Stood there holding it with my heart going. It came after a minute, and I know, I KNOW, four hours’ sleep. Did the clinic’s test on myself anyway. Drew a lovely clock.',
    ],
    moodLabel: 'anxious',
    moodScore: -1,
    energy: 2,
    themes: { Sleep: 'four hours’ sleep', Dad: 'Did the clinic’s test on myself' },
    reflection: [
      [
        'Until now the fear has been for him. This is the first page where it is for you, and it ends on a joke.',
        'Drew a lovely clock.',
      ],
    ],
    question: ['Has Jo ever stood there holding something?', 'with my heart going'],
  },
  {
    daysAgo: 9,
    languages: ['en'],
    pages: [
      'Told Jo about the colander. She said hers was “radiator” and she’d sat on the stairs for an hour. We laughed till she had to pull over. I rang her, is the thing. I had a horrible day and I rang her up and she didn’t do anything.',
    ],
    moodLabel: 'grateful',
    moodScore: 1,
    energy: 3,
    themes: { Jo: 'Told Jo about the colander.', 'Asking for help': 'I rang her, is the thing.' },
    reflection: [
      [
        'These are almost her words from the car in Hull. You had taken them as something she needed.',
        'I had a horrible day and I rang her up and she didn’t do anything',
      ],
    ],
    question: [
      'What else have you each been frightened of separately?',
      'she’d sat on the stairs for an hour',
    ],
  },
  {
    daysAgo: 8,
    languages: ['en'],
    pages: [
      'Lamp is up. Miriam’s ladder, Gül’s son-in-law’s drill, Hilde at the fuse box giving orders. I did the wires myself. Mum’s green shade makes everyone look slightly seasick, it always did. Four people in my kitchen and three chairs. It turns out the walls are filthy.',
    ],
    moodLabel: 'proud',
    moodScore: 2,
    energy: 5,
    themes: {
      'The flat': 'Lamp is up.',
      'Asking for help': 'Miriam’s ladder, Gül’s son-in-law’s drill',
      'Frau Behrens': 'Hilde at the fuse box',
    },
    reflection: [
      [
        'A five-minute job, and you found a way to need three other people for it.',
        'Four people in my kitchen and three chairs.',
      ],
      ['One part you kept.', 'I did the wires myself.'],
    ],
    question: ['Who is the fourth chair for?', 'three chairs'],
  },
];
