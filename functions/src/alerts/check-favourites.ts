import { applyAlertPolicy } from '@darbak/core/alert-policy';
import type { RouteEvaluation } from '@darbak/core/api/route';
import type { RegionId } from '@darbak/core/cities';
import { routeChangeSchema, type MonitoredRoute, type RouteChange } from '@darbak/core/route-alerts';
import { sumStaysS } from '@darbak/core/stays';
import { memoize } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/v2';
import type { Context } from '../context';
import { groupIntoMap } from '../group-into-map';
import { evaluatePolylines } from '../routing/evaluate-polyline';
import { createRegionState, type RegionStateReader } from '../routing/region-state';
import { readObservations } from '../traffic/observation-cache';
import {
  deleteUnusedAlertStates,
  getAlertStateReference,
  readAlertStates,
  writeAlertStates,
  type AlertStates,
} from './alert-states';
import { generateUserPages, type UserRoutes } from './monitored-routes';
import { sendPush } from './send-push';

type EvaluatedRoute = MonitoredRoute & { evaluation: RouteEvaluation };

/** A new route starts from green. The phone knows the status at which it was saved, and drops an alert that repeats it. */
function decideAlerts(
  previousStates: AlertStates,
  routes: EvaluatedRoute[],
  nowMs: number,
): { states: AlertStates; changes: RouteChange[] } {
  const states: AlertStates = {};
  const changes: RouteChange[] = [];
  for (const { routeId, name, stays, schedule, evaluation } of routes) {
    const previousState = previousStates[routeId] ?? { lastStatus: 'green', lastAlertAtMs: null };
    const { state, shouldAlert } = applyAlertPolicy(previousState, evaluation.status, schedule, nowMs);
    states[routeId] = state;
    if (!shouldAlert || evaluation.status === 'unknown') continue;
    changes.push(routeChangeSchema.parse({ ...evaluation, routeId, name, stayS: sumStaysS(stays) }));
  }
  return { states, changes };
}

async function checkUser(
  context: Context,
  { userId, routes }: UserRoutes,
  stateSnapshot: DocumentSnapshot,
  getRegionState: RegionStateReader,
): Promise<void> {
  const polylines = routes.map(({ polyline }) => polyline);
  const stays = routes.map((route) => route.stays);
  const evaluations = await evaluatePolylines(polylines, getRegionState, stays);
  const evaluatedRoutes = routes.map((route, index) => ({ ...route, evaluation: evaluations[index] }));
  const nowMs = context.getNowMs();
  const batch = context.firestore.batch();
  const userStates: AlertStates = {};
  // A phone deletes the messages that it has handled, so no message mixes the routes of two phones.
  for (const phoneRoutes of groupIntoMap(evaluatedRoutes, ({ phoneId }) => phoneId).values()) {
    const { states, changes } = decideAlerts(readAlertStates(stateSnapshot), phoneRoutes, nowMs);
    Object.assign(userStates, states);
    if (changes.length > 0) sendPush(context, batch, userId, changes);
  }
  // The alerts are committed with the state's precondition, so an overlapping or retried run sends no duplicate.
  if (writeAlertStates(batch, stateSnapshot, userStates, nowMs)) await batch.commit();
}

async function checkUsers(context: Context, users: UserRoutes[], getRegionState: RegionStateReader): Promise<void> {
  const references = users.map(({ userId }) => getAlertStateReference(context, userId));
  const snapshots = await context.firestore.getAll(...references);
  const checks = users.map((user, index) => checkUser(context, user, snapshots[index], getRegionState));
  const deletions = users.flatMap(({ surplusDocuments }) => surplusDocuments.map(({ ref }) => ref.delete()));
  await Promise.all([...checks, ...deletions].map((job) => job.catch(logger.error)));
}

/** Each page is checked while the next one is read. */
export async function checkFavourites(context: Context): Promise<void> {
  const getRegionState = memoize(async (region: RegionId) =>
    createRegionState(context.getDataset(), region, context.getNowMs(), await readObservations(context, region)),
  );
  const userIds = new Set<string>();
  let pageCheck = Promise.resolve();
  for await (const users of generateUserPages(context.firestore)) {
    for (const { userId } of users) userIds.add(userId);
    await pageCheck;
    pageCheck = checkUsers(context, users, getRegionState).catch(logger.error);
  }
  await pageCheck;
  await deleteUnusedAlertStates(context, userIds);
}
