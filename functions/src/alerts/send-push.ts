import { composeRouteAlert, MAX_ALERT_AGE_MS, type RouteChange } from '@darbak/core/route-alerts';
import { Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import type { Context } from '../context';

/** Puts an alert in the user's inbox, which the phone reads. It is not a deployed function, so no client can call it. */
export function sendPush(context: Context, batch: WriteBatch, userId: string, changes: RouteChange[]): void {
  const nowMs = context.getNowMs();
  batch.create(context.firestore.collection(`users/${userId}/alerts`).doc(), {
    ...composeRouteAlert(changes),
    changes,
    createdAt: Timestamp.fromMillis(nowMs),
    expiresAt: Timestamp.fromMillis(nowMs + MAX_ALERT_AGE_MS),
  });
}
