import { mapValues } from 'es-toolkit';
import { Timestamp, type QueryDocumentSnapshot } from 'firebase/firestore';
import type { z } from 'zod';

/** Converts Timestamps to ISO 8601 strings, then validates. Returns undefined for a document of another shape. */
export function parseDocument<Value>(schema: z.ZodType<Value>, document: QueryDocumentSnapshot): Value | undefined {
  const fields = mapValues(document.data(), (value) =>
    value instanceof Timestamp ? value.toDate().toISOString() : value,
  );
  return schema.safeParse(fields).data;
}
