import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const REMINDER = { title: 'Title', body: 'Body', hour: 20, minute: 30 };

beforeEach(() => {
  jest.resetAllMocks();
  ExpoNotifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

describe('getPermission', () => {
  it.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
  ])('maps %j to %s', async (response, permission) => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await notifications.getPermission()).toBe(permission);
  });

  it('is denied on Android when the channel is turned off', async () => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
    ExpoNotifications.getNotificationChannelAsync.mockResolvedValue({
      importance: ExpoNotifications.AndroidImportance.NONE,
    });

    expect(await notifications.getPermission()).toBe(
      Platform.select({ android: 'denied', ios: 'granted' }),
    );
  });
});

describe('requestPermission', () => {
  it('creates the channel on Android only', async () => {
    await notifications.requestPermission();

    expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.select({ android: 1, ios: 0 }),
    );
  });
});

describe('the daily notification', () => {
  it('has a daily trigger on the reminder channel', async () => {
    await notifications.scheduleDailyNotification(REMINDER);

    const [request] = ExpoNotifications.scheduleNotificationAsync.mock.lastCall;
    expect(request.trigger).toEqual({ type: 'daily', channelId: 'reminder', hour: 20, minute: 30 });
  });

  it('is cancelled by the identifier that scheduled it', async () => {
    await notifications.scheduleDailyNotification(REMINDER);

    await notifications.cancelDailyNotification();

    const [request] = ExpoNotifications.scheduleNotificationAsync.mock.lastCall;
    expect(ExpoNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
      request.identifier,
    );
  });
});

describe('subscribeToPresses', () => {
  it('reports the press that launched the app to the first subscription only', () => {
    const { getLastNotificationResponse, clearLastNotificationResponse } = ExpoNotifications;
    getLastNotificationResponse.mockReturnValue({});
    clearLastNotificationResponse.mockImplementation(() =>
      getLastNotificationResponse.mockReturnValue(null),
    );
    const listener = jest.fn();

    notifications.subscribeToPresses(listener);
    notifications.subscribeToPresses(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a press while the app is running', () => {
    const listener = jest.fn();
    notifications.subscribeToPresses(listener);

    const [emitResponse] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse({});

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
