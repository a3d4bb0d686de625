import type { SampleEntry } from '../types';

export const week07: SampleEntry[] = [
  {
    daysAgo: 27,
    languages: ['en'],
    pages: [
      'Jo rang. Horrible day, he’d accused her of taking his discharge book. I sat on my hand, literally. Said “that’s rotten” and “oh, Jo”. Lasted twenty minutes, then sent her a link to a lockable document case. She sent back a picture of a kettle.',
    ],
    moodLabel: 'thoughtful',
    moodScore: 0,
    energy: 3,
    themes: {
      Jo: 'She sent back a picture of a kettle.',
      Dad: 'he’d accused her of taking his discharge book',
    },
    reflection: [
      [
        'The habit came back, but now it is a joke that belongs to both of you.',
        'a picture of a kettle',
      ],
    ],
    question: ['What did you hear in the twenty minutes?', 'Lasted twenty minutes'],
  },
  {
    daysAgo: 25,
    languages: ['de'],
    pages: [
      'Heute habe ich bei Frau Behrens geklingelt, ohne Paket, ohne Grund. Ich hatte Tee aus England dabei. Sie findet ihn zu stark und hat drei Tassen getrunken. Ihr Mann hat sie am Ende für die Kellnerin gehalten. „Er gab gutes Trinkgeld“, sagte sie. Wir haben lange nichts gesagt.',
    ],
    moodLabel: 'calm',
    moodScore: 1,
    energy: 3,
    themes: { 'Frau Behrens': 'ohne Paket, ohne Grund' },
    reflection: [
      [
        'Until now it took a parcel, a lost key or a card game. You make a point of having had no reason.',
        'ohne Paket, ohne Grund',
      ],
      [
        'She tells her worst thing as a joke, the way you do. Neither of you follows it with another.',
        'Wir haben lange nichts gesagt.',
      ],
    ],
    question: [
      'What does she know that you would like to ask about?',
      'für die Kellnerin gehalten',
    ],
  },
  {
    daysAgo: 24,
    languages: ['en'],
    pages: [
      'Confused old gentleman for a chest film, wouldn’t stand at the plate, porters sighing. Normally I get brisk. Asked what he used to do. Crane driver. Asked what you can see from up there and he put his chin up to show me, and I took it. Best chest I’ve done all year. Ran eleven minutes late.',
    ],
    moodLabel: 'calm',
    moodScore: 1,
    energy: 4,
    themes: { Work: 'Best chest I’ve done all year.' },
    reflection: [
      [
        'You do not mention your father. He is in the question you thought to ask.',
        'Asked what he used to do.',
      ],
    ],
    question: ['What has being brisk been saving you from?', 'Normally I get brisk.'],
  },
  {
    daysAgo: 22,
    languages: ['en'],
    pages: [
      'Nights, two of them Miriam’s. Missed swimming. Cereal for tea, standing up. So much for the new woman.',
    ],
    moodLabel: 'drained',
    moodScore: -1,
    energy: 1,
    themes: { Work: 'Nights, two of them Miriam’s.', Swimming: 'Missed swimming.' },
    reflection: [
      [
        'One tired evening, and you are ready to call off the last three weeks.',
        'So much for the new woman.',
      ],
    ],
    question: ['Who said there had to be a new one?', 'the new woman'],
  },
];
