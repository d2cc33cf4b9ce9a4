import { applyAlertPolicy } from '@darbak/core/alert-policy';
import { routeStatusesEndpoint } from '@darbak/core/api/route';
import { composeRouteAlert, MAX_ALERT_AGE_MS, type PushMessage, type RouteChange } from '@darbak/core/route-alerts';
import type { FavouriteRoute } from '@/lib/favourites/favourite-types';
import type { NotificationTarget } from '@/lib/notification-target';
import type { Services } from '@/services/services';
import { usePreferences } from '../settings/use-preferences';
import { useFavourites } from './use-favourites';

type StatusUpdate = Omit<RouteChange, 'name'>;

export function isMonitored(route: FavouriteRoute): boolean {
  return route.notify && usePreferences.getState().notifyFavourites;
}

/** Passes statuses from the phone's own checks and from the server through one cooldown, and notifies at most once. */
async function applyStatuses({ clock, push }: Services, updates: StatusUpdate[]): Promise<void> {
  const changes: RouteChange[] = [];
  const routes = useFavourites.getState().routes.map((route) => {
    const update = updates.find(({ routeId }) => routeId === route.id);
    if (!update) return route;
    if (!isMonitored(route)) return { ...route, alertState: { ...route.alertState, lastStatus: update.status } };
    const { state, shouldAlert } = applyAlertPolicy(route.alertState, update.status, route.schedule, clock.getNowMs());
    if (shouldAlert) changes.push({ ...update, name: route.name });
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
export async function checkFavouriteRoutes(services: Services): Promise<void> {
  const checkedRoutes = useFavourites.getState().routes;
  if (checkedRoutes.length === 0) return;
  const polylines = checkedRoutes.map(({ polyline }) => polyline);
  const { statuses } = await services.api.call(routeStatusesEndpoint, { polylines });

  const lastCheckedAtMs = services.clock.getNowMs();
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

/** Drops an alert that is for another user, is too old, or predates the phone's own check of that route. */
export async function receivePushMessage(services: Services, userId: string, message: PushMessage): Promise<void> {
  const ageMs = services.api.getServerNowMs() - Date.parse(message.createdAt);
  if (userId !== usePreferences.getState().userId || ageMs > MAX_ALERT_AGE_MS) return;

  const sentAtMs = services.clock.getNowMs() - ageMs;
  const uncheckedRoutes = useFavourites.getState().routes.filter(({ lastCheckedAtMs }) => lastCheckedAtMs <= sentAtMs);
  await applyStatuses(
    services,
    message.changes.filter(({ routeId }) => uncheckedRoutes.some(({ id }) => id === routeId)),
  );
}
