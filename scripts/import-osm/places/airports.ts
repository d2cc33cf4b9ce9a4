import { getDistanceM } from '@darbak/core/geo';
import { maxBy, sortBy, uniq } from 'es-toolkit';
import { PROMINENCE, type PlaceRecord } from '@functions/dataset/place-files';

const MAX_TERMINAL_DISTANCE_M = 6000;
/**
 * Terminals that are not for ordinary passengers, and are offered only if the gazetteer lists them.
 * Jeddah's South Terminal is closed.
 */
const SPECIAL_TERMINAL = /hajj|royal|cargo|private|general av|vip|south|حج|ملكي|شحن|خاص/i;
const NUMBERED_TERMINAL = /^(?:terminal|الصالة|صالة) (\d+)$/i;

function isOrdinaryTerminal({ names }: PlaceRecord): boolean {
  return !names.some((name) => SPECIAL_TERMINAL.test(name));
}

function linkTerminals(airport: PlaceRecord, places: PlaceRecord[]): void {
  const terminals = places.filter(
    (place) =>
      place.kind === 'terminal' &&
      getDistanceM(airport, place) <= MAX_TERMINAL_DISTANCE_M &&
      (isOrdinaryTerminal(place) || place.prominence >= PROMINENCE.wellKnown),
  );
  for (const terminal of terminals) {
    const name = terminal.names[0].replace(NUMBERED_TERMINAL, 'صالة $1');
    terminal.names = uniq([name, ...terminal.names, ...airport.names.map((airportName) => `${airportName} ${name}`)]);
    if (terminals.length > 1) terminal.prominence = PROMINENCE.wellKnown;
  }
  // The centre of an airport is a runway, so drivers go to its largest terminal unless they choose one.
  const sortedTerminals = sortBy(terminals, [
    ({ names }) => !NUMBERED_TERMINAL.test(names[0]),
    (terminal) => !isOrdinaryTerminal(terminal),
    ({ names }) => names[0],
  ]);
  const mainTerminal = maxBy(sortedTerminals.filter(isOrdinaryTerminal), ({ radiusM }) => radiusM);
  airport.accessPoint = mainTerminal?.accessPoint ?? airport.accessPoint;
  airport.terminalIds = terminals.length > 1 ? sortedTerminals.map(({ providerId }) => providerId) : [];
}

/** Links each city's airport to its terminals, in place. Air bases and airstrips stop being airports. */
export function linkAirports(places: PlaceRecord[]): void {
  for (const airport of places.filter(({ kind }) => kind === 'airport')) {
    if (airport.prominence >= PROMINENCE.wellKnown) linkTerminals(airport, places);
    else airport.kind = 'location';
  }
}
