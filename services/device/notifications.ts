import { getPermissionsAsync } from 'expo-notifications';
import type { Notifications } from '../reminder/notifications';

export const notifications: Notifications = {
  getPermission: async () => (await getPermissionsAsync()).status,
};
