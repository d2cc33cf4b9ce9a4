import type { Carriageway, Route } from '@darbak/core/api/route';
import { placeSchema, type Place } from '@darbak/core/api/search';
import { SECOND_MS } from '@darbak/core/time';
import { isEqual } from 'es-toolkit';
import { create } from 'zustand';
import { t } from '@/i18n';
import type { LocationFix } from '@/lib/location-fix';
import type { NavigationEvent, NavigationUpdate } from '@/lib/navigation/navigation-state';
import {
  applyLocation,
  applyTick,
  createNavigationState,
  restoreNavigationState,
  TICK_INTERVAL_MS,
} from '@/lib/navigation/state-machine';
import { createLegGuidance, leaveStop, type StopDeparture } from '@/lib/navigation/stop-departure';
import { assignLegs, type NumberedStop } from '@/lib/navigation/trip-stops';
import { createStop, plannedStopSchema } from '@/lib/route/planned-stop';
import type { TripPlaces } from '@/lib/route/trip-draft';
import type { Unsubscribe } from '@/services/device';
import type { Services } from '@/services/services';
import { useDevice } from '../device/use-device';
import { ReportWatcher } from './report-watcher';
import { RouteUpdater } from './route-updater';
import { SpeedSharing } from './speed-sharing';
import { TripRecorder } from './trip-recorder';
import { saveSkippedStops, saveUnfinishedStops } from './unfinished-stops';
import {
  getActiveTrip,
  updateTrip,
  useNavigation,
  useSavedTrip,
  type ActiveTrip,
  type SavedTrip,
} from './use-navigation';
import { getApproachText, getStopArrivalText, getStopPassedText, speakText, warnAboutMissingVoice } from './voice';

export type TripStops = Pick<TripPlaces, 'stops' | 'finalStop'>;
type TripStart = Pick<ActiveTrip, 'destination' | 'finalStop' | 'route' | 'guidance' | 'state' | 'needsDirectRoute'>;

/** After this long without a location from the watcher, the task's locations are used. */
const WATCHER_TIMEOUT_MS = 1.5 * SECOND_MS;

/** Performs the effects of one trip. It lives outside React, because guidance continues with the screen locked. */
class NavigationSession {
  readonly routeUpdater: RouteUpdater;
  private readonly reportWatcher: ReportWatcher;
  private readonly speedSharing: SpeedSharing;
  private readonly cleanups: Unsubscribe[];
  private lastFix: LocationFix | null = null;
  private watchedAtMs = -Infinity;

  constructor(
    private readonly services: Services,
    private readonly recorder: TripRecorder,
  ) {
    const { background, clock, device, location } = services;
    this.reportWatcher = new ReportWatcher(services);
    this.routeUpdater = new RouteUpdater(services, this.reportWatcher);
    this.speedSharing = new SpeedSharing(services);

    background.startTracking('navigation').catch(console.warn);
    this.cleanups = [
      () => void background.stopTracking('navigation').catch(console.warn),
      device.keepScreenAwake(),
      device.startInterval(
        () => this.advanceTrip(({ guidance, state }) => applyTick(guidance, state, clock.getMonotonicMs())),
        TICK_INTERVAL_MS,
      ),
      location.watchPosition('navigation', (fix) => {
        this.watchedAtMs = clock.getMonotonicMs();
        this.handleLocation(fix);
      }),
    ];
  }

  /** Android can delay the task's locations, so they count only while the watcher, which needs a screen, is paused. */
  handleTaskLocation(fix: LocationFix): void {
    if (this.services.clock.getMonotonicMs() - this.watchedAtMs >= WATCHER_TIMEOUT_MS) this.handleLocation(fix);
  }

  /** A location's own timestamp can be wrong or jump, so it is replaced by the monotonic time of its arrival. */
  handleLocation(fix: LocationFix): void {
    if (isEqual(fix, this.lastFix)) return;
    this.lastFix = fix;
    const timeMs = this.services.clock.getMonotonicMs();
    this.advanceTrip(({ guidance, state }) => applyLocation(guidance, state, { ...fix, timeMs }));
  }

  leaveStop(previous: ActiveTrip, departure: StopDeparture): void {
    const trip: ActiveTrip = {
      ...previous,
      ...leaveStop(previous, departure, this.services.clock.getMonotonicMs()),
      needsDirectRoute: previous.state.status !== 'atStop',
      detour: null,
    };
    updateTrip(trip);
    if (trip.state.status === 'arrived') return this.finishTrip(trip);
    this.recorder.saveTrip(trip);
    if (trip.needsDirectRoute) void this.routeUpdater.recalculateRoute(trip);
  }

  releaseResources(): void {
    for (const cleanup of this.cleanups.splice(0)) cleanup();
  }

  private advanceTrip(getUpdate: (trip: ActiveTrip) => NavigationUpdate): void {
    const previous = getActiveTrip();
    if (!previous || previous.state.status === 'arrived') return;
    const { state, events } = getUpdate(previous);
    if (state !== previous.state) updateTrip({ state });
    for (const event of events) this.handleEvent({ ...previous, state }, event);
    const trip = getActiveTrip();
    if (!trip || trip.state.status === 'arrived') return;

    this.reportWatcher.updateNotice(trip);
    this.speedSharing.recordProgress(trip);
    this.recorder.saveWhenDue(trip);
    void this.routeUpdater.updateWhenDue(trip);
  }

