import { gunzipSync, gzipSync } from 'node:zlib';

/** Firestore limits a document's size and its number of values, so large tables are stored as one compressed field. */
export function packValue(value: unknown): Buffer {
  return gzipSync(JSON.stringify(value));
}

export function unpackValue<Value>(bytes: Uint8Array): Value {
  return JSON.parse(gunzipSync(bytes).toString());
}
