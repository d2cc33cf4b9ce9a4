import type { Instruction } from '@darbak/core/api/instructions';
import { movePoint, type LatLng } from '@darbak/core/geo';
import { createPath } from '@darbak/core/path';
import type { LocationFix } from '@/lib/location-fix';
import { createGuidance, type Guidance } from '@/lib/navigation/guidance';
import type { NavigationEvent } from '@/lib/navigation/navigation-state';
import { applyLocation, applyTick, createNavigationState } from '@/lib/navigation/state-machine';
import type { RemainingStop } from '@/lib/navigation/trip-stops';
import { HOME } from '@dev/simulators/commute';
import { createPlainRoute } from '@scripts/replay/replay-drive';

interface RouteOptions {
  destination?: LatLng;
  durationS?: number;
  /** The start and the end of each tunnel, in turn. */
  portalsM?: number[];
  /** Replaces fields of the first turn. */
  firstTurn?: Partial<Instruction>;
}

export const TURN = 'انعطف';

/** Each leg is a bearing and a length in metres, and each after the first begins with a turn. */
export function createRoute(legs: [number, number][], options: RouteOptions = {}) {
  const { destination, durationS = 0, portalsM = [], firstTurn } = options;
  const points = legs.reduce((line, leg) => [...line, movePoint(line.at(-1)!, ...leg)], [HOME]);
  const route = createPlainRoute(points, createPath(points).offsetsM.slice(1, -1));
  const instructions = route.instructions.map((instruction, index) => ({
    ...instruction,
    spokenText: instruction.type === 'turn' ? TURN : '',
    ...(index === 1 && firstTurn),
  }));
  const spans = [...portalsM, route.lengthM].map((endM, index) => ({
    ...route.spans[0],
    endM,
    durationS,
    isTunnel: index % 2 === 1,
  }));
  return createGuidance({ ...route, instructions, spans }, destination);
}

/** A number in `inputs` is a clock tick at that time. */
export function runMachine(guidance: Guidance, inputs: (LocationFix | number)[], stops?: RemainingStop[]) {
  let state = createNavigationState(guidance, 0, stops);
  const events: (NavigationEvent & { offsetM: number; index: number })[] = [];
  const offsetsM = inputs.map((input, index) => {
    const update =
      typeof input === 'number' ? applyTick(guidance, state, input) : applyLocation(guidance, state, input);
    state = update.state;
    events.push(...update.events.map((event) => ({ ...event, offsetM: state.offsetM, index })));
    return state.offsetM;
  });
  const turnAnnouncements = events.filter((event) => event.type === 'announcement' && event.text.includes(TURN));
  const statusEvents = events.filter(({ type }) => type !== 'announcement' && type !== 'maneuverPassed');
  return { state, offsetsM, turnAnnouncements, statusEvents };
}
