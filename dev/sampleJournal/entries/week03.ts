import type { SampleEntry } from '../types';

export const week03: SampleEntry[] = [
  {
    daysAgo: 55,
    languages: ['de'],
    pages: [
      'Schlüssel in der Wohnung, ich draußen. Zwei Stunden bei Frau Behrens auf den Schlüsseldienst gewartet. Es gab Butterkuchen und Rommé. Sie schummelt. Hausaufgabe: Ich soll manchmal auf Deutsch schreiben, weil mir da die Wörter für Ausreden fehlen. Also gut. Ich bin oft allein. Der Kuchen war trocken.',
    ],
    moodLabel: 'thoughtful',
    moodScore: 0,
    energy: 2,
    themes: {
      'Frau Behrens': 'Sie schummelt.',
      German: 'weil mir da die Wörter für Ausreden fehlen',
    },
    reflection: [
      [
        'She says you lack the words for excuses in German. Two sentences later you prove her right.',
        'Ich bin oft allein.',
      ],
      ['Then you change the subject to cake.', 'Der Kuchen war trocken.'],
    ],
    question: ['What would the next sentence have been, without the cake?', 'Ich bin oft allein.'],
  },
  {
    daysAgo: 53,
    languages: ['en'],
    pages: [
      'Dad on the phone, very cheerful. Told me the name of every ship he sailed on, in order, with skippers. Then asked how Jens was. I’ve told him three times. I said Jens is fine, Dad, he’s at work. Which I suppose he is.',
    ],
    moodLabel: 'sad',
    moodScore: -1,
    energy: 2,
    themes: { Dad: 'every ship he sailed on, in order', Jens: 'asked how Jens was' },
    reflection: [
      [
        'You set down everything he still has before you come to what he has lost.',
        'in order, with skippers',
      ],
      ['This time you spared him the news, and yourself the telling.', 'I said Jens is fine, Dad'],
    ],
    question: [
      'What was it like to be married again for the length of a phone call?',
      'Which I suppose he is.',
    ],
  },
  {
    daysAgo: 52,
    languages: ['en'],
    pages: [
      'Got as far as the pool car park. Sat with my towel on my knee and listened to a whole programme about eels. Drove home. Wet the costume under the tap before I hung it up. I live alone!',
    ],
    moodLabel: 'restless',
    moodScore: -1,
    energy: 2,
    themes: { Swimming: 'Got as far as the pool car park' },
    reflection: [
      [
        'You arranged the evidence for nobody, and then confessed to the notebook.',
        'Wet the costume under the tap',
      ],
    ],
    question: ['Who did you imagine checking?', 'I live alone!'],
  },
  {
    daysAgo: 50,
    languages: ['en'],
    pages: [
      'Nights again. Two hips, one swallowed battery, a man who fell off a ladder at 3 a.m. and would not say why he was up it. Nothing from Jo for eight days. Vending machine has new soup.',
    ],
    moodLabel: 'neutral',
    moodScore: 0,
    energy: 2,
    themes: { Work: 'Two hips, one swallowed battery', Jo: 'Nothing from Jo' },
    reflection: [
      [
        'Jo is filed between the ladder and the soup, but you know the number of days.',
        'Nothing from Jo for eight days.',
      ],
    ],
    question: ['What is each of you waiting for?', 'eight days'],
  },
];
