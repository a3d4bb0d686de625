import { beforeEach, describe, expect, it } from 'vitest';
import { createNotifications } from '@/test/adapters/notifications';
import { createKeyValueStore } from '@/test/adapters/stores';
import { deleteReminder, readReminderState, rescheduleReminder, updateReminder } from './reminder';

let notifications;
let dependencies;

beforeEach(() => {
  notifications = createNotifications();
  dependencies = { notifications, preferenceStore: createKeyValueStore() };
});

describe('the reminder', () => {
  it('does not ask for permission until it is enabled', async () => {
    await rescheduleReminder(dependencies);

    expect(notifications.permission).toBe('undetermined');
  });

  it('is scheduled for 20:30 when it is enabled', async () => {
    await updateReminder(dependencies, { isEnabled: true });

    expect(notifications.scheduledNotification).toMatchObject({ hour: 20, minute: 30 });
  });

  it('moves to a new time', async () => {
    await updateReminder(dependencies, { isEnabled: true });

    await updateReminder(dependencies, { hour: 0, minute: 15 });

    expect(notifications.scheduledNotification).toMatchObject({ hour: 0, minute: 15 });
  });

  it('is cancelled when it is disabled', async () => {
    await updateReminder(dependencies, { isEnabled: true });

    await updateReminder(dependencies, { isEnabled: false });

    expect(notifications.scheduledNotification).toBeNull();
  });

  it('is cancelled when it is deleted', async () => {
    await updateReminder(dependencies, { isEnabled: true });

    await deleteReminder(dependencies);

    expect(notifications.scheduledNotification).toBeNull();
  });

  it.each(['denied', 'undetermined'])(
    'is blocked when the request leaves the permission %s',
    async (permission) => {
      notifications.promptResult = permission;

      await updateReminder(dependencies, { isEnabled: true });

      expect(await readReminderState(dependencies)).toMatchObject({ isBlocked: true });
    },
  );

  it('starts once the permission is granted in system settings', async () => {
    notifications.permission = 'denied';
    await updateReminder(dependencies, { isEnabled: true });

    notifications.permission = 'granted';
    await rescheduleReminder(dependencies);

    expect(notifications.scheduledNotification).toMatchObject({ hour: 20, minute: 30 });
  });
});
