import { applyAlertPolicy } from '@darbak/core/alert-policy';
import { routeStatusesEndpoint } from '@darbak/core/api/route';
import type { LatLng } from '@darbak/core/geo';
import { composeRouteAlert, MAX_ALERT_AGE_MS, type PushMessage, type RouteChange } from '@darbak/core/route-alerts';
import { sumStaysS } from '@darbak/core/stays';
import { isWorseLevel } from '@darbak/core/traffic-level';
import { attempt, attemptAsync, noop } from 'es-toolkit';
import type { FavouriteRoute } from '@/lib/favourites/favourite-types';
import { isAtDestination } from '@/lib/favourites/route-position';
import type { NotificationTarget } from '@/lib/notification-target';
import { adjustConditions } from '@/lib/smart-alerts/correction';
import { getKnownPosition } from '@/lib/smart-alerts/visit-tracker';
import { serializeCalls } from '@/services/serialize-calls';
import type { Services } from '@/services/services';
import { useDevice } from '../device/use-device';
import { usePreferences } from '../settings/use-preferences';
import { getCorrection } from '../smart-alerts/corrections';
import { useVisitTracker } from '../smart-alerts/use-smart-alerts';
import { repairRoute } from './route-repair';
import { useFavourites } from './use-favourites';

type StatusUpdate = Omit<RouteChange, 'name'>;

export function isMonitored(route: FavouriteRoute): boolean {
  return route.notify && usePreferences.getState().notifyFavourites;
}

/** In the background, only learning knows the position. Its storage can be locked. */
function findUserPosition(nowMs: number): LatLng | null {
  const { isForeground, position } = useDevice.getState();
  if (isForeground && position) return position;
  return attempt(() => getKnownPosition(useVisitTracker.getState(), nowMs))[1];
}

/** Gives the change the durations of the route's card. */
function createChange(route: FavouriteRoute, update: StatusUpdate): RouteChange {
  const change = { ...update, name: route.name, stayS: sumStaysS(route.stays) };
  const { durationS, usualDurationS } = update;
  if (durationS === undefined || usualDurationS === undefined) return change;
  const [, correction] = attempt(() => getCorrection({ from: route.origin, to: route.destination }));
  return adjustConditions({ ...change, durationS, usualDurationS }, correction);
}

/** Passes statuses from the phone's own checks and from the server through one cooldown, and notifies at most once. */
async function applyStatuses({ api, clock, push }: Services, updates: StatusUpdate[]): Promise<void> {
  const nowMs = api.getServerNowMs();
  const position = findUserPosition(clock.getNowMs());
  const changes: RouteChange[] = [];
  const routes = useFavourites.getState().routes.map((route) => {
    const update = updates.find(({ routeId }) => routeId === route.id);
    if (!update) return route;
    if (!isMonitored(route) || isAtDestination(position, route)) {
      return { ...route, alertState: { ...route.alertState, lastStatus: update.status } };
    }
    const { state, shouldAlert } = applyAlertPolicy(route.alertState, update.status, route.schedule, nowMs);
    if (shouldAlert) changes.push(createChange(route, update));
    return { ...route, alertState: state };
  });
  useFavourites.setState({ routes });
  if (changes.length === 0) return;

  const { title, body } = composeRouteAlert(changes);
  const target: NotificationTarget =
    changes.length === 1 ? { type: 'favouriteRoute', routeId: changes[0].routeId } : { type: 'favourites' };
  await push.send(usePreferences.getState().userId, title, body, target);
}

/** Refreshes the status of every saved route with one request. */
async function refreshStatuses(services: Services): Promise<void> {
  const checkedRoutes = useFavourites.getState().routes;
  if (checkedRoutes.length === 0) return;
  const polylines = checkedRoutes.map(({ polyline }) => polyline);
  const stays = checkedRoutes.map((route) => route.stays);
  const { statuses } = await services.api.call(routeStatusesEndpoint, { polylines, stays });

  const lastCheckedAtMs = services.api.getServerNowMs();
  const updates: StatusUpdate[] = [];
  const routes = useFavourites.getState().routes.map((route) => {
    const evaluation = statuses[checkedRoutes.findIndex(({ id }) => id === route.id)];
    if (!evaluation) return route;
    const conditions = evaluation.status === 'unknown' ? null : evaluation;
    if (conditions) updates.push({ ...conditions, routeId: route.id });
    return { ...route, conditions, lastCheckedAtMs };
  });
  useFavourites.setState({ routes });
  await applyStatuses(services, updates);
}

/** Refreshes the statuses, and again after repairing the routes that have none. */
export const checkFavouriteRoutes = serializeCalls(async (services: Services): Promise<void> => {
  await refreshStatuses(services);
  const brokenRoutes = useFavourites.getState().routes.filter(({ conditions }) => conditions === null);
  const results = await Promise.all(brokenRoutes.map((route) => repairRoute(services, route)));
  if (results.includes(true)) await refreshStatuses(services);
});

/**
 * A message makes the phone check its routes. Its own statuses are used only when that check fails. Returns false for
 * a message that was not handled, such as one for another phone of the account.
 */
export async function receivePushMessage(services: Services, userId: string, message: PushMessage): Promise<boolean> {
  const findRoute = ({ routeId }: StatusUpdate): FavouriteRoute | undefined =>
    useFavourites.getState().routes.find(({ id }) => id === routeId);
  const routes = message.changes.flatMap((change) => findRoute(change) ?? []);
  if (userId !== usePreferences.getState().userId || routes.length === 0) return false;

  const createdAtMs = Date.parse(message.createdAt);
  const nowMs = services.api.getServerNowMs();
  if (routes.every(({ lastCheckedAtMs }) => createdAtMs < lastCheckedAtMs && lastCheckedAtMs <= nowMs)) return true;
  const [checkError] = await attemptAsync(() => checkFavouriteRoutes(services));
  if (!checkError) return true;

  if (services.api.getServerNowMs() - createdAtMs > MAX_ALERT_AGE_MS) return false;
  const worsenedChanges = message.changes.filter((change) => {
    const route = findRoute(change);
    return route && isWorseLevel(change.status, route.alertState.lastStatus);
  });
  await applyStatuses(services, worsenedChanges);
  return true;
}

/** The job of a background wake. The check comes first, because it supersedes every waiting message. */
export async function checkMonitoredRoutes(services: Services): Promise<void> {
  if (!useFavourites.getState().routes.some(isMonitored)) return;
  await checkFavouriteRoutes(services).catch(noop);
  await services.push.receivePending((userId, message) => receivePushMessage(services, userId, message));
}
