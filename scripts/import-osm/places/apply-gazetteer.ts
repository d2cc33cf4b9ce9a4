import { findCity, type CityId } from '@darbak/core/cities';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { PLACE_KINDS, type PlaceKind } from '@darbak/core/place-kinds';
import { maxBy, uniq } from 'es-toolkit';
import { PROMINENCE, type PlaceRecord } from '@functions/dataset/place-files';
import type { RoadGraph } from '@functions/dataset/road-graph';
import { groupIntoMap } from '@functions/group-into-map';
import { isAddressKind } from '@functions/search/name-words';
import { getPostcodeTerm } from '@functions/search/parse-query';
import { findAccessPoint } from './access-points';
import { createExit, findCrossing } from './exits';
import { parseNames, type CityGazetteer, type GazetteerRow } from './gazetteer/city-gazetteer';
import { getAddressKey } from './parsed-names';

interface GazetteerResult {
  exits: PlaceRecord[];
  /** Second entries of a well-known place on the map, whose names it has taken. */
  duplicates: PlaceRecord[];
  /** The names of the rows that the map lacks. */
  missingNames: string[];
}

const MAX_HINT_DISTANCE_M = 2000;
const MIN_DUPLICATE_DISTANCE_M = 700;

function addNames(place: PlaceRecord, names: string[]): void {
  place.names = uniq([...place.names, ...names]);
}

function parsePoint(text: string): LatLng {
  const [lat, lng] = text.split(' ').map(Number);
  return { lat, lng };
}

/** Rates how likely `place` is to be the gazetteer's place of `kind`, from 0 for not at all. */
function rateKind({ kind: mappedKind }: PlaceRecord, kind: PlaceKind): number {
  const getBaseKind = (subkind: PlaceKind): PlaceKind => PLACE_KINDS[subkind].baseKind ?? subkind;
  if (mappedKind === kind) return 3;
  if (getBaseKind(mappedKind) === getBaseKind(kind)) return 2;
  const isBusiness = ['restaurant', 'cafe', 'fuel', 'pharmacy', 'mosque'].includes(mappedKind);
  return isAddressKind(mappedKind) || isBusiness ? 0 : 1;
}

/** Finds the rows of `gazetteer` among `places`, and updates those places' names, kinds and prominence in place. */
export function applyGazetteer(
  places: PlaceRecord[],
  city: CityId,
  gazetteer: CityGazetteer,
  graph: RoadGraph,
): GazetteerResult {
  const result: GazetteerResult = { exits: [], duplicates: [], missingNames: [] };
  const entries = places
    .filter((place) => findCity(place) === city)
    .flatMap((place) => place.names.map((name) => ({ place, key: getAddressKey(name.replace(/\(.*\d.*\)/, '')) })));
  const entriesByKey = groupIntoMap(entries, ({ key }) => key);

  function findByName(names: string[], isAccepted: (place: PlaceRecord) => boolean): PlaceRecord[] {
    const found = names.flatMap((name) => entriesByKey.get(getAddressKey(name)) ?? []).map(({ place }) => place);
    const accepted = uniq(found).filter(isAccepted);
    if (accepted.length === 0) result.missingNames.push(names[0]);
    return accepted;
  }

  function applyPlaceRow([kind, names, near]: GazetteerRow, prominence: number): void {
    const { mapNames, allNames } = parseNames(names);
    const isNearHint = (place: PlaceRecord): boolean =>
      !near || getDistanceM(place, parsePoint(near)) <= MAX_HINT_DISTANCE_M;
    const found = findByName(mapNames, (place) => rateKind(place, kind) > 0 && isNearHint(place));
    const best = maxBy(found, (place) => rateKind(place, kind) + place.prominence + place.radiusM / 10_000);
    if (!best) return;
    const maxDistanceM = Math.max(best.radiusM, MIN_DUPLICATE_DISTANCE_M);
    const duplicates = found.filter(
      (other) => other !== best && other.kind !== 'terminal' && getDistanceM(best, other) <= maxDistanceM,
    );
    // The map often has a railway station's building, stop and platforms under different names.
    const stationParts = places.filter(
      (other) => kind === 'train' && other.kind === kind && other !== best && getDistanceM(best, other) <= maxDistanceM,
    );
    result.duplicates.push(...duplicates, ...stationParts);
    const entrance = gazetteer.entrances?.[allNames[0]];
    if (entrance) best.accessPoint = findAccessPoint(graph, { ...parsePoint(entrance), kind, sizeM: 0 });
    Object.assign(best, {
      kind,
      prominence,
      names: uniq([...allNames, ...[best, ...duplicates].flatMap((place) => place.names)]),
    });
  }

  /** A side street can have the name of a main road, and does not take its nicknames. */
  function applyRoadRow(names: string): PlaceRecord[] {
    const { mapNames, allNames } = parseNames(names);
    const streets = findByName(mapNames, ({ kind }) => kind === 'street');
    const longest = maxBy(streets, ({ streetCoordinates }) => streetCoordinates.length);
    const roads = streets.filter((street) => street.isProminent || street === longest);
    for (const road of roads) {
      addNames(road, allNames);
      road.prominence = PROMINENCE.wellKnown;
    }
    return roads;
  }

  function addDistrictNames(mapNames: string[], names: string[]): void {
    for (const district of findByName(mapNames, ({ kind }) => kind === 'district')) addNames(district, names);
  }

  for (const row of gazetteer.landmarks) applyPlaceRow(row, PROMINENCE.landmark);
  for (const row of gazetteer.places) applyPlaceRow(row, PROMINENCE.wellKnown);
  const roads = gazetteer.roads.flatMap(applyRoadRow);
  for (const { mapNames, allNames } of gazetteer.districts.map(parseNames)) addDistrictNames(mapNames, allNames);
  for (const [prefix, names] of Object.entries(gazetteer.postcodes ?? {})) {
    addDistrictNames(parseNames(names).mapNames, [getPostcodeTerm(prefix)]);
  }

  const mainRoads = uniq([...roads, ...places.filter(({ kind, isProminent }) => kind === 'street' && isProminent)]);
  // Only the display name counts, because one road's nickname can be another's name.
  const findRoads = (name: string): PlaceRecord[] =>
    mainRoads.filter(({ names }) => getAddressKey(names[0]) === getAddressKey(name));
  for (const [highway, crossRoads] of Object.entries(gazetteer.exits ?? {})) {
    for (const [exitNumber, crossRoad] of Object.entries(crossRoads)) {
      const point = findCrossing(findRoads(highway), findRoads(crossRoad));
      if (point) result.exits.push(createExit(`exit/${city}/${exitNumber}`, exitNumber, point, highway));
      else result.missingNames.push(`مخرج ${exitNumber}`);
    }
  }
  return result;
}
