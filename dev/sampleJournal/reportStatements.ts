// Which entries share a week or a month depends on today's date. Each report takes the statements
// whose quotes all fall within its period, so a statement must hold for any period that contains them.
import type { SampleStatement } from './types';

export const PATTERN_NOTES: SampleStatement[] = [
  [
    '“Fine” turns up two days running, once for the kitchen and once for Jo. Both times it closes a subject that had only just opened.',
    'I cook by the light of the extractor hood. It’s fine.',
    'I said it’s fine, it comes tomorrow',
  ],
  [
    'When something unsettles you, you fill in a form. One was for Jo and one was for you, and only yours came with a way out.',
    'Can always cancel.',
    'Colour-coded, five tabs',
  ],
  [
    'What you did not say to Jo did not go away. It kept you up, and then it came to work with you.',
    'Didn’t say any of that.',
    'Awake till four winning the argument.',
  ],
  [
    'Twice you kept up an appearance, once for your father and once for an empty flat. Both times you came here and told the truth.',
    'I said Jens is fine, Dad, he’s at work.',
    'Wet the costume under the tap before I hung it up.',
  ],
  [
    'You went back to two things you had been avoiding, and did a small part of each. You call neither a failure.',
    'Did one ear.',
    'Closed it again, but I’ve not taped it.',
  ],
  [
    'The rota was the obstacle until you wrote down the real one. The next day it took one question to move.',
    'Ich habe Angst, dass er mich nicht erkennt.',
    'Asked Miriam to take three of my shifts.',
  ],
  [
    'You went to see your father, and keep finding your sister. She is on the cupboards by day and in your mind at four in the morning.',
    'The house is covered in Jo’s handwriting.',
    'I sent her a spreadsheet.',
  ],
  [
    'You are seeing familiar rooms as if for the first time. In both, it happened when you kept still.',
    'Stood in the kitchen in the dark with my coat on',
    'There’s a shuttlecock stuck in the roof girders',
  ],
  [
    'Two calm days, and in each you gave an old person more time than the errand needed.',
    'Wir haben lange nichts gesagt.',
    'Ran eleven minutes late.',
  ],
  [
    'You turned down help from the person you had been waiting for, and the next day took it from someone who was already there.',
    'I nearly let him',
    'I said not very good, actually',
  ],
  [
    'In the pool and on the phone you are practising the same thing: doing less, and staying in.',
    'Breathe out, there’ll be more.',
    'I had the laptop right there and I left it shut.',
  ],
  [
    'Your energy rose on the days you let people in. First it was one phone call, then a kitchen full.',
    'I rang her, is the thing.',
    'Four people in my kitchen and three chairs.',
  ],
  [
    'Your father told a stranger that you do not get home much. You did not argue, and the next day you changed your hours.',
    'she doesn’t get home much',
    'no more paying for things instead of turning up',
  ],
  [
    'The old answers still arrive first: the thing to order, the word “fine”. Twice you stopped halfway, and both times the conversation went on.',
    'Shut the lid.',
    'I had “fine” all ready, then stopped and checked.',
  ],
];

/** Each has an earlier quote, then a later one. */
export const GROWTH_NOTES: SampleStatement[] = [
  [
    'At first you watched things happen. Within a week you had started one.',
    'I watched it ring',
    'Booked the adult beginners’ course',
  ],
  [
    'The fear began as a joke about breathing. Later you said it plainly, to someone who could help.',
    'I can only do the middle one',
    'Told him I’m scared of it closing over my ears.',
  ],
  [
    'You once invented a reason not to go in. Later you told her the thing you had told nobody at work.',
    'I had nothing on the stove.',
    'Ich habe Frau Behrens von Papa erzählt.',
  ],
  [
    'Miriam asked, and got one word. The next time, you were the one asking.',
    'Miriam asked if everything was all right at home and I said fine.',
    'Asked Miriam to take three of my shifts.',
  ],
  [
    'You used to answer Jo with a list. In the car you answered with one word, and left it there.',
    'I pay for the cleaner.',
    'She said you didn’t ask. I said no.',
  ],
  [
    'You stayed away in case he got your name wrong. When he did, you stayed for the afternoon.',
    'Ich habe Angst, dass er mich nicht erkennt.',
    'I answered to everything',
  ],
  [
    'You asked yourself a question in the dark, and ten days later you answered it.',
    'well, who are you waiting for?',
    'I think I’ve been leaving it for him.',
  ],
  [
    'Listening to Jo was something you timed. Later it went on twice as long, and you sent nothing afterwards.',
    'Lasted twenty minutes, then sent her a link',
    'neither of us hung up',
  ],
  [
    'The wires were being kept for someone else. Then they were yours.',
    'he could do that in five minutes',
    'I did the wires myself.',
  ],
  [
    'Sadness about your father once took the whole page. Now it sits down to breakfast with everything else.',
    'Dad didn’t know me on the phone.',
    'I could know that and still want a second egg.',
  ],
];

export const PERSPECTIVE_CHECKS: SampleStatement[] = [
  [
    'After four nights on duty you slept, and called it nothing. What would you call it on a patient’s chart?',
    'Nothing to report.',
  ],
  [
    'You took her remark as a mark against your German. What if it was an invitation to say more?',
    'I talk like a form',
  ],
  [
    'You remember the one wrong knee. What do the nineteen years say?',
    'First time in nineteen years.',
  ],
  [
    'You count the car park as a lesson missed. How near the water had you been in the forty-three years before?',
    'Got as far as the pool car park.',
  ],
  [
    'If being asked made Miriam glad, what has your never asking been like for other people?',
    'that’s the first thing you’ve ever asked me for',
  ],
  [
    'You hold the spreadsheet against yourself. Could it have been the wrong thing and still have been love?',
    'I sent her a spreadsheet.',
  ],
  [
    'You saw an unused kettle. What does it mean, in that house, to be kept for best?',
    'He’s keeping it for best.',
  ],
  [
    'You were tired from returning a friend’s favour. A month earlier, would you have had one to return?',
    'So much for the new woman.',
  ],
  [
    'You write as though the flat stood still for over a year. What might you have been doing in that time, other than unpacking?',
    'Found the old notebook and didn’t read it.',
  ],
  [
    'You lost one word after four hours’ sleep. How many did you find that day, in two languages?',
    'Couldn’t think of the word for colander.',
  ],
  [
    'You wrote that he did not know you. Reading what he said, is that quite true?',
    'she’s just like him',
  ],
  [
    'You note that you were the slowest. Who in the building had come further?',
    'Slowest thing in the building.',
  ],
];
