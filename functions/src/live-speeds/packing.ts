import { gunzipSync, gzipSync } from 'node:zlib';
import { Decoder } from 'cbor-x/decode';
import { Encoder } from 'cbor-x/encode';

/** Firestore limits a document's size and its number of values, so large tables are stored as one compressed field. */
export function packValue(value: unknown): Buffer {
  return gzipSync(JSON.stringify(value));
}

export function unpackValue<Value>(bytes: Uint8Array): Value {
  return JSON.parse(gunzipSync(bytes).toString());
}

/** The same for an object of typed arrays, which JSON cannot hold. */
export function packColumns(columns: object): Buffer {
  return gzipSync(new Encoder().encode(columns));
}

export function unpackColumns<Columns>(bytes: Uint8Array): Columns {
  return new Decoder().decode(gunzipSync(bytes));
}
