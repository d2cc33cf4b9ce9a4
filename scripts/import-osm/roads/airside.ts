import { getBounds, isInBounds, type LatLng } from '@darbak/core/geo';
import { createPath, getPointAt } from '@darbak/core/path';
import { partition, range } from 'es-toolkit';
import { isInOutline } from '@functions/dataset/place-outline';
import { createPointIndex } from '@functions/dataset/place-point-index';
import type { OsmWay, Tags } from '../osm/elements';
import type { NodeControls } from './node-controls';
import { isRoadway } from './road-tags';

const AIRCRAFT_AREAS = ['runway', 'taxiway', 'taxilane', 'apron', 'jet_bridge', 'parking_position'];
/** No public road passes this close to a line that aircraft follow or stand on. */
const MIN_CLEARANCE_M = 40;
const SAMPLE_SPACING_M = 20;
/** Limits the search from an airside road to the airport's own roads. */
const MAX_AIRSIDE_DISTANCE_M = 500;

export function isAircraftArea({ aeroway = '' }: Tags): boolean {
  return AIRCRAFT_AREAS.includes(aeroway);
}

function samplePoints({ nodes }: OsmWay): LatLng[] {
  const path = createPath(nodes);
  return range(0, path.lengthM + SAMPLE_SPACING_M, SAMPLE_SPACING_M).map((offsetM) => getPointAt(path, offsetM));
}

function isPlainServiceRoad({ tags }: OsmWay): boolean {
  return tags.highway === 'service' && tags.service !== 'parking_aisle';
}

/**
 * Airside roads seldom have access tags. They are the service roads that cross an apron or come near aircraft, and the
 * service roads that continue them, up to a gate or to the last one before a public road.
 */
export function findAirsideWays(ways: OsmWay[], controls: NodeControls): Set<OsmWay> {
  const aircraftWays = ways.filter(({ tags }) => isAircraftArea(tags));
  const [apronWays, centreLines] = partition(aircraftWays, ({ tags }) => tags.aeroway === 'apron');
  const aprons = apronWays.map(({ nodes }) => ({ outline: [nodes], bounds: getBounds(nodes) }));
  const findAircraftPoints = createPointIndex(aircraftWays.flatMap(samplePoints));
  const findCentreLinePoints = createPointIndex(centreLines.flatMap(samplePoints));
  const isAmongAircraft = (point: LatLng): boolean =>
    findCentreLinePoints(point, MIN_CLEARANCE_M).length > 0 ||
    aprons.some(({ outline, bounds }) => isInBounds(point, bounds) && isInOutline(point, outline));
  const isInAirport = (point: LatLng): boolean => findAircraftPoints(point, MAX_AIRSIDE_DISTANCE_M).length > 0;

  const candidates = ways.filter((way) => isPlainServiceRoad(way) && way.nodes.some(isInAirport));
  const candidateNodeIds = new Set(candidates.flatMap(({ nodes }) => nodes.map(({ id }) => id)));
  const publicNodeIds = new Set(
    ways
      .filter((way) => isRoadway(way.tags) && !isPlainServiceRoad(way))
      .flatMap(({ nodes }) => nodes.filter(({ id }) => candidateNodeIds.has(id)))
      .map(({ id }) => id),
  );
  const innerWays = candidates.filter(({ nodes }) => !nodes.some(({ id }) => publicNodeIds.has(id)));

  const airsideWays = new Set(candidates.filter((way) => !way.tags.tunnel && samplePoints(way).some(isAmongAircraft)));
  // A Set's iterator also visits the members that are added during the loop.
  for (const { nodes } of airsideWays) {
    const ungatedIds = new Set(nodes.map(({ id }) => id).filter((id) => !controls.has(id)));
    for (const way of innerWays) if (way.nodes.some(({ id }) => ungatedIds.has(id))) airsideWays.add(way);
  }
  return airsideWays;
}
