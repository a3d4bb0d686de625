import { Storage } from 'expo-sqlite/kv-store';
import type { KeyValueStore } from '../dependencies';

export const preferenceStore: KeyValueStore = {
  getItem: (key) => Storage.getItem(key),
  setItem: (key, value) => Storage.setItem(key, value),
  deleteItem: (key) => Storage.removeItem(key),
};
