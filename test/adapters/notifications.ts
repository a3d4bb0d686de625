import type {
  DailyNotification,
  NotificationPermission,
  Notifications,
} from '@/services/reminder/notifications';

class TestNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  /** The permission that a request leads to. */
  promptResult: NotificationPermission = 'granted';
  scheduledNotification: DailyNotification | null = null;

  private pressListener: (() => void) | null = null;
  private hasPendingPress = false;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
  }

  async openSystemSettings() {}

  async scheduleDailyNotification(notification: DailyNotification) {
    this.scheduledNotification = notification;
  }

  async cancelDailyNotification() {
    this.scheduledNotification = null;
  }

  subscribeToPresses(listener: () => void) {
    this.pressListener = listener;
    if (this.hasPendingPress) this.pressNotification();
    return () => void (this.pressListener = null);
  }

  pressNotification() {
    this.hasPendingPress = !this.pressListener;
    this.pressListener?.();
  }
}

export function createNotifications() {
  return new TestNotifications();
}
