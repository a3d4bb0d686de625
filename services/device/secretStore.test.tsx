import * as SecureStore from 'expo-secure-store';
import { secretStore } from './secretStore';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

describe('secretStore', () => {
  it('keeps an item on this device only', async () => {
    await secretStore.setItem('key', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
      keychainAccessible: 'whenUnlockedThisDeviceOnly',
    });
  });

  it('rejects when the keychain fails, instead of reporting an absent item', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(secretStore.getItem('key')).rejects.toThrow('User interaction is not allowed');
  });
});
