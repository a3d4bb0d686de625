import type { TabletKind } from '../../src/tablets/schemas.js';
import {
  appendPage,
  createEmptyAccount,
  getOrCreateNotebook,
  type FakeAccount,
} from './fakeAccount.js';

export const TEST_LOGINS = {
  remarkable: { code: 'longhand' },
  supernote: { email: 'writer@example.com', password: 'longhand', code: 'ABC123' },
};

/** Supernote answers a login of this address as a locked account. */
export const LOCKED_EMAIL = 'locked@example.com';

const JOURNAL_ENTRIES: Record<TabletKind, string[]> = {
  remarkable: [
    'Slept badly and carried it all day. The deadline at work moved again and I said nothing.\n\nWalked home along the canal instead of taking the tram. By the second bridge I felt calm.',
    'Called my sister after weeks of meaning to. We laughed about the old kitchen radio until I cried.\n\nI keep waiting for a free evening to be a good friend. Twenty minutes was enough.',
    'Up early, and ran before the rain. Work was full but I asked for help with the report.\n\nNobody minded. I am grateful, and a little surprised at how long I waited to ask.',
  ],
  supernote: [
    'A slow morning with coffee and no phone. Repotted the fig, which had outgrown its pot a year ago.\n\nI was tired by noon, but it was the good kind of tired.',
    'Anxious before the meeting, and then it took ten minutes. I had rehearsed it for three nights.\n\nCooked for friends and forgot to worry until they left.',
    'Took a long walk through the frost with Jonas. We talked about moving closer to family.\n\nNo decision yet. I feel hopeful anyway, just from saying it out loud.',
  ],
};
const WORK_NOTE = 'Planning meeting\n\nSend the budget to Priya. Book a room for the review.';

/** Returns an account whose "Journal" has a page at noon on each of the three previous days. */
export function createSeededAccount(kind: TabletKind, currentTime = new Date()): FakeAccount {
  const account = createEmptyAccount();
  const journal = getOrCreateNotebook(account, 'Journal');
  JOURNAL_ENTRIES[kind].forEach((text, index, entries) => {
    appendPage(journal, text, getPastNoon(currentTime, entries.length - index));
  });
  appendPage(getOrCreateNotebook(account, 'Work'), WORK_NOTE, getPastNoon(currentTime, 2));
  return account;
}

function getPastNoon(today: Date, dayCount: number): Date {
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() - dayCount, 12);
}
