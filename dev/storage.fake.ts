import type { KeyValueStorage, StorageService } from '@/services/storage';

export class FakeStorage implements StorageService {
  /** While true, every write throws, as MMKV's does when it cannot grow its file. */
  isFull = false;
  /** True before the first unlock after a reboot, when the keychain refuses the encryption key. */
  isLocked = false;
  readonly userData = this.createInstance('user/');
  readonly cache = this.createInstance('cache/');

  /** `records` is `localStorage` in the preview and a plain object in tests. */
  constructor(private readonly records: Record<string, string>) {}

  openEncrypted = (): KeyValueStorage => {
    if (this.isLocked) throw new Error('User interaction is not allowed');
    return this.createInstance('learning/');
  };

  private createInstance(prefix: string): KeyValueStorage {
    return {
      getString: (key) => this.records[prefix + key],
      set: (key, value) => {
        if (this.isFull) throw new Error(`Failed to set value for key "${key}"`);
        this.records[prefix + key] = value;
      },
      clearAll: () => {
        for (const key of Object.keys(this.records)) if (key.startsWith(prefix)) delete this.records[key];
      },
    };
  }
}
