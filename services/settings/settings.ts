import { z } from 'zod';
import { MAX_LANGUAGE_COUNT } from '@/constants/limits';
import { getEntryDate, type IsoDate } from '@/utils/dates';
import { readResponse } from '../api/client';
import type { User } from '../api/types';
import { readLocalValue, writeLocalValue } from '../database/localValues';
import type { JobDefinition } from '../jobs/jobDefinition';
import { enqueueJob, isJobCurrent } from '../jobs/jobQueue';
import type { Journal, Store } from '../journal/types';

/** `pull` and `pushSettings` share this target, so they never run concurrently. */
export const ACCOUNT_TARGET_ID = 'account';

const settingsSchema = z.object({
  languages: z.array(z.string()).min(1).max(MAX_LANGUAGE_COUNT),
  dayStartHour: z.int().min(0).max(23),
  timezone: z.string(),
});

export type Settings = z.output<typeof settingsSchema>;

const SETTINGS = { key: 'settings', schema: settingsSchema };
const UNSENT_SETTINGS = { key: 'unsentSettings', schema: settingsSchema.partial() };

export async function readSettings(store: Store, user: User): Promise<Settings> {
  return (await readLocalValue(store, SETTINGS)) ?? settingsSchema.parse(user);
}

/** `update` may be a function, for a change that depends on the latest stored settings. */
export async function updateSettings(
  journal: Journal,
  update: Partial<Settings> | ((settings: Settings) => Partial<Settings>),
): Promise<void> {
  const updatedSettings = await journal.runTransaction(async (transaction) => {
    const storedSettings =
      (await readLocalValue(transaction, SETTINGS)) ?? journal.settings.getState();
    const changes = typeof update === 'function' ? update(storedSettings) : update;
    // A value that the server refuses would block every later change, so it is refused here.
    const settings = settingsSchema.parse({ ...storedSettings, ...changes });
    const unsentSettings = await readLocalValue(transaction, UNSENT_SETTINGS);
    await writeLocalValue(transaction, SETTINGS, settings);
    await writeLocalValue(transaction, UNSENT_SETTINGS, { ...unsentSettings, ...changes });
    await enqueueJob(transaction, 'pushSettings', ACCOUNT_TARGET_ID);
    return settings;
  });
  journal.settings.setState(updatedSettings);
}

/** Takes the server's value of each setting that has no unsent change. */
export async function pullSettings(journal: Journal): Promise<void> {
  const serverSettings = settingsSchema.parse(await readResponse(journal.api.GET('/account')));
  const mergedSettings = await journal.runTransaction(async (transaction) => {
    const settings = { ...serverSettings, ...(await readLocalValue(transaction, UNSENT_SETTINGS)) };
    await writeLocalValue(transaction, SETTINGS, settings);
    return settings;
  });
  journal.settings.setState(mergedSettings);
}

export const pushSettingsJob: JobDefinition = {
  type: 'pushSettings',
  priority: 'sync',
  requirement: 'network',
  retriesIndefinitely: true,
  async run(journal, job) {
    const body = await readLocalValue(journal, UNSENT_SETTINGS);
    if (!body) return;
    await readResponse(journal.api.PATCH('/account', { body }));
    await journal.runTransaction(async (transaction) => {
      if (await isJobCurrent(transaction, job)) {
        await writeLocalValue(transaction, UNSENT_SETTINGS, null);
      }
    });
  },
};

export function getToday({ dependencies, settings }: Journal): IsoDate {
  return getEntryDate(dependencies.clock.getCurrentTime(), settings.getState().dayStartHour);
}

/** Mirrors and reports are written in the first of the user's languages. */
export function getReflectionLanguage({ settings }: Journal): string {
  return settings.getState().languages[0] ?? 'en';
}
