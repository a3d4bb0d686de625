import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { translate } from '@/locales';
import type { Dependencies } from '../dependencies';
import { readPreference, writePreference } from '../preferences';

const reminderSchema = z.object({ isEnabled: z.boolean(), hour: z.number(), minute: z.number() });

export type Reminder = z.output<typeof reminderSchema>;

export interface ReminderState extends Reminder {
  /** The system does not allow the notification. An enabled reminder starts once it does. */
  isBlocked: boolean;
}

const REMINDER = { key: 'reminder', schema: reminderSchema };
const DEFAULT_REMINDER: Reminder = { isEnabled: false, hour: 20, minute: 30 };

/** Keeps a slow rescheduling from overwriting a later one. */
const schedulingMutex = new Mutex();

export async function readReminderState(dependencies: Dependencies): Promise<ReminderState> {
  const reminder = await readReminder(dependencies);
  const permission = await dependencies.notifications.getPermission();
  // Android can ask a second time, so a first refusal leaves the permission undetermined.
  const isBlocked = reminder.isEnabled ? permission !== 'granted' : permission === 'denied';
  return { ...reminder, isBlocked };
}

export async function updateReminder(
  dependencies: Dependencies,
  changes: Partial<Reminder>,
): Promise<void> {
  if (changes.isEnabled) await dependencies.notifications.requestPermission();
  await writePreference(dependencies, REMINDER, {
    ...(await readReminder(dependencies)),
    ...changes,
  });
  await rescheduleReminder(dependencies);
}

export async function deleteReminder(dependencies: Dependencies): Promise<void> {
  await writePreference(dependencies, REMINDER, null);
  await rescheduleReminder(dependencies);
}

/** Makes the system's schedule match the stored reminder and the current permission. */
export function rescheduleReminder(dependencies: Dependencies): Promise<void> {
  const { notifications } = dependencies;
  return schedulingMutex.runExclusive(async () => {
    const { isEnabled, isBlocked, hour, minute } = await readReminderState(dependencies);
    if (!isEnabled || isBlocked) return notifications.cancelDailyNotification();
    return notifications.scheduleDailyNotification({
      hour,
      minute,
      title: translate('settings.reminder.notificationTitle'),
      body: translate('settings.reminder.notificationBody'),
    });
  });
}

async function readReminder(dependencies: Dependencies): Promise<Reminder> {
  return (await readPreference(dependencies, REMINDER)) ?? DEFAULT_REMINDER;
}
