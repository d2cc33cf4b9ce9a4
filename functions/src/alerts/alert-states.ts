import type { AlertState } from '@darbak/core/alert-policy';
import { getLocalDay, getTimeMs } from '@darbak/core/time';
import { isEqual, mapValues } from 'es-toolkit';
import { Timestamp, type DocumentReference, type DocumentSnapshot, type WriteBatch } from 'firebase-admin/firestore';
import type { Context } from '../context';

/** By route id. */
export type AlertStates = Record<string, AlertState>;
type StoredState = { lastStatus: AlertState['lastStatus']; lastAlertAt: Timestamp | null };

const LIFETIME_DAYS = 2;

export function getAlertStateReference({ firestore }: Context, userId: string): DocumentReference {
  return firestore.doc(`alertStates/${userId}`);
}

export function readAlertStates(snapshot: DocumentSnapshot): AlertStates {
  const storedStates: Record<string, StoredState> = snapshot.get('routes') ?? {};
  return mapValues(storedStates, ({ lastStatus, lastAlertAt }) => ({
    lastStatus,
    lastAlertAtMs: lastAlertAt?.toMillis() ?? null,
  }));
}

function toStoredState({ lastStatus, lastAlertAtMs }: AlertState): StoredState {
  return { lastStatus, lastAlertAt: lastAlertAtMs === null ? null : Timestamp.fromMillis(lastAlertAtMs) };
}

/**
 * Adds the write of `states` to `batch`, on the condition that the document has not changed since `snapshot`. Returns
 * false when there is nothing to write. `expiresAt` is a midnight, so unchanged `states` are written once a day.
 */
export function writeAlertStates(
  batch: WriteBatch,
  snapshot: DocumentSnapshot,
  states: AlertStates,
  nowMs: number,
): boolean {
  const expiresAt = Timestamp.fromMillis(getTimeMs(getLocalDay(nowMs) + LIFETIME_DAYS, 0));
  const document = { routes: mapValues(states, toStoredState), expiresAt };
  if (isEqual(document, snapshot.data())) return false;
  if (snapshot.exists) batch.update(snapshot.ref, document, { lastUpdateTime: snapshot.updateTime });
  else batch.create(snapshot.ref, document);
  return true;
}

/** The app deletes the document with the user's last route, but version 1 does not, and gave it no `expiresAt`. */
export async function deleteUnusedAlertStates({ firestore }: Context, activeUserIds: Set<string>): Promise<void> {
  const { docs } = await firestore.collection('alertStates').select().get();
  await Promise.all(docs.filter(({ id }) => !activeUserIds.has(id)).map(({ ref }) => ref.delete()));
}
