import { MINUTE_MS } from '@darbak/core/time';
import type { LocationFix } from '@/lib/location-fix';
import type { BackgroundHandlers } from '@/services/background';
import type { Services } from '@/services/services';
import { syncAccount } from '@/store/account/account';
import { setBackgroundSyncStart, useBackgroundSync } from '@/store/device/use-background-sync';
import { checkMonitoredRoutes } from '@/store/favourites/favourite-checks';
import { handleNavigationLocations } from '@/store/navigation/navigation-session';
import { isTripNearTunnel } from '@/store/navigation/use-navigation';
import { flushReportQueue } from '@/store/reports/report-delivery';
import { usePreferences } from '@/store/settings/use-preferences';
import { syncSmartAlerts } from '@/store/smart-alerts/smart-alert-sync';
import { learnFromLocations } from '@/store/smart-alerts/use-smart-alerts';

/** Locations wake the app every minute, which is too often for a network request each time. */
const MIN_SYNC_INTERVAL_MS = 5 * MINUTE_MS;

/** These run without any screen. One job that fails never stops the others, and is retried on the next wake. */
export function createBackgroundHandlers(services: Services): BackgroundHandlers {
  async function runSyncJobs(): Promise<void> {
    setBackgroundSyncStart(services.clock.getNowMs());
    await Promise.allSettled(
      [syncSmartAlerts, checkMonitoredRoutes, flushReportQueue, syncAccount].map((job) => job(services)),
    );
  }

  async function handleSmartAlertLocations(fixes: LocationFix[]): Promise<void> {
    if (!usePreferences.getState().smartAlerts) return services.background.stopTracking('smartAlerts');
    learnFromLocations(services, fixes);
    const syncAgeMs = Math.abs(services.clock.getNowMs() - useBackgroundSync.getState().startedAtMs);
    await (syncAgeMs >= MIN_SYNC_INTERVAL_MS ? runSyncJobs() : syncSmartAlerts(services));
  }

  return {
    onWake: runSyncJobs,
    isSignalLossExpected: isTripNearTunnel,
    onLocations: (purpose, fixes) =>
      purpose === 'smartAlerts' ? handleSmartAlertLocations(fixes) : handleNavigationLocations(fixes),
  };
}
