import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { translate } from '@/locales';
import { trackSystemDialog } from '../lock/systemDialogs';
import type { Notifications } from '../reminder/notifications';

const NOTIFICATION_ID = 'dailyReminder';
const CHANNEL_ID = 'reminder';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: translate('settings.reminder.channelName'),
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await ExpoNotifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE;
}

export const notifications: Notifications = {
  async getPermission() {
    const { status, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
    if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
    // Android 13 and later report the status `denied` before the user has been asked.
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    // Android shows its prompt only for an app that has a channel.
    await createChannel();
    await trackSystemDialog(ExpoNotifications.requestPermissionsAsync());
  },

  openSystemSettings: () => Linking.openSettings(),

  async scheduleDailyNotification({ title, body, hour, minute }) {
    await createChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { title, body, sound: true },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL_ID,
        hour,
        minute,
      },
    });
  },

  cancelDailyNotification: () =>
    ExpoNotifications.cancelScheduledNotificationAsync(NOTIFICATION_ID),

  subscribeToPresses(listener) {
    function handlePress(): void {
      ExpoNotifications.clearLastNotificationResponse();
      listener();
    }
    if (ExpoNotifications.getLastNotificationResponse()) handlePress();
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handlePress);
    return () => subscription.remove();
  },
};
