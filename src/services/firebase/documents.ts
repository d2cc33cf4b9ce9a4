import { mapValues } from 'es-toolkit';
import {
  collection,
  Timestamp,
  type CollectionReference,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';

/** Converts Timestamps to ISO 8601 strings, then validates. Returns undefined for a document of another shape. */
export function parseDocument<Value>(schema: z.ZodType<Value>, document: QueryDocumentSnapshot): Value | undefined {
  const fields = mapValues(document.data(), (value) =>
    value instanceof Timestamp ? value.toDate().toISOString() : value,
  );
  return schema.safeParse(fields).data;
}

export function getInbox(firestore: Firestore, userId: string): CollectionReference {
  return collection(firestore, 'users', userId, 'alerts');
}
