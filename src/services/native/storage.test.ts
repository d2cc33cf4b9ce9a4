import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import { createSessionStorage, createStorageService } from './storage';

jest.mock('expo-secure-store');
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

it('encrypts with a new 32-character key that is readable while the phone is locked', () => {
  createStorageService().openEncrypted();
  const [[, encryptionKey, options]] = jest.mocked(SecureStore.setItem).mock.calls;
  expect([encryptionKey.length, options]).toEqual([
    32,
    { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  ]);
  expect(createMMKV).toHaveBeenCalledWith({ id: 'learning', encryptionKey, encryptionType: 'AES-256' });
});

it('touches neither the key nor the store when the key cannot be read', () => {
  jest.mocked(SecureStore.getItem).mockImplementation(() => {
    throw new Error('locked');
  });
  expect(createStorageService().openEncrypted).toThrow('locked');
  expect([SecureStore.setItem, createMMKV].flatMap((mock) => (mock as jest.Mock).mock.calls)).toEqual([
    [{ id: 'user-data' }],
    [{ id: 'cache' }],
  ]);
});

it('accepts a session while storage is full', async () => {
  const set = jest.fn(() => {
    throw new Error('Failed to set value');
  });
  jest.mocked(createMMKV).mockReturnValue({ set } as never);
  await expect(createSessionStorage().setItem('user', '{}')).resolves.toBeUndefined();
});
