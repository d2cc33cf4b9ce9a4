import { applyAlertPolicy } from '@darbak/core/alert-policy';
import type { RouteEvaluation } from '@darbak/core/api/route';
import type { RegionId } from '@darbak/core/cities';
import type { MonitoredRoute, RouteChange } from '@darbak/core/route-alerts';
import { sumStaysS } from '@darbak/core/stays';
import { memoize } from 'es-toolkit';
import { logger } from 'firebase-functions/v2';
import type { Context } from '../context';
import { groupIntoMap } from '../group-into-map';
import { evaluatePolylines } from '../routing/evaluate-polyline';
import { createRegionState, type RegionState } from '../routing/region-state';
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
    const { status, durationS, usualDurationS, delayS, isExpected, isForecast = false } = evaluation;
    changes.push({
      routeId,
      name,
      stayS: sumStaysS(stays),
      status,
      durationS,
      usualDurationS,
      delayS,
      isExpected,
      isForecast,
    });
  }
  return { states, changes };
}

async function checkUser(
  context: Context,
  { userId, routes }: UserRoutes,
  getRegionState: (region: RegionId) => Promise<RegionState>,
): Promise<void> {
  const polylines = routes.map(({ polyline }) => polyline);
  const stays = routes.map((route) => route.stays);
  const evaluations = await evaluatePolylines(polylines, getRegionState, stays);
  const evaluatedRoutes = routes.map((route, index) => ({ ...route, evaluation: evaluations[index] }));
  const reference = getAlertStateReference(context, userId);
  // The alert and the state that it changes are written together, so an overlapping or retried run sends no duplicate.
  await context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const nowMs = context.getNowMs();
    const userStates: AlertStates = {};
    // A phone deletes the messages that it has handled, so no message mixes the routes of two phones.
    for (const phoneRoutes of groupIntoMap(evaluatedRoutes, ({ phoneId }) => phoneId).values()) {
      const { states, changes } = decideAlerts(readAlertStates(snapshot), phoneRoutes, nowMs);
      Object.assign(userStates, states);
      if (changes.length > 0) sendPush(context, transaction, userId, changes);
    }
    writeAlertStates(transaction, snapshot, userStates, nowMs);
  });
}

export async function checkFavourites(context: Context): Promise<void> {
  const getRegionState = memoize(async (region: RegionId) =>
    createRegionState(context.getDataset(), region, context.getNowMs(), await readObservations(context, region)),
  );
  const userIds = new Set<string>();
  for await (const users of generateUserPages(context.firestore)) {
    for (const { userId } of users) userIds.add(userId);
    await Promise.all(users.map((user) => checkUser(context, user, getRegionState).catch(logger.error)));
  }
  await deleteUnusedAlertStates(context, userIds);
}
