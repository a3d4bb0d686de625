import type { SampleEntry } from '../types';

export const week01: SampleEntry[] = [
  {
    daysAgo: 69,
    languages: ['en'],
    pages: [
      'New notebook, because the old one is in a box and I don’t know which. Fourteen months in this flat and the kitchen still has three wires where a lamp should be. I cook by the light of the extractor hood. It’s fine. Third night shift of four. Jo rang twice and I watched it ring.',
    ],
    moodLabel: 'drained',
    moodScore: -1,
    energy: 2,
    themes: {
      'The flat': 'three wires where a lamp should be',
      Work: 'Third night shift of four',
      Jo: 'Jo rang twice',
    },
    reflection: [
      [
        'You count the months, the wires and the shifts. The only thing you say about how it feels is two words long.',
        'It’s fine.',
      ],
      [
        'You could have written that you missed the calls. You chose a more exact verb.',
        'I watched it ring',
      ],
    ],
    question: ['What did you think Jo was going to say?', 'Jo rang twice'],
  },
  {
    daysAgo: 68,
    languages: ['en'],
    pages: [
      'Rang Jo back. Dad put the electric kettle on the gas. No harm done, apart from to the kettle. I had a new one ordered before she’d got to the end of the story. She said, I wasn’t asking for a kettle, Fran. I said it’s fine, it comes tomorrow.',
    ],
    moodLabel: 'anxious',
    moodScore: -1,
    energy: 2,
    themes: { Dad: 'Dad put the electric kettle on the gas', Jo: 'Rang Jo back' },
    reflection: [
      [
        'Jo tells you what she was not asking for. You answer with a delivery date.',
        'I wasn’t asking for a kettle, Fran',
      ],
    ],
    question: ['How did her story end?', 'before she’d got to the end of the story'],
  },
  {
    daysAgo: 66,
    languages: ['en'],
    pages: ['Slept nine till one. Toast. Slept. Nothing to report.'],
    moodLabel: 'drained',
    moodScore: -2,
    energy: 1,
    themes: { Sleep: 'Slept nine till one' },
    reflection: [['On a day with nothing in it, you still reported in.', 'Nothing to report.']],
    question: ['Who is the report for?', 'Nothing to report.'],
  },
  {
    daysAgo: 65,
    languages: ['en', 'de'],
    pages: [
      'The old lady downstairs had my parcel. Frau Behrens, 84, taught school for forty years and hasn’t stopped. I said “wegen dem Paket” and she kept hold of it until I said “wegen des Pakets”. Nine years in Bremen, she says, and I talk like a form. She asked me in. Said I had something on the stove. I had nothing on the stove.',
    ],
    moodLabel: 'neutral',
    moodScore: 0,
    energy: 2,
    themes: {
      'Frau Behrens': 'taught school for forty years and hasn’t stopped',
      German: 'I talk like a form',
    },
    reflection: [
      [
        'You describe her with some relish, for someone you got away from so quickly.',
        'she kept hold of it until I said',
      ],
      [
        'She corrected your grammar. The excuse you corrected yourself.',
        'I had nothing on the stove.',
      ],
    ],
    question: ['What did you go upstairs to instead?', 'She asked me in.'],
  },
  {
    daysAgo: 63,
    languages: ['en'],
    pages: [
      'A boy of six in for a wrist X-ray showed me his swimming badge and asked which ones I’ve got. I said I’d left them at home. Forty-three, a trawlerman’s daughter, and I can’t swim. Dad never learned either, he said it only made it take longer. Booked the adult beginners’ course at 2 a.m. Can always cancel.',
    ],
    uncertainWord: 'trawlerman’s',
    moodLabel: 'restless',
    moodScore: -1,
    energy: 3,
    themes: {
      Swimming: 'Booked the adult beginners’ course',
      Work: 'in for a wrist X-ray',
      Dad: 'Dad never learned either',
    },
    reflection: [
      ['What you could not tell a child of six, you put here in three words.', 'I can’t swim'],
      ['The booking gets one sentence, and the way out gets the next.', 'Can always cancel.'],
    ],
    question: ['What was still awake in you at two in the morning?', 'at 2 a.m.'],
  },
];
