import { emptySchema, type Endpoint } from './endpoint';

export const deleteAccountEndpoint = {
  name: 'deleteAccount',
  method: 'POST',
  requiresIdentity: true,
  requestSchema: emptySchema,
  responseSchema: emptySchema,
} satisfies Endpoint;
