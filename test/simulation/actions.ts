import { randomUUID } from 'node:crypto';
import { pages, type PageRow } from '@/services/database/schema';
import { refreshJournal } from '@/services/journal/refreshJournal';
import { editTranscript, resolveConflict } from '@/services/pages/editTranscript';
import { changeEntryDate, deletePage, reprocessPage } from '@/services/pages/pageActions';
import { decryptTranscript, EMPTY_TRANSCRIPT, type Transcript } from '@/services/pages/transcript';
import { addSmallPage } from '../smallPages';
import type { SeededRandom } from './SeededRandom';
import type { SimulatedPhone } from './SimulatedPhone';

/** Two weeks and two months, and enough days of one month for its overview. */
export const ENTRY_DATES = [
  '2026-12-31',
  '2027-01-01',
  '2027-01-03',
  '2027-01-04',
  '2027-01-05',
  '2027-01-06',
];

/** What the user did to one page. */
export interface PageHistory {
  photoName: string;
  /** The last date that the user chose on each phone. */
  lastDates: Map<SimulatedPhone, string>;
  editedTexts: string[];
  /** Texts that the user saw and then replaced. */
  replacedTexts: string[];
  /** `attempted` means that the phone was killed, before or after the commit. */
  deletion: 'none' | 'attempted' | 'confirmed';
}

export interface ActionContext {
  phone: SimulatedPhone;
  random: SeededRandom;
  stepIndex: number;
  historyByPageId: Map<string, PageHistory>;
}

type Action = (context: ActionContext) => Promise<void>;

interface OpenPage {
  page: PageRow;
  transcript: Transcript;
  history: PageHistory;
}

export async function addPhoto({ phone, random, stepIndex, historyByPageId }: ActionContext) {
  const earlierNames = [...historyByPageId.values()].map(({ photoName }) => photoName);
  const isRepeated = earlierNames.length > 0 && random.drawBoolean(15);
  const photoName = isRepeated ? random.drawItem(earlierNames) : `photo ${stepIndex}`;
  const id = randomUUID();
  const entryDate = random.drawItem(ENTRY_DATES);
  await addSmallPage(phone, photoName, {
    id,
    entryDate,
    createdAt: new Date(2027, 0, 6, 0, stepIndex),
  });
  historyByPageId.set(id, {
    photoName,
    lastDates: new Map([[phone, entryDate]]),
    editedTexts: [],
    replacedTexts: [],
    deletion: 'none',
  });
}

async function editText(context: ActionContext) {
  await runOnRandomPage(context, async ({ page, transcript, history }) => {
    const text = `Walked to work in step ${context.stepIndex}.`;
    await editTranscript(context.phone.journal, page.id, text, transcript);
    history.editedTexts.push(text);
    history.replacedTexts.push(transcript.text);
  });
}

async function pickText(context: ActionContext) {
  await runOnRandomPage(context, async ({ page, transcript, history }) => {
    if (transcript.conflictingTexts.length === 0) return;
    const texts = [transcript.text, ...transcript.conflictingTexts];
    const pickedText = context.random.drawItem(texts);
    await resolveConflict(context.phone.journal, page.id, pickedText, transcript);
    history.replacedTexts.push(...texts.filter((text) => text !== pickedText));
  });
}

async function changeDate(context: ActionContext) {
  await runOnRandomPage(context, async ({ page, history }) => {
    const entryDate = context.random.drawItem(ENTRY_DATES);
    await changeEntryDate(context.phone.journal, page.id, entryDate);
    history.lastDates.set(context.phone, entryDate);
  });
}

/** The user never confirms replacing an edit. */
async function reprocessRandomPage(context: ActionContext) {
  await runOnRandomPage(context, async ({ page }) => {
    await reprocessPage(context.phone.journal, page.id);
  });
}

async function deleteRandomPage(context: ActionContext) {
  await runOnRandomPage(context, async ({ page, history }) => {
    if (history.deletion === 'none') history.deletion = 'attempted';
    await deletePage(context.phone.journal, page.id);
    history.deletion = 'confirmed';
  });
}

async function toggleConnection({ phone, random }: ActionContext) {
  phone.network.setIsOnline(random.drawBoolean(65));
}

async function enterForeground({ phone }: ActionContext) {
  await refreshJournal(phone.journal);
}

async function advanceClock({ phone, random }: ActionContext) {
  phone.dependencies.clock.advanceTime(random.drawItem([1, 5, 30]) * 60_000);
  phone.journal.jobRunner.scheduleJobs();
}

async function scheduleKill({ phone: { killSwitch }, random }: ActionContext) {
  const remainingCount = random.drawInteger(random.drawItem([20, 150]));
  killSwitch.maxOperationCount = killSwitch.operationCount + remainingCount;
}

async function runOnRandomPage(
  { phone: { journal }, random, historyByPageId }: ActionContext,
  run: (openPage: OpenPage) => Promise<void>,
) {
  const rows = await journal.database.select().from(pages).orderBy(pages.createdAt);
  if (rows.length === 0) return;
  // Half of the actions go to the oldest page, so that the phones often change the same one.
  const page = random.drawItem(random.drawBoolean(50) ? rows.slice(0, 1) : rows);
  const transcript = (decryptTranscript(journal.keys, page) ?? EMPTY_TRANSCRIPT) as Transcript;
  await run({ page, transcript, history: historyByPageId.get(page.id)! });
}

const WEIGHTED_ACTIONS: [Action, number][] = [
  [addPhoto, 3],
  [editText, 6],
  [pickText, 1],
  [changeDate, 3],
  [reprocessRandomPage, 1],
  [deleteRandomPage, 1],
  [toggleConnection, 2],
  [enterForeground, 5],
  [advanceClock, 4],
  [scheduleKill, 3],
];

/** Each action is repeated according to its weight. */
export const ACTIONS = WEIGHTED_ACTIONS.flatMap(([action, weight]) =>
  Array<Action>(weight).fill(action),
);
