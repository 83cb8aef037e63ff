import * as SecureStore from 'expo-secure-store';
import { tokenStore } from '../../../src/device/tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async key => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async key => items.delete(key),
  };
});

beforeEach(() => tokenStore.writeToken('session-token'));

it('reads the token that was written', async () => {
  expect(await tokenStore.readToken()).toBe('session-token');
});

it('reads null after the token is deleted', async () => {
  await tokenStore.deleteToken();

  expect(await tokenStore.readToken()).toBeNull();
});

it('binds the token to this device', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.any(String),
    'session-token',
    {
      keychainAccessible: 'this-device-only',
    },
  );
});
