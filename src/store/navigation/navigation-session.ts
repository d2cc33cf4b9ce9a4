import type { Carriageway, Route } from '@darbak/core/api/route';
import { placeSchema, type Place } from '@darbak/core/api/search';
import { decodePolyline } from '@darbak/core/polyline';
import { pick } from 'es-toolkit';
import { create } from 'zustand';
import { applyRoleName } from '@/i18n/commute-text';
import type { LocationFix } from '@/lib/location-fix';
import { createLegGuidance, type GuidedTrip } from '@/lib/navigation/guided-trip';
import { createNavigationState, restoreNavigationState } from '@/lib/navigation/state-machine';
import { assignLegs, getStopKey, type NumberedStop, type StopOutcome } from '@/lib/navigation/trip-stops';
import { plannedStopSchema, type PlannedStop } from '@/lib/route/planned-stop';
import type { TripPlaces } from '@/lib/route/trip-draft';
import { listWaypoints } from '@/lib/route/waypoints';
import { getDurationRatio } from '@/lib/smart-alerts/correction';
import type { Services } from '@/services/services';
import { useCommute } from '../commute/use-commute';
import { useDevice } from '../device/use-device';
import { getCorrection } from '../smart-alerts/corrections';
import { StopsChangedError } from './stop-planner';
import { TripRecorder } from './trip-recorder';
import { TripSession } from './trip-session';
import { saveUnfinishedStops } from './unfinished-stops';
import { getActiveTrip, useNavigation, useSavedTrip, type ActiveTrip, type SavedTrip } from './use-navigation';
import { warnAboutMissingVoice } from './voice';

export type TripStops = Pick<TripPlaces, 'stops' | 'finalStop'>;
type TripPlan = TripStops & { outlook?: { arriveByMs: number } | null };
type TripStart = GuidedTrip & Pick<ActiveTrip, 'durationRatio' | 'arriveByMs'>;

const useSession = create<{ session: TripSession | null }>(() => ({ session: null }));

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
    dismissedQuestionIds: [],
    summary: null,
  };
  useNavigation.setState({ trip });
  const recorder = new TripRecorder(services, resumedTrip);
  recorder.saveTrip(trip);
  const session = new TripSession(services, recorder);
  useSession.setState({ session });

  const { position } = useDevice.getState();
  if (position) session.handleLocation(position);
  warnAboutMissingVoice(services).catch(console.warn);
}

/** `route` has one leg to each of `plan.stops`, then one to `place`. */
export function startNavigation(services: Services, route: Route, place: Place, plan: TripPlan = {}): void {
  const destination = placeSchema.parse(applyRoleName(place, useCommute.getState()));
  const numberedStops = listWaypoints({ ...plan, destination })
    .filter(({ isStop }) => isStop)
    .map((stop, index) => ({ ...plannedStopSchema.parse(stop), number: index + 1 }));
  const { firstLeg, stops } = assignLegs(route, numberedStops);
  const guidance = createLegGuidance(firstLeg, stops, destination);
  const origin = useDevice.getState().position ?? decodePolyline(route.polyline)[0];
  startSession(services, {
    destination,
    isRound: plan.finalStop !== undefined,
    durationRatio: getDurationRatio(getCorrection({ from: origin, to: destination })),
    arriveByMs: plan.outlook?.arriveByMs ?? null,
    route: firstLeg,
    guidance,
    state: createNavigationState(guidance, services.clock.getMonotonicMs(), stops),
  });
}

export function resumeNavigation(services: Services, savedTrip: SavedTrip): void {
  const plan = pick(savedTrip, ['destination', 'isRound', 'durationRatio', 'arriveByMs', 'route']);
  const guidance = createLegGuidance(plan.route, savedTrip.stops, plan.destination);
  const state = restoreNavigationState(guidance, services.clock.getMonotonicMs(), savedTrip);
  startSession(services, { ...plan, guidance, state }, savedTrip);
}

async function runCommand(command: (session: TripSession, trip: ActiveTrip) => Promise<void>): Promise<void> {
  const { session } = useSession.getState();
  const trip = getActiveTrip();
  if (!session || !trip) return;
  await command(session, trip);
  useSession.getState().session?.saveChanges();
}

/** Removes a remaining stop, by default the first, whether or not the car has reached it. */
export function finishStop(outcome: StopOutcome, stop?: NumberedStop): void {
  const trip = getActiveTrip();
  const index = trip?.state.stops.findIndex((other) => !stop || getStopKey(other) === getStopKey(stop)) ?? -1;
  if (trip && index >= 0) useSession.getState().session?.removeStop(trip, { index, outcome, hasDrivenOn: false });
}

/** Plans again if the same trip's stops change before the reply. */
export async function addStops(stops: PlannedStop[]): Promise<void> {
  const { session } = useSession.getState();
  try {
    await runCommand(({ stopPlanner }, trip) => stopPlanner.addStops(trip, stops));
  } catch (error) {
    const isTripRunning = useSession.getState().session === session && getActiveTrip()?.state.status !== 'arrived';
    if (!(error instanceof StopsChangedError && isTripRunning)) throw error;
    await addStops(stops);
  }
}

export function addPlaceOnLeg(place: Place, legIndex: number): Promise<void> {
  return runCommand(({ stopPlanner }, trip) => stopPlanner.addPlaceOnLeg(trip, placeSchema.parse(place), legIndex));
}

export function restoreStop(stop: NumberedStop): Promise<void> {
  return runCommand(({ stopPlanner }, trip) => stopPlanner.insertStops(trip, [stop]));
}

export function goToStop(stop: NumberedStop): Promise<void> {
  return runCommand(({ stopPlanner }, trip) => stopPlanner.moveStopFirst(trip, stop));
}

/** Recalculates from `carriageway`, which GPS cannot tell from the one beside it. */
export function switchCarriageway(carriageway: Carriageway): Promise<void> {
  return runCommand(({ routeUpdater }, trip) => routeUpdater.switchCarriageway(trip, carriageway));
}

export async function handleNavigationLocations(fixes: LocationFix[]): Promise<void> {
  const latestFix = fixes.at(-1);
  if (latestFix) useSession.getState().session?.handleTaskLocation(latestFix);
}
