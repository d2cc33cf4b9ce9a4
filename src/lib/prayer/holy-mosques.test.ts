import type { Place, SearchResult } from '@darbak/core/api/search';
import { CITIES } from '@darbak/core/cities';
import { movePoint } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { range } from 'es-toolkit';
import { createTimedTrip, parseLocalTime } from '@test/support/prayer';
import { findCrowdPeriod, findCrowdWarning, HOLY_MOSQUES, selectCarParks } from './holy-mosques';

const [MECCA, MEDINA] = HOLY_MOSQUES;

const createPlaceAt = (distanceM: number) => createPinnedPlace(movePoint(MECCA.centre, 180, distanceM));

function createCarPark(distanceM: number, name = 'مواقف'): SearchResult {
  return { ...createPlaceAt(distanceM), kind: 'parking', name, distanceM };
}

describe('findCrowdPeriod', () => {
  it.each([
    ['2027-01-14 12:00', null],
    ['2027-01-15 09:00', null],
    ['2027-01-15 10:00', 'friday'],
    ['2027-01-15 14:15', 'friday'],
    ['2027-01-15 15:00', null],
    ['2027-02-07 02:00', null],
    ['2027-02-07 20:00', 'ramadan'],
    ['2027-02-10 02:00', 'ramadan'],
    ['2027-02-10 11:00', null],
    ['2027-02-10 17:00', 'ramadan'],
    ['2027-02-12 11:00', 'friday'],
    ['2027-03-08 23:00', 'ramadan'],
    ['2027-03-09 07:00', 'eid'],
    ['2027-03-09 20:00', null],
    ['2027-05-15 03:00', 'hajj'],
    ['2027-05-20 10:00', null],
  ])('at %s returns %s for both mosques', (time, expectedPeriod) => {
    const periods = HOLY_MOSQUES.map((mosque) => findCrowdPeriod(mosque, parseLocalTime(time)));
    expect(periods).toEqual([expectedPeriod, expectedPeriod]);
  });

  it('counts the permit days before Hajj in Mecca only', () => {
    const timeMs = parseLocalTime('2027-05-12 10:00');
    expect([findCrowdPeriod(MECCA, timeMs), findCrowdPeriod(MEDINA, timeMs)]).toEqual(['hajj', null]);
  });
});

describe('findCrowdWarning', () => {
  function findFridayWarning(departTime: string, ...places: Place[]) {
    const legs = places.map((place) => ({ place, driveMinutes: 70 }));
    return findCrowdWarning(createTimedTrip(`2027-01-15 ${departTime}`, CITIES.jeddah.centre, legs));
  }

  it('warns when only the arrival is in the period', () => {
    expect(findFridayWarning('09:00', createPlaceAt(400))).toMatchObject({ mosque: MECCA, period: 'friday' });
  });

  it('does not warn when only the departure is in the period', () => {
    expect(findFridayWarning('14:00', createPlaceAt(400))).toBeNull();
  });

  it('does not warn about another part of the city', () => {
    expect(findFridayWarning('11:00', createPlaceAt(2800))).toBeNull();
  });

  it("warns about one of the mosque's car parks", () => {
    expect(findFridayWarning('11:00', createCarPark(2800))?.period).toBe('friday');
  });

  it('warns about a stop at the mosque', () => {
    expect(findFridayWarning('11:00', createPlaceAt(400), createPlaceAt(9000))?.legIndex).toBe(0);
  });

  it('warns about a trip that starts at the mosque', () => {
    const trip = createTimedTrip('2027-03-09 05:00', createPlaceAt(400), [
      { place: createPlaceAt(9000), driveMinutes: 20 },
    ]);
    expect(findCrowdWarning(trip)).toEqual({ mosque: MECCA, period: 'eid' });
  });

  it.each([
    ['Jamarat', '2027-05-15', { lat: 21.4215, lng: 39.8727 }, { mosque: null, period: 'hajj' }],
    ['Arafat', '2027-05-15', { lat: 21.3548, lng: 39.9841 }, { mosque: null, period: 'hajj' }],
    ['Al-Nuzha', '2027-05-15', { lat: 21.435, lng: 39.79 }, { mosque: MECCA, period: 'hajj' }],
    ['Arafat', '2027-04-15', { lat: 21.3548, lng: 39.9841 }, null],
  ])('for a trip to %s on %s returns the warning of that day', (_, day, point, expected) => {
    const legs = [{ place: createPinnedPlace(point), driveMinutes: 20 }];
    expect(findCrowdWarning(createTimedTrip(`${day} 09:00`, createPlaceAt(5000), legs))).toEqual(expected);
  });
});

describe('selectCarParks', () => {
  const listDistancesM = (results: SearchResult[]) => selectCarParks(results).map(({ distanceM }) => distanceM);

  it('keeps one of several adjacent sections', () => {
    expect(listDistancesM([100, 200, 300, 900].map((distanceM) => createCarPark(distanceM)))).toEqual([100, 900]);
  });

  it('prefers a named car park to nearer unnamed ones', () => {
    const unnamedCarParks = range(6).map((index) => createCarPark(index * 450));
    expect(listDistancesM([...unnamedCarParks, createCarPark(2800, 'مواقف كدي')])).toEqual([
      0, 450, 900, 1350, 1800, 2800,
    ]);
  });

  it("prefers an unnamed car park to a business's", () => {
    expect(listDistancesM([createCarPark(100, 'family restaurant parking'), createCarPark(300)])).toEqual([300]);
  });

  it('omits a car park beyond CAR_PARK_RADIUS_M', () => {
    expect(listDistancesM([createCarPark(3100, 'مواقف العزيزية')])).toEqual([]);
  });
});
