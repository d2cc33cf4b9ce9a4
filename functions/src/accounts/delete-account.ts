import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { Timestamp } from 'firebase-admin/firestore';
import { getAlertStateReference } from '../alerts/alert-states';
import type { Context } from '../context';
import type { Caller } from '../http/caller';
import { Refusal } from '../refusal';
import { unlinkReports } from '../reports/report-ownership';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;
/** Longer than an ID token's lifetime of one hour. */
const TOMBSTONE_LIFETIME_MS = 2 * HOUR_MS;

/** The user is deleted last, so a run that fails halfway can be repeated. */
export async function deleteAccount(context: Context, caller: Caller): Promise<void> {
  const { firestore, auth } = context;
  if (!caller.token) throw new Refusal('unauthenticated', 'deleteAccount needs a Bearer token');
  const { uid, auth_time: signedInAtS } = caller.token;
  // Firebase Authentication stamps tokens with the system clock, not with the context's.
  if (Date.now() - signedInAtS * SECOND_MS > MAX_SIGN_IN_AGE_MS) {
    throw new Refusal('recent_login_required', `The token's auth_time is over ${MAX_SIGN_IN_AGE_MS / 1000} s old`);
  }

  // Firestore accepts a deleted user's unexpired token, so firestore.rules checks for this document.
  const expiresAt = Timestamp.fromMillis(context.getNowMs() + TOMBSTONE_LIFETIME_MS);
  await firestore.doc(`deletedUsers/${uid}`).set({ expiresAt });
  await unlinkReports(context, caller);
  await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
  await getAlertStateReference(context, uid).delete();
  await auth.deleteUser(uid);
}
