import type { Notifications } from '@/services/reminder/notifications';

export function createNotifications(): Notifications {
  return { getPermission: async () => 'undetermined' };
}
