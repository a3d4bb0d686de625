import type { KeyValueStore } from '@/services/dependencies';

export function createKeyValueStore(prefix: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(`${prefix}.${key}`),
    setItem: async (key, value) => localStorage.setItem(`${prefix}.${key}`, value),
    deleteItem: async (key) => localStorage.removeItem(`${prefix}.${key}`),
  };
}
