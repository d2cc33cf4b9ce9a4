import { spellDistance } from '@darbak/core/arabic-numbers';
import { getDistanceM } from '@darbak/core/geo';
import { SECOND_MS } from '@darbak/core/time';
import { isEqual } from 'es-toolkit';
import { t } from '@/i18n';
import type { LocationFix } from '@/lib/location-fix';
import { needsDirectRoute } from '@/lib/navigation/guided-trip';
import type { NavigationEvent, NavigationUpdate } from '@/lib/navigation/navigation-state';
import { applyLocation, applyTick, TICK_INTERVAL_MS } from '@/lib/navigation/state-machine';
import { removeStop, type StopRemoval } from '@/lib/navigation/stop-removal';
import type { Unsubscribe } from '@/services/device';
import type { Services } from '@/services/services';
import { ReportWatcher } from './report-watcher';
import { RouteUpdater } from './route-updater';
import { SpeedSharing } from './speed-sharing';
import { StopPlanner } from './stop-planner';
import type { TripRecorder } from './trip-recorder';
import { saveSkippedStops } from './unfinished-stops';
import { getActiveTrip, updateTrip, useSavedTrip, type ActiveTrip } from './use-navigation';
import { getApproachText, getArrivalText, getStopArrivalText, phraseStop, speakText } from './voice';

/** After this long without a location from the watcher, the task's locations are used. */
const WATCHER_TIMEOUT_MS = 1.5 * SECOND_MS;

/** Performs the effects of one trip. It lives outside React, because guidance continues with the screen locked. */
export class TripSession {
  readonly routeUpdater: RouteUpdater;
  readonly stopPlanner: StopPlanner;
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
    this.stopPlanner = new StopPlanner(services);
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

  removeStop(previous: ActiveTrip, removal: StopRemoval): void {
    const trip = { ...previous, ...removeStop(previous, removal, this.services.clock.getMonotonicMs()), detour: null };
    updateTrip(trip);
    if (trip.state.status === 'arrived') return this.finishTrip(trip);
    this.recorder.saveTrip(trip);
    if (needsDirectRoute(trip)) void this.routeUpdater.recalculateRoute(trip);
  }

  saveChanges(): void {
    const trip = getActiveTrip();
    if (trip && trip.state.status !== 'arrived') this.recorder.saveWhenDue(trip);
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
        return this.startApproach(trip);
      case 'offRoute':
        return void this.routeUpdater.recalculateRoute(trip);
      case 'rejoined':
        return updateTrip({ hasRerouteFailed: false });
      case 'stopReached':
        updateTrip({ detour: null, hasRerouteFailed: false });
        this.services.device.signalSuccess();
        return void speakText(this.services, getStopArrivalText(trip), 'turn');
      case 'stopLeft':
        if (event.outcome === 'skipped') {
          void speakText(this.services, phraseStop('passed', trip.state.stops[0]), 'notice');
        }
        return this.removeStop(trip, { index: 0, outcome: event.outcome, hasDrivenOn: true });
      case 'arrived':
        return this.finishTrip(trip);
    }
  }

  private startApproach({ route, guidance, state }: ActiveTrip): void {
    updateTrip({ hasRerouteFailed: false });
    const distance = spellDistance(getDistanceM(state.position, guidance.path.points[0]));
    void speakText(this.services, t('navigation.atDistance', { text: getApproachText(route), distance }), 'notice');
  }

  private finishTrip(trip: ActiveTrip): void {
    updateTrip({ summary: this.recorder.createSummary(trip), detour: null, reportNotice: null });
    saveSkippedStops(trip.state.pastStops);
    useSavedTrip.setState({ savedTrip: null });
    this.releaseResources();
    this.services.device.signalSuccess();
    void speakText(this.services, getArrivalText(trip), 'turn');
  }
}
