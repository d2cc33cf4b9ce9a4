import { routeEndpoint, type Carriageway, type RouteRequest, type RouteResponse } from '@darbak/core/api/route';
import { MINUTE_MS, SECOND_MS } from '@darbak/core/time';
import { t } from '@/i18n';
import { updateRemainingSpans } from '@/lib/navigation/guidance';
import { needsDirectRoute } from '@/lib/navigation/guided-trip';
import { isParked } from '@/lib/navigation/stop-visit';
import { createReviewRequest, createRouteRequest } from '@/lib/navigation/trip-requests';
import { updateLegs } from '@/lib/navigation/trip-stops';
import { findFasterRoute } from '@/lib/route/faster-route';
import type { Services } from '@/services/services';
import { useDevice } from '../device/use-device';
import { showToast } from '../ui/use-toast';
import type { ReportWatcher } from './report-watcher';
import { adoptRoute, hasSameStops } from './route-adoption';
import { getActiveTrip, updateTrip, type ActiveTrip } from './use-navigation';
import { announceNotice, getRerouteFailureText, speakText } from './voice';

interface RouteReply {
  /** The trip as it is when the reply arrives. */
  trip: ActiveTrip;
  /** Null when the request failed. */
  response: RouteResponse | null;
}

const RETRY_INTERVAL_MS = 10 * SECOND_MS;
const REVIEW_INTERVAL_MS = MINUTE_MS;
/** Nearer to the end of a leg than this, no other route can save anything. */
const MIN_REMAINING_M = 300;

/** Makes one trip's route requests. Guidance continues on the loaded route when one fails. */
export class RouteUpdater {
  private pendingRequest: RouteRequest | null = null;
  private requestedAtMs: number;
  private hasReportedClosure = false;
  private hasUnreviewedClosure = false;

  constructor(
    private readonly services: Services,
    private readonly reportWatcher: ReportWatcher,
  ) {
    this.requestedAtMs = services.clock.getMonotonicMs();
  }

  /** Reviews the route each minute and after each new closure. Retries a failed recalculation or closure review. */
  async updateWhenDue(trip: ActiveTrip): Promise<void> {
    const { guidance, state } = trip;
    if (this.pendingRequest) return;
    const elapsedMs = this.services.clock.getMonotonicMs() - this.requestedAtMs;
    if (state.status === 'offRoute' || needsDirectRoute(trip)) {
      if (elapsedMs >= RETRY_INTERVAL_MS) await this.recalculateRoute(trip);
    } else if (
      state.deviatedAtMs === null &&
      !state.isEstimated &&
      !isParked(state) &&
      guidance.path.lengthM - state.offsetM > MIN_REMAINING_M
    ) {
      const hasNewClosure = this.reportWatcher.takeNewClosure(trip);
      this.hasUnreviewedClosure ||= hasNewClosure;
      const intervalMs = this.hasUnreviewedClosure ? RETRY_INTERVAL_MS : REVIEW_INTERVAL_MS;
      if (hasNewClosure || elapsedMs >= intervalMs) await this.reviewRoute(trip);
    }
  }

  /** A failure is spoken only off the route, and only the first of consecutive ones. */
  async recalculateRoute(earlier: ActiveTrip): Promise<void> {
    const reply = await this.requestRoutes(earlier, createRouteRequest(earlier));
    if (reply?.response) {
      adoptRoute(reply.trip, reply.response.routes[0], this.requestedAtMs);
    } else if (reply?.trip.state.status === 'offRoute' && !reply.trip.hasRerouteFailed) {
      updateTrip({ hasRerouteFailed: true });
      void speakText(this.services, getRerouteFailureText(useDevice.getState().isOnline), 'turn');
    }
  }

  async switchCarriageway(earlier: ActiveTrip, originRoad: Carriageway): Promise<void> {
    const reply = await this.requestRoutes(earlier, { ...createRouteRequest(earlier), originRoad });
    if (reply?.response) adoptRoute(reply.trip, reply.response.routes[0], this.requestedAtMs);
    else if (reply) showToast(t('route.errors.unreachable'));
  }

  /** Returns null when the reply is obsolete: a later request was made, or the route, status or stops have changed. */
  private async requestRoutes(earlier: ActiveTrip, request: RouteRequest): Promise<RouteReply | null> {
    this.pendingRequest = request;
    this.requestedAtMs = this.services.clock.getMonotonicMs();
    const response = await this.services.api.call(routeEndpoint, request).catch(() => null);
    if (this.pendingRequest !== request) return null;
    this.pendingRequest = null;
    const trip = getActiveTrip();
    const isOnSameRoute = trip?.route === earlier.route && trip.state.status === earlier.state.status;
    return isOnSameRoute && hasSameStops(earlier, trip) ? { trip, response } : null;
  }

  private async reviewRoute(earlier: ActiveTrip): Promise<void> {
    const hasNewReports = this.hasUnreviewedClosure;
    const closures = this.reportWatcher.listClosuresAhead(earlier);
    const reply = await this.requestRoutes(earlier, { ...createReviewRequest(earlier), hasNewReports });
    if (!reply?.response) return;
    this.hasUnreviewedClosure = false;
    if (reply.response.preferredIndex === null) return;

    const { trip } = reply;
    const { routes, preferredIndex } = reply.response;
    const current = routes[preferredIndex];
    this.reportWatcher.setCrossingClosures(current.closureCount === 0 ? closures : []);
    if (routes[0].closureCount < current.closureCount) {
      adoptRoute(trip, routes[0], this.requestedAtMs);
      return announceNotice(this.services, t('navigation.closureAvoided'));
    }
    if (current.closureCount > 0 && !this.hasReportedClosure) {
      announceNotice(this.services, t('navigation.closureUnavoidable'));
    }
    this.hasReportedClosure = current.closureCount > 0;

    const faster = findFasterRoute(routes, current);
    if (faster && !trip.detour) void speakText(this.services, t('navigation.detourFound'), 'notice');
    const { firstLeg, stops } = updateLegs(current, trip.state.stops);
    updateTrip({
      guidance: updateRemainingSpans(trip.guidance, earlier.state.offsetM, firstLeg.spans),
      state: { ...trip.state, stops },
      detour: faster && { ...faster, plannedAtMs: this.requestedAtMs, isDeclined: trip.detour?.isDeclined ?? false },
    });
  }
}
