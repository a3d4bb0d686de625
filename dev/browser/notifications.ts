import { addDays } from 'date-fns/addDays';
import { isFuture } from 'date-fns/isFuture';
import { set } from 'date-fns/set';
import type { DailyNotification, Notifications } from '@/services/reminder/notifications';

const pressEvents = new EventTarget();
let timer: ReturnType<typeof setTimeout> | undefined;

function scheduleNextNotification(notification: DailyNotification): void {
  const { title, body, hour, minute } = notification;
  const timeToday = set(new Date(), { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
  const nextTime = isFuture(timeToday) ? timeToday : addDays(timeToday, 1);
  clearTimeout(timer);
  timer = setTimeout(() => {
    new Notification(title, { body }).onclick = () => pressEvents.dispatchEvent(new Event('press'));
    scheduleNextNotification(notification);
  }, nextTime.getTime() - Date.now());
}

/** The browser's notifications, which appear only while the tab is open. */
export const notifications: Notifications = {
  getPermission: async () =>
    Notification.permission === 'default' ? 'undetermined' : Notification.permission,
  requestPermission: async () => void (await Notification.requestPermission()),
  openSystemSettings: async () => alert('Allow notifications in the browser’s site settings.'),
  scheduleDailyNotification: async (notification) => scheduleNextNotification(notification),
  cancelDailyNotification: async () => clearTimeout(timer),
  subscribeToPresses(listener) {
    pressEvents.addEventListener('press', listener);
    return () => pressEvents.removeEventListener('press', listener);
  },
};
