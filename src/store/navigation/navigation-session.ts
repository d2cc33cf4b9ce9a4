import type { Route } from '@darbak/core/api/route';
import { placeSchema, type Place } from '@darbak/core/api/search';
import { HOUR_MS, SECOND_MS } from '@darbak/core/time';
import { create } from 'zustand';
import { t } from '@/i18n';
import type { LocationFix } from '@/lib/location-fix';
import { createGuidance } from '@/lib/navigation/guidance';
import { applyLocation, applyTick, createNavigationState, type NavigationUpdate } from '@/lib/navigation/state-machine';
import type { Unsubscribe } from '@/services/device';
import { serializeCalls } from '@/services/serialize-calls';
import type { Services } from '@/services/services';
import { useDevice } from '../device/use-device';
import { ReportWatcher } from './report-watcher';
import { RouteUpdater } from './route-updater';
import { SpeedSharing } from './speed-sharing';
import {
  getActiveTrip,
  updateTrip,
  useNavigation,
  useSavedTrip,
  type ActiveTrip,
  type SavedTrip,
} from './use-navigation';
import { speakText, warnAboutMissingVoice } from './voice';

const SAVE_INTERVAL_MS = 20 * SECOND_MS;
export const MAX_RESUME_AGE_MS = 2 * HOUR_MS;

const setTracking = serializeCalls(({ background }: Services, isOn: boolean): Promise<void> => {
  return (isOn ? background.startTracking('navigation') : background.stopTracking('navigation')).catch(console.warn);
});

/** Performs the effects of one trip. It lives outside React, because guidance goes on with the screen locked. */
class NavigationSession {
  private readonly reportWatcher: ReportWatcher;
  private readonly routeUpdater: RouteUpdater;
  private readonly speedSharing: SpeedSharing;
  private readonly cleanups: Unsubscribe[];
  private lastFixAtMs = 0;

  constructor(private readonly services: Services) {
    const { clock, device, location } = services;
    this.reportWatcher = new ReportWatcher(services);
    this.routeUpdater = new RouteUpdater(services, this.reportWatcher);
    this.speedSharing = new SpeedSharing(services);

    void setTracking(services, true);
    const timer = setInterval(
      () => this.advanceTrip(({ guidance, state }) => applyTick(guidance, state, clock.getNowMs())),
      SECOND_MS,
    );
    this.cleanups = [
      () => clearInterval(timer),
      () => void setTracking(services, false),
      device.keepScreenAwake(),
      // Android can batch the task's locations, so the visible screen has a watcher too. Repeats are ignored.
      location.watchPosition('navigation', (fix) => this.handleLocation(fix)),
    ];
  }

  /** A location can carry satellite time, which a wrongly set phone does not share, so it is given the phone's. */
  handleLocation(fix: LocationFix): void {
    if (fix.timeMs <= this.lastFixAtMs) return;
    this.lastFixAtMs = fix.timeMs;
    const timeMs = this.services.clock.getNowMs();
    this.advanceTrip(({ guidance, state }) => applyLocation(guidance, state, { ...fix, timeMs }));
  }

  releaseResources(): void {
    for (const cleanup of this.cleanups.splice(0)) cleanup();
    useSavedTrip.setState({ savedTrip: null });
  }

  private advanceTrip(getUpdate: (trip: ActiveTrip) => NavigationUpdate): void {
    const previous = getActiveTrip();
    if (!previous || previous.state.status === 'arrived') return;
    const { state, events } = getUpdate(previous);
    const trip = { ...previous, state, hasRerouteFailed: previous.hasRerouteFailed && state.status === 'offRoute' };
    if (state !== previous.state) updateTrip(trip);

    for (const event of events) {
      if (event.type === 'announcement') void speakText(this.services, event.text, event.isUrgent ? 'turn' : 'notice');
    }
    if (state.status === 'arrived') return this.finishTrip();
    this.reportWatcher.updateNotice(trip);
    this.speedSharing.recordProgress(trip);
    this.saveProgress(trip);
    void this.routeUpdater.updateWhenDue(trip);
  }

  private finishTrip(): void {
    updateTrip({ arrivedAtMs: this.services.clock.getNowMs(), detour: null, reportNotice: null });
    this.releaseResources();
    this.services.device.signalSuccess();
    void speakText(this.services, t('navigation.arrived'), 'turn');
  }

  private saveProgress({ destination, route, startedAtMs, state }: ActiveTrip): void {
    const savedAtMs = this.services.clock.getNowMs();
    const { savedTrip } = useSavedTrip.getState();
    if (savedTrip?.route === route && savedAtMs - savedTrip.savedAtMs < SAVE_INTERVAL_MS) return;
    const { match, travelledM } = state;
    useSavedTrip.setState({
      savedTrip: { destination, route, startedAtMs, offsetM: match.offsetM, travelledM, savedAtMs },
    });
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

export function resumeNavigation(services: Services, savedTrip: SavedTrip): void {
  const { destination, route, startedAtMs, savedAtMs } = savedTrip;
  const guidance = createGuidance(route, destination);
  const state = createNavigationState(guidance, savedAtMs, savedTrip);
  const notices = { hasRerouteFailed: false, detour: null, reportNotice: null };
  endNavigation(services);
  useNavigation.setState({ trip: { destination, route, startedAtMs, arrivedAtMs: null, guidance, state, ...notices } });
  useSavedTrip.setState({ savedTrip });
  const session = new NavigationSession(services);
  useSession.setState({ session });

  const { position } = useDevice.getState();
  if (position) session.handleLocation(position);
  warnAboutMissingVoice(services).catch(console.warn);
}

export function startNavigation(services: Services, route: Route, destination: Place): void {
  const nowMs = services.clock.getNowMs();
  const progress = { startedAtMs: nowMs, savedAtMs: nowMs, offsetM: 0, travelledM: 0 };
  resumeNavigation(services, { route, destination: placeSchema.parse(destination), ...progress });
}

/** Locations without a session come from a task that outlived a killed app, which is then stopped. */
export async function handleNavigationLocations({ background }: Services, fixes: LocationFix[]): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return background.stopTracking('navigation');
  const latestFix = fixes.at(-1);
  if (latestFix) session.handleLocation(latestFix);
}
