import type { SampleEntry } from '../types';

export const week04: SampleEntry[] = [
  {
    daysAgo: 48,
    languages: ['en', 'de'],
    pages: [
      'Went back. Had a speech ready about shifts. Deniz only said “Schön, dass du da bist” and handed me a float. Told him I’m scared of it closing over my ears. Never said that to anyone, didn’t know it was the ears till I heard myself. He said then today we do one ear. Did one ear.',
    ],
    moodLabel: 'hopeful',
    moodScore: 1,
    energy: 3,
    themes: { Swimming: 'Did one ear.', 'Asking for help': 'Told him I’m scared' },
    reflection: [
      [
        'You brought an excuse and, when nobody asked for it, said the true thing instead.',
        'Had a speech ready about shifts.',
      ],
      [
        'Once it was said aloud, the fear had a size.',
        'didn’t know it was the ears till I heard myself',
      ],
    ],
    question: ['What else could be done one ear at a time?', 'today we do one ear'],
  },
  {
    daysAgo: 47,
    languages: ['en'],
    pages: [
      'Opened a box, looking for the other towel. It was the one marked MISC in Jens’s capitals. Fondue forks, half the Scrabble, and Mum’s green glass lampshade wrapped in his good jumper. He must have done that. Closed it again, but I’ve not taped it.',
    ],
    uncertainWord: 'Fondue',
    moodLabel: 'thoughtful',
    moodScore: 0,
    energy: 3,
    themes: { 'The flat': 'Opened a box', Jens: 'wrapped in his good jumper' },
    reflection: [
      [
        'You find that he took care over something of yours, and allow it five words.',
        'He must have done that.',
      ],
    ],
    question: ['What are you leaving room for, without the tape?', 'I’ve not taped it'],
  },
  {
    daysAgo: 45,
    languages: ['en'],
    pages: [
      'Dad was found at the fish dock at five in the morning with his sandwiches. It’s been a retail park for thirty years. A security guard sat with him till Jo came. She told me by text, full stops and everything. I’ve compared eleven GPS trackers. I have them open in eleven tabs and I feel sick.',
    ],
    moodLabel: 'anxious',
    moodScore: -2,
    energy: 2,
    themes: { Dad: 'found at the fish dock', Jo: 'She told me by text' },
    reflection: [
      [
        'You reach for something to order, as you did with the kettle. This time you notice that it is not working.',
        'I have them open in eleven tabs and I feel sick',
      ],
      [
        'The one person who helps on this page does it by sitting down.',
        'A security guard sat with him',
      ],
    ],
    question: [
      'If there were nothing to buy, what would you do next?',
      'I’ve compared eleven GPS trackers',
    ],
  },
  {
    daysAgo: 44,
    languages: ['en'],
    pages: ['He’d made sandwiches. He got up in the dark and cut them and wrapped them.'],
    moodLabel: 'sad',
    moodScore: -2,
    energy: 1,
    themes: { Dad: 'He’d made sandwiches.' },
    reflection: [
      [
        'A day later, this is the detail that stayed. You go through it step by step, as he did.',
        'cut them and wrapped them',
      ],
    ],
    question: ['When did you last watch him do that?', 'He got up in the dark'],
  },
  {
    daysAgo: 42,
    languages: ['de'],
    pages: [
      'Rommé, dreimal verloren. Ich habe Frau Behrens von Papa erzählt. Sie hat nicht gesagt, dass es ihr leidtut. Sie hat gefragt, wann ich fahre. Ich habe den Dienstplan erklärt, sehr ausführlich. Sie sagte: „Das war fehlerfrei. Und wann fahren Sie?“ Ich habe Angst, dass er mich nicht erkennt.',
    ],
    moodLabel: 'thoughtful',
    moodScore: 0,
    energy: 2,
    themes: {
      'Frau Behrens': 'Sie hat gefragt, wann ich fahre.',
      Dad: 'dass er mich nicht erkennt',
      German: 'Das war fehlerfrei.',
    },
    reflection: [
      [
        'She gets the rota, at length. The page gets the reason, in one line.',
        'Ich habe Angst, dass er mich nicht erkennt.',
      ],
    ],
    question: ['What does staying away let you go on not knowing?', 'Und wann fahren Sie?'],
  },
];
