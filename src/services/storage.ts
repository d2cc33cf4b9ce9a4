export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** Throws when the phone's storage is full. */
  set(key: string, value: string): void;
  clearAll(): void;
}

export interface StorageService {
  /** Preferences, favourites and queued reports. */
  userData: KeyValueStorage;
  /** Copies of server data, which can be discarded at any time. */
  cache: KeyValueStorage;
  /** Smart alerts' data. Throws when the encryption key cannot be read, and then changes nothing. */
  openEncrypted(): KeyValueStorage;
}
