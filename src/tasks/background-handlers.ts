import { MINUTE_MS } from '@darbak/core/time';
import type { LocationFix } from '@/lib/location-fix';
import type { BackgroundHandlers } from '@/services/background';
import type { Services } from '@/services/services';
import { syncDepartureAlerts } from '@/store/departure-alerts';
import { checkFavouriteRoutes, isMonitored, receivePushMessage } from '@/store/favourite-checks';
import { handleNavigationLocations } from '@/store/navigation/navigation-session';
import { useFavourites } from '@/store/use-favourites';
import { learnFromLocations, openLearning } from '@/store/use-learning';
import { usePreferences } from '@/store/use-preferences';
import { flushReportQueue } from '@/store/use-report-queue';
import { syncUploads } from '@/store/use-uploads';

/** Locations wake the app every minute, which is too often to use the radio each time. */
const MIN_SYNC_INTERVAL_MS = 5 * MINUTE_MS;

async function checkMonitoredRoutes(services: Services): Promise<void> {
  if (!useFavourites.getState().routes.some(isMonitored)) return;
  await Promise.allSettled([
    checkFavouriteRoutes(services),
    services.push.receivePending((userId, message) => receivePushMessage(services, userId, message)),
  ]);
}

/** These run without any screen. One job that fails never stops the others, and is retried on the next wake. */
export function createBackgroundHandlers(services: Services): BackgroundHandlers {
  let syncedAtMs = -Infinity;

  async function syncEverything(): Promise<void> {
    syncedAtMs = services.clock.getNowMs();
    await Promise.allSettled(
      [syncDepartureAlerts, checkMonitoredRoutes, flushReportQueue, syncUploads].map((job) => job(services)),
    );
  }

  async function handleLearningLocations(fixes: LocationFix[]): Promise<void> {
    if (!usePreferences.getState().smartAlerts) return services.background.stopTracking('learning');
    await openLearning(services);
    learnFromLocations(services, fixes);
    const isSyncDue = Math.abs(services.clock.getNowMs() - syncedAtMs) >= MIN_SYNC_INTERVAL_MS;
    await (isSyncDue ? syncEverything() : syncDepartureAlerts(services));
  }

  return {
    onWake: syncEverything,
    onLocations: (purpose, fixes) =>
      purpose === 'learning' ? handleLearningLocations(fixes) : handleNavigationLocations(services, fixes),
  };
}
