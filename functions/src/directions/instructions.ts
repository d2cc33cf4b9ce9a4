import { migrateInstructionV1, type Instruction } from '@darbak/core/api/instructions';
import { spellDigits } from '@darbak/core/arabic-numbers';
import { getBearingDeg, getDistanceM, getTurnAngleDeg, type LatLng } from '@darbak/core/geo';
import { createPath, getPointAt, type Path } from '@darbak/core/path';
import { removeBidiControls } from '@darbak/core/text';
import type { EdgePath } from '../dataset/edge-path';
import { getEdgeRoad, type RoadGraph } from '../dataset/road-graph';
import { getSide, type Maneuver } from './classify-junction';
import { listJunctions } from './junctions';
import { phraseArrival, phraseDeparture, phraseStep, type Medium } from './phrases';
import { refineSteps } from './refine-steps';
import { listSteps } from './steps';

interface PendingInstruction {
  maneuver: Maneuver;
  offsetM: number;
  getText(medium: Medium): string;
}

/** A junction this close to either end of the trip needs no instruction. */
const END_MARGIN_M = 5;
const BEARING_BASELINE_M = 10;
const MIN_SIDE_OFFSET_M = 5;
const FAR_FROM_ROAD_M = 250;

function createArrival(line: Path, destination: LatLng): PendingInstruction {
  const end = line.points[line.points.length - 1];
  const gapM = getDistanceM(end, destination);
  const bearingDeg = getBearingDeg(getPointAt(line, line.lengthM - BEARING_BASELINE_M), end);
  const angleDeg = getTurnAngleDeg(bearingDeg, getBearingDeg(end, destination));
  const sideOffsetM = gapM * Math.abs(Math.sin((angleDeg * Math.PI) / 180));
  const hasSide = sideOffsetM >= Math.max(MIN_SIDE_OFFSET_M, gapM / 2) && gapM <= FAR_FROM_ROAD_M;
  const maneuver: Maneuver = hasSide ? `arrive-${getSide(angleDeg)}` : 'arrive';
  return { maneuver, offsetM: line.lengthM, getText: () => phraseArrival(maneuver, gapM > FAR_FROM_ROAD_M) };
}

/** `points` is the geometry of `path`. */
export function buildInstructions(
  graph: RoadGraph,
  path: EdgePath,
  points: LatLng[],
  destination: LatLng,
): Instruction[] {
  const line = createPath(points);
  const junctions = listJunctions(graph, path).filter(
    ({ offsetM }) => offsetM > END_MARGIN_M && offsetM < line.lengthM - END_MARGIN_M,
  );
  const firstRoad = junctions[0]?.from ?? getEdgeRoad(graph, path.edges[Math.floor(path.edges.length / 2)]);
  const firstBearingDeg = getBearingDeg(points[0], getPointAt(line, BEARING_BASELINE_M));

  const steps = refineSteps(listSteps(junctions), junctions, line);
  const instructions: PendingInstruction[] = [
    { maneuver: 'depart', offsetM: 0, getText: (medium) => phraseDeparture(firstRoad, firstBearingDeg, medium) },
    ...steps.map((step) => ({ ...step, getText: (medium: Medium) => phraseStep(step, medium) })),
    createArrival(line, destination),
  ];
  return instructions.map(({ maneuver, offsetM, getText }, index) =>
    migrateInstructionV1({
      maneuver,
      text: getText('screen'),
      spokenText: spellDigits(removeBidiControls(getText('speech'))),
      offsetM: Math.round(offsetM),
      distanceM: Math.round(instructions[index + 1]?.offsetM ?? offsetM) - Math.round(offsetM),
    }),
  );
}
