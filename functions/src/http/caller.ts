import { createHmac } from 'node:crypto';
import { GUEST_ID_HEADER } from '@darbak/core/api/endpoint';
import type { Identity } from '@darbak/core/api/reports';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/v2/https';
import { z } from 'zod';
import type { Context } from '../context';
import { Refusal } from '../refusal';

export interface Caller {
  identity: Identity;
  address: string;
  /** Null for a guest. */
  token: DecodedIdToken | null;
}

/** A caller as it may be stored: hashes that can be compared within one scope and not across scopes. */
export interface Contributor {
  identityHash: string;
  addressHash: string;
}

const HASH_LENGTH = 24;

export async function identifyCaller(context: Context, request: Request): Promise<Caller> {
  const address = context.getClientAddress(request);
  const authorization = request.get('Authorization');
  if (authorization !== undefined) {
    const token = await context.auth.verifyIdToken(authorization.replace(/^Bearer /i, '')).catch(() => null);
    if (!token) throw new Refusal('unauthenticated', 'Authorization does not hold a valid Firebase ID token');
    return { identity: `user:${token.uid}`, address, token };
  }

  const guestId = z.guid().safeParse(request.get(GUEST_ID_HEADER)).data;
  if (!guestId) throw new Refusal('unauthenticated', `Send a Bearer token, or a UUID in ${GUEST_ID_HEADER}`);
  return { identity: `guest:${guestId.toLowerCase()}`, address, token: null };
}

export function hashCaller(context: Context, { identity, address }: Caller, scope: string): Contributor {
  const hashValue = (value: string): string =>
    createHmac('sha256', context.getHashKey()).update(`${scope}/${value}`).digest('hex').slice(0, HASH_LENGTH);
  return { identityHash: hashValue(identity), addressHash: hashValue(`address:${address}`) };
}

/** Anyone can create identities, so two contributors count as two only when their network addresses differ too. */
export function areIndependent(first: Contributor, second: Contributor): boolean {
  return first.identityHash !== second.identityHash && first.addressHash !== second.addressHash;
}
