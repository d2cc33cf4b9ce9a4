import { routeEndpoint, type Route, type RouteRequest } from '@darbak/core/api/route';
import { slicePath } from '@darbak/core/path';
import { getRoutingPoint } from '@darbak/core/places';
import { encodePolyline } from '@darbak/core/polyline';
import { MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { t } from '@/i18n';
import { createGuidance, updateRemainingSpans } from '@/lib/navigation/guidance';
import { switchRoute } from '@/lib/navigation/state-machine';
import { findFasterRoute } from '@/lib/route/faster-route';
import type { Services } from '@/services/services';
import { showToast } from '../ui/use-toast';
import type { ReportWatcher } from './report-watcher';
import { getActiveTrip, updateTrip, type ActiveTrip } from './use-navigation';
import { speakText } from './voice';

const REROUTE_RETRY_MS = 10 * SECOND_MS;
/** Nearer to the destination than this, no other route can save anything. */
const MIN_REMAINING_M = 300;

/** `plannedAtMs` is when the driver was at the start of `route`. */
export function adoptRoute({ destination, state }: ActiveTrip, route: Route, plannedAtMs: number): void {
  const guidance = createGuidance(route, destination);
  updateTrip({ route, guidance, state: switchRoute(state, plannedAtMs), detour: null, hasRerouteFailed: false });
}

function createRequest({ destination, state }: ActiveTrip): RouteRequest {
  return { origin: state.position, headingDeg: state.headingDeg, destination: getRoutingPoint(destination) };
}

/** Returns the trip as it is now, unless it has ended or changed its route or status since `earlier`. */
function findUnchangedTrip(earlier: ActiveTrip): ActiveTrip | null {
  const trip = getActiveTrip();
  return trip?.route === earlier.route && trip.state.status === earlier.state.status ? trip : null;
}

/** Makes one trip's route requests, one at a time: a new route when off it, and a review of the rest each minute. */
export class RouteUpdater {
  private isRequesting = false;
  private requestedAtMs: number;

  constructor(
    private readonly services: Services,
    private readonly reportWatcher: ReportWatcher,
  ) {
    this.requestedAtMs = services.clock.getNowMs();
  }

  async updateWhenDue(trip: ActiveTrip): Promise<void> {
    if (this.isRequesting) return;
    const elapsedMs = this.services.clock.getNowMs() - this.requestedAtMs;
    if (trip.state.status === 'offRoute') {
      if (!trip.hasRerouteFailed || elapsedMs >= REROUTE_RETRY_MS) await this.runRequest(() => this.replaceRoute(trip));
    } else if (trip.state.deviatedAtMs === null && trip.guidance.path.lengthM - trip.state.offsetM > MIN_REMAINING_M) {
      const hasNewReports = this.reportWatcher.takeNewClosure(trip);
      if (hasNewReports || elapsedMs >= MINUTE_MS) await this.runRequest(() => this.reviewRoute(trip, hasNewReports));
    }
  }

  /** Guidance continues on the loaded route when a request fails. Off the route, the driver hears of it once. */
  private async runRequest(request: () => Promise<void>): Promise<void> {
    this.isRequesting = true;
    this.requestedAtMs = this.services.clock.getNowMs();
    try {
      await request();
    } catch {
      const trip = getActiveTrip();
      if (trip?.state.status !== 'offRoute' || trip.hasRerouteFailed) return;
      updateTrip({ hasRerouteFailed: true });
      void speakText(this.services, t('navigation.rerouteFailed'), 'turn');
    } finally {
      this.isRequesting = false;
    }
  }

  private async replaceRoute(earlier: ActiveTrip): Promise<void> {
    const { routes } = await this.services.api.call(routeEndpoint, createRequest(earlier));
    const trip = findUnchangedTrip(earlier);
    if (trip) adoptRoute(trip, routes[0], this.requestedAtMs);
  }

  private async reviewRoute(earlier: ActiveTrip, hasNewReports: boolean): Promise<void> {
    const { path } = earlier.guidance;
    const preferredPolyline = encodePolyline(slicePath(path, earlier.state.offsetM, path.lengthM));
    const request = { ...createRequest(earlier), preferredPolyline, hasNewReports };
    const { routes, preferredIndex } = await this.services.api.call(routeEndpoint, request);
    const trip = findUnchangedTrip(earlier);
    if (!trip || preferredIndex === null) return;

    const current = routes[preferredIndex];
    const isBlocked = current.status === 'grey' || this.reportWatcher.listClosuresAhead(trip).length > 0;
    if (isBlocked && preferredIndex > 0) {
      adoptRoute(trip, routes[0], this.requestedAtMs);
      showToast(t('navigation.closureAvoided'));
      void speakText(this.services, t('navigation.closureAvoided'), 'turn');
      return;
    }

    const faster = findFasterRoute(routes, current);
    if (faster && !trip.detour) void speakText(this.services, t('navigation.detourFound'), 'notice');
    updateTrip({
      guidance: updateRemainingSpans(trip.guidance, earlier.state.offsetM, current.spans),
      detour: faster && { ...faster, plannedAtMs: this.requestedAtMs, isDeclined: trip.detour?.isDeclined ?? false },
    });
  }
}
