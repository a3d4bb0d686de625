import type { SampleEntry } from '../types';

export const week05: SampleEntry[] = [
  {
    daysAgo: 41,
    languages: ['en'],
    pages: [
      'Asked Miriam to take three of my shifts. Practised in the changing room first. She said yes before I’d got to the part where I pay her back double, and then she said, do you know that’s the first thing you’ve ever asked me for? She looked pleased. Ferry booked.',
    ],
    moodLabel: 'hopeful',
    moodScore: 1,
    energy: 3,
    themes: {
      'Asking for help': 'Asked Miriam to take three of my shifts',
      Work: 'Practised in the changing room',
    },
    reflection: [
      [
        'You came prepared to settle a debt. She seems to have taken it as a present.',
        'She looked pleased.',
      ],
    ],
    question: ['Where did you learn that a favour costs double?', 'I pay her back double'],
  },
  {
    daysAgo: 36,
    languages: ['en'],
    pages: [
      'Hull. He opened the door and said “Now then, our Frances” and I had to go and look at the garden for a bit. The house is covered in Jo’s handwriting. CUPS. NOT THIS DOOR. YOU HAVE HAD YOUR TEA. My kettle is on top of the wardrobe, still in its box. He’s keeping it for best.',
    ],
    moodLabel: 'sad',
    moodScore: -1,
    energy: 2,
    themes: { Dad: 'Now then, our Frances', Jo: 'covered in Jo’s handwriting' },
    reflection: [
      [
        'He knew you. You record it by saying where you went afterwards.',
        'I had to go and look at the garden for a bit',
      ],
      [
        'You and Jo have both been writing things down for him. Hers are on the cupboards.',
        'YOU HAVE HAD YOUR TEA.',
      ],
    ],
    question: ['What happened in the garden?', 'look at the garden'],
  },
  {
    daysAgo: 35,
    languages: ['en'],
    pages: [
      'Sent Jo home and did the night. Up at 1, 2.30, 4, dressed for sea each time. I do nights for a living and I was in tears by the third. She has done this since Mum’s anniversary and then gone and driven a school bus. I sent her a spreadsheet.',
    ],
    moodLabel: 'drained',
    moodScore: -1,
    energy: 1,
    themes: { Dad: 'dressed for sea each time', Jo: 'Sent Jo home', Sleep: 'Up at 1, 2.30, 4' },
    reflection: [
      [
        'One night told you what the phone calls had not. You put her part beside yours and add no comment.',
        'I sent her a spreadsheet.',
      ],
    ],
    question: ['Does Jo know that you know now?', 'She has done this'],
  },
];
