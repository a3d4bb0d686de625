import type { SampleEntry } from '../types';

export const week08: SampleEntry[] = [
  {
    daysAgo: 20,
    languages: ['en'],
    pages: [
      'Jens came for the fondue forks, which neither of us has ever used. He’s grown a beard and is moving to Kiel with someone called Antje. He looked at the wires and said he could do that in five minutes, and I nearly let him. I think I’ve been leaving it for him. Gave him his jumper back. Said thank you for wrapping the shade.',
    ],
    moodLabel: 'sad',
    moodScore: -1,
    energy: 2,
    themes: { Jens: 'moving to Kiel', 'The flat': 'He looked at the wires' },
    reflection: [
      [
        'He offers the very thing the kitchen has been waiting for, and that is how you find out.',
        'I think I’ve been leaving it for him.',
      ],
    ],
    question: ['What stopped you at “nearly”?', 'I nearly let him'],
  },
  {
    daysAgo: 19,
    languages: ['en'],
    pages: [
      'Miriam asked how I was and I said not very good, actually. She shut the door of room 2 and put the DO NOT ENTER light on. Ten minutes. Nobody died.',
    ],
    moodLabel: 'sad',
    moodScore: -1,
    energy: 2,
    themes: { 'Asking for help': 'not very good, actually', Work: 'She shut the door of room 2' },
    reflection: [
      ['She has asked before, and you had a shorter answer then.', 'not very good, actually'],
    ],
    question: ['What had you expected those ten minutes to cost?', 'Nobody died.'],
  },
  {
    daysAgo: 17,
    languages: ['en'],
    pages: [
      'Four boxes. Put the radio on and didn’t sort, just took things out and stood them somewhere. Found the old notebook and didn’t read it. Found the other towel. Put the bread maker on the pavement with a note and watched from the window like a fisherman. Gone in nine minutes.',
    ],
    moodLabel: 'hopeful',
    moodScore: 1,
    energy: 4,
    themes: { 'The flat': 'just took things out and stood them somewhere' },
    reflection: [
      [
        'No system, no tabs. Nearly every sentence starts with something you did.',
        'Put the radio on and didn’t sort',
      ],
    ],
    question: ['Which thing looked most at home once it was out?', 'stood them somewhere'],
  },
  {
    daysAgo: 15,
    languages: ['en', 'de'],
    pages: [
      'Six strokes, then swallowed a good deal of the Südbad. Deniz says I swim like someone carrying a tray. “Ausatmen, Frances. Es kommt neue.” Breathe out, there’ll be more. Went for a coffee after with Gül from the course, who is 61 and learning so as to spite her son-in-law.',
    ],
    moodLabel: 'proud',
    moodScore: 1,
    energy: 4,
    themes: { Swimming: 'Six strokes', German: 'Es kommt neue.' },
    reflection: [
      [
        'You rarely translate anything in here. This one you wanted in both languages.',
        'Breathe out, there’ll be more.',
      ],
    ],
    question: ['What is on the tray?', 'like someone carrying a tray'],
  },
  {
    daysAgo: 14,
    languages: ['en'],
    pages: [
      'Clinic letter. It says what we knew, with a score. Jo read it to me from the car and then neither of us hung up. Forty minutes, mostly her indicator. I had the laptop right there and I left it shut.',
    ],
    moodLabel: 'sad',
    moodScore: -1,
    energy: 3,
    themes: { Dad: 'It says what we knew, with a score.', Jo: 'neither of us hung up' },
    reflection: [
      [
        'The letter gets one line. The rest is about staying on the phone.',
        'Forty minutes, mostly her indicator.',
      ],
      [
        'You note what you did not do as carefully as you once listed what you did.',
        'I left it shut',
      ],
    ],
    question: ['What did you feel, with nothing to look up?', 'I had the laptop right there'],
  },
];
