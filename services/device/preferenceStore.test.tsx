import { preferenceStore } from './preferenceStore';

jest.mock('expo-sqlite/kv-store', () => {
  const { getItem, setItem, deleteItem } = jest
    .requireActual('@/test/adapters/stores')
    .createKeyValueStore();
  return { Storage: { getItem, setItem, removeItem: deleteItem } };
});

describe('preferenceStore', () => {
  it('returns an item until it is deleted', async () => {
    await preferenceStore.setItem('key', 'value');
    expect(await preferenceStore.getItem('key')).toBe('value');

    await preferenceStore.deleteItem('key');
    expect(await preferenceStore.getItem('key')).toBeNull();
  });
});
