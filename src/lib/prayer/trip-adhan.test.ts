import type { Place } from '@darbak/core/api/search';
import { CITIES } from '@darbak/core/cities';
import { movePoint } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { getLocalDay } from '@darbak/core/time';
import { createTimedTrip, parseLocalTime } from '@test/support/prayer';
import { getPrayerTimesMs } from './prayer-times';
import { findTripAdhan } from './trip-adhan';

const ORIGIN = CITIES.riyadh.centre;
const MAGHRIB_MS = parseLocalTime('2027-01-10 17:23');

const createPlaceAt = (offsetM: number) => createPinnedPlace(movePoint(ORIGIN, 0, offsetM));
const createMosqueAt = (offsetM: number): Place => ({ ...createPlaceAt(offsetM), category: 'mosque', kind: 'mosque' });

/** One kilometre a minute. */
const DIRECT_LEGS = [{ place: createPlaceAt(30_000), driveMinutes: 30 }];

function createLegsVia(place: Place, stayMinutes: number) {
  return [
    { place, driveMinutes: 10, stayMinutes },
    { place: createPlaceAt(30_000), driveMinutes: 20 },
  ];
}

function getRangeKm(trip: ReturnType<typeof createTimedTrip>) {
  const { minOffsetM, maxOffsetM } = findTripAdhan(trip)!.mosqueRange!;
  return [minOffsetM, maxOffsetM].map((offsetM) => Math.round(offsetM / 1000));
}

it('finds an adhan between departure and arrival', () => {
  const trip = createTimedTrip('2027-01-10 17:10', ORIGIN, DIRECT_LEGS);
  expect(findTripAdhan(trip)).toMatchObject({ prayer: 'maghrib', timeMs: MAGHRIB_MS });
});

it.each(['16:52', '17:24'])('finds none on a 30-minute trip from %s', (time) => {
  expect(findTripAdhan(createTimedTrip(`2027-01-10 ${time}`, ORIGIN, DIRECT_LEGS))).toBeNull();
});

it('searches for a mosque from 5 minutes before the adhan to 10 minutes after it', () => {
  expect(getRangeKm(createTimedTrip('2027-01-10 17:10', ORIGIN, DIRECT_LEGS))).toEqual([8, 23]);
});

it("counts an earlier stay in the car's position", () => {
  const trip = createTimedTrip('2027-01-10 16:05', ORIGIN, createLegsVia(createPlaceAt(10_000), 60));
  expect(getRangeKm(trip)).toEqual([13, 28]);
});

it('searches from the stop when the adhan falls during a stay', () => {
  const trip = createTimedTrip('2027-01-10 16:45', ORIGIN, createLegsVia(createPlaceAt(10_000), 60));
  expect(getRangeKm(trip)).toEqual([10, 12]);
});

it('finds an adhan on the day after departure', () => {
  const trip = createTimedTrip('2027-01-10 23:30', ORIGIN, createLegsVia(createPlaceAt(10_000), 360));
  expect(findTripAdhan(trip)?.prayer).toBe('fajr');
});

it('offers no mosque when the trip stops at one for that prayer', () => {
  const trip = createTimedTrip('2027-01-10 17:10', ORIGIN, createLegsVia(createMosqueAt(10_000), 0));
  expect(findTripAdhan(trip)).toMatchObject({ prayer: 'maghrib', mosqueRange: null });
});

it('moves on to the next adhan once the first has a mosque', () => {
  const trip = createTimedTrip('2027-01-10 17:10', ORIGIN, [
    { place: createMosqueAt(5000), driveMinutes: 10 },
    ...createLegsVia(createPlaceAt(10_000), 80),
  ]);
  expect(findTripAdhan(trip)?.prayer).toBe('isha');
});

it("uses Mecca's time for a car from Jeddah that is then in Mecca", () => {
  const legs = [{ place: createPinnedPlace(CITIES.mecca.centre), driveMinutes: 70 }];
  const trip = createTimedTrip('2027-01-10 17:00', CITIES.jeddah.centre, legs);
  expect(findTripAdhan(trip)?.timeMs).toBe(getPrayerTimesMs('mecca', getLocalDay(MAGHRIB_MS)).maghrib);
});
