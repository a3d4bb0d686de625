/** `undetermined` means that the system can still ask the user. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export interface DailyNotification extends TimeOfDay {
  title: string;
  body: string;
}

/** The app has one local notification. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Replaces the scheduled notification. */
  scheduleDailyNotification(notification: DailyNotification): Promise<void>;
  cancelDailyNotification(): Promise<void>;
  /**
   * Calls `listener` once for each press, including one made before the subscription, such as the
   * press that launched the app. Returns the unsubscribe function.
   */
  subscribeToPresses(listener: () => void): () => void;
}
