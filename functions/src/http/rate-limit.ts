import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { Refusal } from '../refusal';

export interface RateLimit {
  /** A hash of the identity or the network address that is limited. */
  key: string;
  scope?: 'address';
  maxCount: number;
  windowMs: number;
}

/** Counts one use against each rolling window, or refuses. It writes, so it must follow the transaction's other reads. */
export async function consumeRateLimits(
  context: Context,
  transaction: Transaction,
  limits: RateLimit[],
): Promise<void> {
  const nowMs = context.getNowMs();
  const snapshots = await transaction.getAll(...limits.map(({ key }) => context.firestore.doc(`rateLimits/${key}`)));
  limits.forEach(({ scope, maxCount, windowMs }, index) => {
    const uses: Timestamp[] = snapshots[index].get('usedAt') ?? [];
    const recentUses = uses.filter((usedAt) => usedAt.toMillis() > nowMs - windowMs);
    if (recentUses.length >= maxCount) {
      throw new Refusal('rate_limited', `The limit is ${maxCount} requests in ${windowMs / 1000} s`, scope);
    }
    transaction.set(snapshots[index].ref, {
      usedAt: [...recentUses, Timestamp.fromMillis(nowMs)],
      expiresAt: Timestamp.fromMillis(nowMs + windowMs),
    });
  });
}
