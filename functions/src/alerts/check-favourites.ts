import { applyAlertPolicy, type AlertState } from '@darbak/core/alert-policy';
import type { RouteEvaluation } from '@darbak/core/api/route';
import type { RegionId } from '@darbak/core/cities';
import type { MonitoredRoute, RouteChange } from '@darbak/core/route-alerts';
import { isEqual, mapValues, memoize } from 'es-toolkit';
import { Timestamp, type DocumentReference, type DocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/v2';
import type { Context } from '../context';
import { evaluatePolyline } from '../routing/evaluate-polyline';
import { createRegionState, type RegionState } from '../routing/region-state';
import { readObservations } from '../traffic/observation-cache';
import { generateUserPages, type UserRoutes } from './monitored-routes';
import { sendPush } from './send-push';

type EvaluatedRoute = MonitoredRoute & { id: string; evaluation: RouteEvaluation };
type AlertStates = Record<string, AlertState>;
type StoredState = { lastStatus: AlertState['lastStatus']; lastAlertAt: Timestamp | null };

export function getAlertStateReference({ firestore }: Context, userId: string): DocumentReference {
  return firestore.doc(`alertStates/${userId}`);
}

function readStates(snapshot: DocumentSnapshot): AlertStates {
  const storedStates: Record<string, StoredState> = snapshot.get('routes') ?? {};
  return mapValues(storedStates, ({ lastStatus, lastAlertAt }) => ({
    lastStatus,
    lastAlertAtMs: lastAlertAt?.toMillis() ?? null,
  }));
}

function toStoredState({ lastStatus, lastAlertAtMs }: AlertState): StoredState {
  return { lastStatus, lastAlertAt: lastAlertAtMs === null ? null : Timestamp.fromMillis(lastAlertAtMs) };
}

/** A new route starts from green. The phone knows the status at which it was saved, and drops an alert that repeats it. */
function decideAlerts(
  previousStates: AlertStates,
  routes: EvaluatedRoute[],
  nowMs: number,
): { states: AlertStates; changes: RouteChange[] } {
  const states: AlertStates = {};
  const changes: RouteChange[] = [];
  for (const { id, name, schedule, evaluation } of routes) {
    const previousState = previousStates[id] ?? { lastStatus: 'green', lastAlertAtMs: null };
    const { state, shouldAlert } = applyAlertPolicy(previousState, evaluation.status, schedule, nowMs);
    states[id] = state;
    if (!shouldAlert || evaluation.status === 'unknown') continue;
    const { status, delayS, isExpected } = evaluation;
    changes.push({ routeId: id, name, status, delayS, isExpected });
  }
  return { states, changes };
}

async function checkUser(
  context: Context,
  { userId, routes }: UserRoutes,
  getRegionState: (region: RegionId) => Promise<RegionState>,
): Promise<void> {
  const evaluatedRoutes = await Promise.all(
    routes.map(async (route) => ({ ...route, evaluation: await evaluatePolyline(route.polyline, getRegionState) })),
  );
  const reference = getAlertStateReference(context, userId);
  // The alert and the state that it changes are written together, so an overlapping or retried run sends no duplicate.
  await context.firestore.runTransaction(async (transaction) => {
    const previousStates = readStates(await transaction.get(reference));
    const { states, changes } = decideAlerts(previousStates, evaluatedRoutes, context.getNowMs());
    if (!isEqual(states, previousStates)) transaction.set(reference, { routes: mapValues(states, toStoredState) });
    if (changes.length > 0) sendPush(context, transaction, userId, changes);
  });
}

export async function checkFavourites(context: Context): Promise<void> {
  const getRegionState = memoize(async (region: RegionId) =>
    createRegionState(context.getDataset(), region, context.getNowMs(), await readObservations(context, region)),
  );
  for await (const users of generateUserPages(context.firestore)) {
    await Promise.all(users.map((user) => checkUser(context, user, getRegionState).catch(logger.error)));
  }
}
