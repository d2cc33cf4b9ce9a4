import { MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { getAlertStateReference } from '../alerts/check-favourites';
import type { Context } from '../context';
import type { Caller } from '../http/caller';
import { Refusal } from '../refusal';
import { unlinkReports } from '../reports/report-ownership';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** The user goes last, so a run that fails halfway can be repeated. */
export async function deleteAccount(context: Context, caller: Caller): Promise<void> {
  const { firestore, auth } = context;
  if (!caller.token) throw new Refusal('unauthenticated', 'deleteAccount needs a Bearer token');
  const { uid, auth_time: signedInAtS } = caller.token;
  // Firebase Authentication stamps tokens with the system clock, not with the context's.
  if (Date.now() - signedInAtS * SECOND_MS > MAX_SIGN_IN_AGE_MS) {
    throw new Refusal('recent_login_required', `The token's auth_time is over ${MAX_SIGN_IN_AGE_MS / 1000} s old`);
  }

  await unlinkReports(context, caller);
  await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
  await getAlertStateReference(context, uid).delete();
  await auth.deleteUser(uid);
}
