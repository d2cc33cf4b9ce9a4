import { getPhoneId } from '@darbak/core/route-alerts';
import { getLocalDay, getTimeMs, toIsoString } from '@darbak/core/time';
import { pick } from 'es-toolkit';
import { planUploads, type RouteDocument, type UploadPlan } from '@/lib/favourites/upload-plan';
import type { Services } from '@/services/services';
import { usePreferences } from '../settings/use-preferences';
import { isMonitored } from './favourite-checks';
import { assignRoutesToAccount, useFavourites } from './use-favourites';

/** A route that no phone renews, as after an uninstall or a lost session, expires after this time. */
const UPLOAD_LIFETIME_DAYS = 30;

async function commitChanges({ routeUploads }: Services, userId: string, plan: UploadPlan): Promise<void> {
  if (plan.uploads.length + plan.removedDocumentIds.length > 0) await routeUploads.commitPlan(userId, plan);
}

/** Makes this phone's documents on the server match the routes that are monitored under `userId`. */
export async function syncUploads(services: Services, userId: string, version1RouteIds: string[]): Promise<void> {
  assignRoutesToAccount(userId);
  const documents = await services.routeUploads.listDocuments(userId);

  const { routes } = useFavourites.getState();
  const phoneId = getPhoneId(usePreferences.getState().guestId, userId);
  const knownRouteIds = [...version1RouteIds, ...routes.map(({ id }) => id)];
  const isOwn = ({ documentId, route }: RouteDocument): boolean =>
    route ? route.phoneId === phoneId : knownRouteIds.includes(documentId);

  const expiresAt = toIsoString(getTimeMs(getLocalDay(services.api.getServerNowMs()) + UPLOAD_LIFETIME_DAYS, 0));
  const uploadedRoutes = routes
    .filter((route) => isMonitored(route) && route.accountId === userId)
    .map((route) => ({
      ...pick(route, ['name', 'polyline', 'stays', 'schedule']),
      routeId: route.id,
      phoneId,
      expiresAt,
    }));
  await commitChanges(services, userId, planUploads(documents, isOwn, uploadedRoutes));
}

/** Removes this phone's documents, and those of version 1, which name no phone and never expire. */
export async function removeUploads(services: Services, userId: string): Promise<void> {
  const documents = await services.routeUploads.listDocuments(userId);
  const phoneId = getPhoneId(usePreferences.getState().guestId, userId);
  const isRemoved = ({ route }: RouteDocument): boolean => !route || route.phoneId === phoneId;
  await commitChanges(services, userId, planUploads(documents, isRemoved, []));
}
