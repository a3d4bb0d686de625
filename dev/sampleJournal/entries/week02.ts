import type { SampleEntry } from '../types';

export const week02: SampleEntry[] = [
  {
    daysAgo: 62,
    languages: ['en'],
    pages: [
      'Made Jo a spreadsheet. Tablets, bins, GP, who has a key. Colour-coded, five tabs, took the whole of my day off and I’ll admit I enjoyed it. It shows you when the other person has opened it. She hasn’t.',
    ],
    moodLabel: 'restless',
    moodScore: 0,
    energy: 3,
    themes: { Jo: 'Made Jo a spreadsheet', Dad: 'Tablets, bins, GP, who has a key' },
    reflection: [
      [
        'You gave a whole day to your father, and he does not appear on the page.',
        'took the whole of my day off',
      ],
    ],
    question: ['What do you hope Jo will see when she opens it?', 'She hasn’t.'],
  },
  {
    daysAgo: 60,
    languages: ['en', 'de'],
    pages: [
      'First lesson. Five of us in water up to the ribs, like cattle. The teacher is Deniz, about twelve years old. All we had to do was put our faces in and blow. Everyone else made bubbles. I say “einatmen, nicht atmen, weiteratmen” sixty times a shift and it turns out I can only do the middle one.',
    ],
    moodLabel: 'anxious',
    moodScore: -1,
    energy: 3,
    themes: { Swimming: 'put our faces in and blow', Work: 'sixty times a shift' },
    reflection: [
      [
        'There are three jokes here and no word for being frightened. The last joke comes closest.',
        'I can only do the middle one',
      ],
    ],
    question: ['What happened in the second your face was under?', 'Everyone else made bubbles.'],
  },
  {
    daysAgo: 58,
    languages: ['en'],
    pages: [
      'Jo, 11 at night, no hello: “I don’t need tabs, I need a sister.” I pay for the cleaner. I pay for the alarm he won’t wear. I found the memory clinic, I filled in the form, I sat on hold to Hull for fifty minutes from a corridor in another country. She lives four streets from him because she never went anywhere and somehow that is a thing I did to her.',
      'Didn’t say any of that. Said I could hear she was tired. She hates that.',
    ],
    moodLabel: 'angry',
    moodScore: -2,
    energy: 3,
    themes: { Jo: 'I don’t need tabs, I need a sister', Dad: 'the alarm he won’t wear' },
    reflection: [
      [
        'She says one sentence and you reply with an invoice. Every item on it can be done from Bremen.',
        'I pay for the cleaner. I pay for the alarm he won’t wear.',
      ],
      ['The gentle thing you said aloud was one you knew would sting.', 'She hates that.'],
    ],
    question: [
      'Which line of the first page would you want her to have heard?',
      'Didn’t say any of that.',
    ],
  },
  {
    daysAgo: 57,
    languages: ['en'],
    pages: [
      'Awake till four winning the argument. Then X-rayed a left knee that should have been a right. First time in nineteen years. Miriam asked if everything was all right at home and I said fine.',
    ],
    moodLabel: 'drained',
    moodScore: -2,
    energy: 1,
    themes: {
      Sleep: 'Awake till four',
      Work: 'a left knee that should have been a right',
      Jo: 'winning the argument',
    },
    reflection: [['Someone noticed, and asked. She got the word you keep ready.', 'I said fine']],
    question: ['When Miriam said “at home”, which place did you think of?', 'all right at home'],
  },
];