  private handleEvent(trip: ActiveTrip, event: NavigationEvent): void {
    switch (event.type) {
      case 'announcement':
        return void speakText(this.services, event.text, event.isUrgent ? 'turn' : 'notice');
      case 'maneuverPassed':
        return this.recorder.saveTrip(trip);
      case 'approaching':
        updateTrip({ hasRerouteFailed: false });
        return void speakText(this.services, getApproachText(trip.route), 'notice');
      case 'offRoute':
        return void this.routeUpdater.recalculateRoute(trip);
      case 'rejoined':
        return updateTrip({ hasRerouteFailed: false });
      case 'stopReached':
        updateTrip({ detour: null, hasRerouteFailed: false, needsDirectRoute: false });
        this.services.device.signalSuccess();
        return void speakText(this.services, getStopArrivalText(trip.state.stops), 'turn');
      case 'stopLeft':
        if (event.isSkipped) void speakText(this.services, getStopPassedText(trip.state.stops[0]), 'notice');
        return this.leaveStop(trip, { isSkipped: event.isSkipped, hasDrivenOn: true });
      case 'arrived':
        return this.finishTrip(trip);
    }
  }

  private finishTrip(trip: ActiveTrip): void {
    updateTrip({ summary: this.recorder.createSummary(trip), detour: null, reportNotice: null });
    saveSkippedStops(trip.state.pastStops);
    useSavedTrip.setState({ savedTrip: null });
    this.releaseResources();
    this.services.device.signalSuccess();
    void speakText(this.services, t('navigation.arrived'), 'turn');
  }
}

const useSession = create<{ session: NavigationSession | null }>(() => ({ session: null }));

function closeSession({ speech }: Services): void {
  useSession.getState().session?.releaseResources();
  useSession.setState({ session: null });
  useSavedTrip.setState({ savedTrip: null });
  useNavigation.setState({ trip: null });
  void speech.stopSpeaking();
}

export function endNavigation(services: Services): void {
  const { savedTrip } = useSavedTrip.getState();
  if (savedTrip) saveUnfinishedStops(savedTrip);
  closeSession(services);
}

function startSession(services: Services, start: TripStart, resumedTrip?: SavedTrip): void {
  if (resumedTrip) closeSession(services);
  else endNavigation(services);
  const trip: ActiveTrip = {
    ...start,
    hasRerouteFailed: false,
    detour: null,
    reportNotice: null,
    dismissedReportIds: [],
    summary: null,
  };
  useNavigation.setState({ trip });
  const recorder = new TripRecorder(services, resumedTrip);
  recorder.saveTrip(trip);
  const session = new NavigationSession(services, recorder);
  useSession.setState({ session });

  const { position } = useDevice.getState();
  if (position) session.handleLocation(position);
  warnAboutMissingVoice(services).catch(console.warn);
}

/** `route` has one leg to each of `tripStops.stops`, then one to `place`. */
export function startNavigation(services: Services, route: Route, place: Place, tripStops: TripStops = {}): void {
  const { finalStop, stops: plannedStops = [] } = tripStops;
  const destination = placeSchema.parse(place);
  const numberedStops = plannedStops.map((stop, index) => ({ ...plannedStopSchema.parse(stop), number: index + 1 }));
  const { firstLeg, stops } = assignLegs(route, numberedStops);
  const guidance = createLegGuidance(firstLeg, { stops }, destination);
  const state = createNavigationState(guidance, services.clock.getMonotonicMs(), stops);
  startSession(services, { destination, finalStop, route: firstLeg, guidance, state, needsDirectRoute: false });
}

export function resumeNavigation(services: Services, savedTrip: SavedTrip): void {
  const { destination, finalStop, route, needsDirectRoute } = savedTrip;
  const guidance = createLegGuidance(route, savedTrip, destination);
  const state = restoreNavigationState(guidance, services.clock.getMonotonicMs(), savedTrip);
  startSession(services, { destination, finalStop, route, guidance, state, needsDirectRoute }, savedTrip);
}

/** Continues past the first of the remaining stops, whether or not the car has reached it. */
export function finishNextStop(outcome: 'done' | 'skipped'): void {
  const trip = getActiveTrip();
  if (!trip || trip.state.stops.length === 0) return;
  useSession.getState().session?.leaveStop(trip, { isSkipped: outcome === 'skipped', hasDrivenOn: false });
}

/** Routes through `stops`, which may be skipped ones, before those not yet reached. Rejects with the trip unchanged. */
export async function insertNextStops(stops: NumberedStop[]): Promise<void> {
  const trip = getActiveTrip();
  if (trip) await useSession.getState().session?.routeUpdater.insertNextStops(trip, stops);
}

export function addNextStop(place: Place): Promise<void> {
  return insertNextStops([{ ...createStop(placeSchema.parse(place)), number: null }]);
}

/** Recalculates from `carriageway`, which GPS cannot tell from the one beside it. */
export async function switchCarriageway(carriageway: Carriageway): Promise<void> {
  const trip = getActiveTrip();
  if (trip) await useSession.getState().session?.routeUpdater.switchCarriageway(trip, carriageway);
}

export async function handleNavigationLocations(fixes: LocationFix[]): Promise<void> {
  const latestFix = fixes.at(-1);
  if (latestFix) useSession.getState().session?.handleTaskLocation(latestFix);
}
