import type { SampleEntry } from '../types';

export const week06: SampleEntry[] = [
  {
    daysAgo: 34,
    languages: ['en'],
    pages: [
      'Chips in Jo’s car, facing the river, both looking straight ahead, which is how our family does it. I said I didn’t know. She said you didn’t ask. I said no. Waited for myself to add something and didn’t.',
      'She says she doesn’t want me to move back, God forbid. She wants to ring up and say it was a horrible day and for me not to DO anything. Then she ate my scraps.',
    ],
    uncertainWord: 'scraps',
    moodLabel: 'grateful',
    moodScore: 1,
    energy: 3,
    themes: {
      Jo: 'Chips in Jo’s car',
      'Asking for help': 'She wants to ring up and say it was a horrible day',
    },
    reflection: [
      [
        'You had a defence, and you have written it out before. Here you let the charge stand.',
        'Waited for myself to add something and didn’t.',
      ],
      [
        'What she wants is smaller than you feared, and you put the hard part in capitals.',
        'for me not to DO anything',
      ],
    ],
    question: ['What will you do with your hands when she rings?', 'it was a horrible day'],
  },
  {
    daysAgo: 33,
    languages: ['en'],
    pages: [
      'Dad mended the strawberry net all afternoon and I held the end. His hands know all of it. He called me Jo twice and Maureen once and I answered to everything. Told him I’m learning to swim. He thought about it and said, “What for, are you going somewhere?”',
    ],
    moodLabel: 'calm',
    moodScore: 1,
    energy: 3,
    themes: { Dad: 'His hands know all of it.', Swimming: 'Told him I’m learning to swim.' },
    reflection: [
      [
        'The thing you were afraid of happened three times, in the middle of a good afternoon.',
        'I answered to everything',
      ],
    ],
    question: ['Who were you to him, while you held the end?', 'I held the end'],
  },
  {
    daysAgo: 32,
    languages: ['en'],
    pages: [
      'Ferry. Stayed on deck till Spurn light had gone. Found a sandwich in my coat pocket, in greaseproof, corners folded under. Don’t know when he did it.',
    ],
    uncertainWord: 'Spurn',
    moodLabel: 'sad',
    moodScore: -1,
    energy: 2,
    themes: { Dad: 'Found a sandwich in my coat pocket' },
    reflection: [
      [
        'You went over to look after him. He saw someone going to sea and did what he knows.',
        'corners folded under',
      ],
    ],
    question: ['What did you do with it?', 'Found a sandwich'],
  },
  {
    daysAgo: 30,
    languages: ['en'],
    pages: [
      'The flat looks like somebody’s about to move in or has just died. Nine boxes. At Dad’s you can’t put a cup down for things that mean something. Stood in the kitchen in the dark with my coat on and thought, well, who are you waiting for?',
    ],
    moodLabel: 'restless',
    moodScore: -1,
    energy: 2,
    themes: { 'The flat': 'Nine boxes.', Dad: 'At Dad’s you can’t put a cup down' },
    reflection: [
      [
        'This kitchen used to be “fine”. You have come back seeing it as a visitor would.',
        'somebody’s about to move in or has just died',
      ],
    ],
    question: [
      'You asked it and closed the notebook. Who are you waiting for?',
      'who are you waiting for?',
    ],
  },
  {
    daysAgo: 29,
    languages: ['en'],
    pages: [
      'BOTH EARS. On my back, Deniz’s hand under my head, and then I saw him over by the steps with both hands on his hips. It’s so quiet under there. You can hear your own neck. There’s a shuttlecock stuck in the roof girders that I’d never have known about.',
    ],
    moodLabel: 'proud',
    moodScore: 2,
    energy: 4,
    themes: { Swimming: 'BOTH EARS.' },
    reflection: [
      [
        'You never write that you floated. You work it out from where he was standing.',
        'I saw him over by the steps',
      ],
      ['The place you dreaded turns out to have things in it.', 'It’s so quiet under there.'],
    ],
    question: ['How long had you been doing it alone before you knew?', 'both hands on his hips'],
  },
];
