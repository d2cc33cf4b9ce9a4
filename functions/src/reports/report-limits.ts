import { MAX_REPORTS_PER_HOUR } from '@darbak/core/api/reports';
import { HOUR_MS } from '@darbak/core/time';
import type { Context } from '../context';
import { hashCaller, type Caller } from '../http/caller';
import type { RateLimit } from '../http/rate-limit';

/** High, because a mobile carrier puts many drivers behind one address. */
const MAX_REPORTS_PER_ADDRESS_PER_HOUR = 300;

export function getReportLimits(context: Context, caller: Caller): Record<'identityLimit' | 'addressLimit', RateLimit> {
  const { identityHash, addressHash } = hashCaller(context, caller, 'reportLimit');
  return {
    identityLimit: { key: identityHash, maxCount: MAX_REPORTS_PER_HOUR, windowMs: HOUR_MS },
    addressLimit: { key: addressHash, scope: 'address', maxCount: MAX_REPORTS_PER_ADDRESS_PER_HOUR, windowMs: HOUR_MS },
  };
}
