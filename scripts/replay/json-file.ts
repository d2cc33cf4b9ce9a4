import { z } from 'zod';

export const pointSchema = z.tuple([z.number(), z.number()]).transform(([lat, lng]) => ({ lat, lng }));

/** Throws an error that names the first invalid field. */
export function parseJsonFile<Value>(schema: z.ZodType<Value>, text: string): Value {
  const result = schema.safeParse(JSON.parse(text));
  if (result.success) return result.data;
  throw new Error(`${result.error.issues[0].path.join('.')}: ${result.error.issues[0].message}`);
}
