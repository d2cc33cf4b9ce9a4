export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  clearAll(): void;
}

export interface StorageService {
  /** Preferences, favourites and queued reports. */
  userData: KeyValueStorage;
  /** Copies of server data, which can be discarded at any time. */
  cache: KeyValueStorage;
  /** Rejects when the encryption key cannot be read, and then changes nothing. */
  openEncrypted(): Promise<KeyValueStorage>;
}
