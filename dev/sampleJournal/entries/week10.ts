import type { SampleEntry } from '../types';

export const week10: SampleEntry[] = [
  {
    daysAgo: 6,
    languages: ['en'],
    pages: [
      'Early shift. Ankles, mostly. Washed one wall, which has shown up the others. Bed at nine with the eel book.',
    ],
    moodLabel: 'neutral',
    moodScore: 0,
    energy: 3,
    themes: { Work: 'Ankles, mostly.', 'The flat': 'Washed one wall', Sleep: 'Bed at nine' },
    reflection: [
      ['An ordinary day, and you pass no verdict on it.', 'Bed at nine with the eel book.'],
    ],
    question: ['What is it about the eels?', 'the eel book'],
  },
  {
    daysAgo: 5,
    languages: ['en'],
    pages: [
      'Dad didn’t know me on the phone. Very polite. Said his daughter lives in Germany, she takes photographs of bones, she’s the clever one but she doesn’t get home much. I said she sounds busy. He said no, she’s just like him, she doesn’t like a fuss at the gate.',
    ],
    moodLabel: 'sad',
    moodScore: -1,
    energy: 2,
    themes: { Dad: 'Dad didn’t know me on the phone.' },
    reflection: [
      [
        'He did not know your voice, and he described you exactly.',
        'she doesn’t like a fuss at the gate',
      ],
      ['You offered him your usual reason. He did not take it.', 'I said she sounds busy.'],
    ],
    question: ['What else would you like to ask him about his daughter?', 'she’s just like him'],
  },
  {
    daysAgo: 4,
    languages: ['en', 'de'],
    pages: [
      'Asked for 80 per cent hours, so I can do one week in five at Dad’s. Didn’t practise first. Less money, and no more paying for things instead of turning up. Told Hilde, who said “Na also” and dealt. I’m not moving back. I like it here. Odd to find that out now.',
    ],
    moodLabel: 'thoughtful',
    moodScore: 1,
    energy: 3,
    themes: {
      Work: 'Asked for 80 per cent hours',
      Dad: 'one week in five at Dad’s',
      'Asking for help': 'Didn’t practise first.',
      'Frau Behrens': 'Told Hilde',
    },
    reflection: [
      [
        'On the day you arrange to be away more, you write for the first time that you want to stay.',
        'I like it here.',
      ],
    ],
    question: ['What is “here” made of now?', 'Odd to find that out now.'],
  },
  {
    daysAgo: 2,
    languages: ['en'],
    pages: [
      'A length. Twenty-five metres, the deep end included, where the floor drops off and the tiles go dark. Slowest thing in the building. Gül walked along the side shouting in Turkish. There’s a badge for it, an orange seahorse, meant for five-year-olds. Deniz asked, as a joke, did I want one. I did.',
    ],
    moodLabel: 'joyful',
    moodScore: 2,
    energy: 5,
    themes: { Swimming: 'Twenty-five metres, the deep end included' },
    reflection: [
      [
        'He left you a joke to hide behind, and you did not use it.',
        'Deniz asked, as a joke, did I want one. I did.',
      ],
      [
        'You looked down at the deep end for long enough to describe it.',
        'the floor drops off and the tiles go dark',
      ],
    ],
    question: ['Who would you most like to show it to?', 'an orange seahorse'],
  },
  {
    daysAgo: 1,
    languages: ['en'],
    pages: [
      'Arms like wet rope. Posted the seahorse to Dad, with a note saying who it’s from and who that is. Jo rang, middling day. I’d got as far as typing “non-slip bath” when she said, I can hear you, you know. Shut the lid. She told me about her driving test instead, which I never knew she failed.',
    ],
    moodLabel: 'thoughtful',
    moodScore: 0,
    energy: 3,
    themes: {
      Dad: 'Posted the seahorse to Dad',
      Jo: 'Jo rang, middling day.',
      Swimming: 'Arms like wet rope.',
    },
    reflection: [
      [
        'You have sent him a good many useful things. This is the first that is only news of you.',
        'Posted the seahorse to Dad, with a note saying who it’s from and who that is.',
      ],
      [
        'When the laptop closed, you got a story you had never heard.',
        'which I never knew she failed',
      ],
    ],
    question: [
      'What else might you not know about Jo?',
      'She told me about her driving test instead',
    ],
  },
  {
    daysAgo: 0,
    languages: ['en', 'de'],
    pages: [
      'Kein Wecker. Breakfast under the green lamp, though it was light enough without. One box left and I’ve put a cloth on it, so now it’s a table. Jo rang about nothing. Dad is no better and isn’t going to be. I noticed I could know that and still want a second egg.',
      'Hilde asked on the stairs how I was. I had “fine” all ready, then stopped and checked. Es geht mir gut, ein bisschen traurig, aber gut. She didn’t correct any of it.',
    ],
    uncertainWord: 'cloth',
    moodLabel: 'calm',
    moodScore: 1,
    energy: 4,
    themes: {
      'The flat': 'Breakfast under the green lamp',
      Dad: 'Dad is no better',
      'Frau Behrens': 'Hilde asked on the stairs',
    },
    reflection: [
      [
        'You let the sad thing and the good morning share a page. Neither has to fix the other.',
        'I could know that and still want a second egg.',
      ],
      [
        '“Fine” used to end the conversation. Today you looked before you answered.',
        'then stopped and checked',
      ],
    ],
    question: ['Who else would you give the longer answer to?', 'ein bisschen traurig, aber gut'],
  },
];
