import { attempt } from 'es-toolkit';
import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import type { ReactNativeAsyncStorage } from 'firebase/auth';
import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage, StorageService } from '../storage';

const KEY_NAME = 'learning-key';
/** In base64, these make the 32 characters that an AES-256 key of MMKV may have. */
const KEY_BYTE_COUNT = 24;
/** The background task runs while the phone is locked. */
const KEY_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function createEncryptionKey(): string {
  const key = btoa(String.fromCharCode(...getRandomBytes(KEY_BYTE_COUNT)));
  SecureStore.setItem(KEY_NAME, key, KEY_OPTIONS);
  return key;
}

/** A read that fails throws. Only a read that succeeds and finds no key leads to a new one. */
function createEncryptedStorage(): KeyValueStorage {
  const encryptionKey = SecureStore.getItem(KEY_NAME, KEY_OPTIONS) ?? createEncryptionKey();
  return createMMKV({ id: 'learning', encryptionKey, encryptionType: 'AES-256' });
}

export function createStorageService(): StorageService {
  let encrypted: KeyValueStorage | undefined;
  return {
    userData: createMMKV({ id: 'user-data' }),
    cache: createMMKV({ id: 'cache' }),
    openEncrypted: () => (encrypted ??= createEncryptedStorage()),
  };
}

export function createSessionStorage(): ReactNativeAsyncStorage {
  const storage = createMMKV({ id: 'session' });
  return {
    getItem: async (key) => storage.getString(key) ?? null,
    // With full storage, Firebase keeps the session in memory for the life of the process.
    setItem: async (key, value) => void attempt(() => storage.set(key, value)),
    removeItem: async (key) => void storage.remove(key),
  };
}
