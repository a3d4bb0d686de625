import type { Notifications } from '@/services/reminder/notifications';

export const notifications: Notifications = {
  getPermission: async () =>
    Notification.permission === 'default' ? 'undetermined' : Notification.permission,
};
