import type { Instruction } from '@darbak/core/api/instructions';
import { spellDigits } from '@darbak/core/arabic-numbers';
import { FAR_FROM_ROAD_M, formatStopTitle, phraseArrival } from '@darbak/core/arrival-text';
import { getBearingDeg, getDistanceM, getTurnAngleDeg, type LatLng } from '@darbak/core/geo';
import { encodeManeuver, type Maneuver } from '@darbak/core/maneuver';
import { createPath, getPointAt, type Path } from '@darbak/core/path';
import { removeBidiControls } from '@darbak/core/text';
import type { EdgePath } from '../dataset/edge-path';
import { getEdgeRoad, isReversal, type Road, type RoadGraph } from '../dataset/road-graph';
import { getSide } from './classify-junction';
import { joinCloseSteps } from './join-steps';
import { listJunctions } from './junctions';
import { listSteps } from './list-steps';
import { phraseDeparture, phraseStep, phraseStopDeparture, type Medium } from './phrases';
import { getRoadNames, listNamedStretches } from './road-stretches';
import type { Step } from './step';
import { addTargets } from './step-targets';
import { addForcedTurns, applyTurnAngles } from './turn-angles';

/** The position of a path in a trip with stops. */
interface Leg {
  index: number;
  isLast: boolean;
  endsAtStop: boolean;
  /** The length of the earlier legs. */
  startOffsetM: number;
  /** The edge on which the previous leg ended. */
  previousEdge?: number;
}

/** Its offsets are from the start of the leg. */
interface PendingInstruction extends Maneuver {
  startM: number;
  endM: number;
  exitAngleDeg?: number;
  lengthM?: number;
  getText(medium: Medium): string;
}

const BEARING_BASELINE_M = 10;
const MIN_SIDE_OFFSET_M = 5;

function createDeparture(line: Path, road: Road, leg: Leg, isTurningBack: boolean): PendingInstruction {
  const bearingDeg = getBearingDeg(line.points[0], getPointAt(line, BEARING_BASELINE_M));
  const getText = (medium: Medium): string =>
    leg.index === 0 ? phraseDeparture(road, bearingDeg, medium) : phraseStopDeparture(road, isTurningBack, medium);
  return { type: 'depart', modifier: null, startM: 0, endM: 0, getText };
}

function describeStep(step: Step): PendingInstruction {
  const { type, modifier, first, last, exitAngleDeg, laterSides = [] } = step;
  const hasLaterChoice = type === 'roundabout' || type === 'u-turn' || laterSides.length > 0;
  const lengthM = hasLaterChoice ? Math.round(last.offsetM - first.offsetM) : undefined;
  const getText = (medium: Medium): string => phraseStep(step, medium);
  return { type, modifier, startM: first.offsetM, endM: last.offsetM, exitAngleDeg, lengthM, getText };
}

function createArrival(line: Path, destination: LatLng, leg: Leg): PendingInstruction {
  const end = line.points[line.points.length - 1];
  const gapM = getDistanceM(end, destination);
  const bearingDeg = getBearingDeg(getPointAt(line, line.lengthM - BEARING_BASELINE_M), end);
  const angleDeg = getTurnAngleDeg(bearingDeg, getBearingDeg(end, destination));
  const sideOffsetM = gapM * Math.abs(Math.sin((angleDeg * Math.PI) / 180));
  // A leg without length has no heading.
  const hasSide = line.lengthM > 0 && sideOffsetM >= Math.max(MIN_SIDE_OFFSET_M, gapM / 2) && gapM <= FAR_FROM_ROAD_M;
  const modifier = hasSide ? getSide(angleDeg) : null;
  const text = phraseArrival(leg.endsAtStop ? formatStopTitle(leg.index + 1) : 'وجهتك', modifier, gapM);
  const type = leg.isLast ? 'arrive' : 'stop';
  return { type, modifier, startM: line.lengthM, endM: line.lengthM, getText: () => text };
}

/** `points` is the geometry of `path`. The instructions of a trip with stops are those of its legs, concatenated. */
export function buildInstructions(
  graph: RoadGraph,
  path: EdgePath,
  points: LatLng[],
  destination: LatLng,
  leg: Leg,
): Instruction[] {
  const line = createPath(points);
  const junctions = listJunctions(graph, path);
  const firstRoad = junctions[0]?.from ?? getEdgeRoad(graph, path.edges[Math.floor(path.edges.length / 2)]);
  const stretches = listNamedStretches(firstRoad, junctions, line.lengthM);
  const junctionSteps = addForcedTurns(applyTurnAngles(listSteps(junctions), line), junctions, line);
  const steps = addTargets(joinCloseSteps(junctionSteps), junctions, stretches);
  const isTurningBack = leg.previousEdge !== undefined && isReversal(graph, leg.previousEdge, path.edges[0]);

  const instructions = [
    createDeparture(line, firstRoad, leg, isTurningBack),
    ...steps.map(describeStep),
    createArrival(line, destination, leg),
  ];
  return instructions.map(({ type, modifier, startM, endM, exitAngleDeg = null, lengthM, getText }, index) => {
    const nextStartM = instructions[index + 1]?.startM ?? startM;
    const offsetM = Math.round(leg.startOffsetM + startM);
    return {
      type,
      modifier,
      maneuver: encodeManeuver({ type, modifier }),
      exitAngleDeg,
      lengthM,
      text: getText('screen'),
      spokenText: spellDigits(removeBidiControls(getText('speech'))),
      offsetM,
      distanceM: Math.round(leg.startOffsetM + nextStartM) - offsetM,
      ...getRoadNames(stretches, endM, nextStartM, leg.startOffsetM),
    };
  });
}
