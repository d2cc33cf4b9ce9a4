import type { Carriageway, Route } from '@darbak/core/api/route';
import { placeSchema, type Place } from '@darbak/core/api/search';
import { HOUR_MS, SECOND_MS } from '@darbak/core/time';
import { isEqual } from 'es-toolkit';
import { create } from 'zustand';
import { t } from '@/i18n';
import type { LocationFix } from '@/lib/location-fix';
import { createGuidance } from '@/lib/navigation/guidance';
import {
  applyLocation,
  applyTick,
  createNavigationState,
  TICK_INTERVAL_MS,
  type NavigationEvent,
  type NavigationUpdate,
} from '@/lib/navigation/state-machine';
import type { Unsubscribe } from '@/services/device';
import type { Services } from '@/services/services';
import { useDevice } from '../device/use-device';
import { ReportWatcher } from './report-watcher';
import { RouteUpdater } from './route-updater';
import { SpeedSharing } from './speed-sharing';
import { TripRecorder } from './trip-recorder';
import {
  getActiveTrip,
  updateTrip,
  useNavigation,
  useSavedTrip,
  type ActiveTrip,
  type SavedTrip,
} from './use-navigation';
import { getApproachText, speakText, warnAboutMissingVoice } from './voice';

export const MAX_RESUME_AGE_MS = 2 * HOUR_MS;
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

  releaseResources(): void {
    for (const cleanup of this.cleanups.splice(0)) cleanup();
  }

  private advanceTrip(getUpdate: (trip: ActiveTrip) => NavigationUpdate): void {
    const previous = getActiveTrip();
    if (!previous || previous.state.status === 'arrived') return;
    const { state, events } = getUpdate(previous);
    const trip = { ...previous, state };
    if (state !== previous.state) updateTrip({ state });
    for (const event of events) this.handleEvent(trip, event);
    if (state.status === 'arrived') return;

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
      case 'arrived':
        return this.finishTrip(trip);
    }
  }

  private finishTrip(trip: ActiveTrip): void {
    updateTrip({ summary: this.recorder.createSummary(trip), detour: null, reportNotice: null });
    useSavedTrip.setState({ savedTrip: null });
    this.releaseResources();
    this.services.device.signalSuccess();
    void speakText(this.services, t('navigation.arrived'), 'turn');
  }
}

const useSession = create<{ session: NavigationSession | null }>(() => ({ session: null }));

export function endNavigation({ speech }: Services): void {
  useSession.getState().session?.releaseResources();
  useSession.setState({ session: null });
  useSavedTrip.setState({ savedTrip: null });
  useNavigation.setState({ trip: null });
  void speech.stopSpeaking();
}

function startSession(services: Services, route: Route, destination: Place, resumedTrip?: SavedTrip): void {
  endNavigation(services);
  const guidance = createGuidance(route, destination);
  const trip: ActiveTrip = {
    destination,
    route,
    guidance,
    state: createNavigationState(guidance, services.clock.getMonotonicMs(), resumedTrip),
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

export function startNavigation(services: Services, route: Route, destination: Place): void {
  startSession(services, route, placeSchema.parse(destination));
}

export function resumeNavigation(services: Services, savedTrip: SavedTrip): void {
  startSession(services, savedTrip.route, savedTrip.destination, savedTrip);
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
