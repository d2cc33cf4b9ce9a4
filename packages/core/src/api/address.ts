import { z } from 'zod';
import { latLngSchema } from '../geo';
import type { Endpoint } from './endpoint';

const addressSchema = z.object({ street: z.string().nullable(), district: z.string().nullable() });
export type Address = z.infer<typeof addressSchema>;

export const addressEndpoint = {
  name: 'getAddress',
  method: 'POST',
  requiresIdentity: false,
  requestSchema: latLngSchema,
  responseSchema: addressSchema,
} satisfies Endpoint;
