import {
  routeEndpoint,
  type Carriageway,
  type Route,
  type RouteRequest,
  type RouteResponse,
} from '@darbak/core/api/route';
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

interface RouteReply {
  /** The trip as it is when the reply arrives. */
  trip: ActiveTrip;
  /** Null when the request failed. */
  response: RouteResponse | null;
}

const REROUTE_RETRY_MS = 10 * SECOND_MS;
const REVIEW_INTERVAL_MS = MINUTE_MS;
/** Nearer to the destination than this, no other route can save anything. */
const MIN_REMAINING_M = 300;

/** `plannedAtMs` is the monotonic time at which the driver was at the start of `route`. */
export function adoptRoute({ destination, state }: ActiveTrip, route: Route, plannedAtMs: number): void {
  const guidance = createGuidance(route, destination);
  updateTrip({ route, guidance, state: switchRoute(state, plannedAtMs), detour: null, hasRerouteFailed: false });
}

function createRequest({ destination, state }: ActiveTrip): RouteRequest {
  return {
    origin: state.position,
    headingDeg: state.headingDeg,
    speedMps: state.speedMps ?? undefined,
    destination: getRoutingPoint(destination),
  };
}

/** Makes one trip's route requests. Guidance continues on the loaded route when one fails. */
export class RouteUpdater {
  private pendingRequest: RouteRequest | null = null;
  private requestedAtMs: number;
  private hasReportedClosure = false;

  constructor(
    private readonly services: Services,
    private readonly reportWatcher: ReportWatcher,
  ) {
    this.requestedAtMs = services.clock.getMonotonicMs();
  }

  /** Retries a failed recalculation, and reviews the rest of the route each minute and after each new closure. */
  async updateWhenDue(trip: ActiveTrip): Promise<void> {
    if (this.pendingRequest) return;
    const { guidance, state } = trip;
    const elapsedMs = this.services.clock.getMonotonicMs() - this.requestedAtMs;
    if (state.status === 'offRoute') {
      if (elapsedMs >= REROUTE_RETRY_MS) await this.recalculateRoute(trip);
    } else if (
      state.deviatedAtMs === null &&
      !state.isEstimated &&
      guidance.path.lengthM - state.offsetM > MIN_REMAINING_M
    ) {
      const hasNewReports = this.reportWatcher.takeNewClosure(trip);
      if (hasNewReports || elapsedMs >= REVIEW_INTERVAL_MS) await this.reviewRoute(trip, hasNewReports);
    }
  }

  /** Only the first of consecutive failures is spoken. */
  async recalculateRoute(earlier: ActiveTrip): Promise<void> {
    const reply = await this.requestRoutes(earlier);
    if (reply?.response) {
      adoptRoute(reply.trip, reply.response.routes[0], this.requestedAtMs);
    } else if (reply && !reply.trip.hasRerouteFailed) {
      updateTrip({ hasRerouteFailed: true });
      void speakText(this.services, t('navigation.rerouteFailed'), 'turn');
    }
  }

  async switchCarriageway(earlier: ActiveTrip, originRoad: Carriageway): Promise<void> {
    const reply = await this.requestRoutes(earlier, { originRoad });
    if (reply?.response) adoptRoute(reply.trip, reply.response.routes[0], this.requestedAtMs);
    else if (reply) showToast(t('navigation.switchFailed'));
  }

  /** Returns null when the reply is obsolete: a later request was made, or the trip's route or status has changed. */
  private async requestRoutes(earlier: ActiveTrip, fields?: Partial<RouteRequest>): Promise<RouteReply | null> {
    const request = { ...createRequest(earlier), ...fields };
    this.pendingRequest = request;
    this.requestedAtMs = this.services.clock.getMonotonicMs();
    const response = await this.services.api.call(routeEndpoint, request).catch(() => null);
    if (this.pendingRequest !== request) return null;
    this.pendingRequest = null;
    const trip = getActiveTrip();
    return trip?.route === earlier.route && trip.state.status === earlier.state.status ? { trip, response } : null;
  }

  private async reviewRoute(earlier: ActiveTrip, hasNewReports: boolean): Promise<void> {
    const { path } = earlier.guidance;
    const closures = this.reportWatcher.listClosuresAhead(earlier);
    const preferredPolyline = encodePolyline(slicePath(path, earlier.state.offsetM, path.lengthM));
    const reply = await this.requestRoutes(earlier, { preferredPolyline, hasNewReports });
    if (!reply?.response || reply.response.preferredIndex === null) return;

    const { trip } = reply;
    const { routes, preferredIndex } = reply.response;
    const current = routes[preferredIndex];
    this.reportWatcher.setCrossingClosures(current.closureCount === 0 ? closures : []);
    if (current.closureCount > 0 && routes[0].closureCount === 0) {
      adoptRoute(trip, routes[0], this.requestedAtMs);
      return this.announceNotice(t('navigation.closureAvoided'));
    }
    if (current.closureCount > 0 && !this.hasReportedClosure) this.announceNotice(t('navigation.closureUnavoidable'));
    this.hasReportedClosure = current.closureCount > 0;

    const faster = findFasterRoute(routes, current);
    if (faster && !trip.detour) void speakText(this.services, t('navigation.detourFound'), 'notice');
    updateTrip({
      guidance: updateRemainingSpans(trip.guidance, earlier.state.offsetM, current.spans),
      detour: faster && { ...faster, plannedAtMs: this.requestedAtMs, isDeclined: trip.detour?.isDeclined ?? false },
    });
  }

  private announceNotice(text: string): void {
    showToast(text);
    void speakText(this.services, text, 'notice');
  }
}
