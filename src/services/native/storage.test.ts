import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import { createStorageService } from './storage';

jest.mock('expo-secure-store');
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

const { openEncrypted } = createStorageService();
beforeEach(() => jest.resetAllMocks());

it('encrypts with a new 32-character key that is readable while the phone is locked', async () => {
  await openEncrypted();
  const [[, encryptionKey, options]] = jest.mocked(SecureStore.setItemAsync).mock.calls;
  expect([encryptionKey.length, options]).toEqual([
    32,
    { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  ]);
  expect(createMMKV).toHaveBeenCalledWith({ id: 'learning', encryptionKey, encryptionType: 'AES-256' });
});

it('touches neither the key nor the store when the key cannot be read', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('locked'));
  await expect(openEncrypted()).rejects.toThrow('locked');
  expect([SecureStore.setItemAsync, createMMKV].flatMap((mock) => (mock as jest.Mock).mock.calls)).toEqual([]);
});
