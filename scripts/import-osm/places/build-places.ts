import { CITIES, listRegionCities, type RegionId } from '@darbak/core/cities';
import { PLACE_KINDS } from '@darbak/core/place-kinds';
import { difference, uniq } from 'es-toolkit';
import { createAddressFinder, type AddressFinder, type AddressTable } from '@functions/dataset/place-address';
import { PROMINENCE, type PlaceRecord } from '@functions/dataset/place-files';
import { measureOutline } from '@functions/dataset/place-outline';
import type { RoadGraph } from '@functions/dataset/road-graph';
import { PRODUCT_STEMS } from '@functions/search/vocabulary/synonyms';
import { TOWNS, type Town } from '@functions/search/vocabulary/towns';
import type { RegionElements } from '../osm/elements';
import { findAccessPoint, isLargePlace } from './access-points';
import { buildAddressTable } from './address-table';
import { linkAirports } from './airports';
import { applyGazetteer } from './apply-gazetteer';
import { listCandidates, type Candidate } from './candidates';
import { identifyChain } from './chains';
import { addMappedExits } from './exits';
import { GAZETTEERS } from './gazetteer/gazetteers';
import { createPlaceRecord } from './place-record';
import { listStreets, type Street } from './streets';

/** A longer street runs through several districts, so its district depends on the point. */
const MAX_SINGLE_DISTRICT_STREET_M = 1000;

const COMPASS_SUFFIX = / (?:ال(?:شرقي|غربي|شمالي|جنوبي)ة?|A\w+ (?:Shar[qk]|Gharb|Sh[ae]mal|Janub)i\w*)$/;

function getProminence(candidate: Candidate): number {
  if (candidate.kind === 'district') return PROMINENCE.district;
  const isNotable = candidate.names.length > 0 && (isLargePlace(candidate) || candidate.tags.wikidata !== undefined);
  return isNotable ? PROMINENCE.notable : PROMINENCE.ordinary;
}

/** Adds what people say and the map's names lack: «النسيم» for «النسيم الشرقي», and what a shop sells. */
function listSearchNames({ kind, names, tags }: Candidate): string[] {
  const { label } = PLACE_KINDS[kind];
  if (names.length === 0) return [label];
  if (kind === 'district') return uniq([...names, ...names.map((name) => name.replace(COMPASS_SUFFIX, ''))]);
  const products = `${tags.cuisine};${tags.shop}`.split(';').filter((value) => PRODUCT_STEMS.has(value));
  return [...names.map((name) => name.replace(/^\d+$/, `${label} $&`)), ...products];
}

function createTownRecord({ names, centre, radiusM }: Town): PlaceRecord {
  const providerId = `town/${centre.lat},${centre.lng}`;
  return createPlaceRecord({
    providerId,
    kind: 'location',
    names,
    ...centre,
    radiusM,
    prominence: PROMINENCE.wellKnown,
  });
}

function createCandidateRecord(candidate: Candidate, graph: RoadGraph): PlaceRecord {
  const { providerId, kind, lat, lng, sizeM } = candidate;
  const prominence = getProminence(candidate);
  return createPlaceRecord({
    providerId,
    kind,
    names: listSearchNames(candidate),
    lat,
    lng,
    accessPoint: isLargePlace(candidate) ? findAccessPoint(graph, candidate) : null,
    prominence,
    isProminent: prominence > PROMINENCE.ordinary,
    radiusM: Math.round(sizeM / 2),
  });
}

function createStreetRecord(
  { providerId, names, isMainRoad, points }: Street,
  { findDistrict }: AddressFinder,
): PlaceRecord {
  const { centre, sizeM } = measureOutline([points]);
  return createPlaceRecord({
    providerId,
    kind: 'street',
    names,
    ...points[0],
    district: sizeM <= MAX_SINGLE_DISTRICT_STREET_M ? findDistrict(centre) : null,
    prominence: isMainRoad ? PROMINENCE.notable : PROMINENCE.ordinary,
    isProminent: isMainRoad,
    streetCoordinates: points.toSorted((first, second) => first.lat - second.lat).flatMap(({ lat, lng }) => [lat, lng]),
  });
}

export function buildPlaces(
  region: RegionId,
  elements: RegionElements,
  graph: RoadGraph,
): { places: PlaceRecord[]; addresses: AddressTable; warnings: string[] } {
  const candidates = listCandidates(elements);
  const streets = listStreets(elements.ways);
  const addresses = buildAddressTable(
    streets,
    candidates.filter(({ kind }) => kind === 'district'),
  );
  const addressFinder = createAddressFinder(addresses);
  const mappedPlaces = [
    ...candidates.map((candidate) => identifyChain(createCandidateRecord(candidate, graph))),
    ...streets.map((street) => createStreetRecord(street, addressFinder)),
  ];

  const results = listRegionCities(region).map((city) => ({
    city,
    ...applyGazetteer(mappedPlaces, city, GAZETTEERS[city], graph),
  }));
  const places = [
    ...difference(
      mappedPlaces,
      results.flatMap(({ duplicates }) => duplicates),
    ),
    ...addMappedExits(
      results.flatMap(({ exits }) => exits),
      elements.nodes,
    ),
  ];
  linkAirports(places);
  for (const place of places.filter(({ kind }) => kind !== 'street' && kind !== 'district')) {
    place.street ??= addressFinder.findStreet(place.accessPoint ?? place);
    place.district = addressFinder.findDistrict(place);
  }

  const warnings = results
    .filter(({ missingNames }) => missingNames.length > 0)
    .map(
      ({ city, missingNames }) =>
        `The map of ${city} lacks ${missingNames.length} gazetteer rows: ${missingNames.join('; ')}`,
    );
  const towns = TOWNS.filter(({ city }) => CITIES[city].region === region).map(createTownRecord);
  return { places: [...places, ...towns], addresses, warnings };
}
