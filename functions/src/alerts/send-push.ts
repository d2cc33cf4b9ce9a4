import { composeRouteAlert, MAX_ALERT_AGE_MS, type RouteChange } from '@darbak/core/route-alerts';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';

/** Puts an alert in the user's inbox, which the phone reads. It is not a deployed function, so no client can call it. */
export function sendPush(context: Context, transaction: Transaction, userId: string, changes: RouteChange[]): void {
  const nowMs = context.getNowMs();
  transaction.create(context.firestore.collection(`users/${userId}/alerts`).doc(), {
    ...composeRouteAlert(changes),
    changes,
    createdAt: Timestamp.fromMillis(nowMs),
    expiresAt: Timestamp.fromMillis(nowMs + MAX_ALERT_AGE_MS),
  });
}
