import { expect, onTestFailed, onTestFinished } from 'vitest';
import { getErrorCode } from '@/services/errors';
import { createBackup, restoreBackup, type Backup } from '../backups';
import { countRequests } from '../interceptors';
import { createSecondPhone } from '../phones';
import { getSharedServer } from '../serverProcess';
import { ACTIONS, addPhoto, type ActionContext, type PageHistory } from './actions';
import {
  expectHistoryKept,
  expectNoOrphanedFiles,
  expectReflectionsCurrent,
  readSharedState,
} from './invariants';
import { SeededRandom } from './SeededRandom';
import { SimulatedPhone } from './SimulatedPhone';

const STEP_COUNT = 36;
const BACKUP_RESTORE_PERCENTAGE = 30;
const MAX_SETTLING_ROUND_COUNT = 8;
const WRITE_REQUEST_PATTERN = /^(?!GET)/;

/**
 * Runs random actions on two phones with faults, lets them settle without faults, and checks the
 * invariants. `seed` fixes the random numbers, but not the order of concurrent responses.
 */
export async function runSimulation(seed: number) {
  const random = new SeededRandom(seed);
  const phones = await createPhones(seed);
  const { userId } = phones[0].journal.keys;
  const historyByPageId = new Map<string, PageHistory>();
  const stepLog: string[] = [];
  onTestFailed(() => console.log(`Steps of seed ${seed}: ${stepLog.join(', ')}`));

  const isBackupRestored = random.drawBoolean(BACKUP_RESTORE_PERCENTAGE);
  const backupIndex = random.drawInteger(STEP_COUNT / 2);
  const restoreIndex = STEP_COUNT / 2 + random.drawInteger(STEP_COUNT / 2);
  let backup: Backup | undefined;

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    if (isBackupRestored && stepIndex === backupIndex) backup = await createBackup(userId);
    if (backup && stepIndex === restoreIndex) {
      stepLog.push(`restore of step ${backupIndex}`);
      await restoreWhileOffline(phones, backup);
    }
    const phone = random.drawItem(phones);
    const action = stepIndex === 0 ? addPhoto : random.drawItem(ACTIONS);
    stepLog.push(`${stepIndex} ${action.name} on phone ${phones.indexOf(phone)}`);
    await runStep(action, { phone, random, stepIndex, historyByPageId });
  }

  await settlePhones(phones);
  const newPhone = await createSecondPhone(phones[0]);
  expect(countRequests(newPhone, WRITE_REQUEST_PATTERN), 'writes of a new phone').toBe(0);
  for (const phone of phones) {
    expect(phone.dependencies.crashReporter.reportedErrors).toEqual([]);
    expect(await readSharedState(phone)).toEqual({
      ...(await readSharedState(newPhone)),
      jobs: [],
    });
    await expectNoOrphanedFiles(phone);
  }
  for (const [pageId, history] of historyByPageId) {
    await expectHistoryKept(newPhone, phones, pageId, history, { isBackupRestored });
  }
  await expectReflectionsCurrent(newPhone);
}

async function createPhones(seed: number): Promise<[SimulatedPhone, SimulatedPhone]> {
  const { url } = await getSharedServer();
  const firstPhone = new SimulatedPhone(url, fetch);
  const secondPhone = new SimulatedPhone(url, fetch);
  onTestFinished(async () => void (await Promise.all([firstPhone.close(), secondPhone.close()])));
  await firstPhone.createAccount();
  await secondPhone.joinAccount(firstPhone);
  firstPhone.enableNetworkFaults(new SeededRandom(`${seed}/first`));
  secondPhone.enableNetworkFaults(new SeededRandom(`${seed}/second`));
  return [firstPhone, secondPhone];
}

async function runStep(action: (typeof ACTIONS)[number], context: ActionContext) {
  const { phone, random } = context;
  if (phone.killSwitch.isKilled) await phone.killSwitch.relaunch();
  try {
    await action(context);
  } catch (error) {
    const isRefusal = ['duplicate_page', 'page_deleted'].includes(getErrorCode(error));
    if (!isRefusal && !phone.killSwitch.isKilled) throw error;
  }
  if (random.drawBoolean(70)) await phone.runJobsUntilDelay();
}

async function restoreWhileOffline(phones: SimulatedPhone[], backup: Backup) {
  for (const phone of phones) {
    phone.network.setIsOnline(false);
    await phone.waitForJobs();
  }
  await restoreBackup(backup);
  for (const phone of phones) phone.network.setIsOnline(true);
}

/** Ends the faults, and synchronizes the phones until a whole round sends no write. */
async function settlePhones(phones: SimulatedPhone[]) {
  for (const phone of phones) {
    phone.network.interceptor = null;
    phone.network.setIsOnline(true);
    await phone.killSwitch.relaunch();
  }
  for (let round = 0; round < MAX_SETTLING_ROUND_COUNT; round += 1) {
    for (const phone of phones) {
      phone.network.requestLog.length = 0;
      phone.dependencies.clock.advanceTime(30 * 60_000);
    }
    await Promise.all(phones.map((phone) => phone.synchronize()));
    const hasWrites = phones.some((phone) => countRequests(phone, WRITE_REQUEST_PATTERN) > 0);
    // The first round can complete writes that were sent before it began.
    if (!hasWrites && round > 0) return;
  }
  throw new Error(`The phones still send writes after ${MAX_SETTLING_ROUND_COUNT} rounds`);
}
