import type { KeyValueStorage, StorageService } from '@/services/storage';

/** `records` is `localStorage` in the preview and a plain object in tests. */
export function createFakeStorage(records: Record<string, string>): StorageService {
  function createInstance(prefix: string): KeyValueStorage {
    return {
      getString: (key) => records[prefix + key],
      set: (key, value) => (records[prefix + key] = value),
      clearAll() {
        for (const key of Object.keys(records)) if (key.startsWith(prefix)) delete records[key];
      },
    };
  }
  return {
    userData: createInstance('user/'),
    cache: createInstance('cache/'),
    openEncrypted: async () => createInstance('learning/'),
  };
}
