import { CITIES } from '@darbak/core/cities';
import { interpolatePoint, movePoint, type LatLng } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { HOME, WORK } from '@dev/simulators/commute';
import { roundToGrid } from '../smart-alerts/estimates';
import type { UpcomingDeparture } from '../smart-alerts/upcoming-departures';
import { selectLikelyTrip, type TripContext } from './likely-trip';

const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';
const FRIDAY = '2027-01-15';
const FOUNDING_DAY = '2027-02-22';
const MIDPOINT = interpolatePoint(HOME, WORK, 0.5);

const parseTime = (time: string, date = SUNDAY) => Date.parse(`${date}T${time}+03:00`);
const createPosition = (point: LatLng, accuracyM = 10) => ({ ...point, accuracyM });
const createPlace = (point: LatLng, isLearned = false) => ({ ...createPinnedPlace(point), isLearned });
const PLACES = { home: createPlace(HOME), work: createPlace(WORK) };

function createDeparture(id: string, departAtMs: number, fields: object = {}) {
  const pattern = { lastTripAtMs: null, reminderDay: null };
  return { id, departAtMs, from: HOME, to: MIDPOINT, pattern, ...fields } as UpcomingDeparture;
}

/** By default, the user is at Home on Sunday at 7:05. */
function selectTrip(context: Partial<TripContext>) {
  const defaults = { nowMs: parseTime('07:05'), position: createPosition(HOME), places: PLACES, departures: [] };
  return selectLikelyTrip({ ...defaults, city: 'riyadh', ...context });
}

/** Returns the role or the departure's id. */
function selectTripName(context: Partial<TripContext>) {
  const trip = selectTrip(context);
  return trip && (trip.type === 'commute' ? trip.role : trip.departure.id);
}

describe('Home or Work', () => {
  it.each([
    ['at Home on a workday morning', 'work', HOME, parseTime('07:05')],
    ['on the road on a workday morning', 'work', MIDPOINT, parseTime('07:30')],
    ['at Work in the morning', null, WORK, parseTime('07:05')],
    ['at Work in the afternoon', 'home', WORK, parseTime('16:00')],
    ['on the road in the afternoon', 'home', MIDPOINT, parseTime('16:20')],
    ['out after midnight', 'home', MIDPOINT, parseTime('01:30')],
    ['out on a Friday morning', 'home', MIDPOINT, parseTime('09:00', FRIDAY)],
    ['at Home in the evening', null, HOME, parseTime('18:00')],
    ['at Home on a Friday morning', null, HOME, parseTime('07:05', FRIDAY)],
    ['at Home on a public holiday', null, HOME, parseTime('07:05', FOUNDING_DAY)],
  ])('%s is %s', (_, expected, point, nowMs) => {
    expect(selectTripName({ position: createPosition(point), nowMs })).toBe(expected);
  });

  it('is Home in the morning when Work is unset', () => {
    expect(selectTripName({ position: createPosition(MIDPOINT), places: { ...PLACES, work: null } })).toBe('home');
  });

  it('is null when both are unset', () => {
    expect(selectTrip({ places: { home: null, work: null } })).toBeNull();
  });

  it('counts a car park 900 m from a search result as that place', () => {
    const places = { ...PLACES, work: { ...PLACES.work, providerId: 'way/1' } };
    expect(selectTripName({ places, position: createPosition(movePoint(WORK, 0, 900)) })).toBeNull();
  });

  it('excludes a place within accuracyM of an approximate position', () => {
    const position = createPosition(movePoint(HOME, 0, 1500), 3000);
    expect(selectTrip({ position, nowMs: parseTime('18:00') })).toBeNull();
  });

  it('has another id in the evening than in the afternoon', () => {
    const getId = (time: string) => selectTrip({ position: createPosition(MIDPOINT), nowMs: parseTime(time) })?.id;
    expect(getId('21:00')).not.toBe(getId('16:00'));
  });
});

describe('another city', () => {
  const departures = [createDeparture('regular', parseTime('07:30'))];

  it.each<[string, Partial<TripContext>]>([
    ['the user is in it', { city: 'jeddah', position: createPosition(CITIES.jeddah.centre) }],
    ['the user browses it', { city: 'jeddah' }],
    ['the user browses it without location', { city: 'jeddah', position: null }],
    ['the user browses their own city from it', { position: createPosition(CITIES.jeddah.centre) }],
    ['it is unsupported', { position: createPosition({ lat: 21.27, lng: 40.42 }) }],
  ])('gives no trip when %s', (_, context) => {
    expect(selectTrip({ departures, ...context })).toBeNull();
  });

  it('is not the destination without a road to it', () => {
    expect(selectTrip({ places: { ...PLACES, work: createPlace(CITIES.dammam.centre) } })).toBeNull();
  });
});

describe('between Jeddah and Mecca', () => {
  const [home, work] = [createPlace(CITIES.jeddah.centre), createPlace(CITIES.mecca.centre)];
  const context = { city: 'jeddah', position: createPosition(home), places: { home, work } } as const;

  it('offers Work', () => expect(selectTripName(context)).toBe('work'));

  it('offers Work without location', () => expect(selectTripName({ ...context, position: null })).toBe('work'));

  it('offers a regular trip', () => {
    const departures = [createDeparture('regular', parseTime('07:30'), { from: home, to: work })];
    expect(selectTripName({ ...context, departures })).toBe('regular');
  });
});

describe('a reminder to arrive by 16:30, away from its origin', () => {
  const pattern = { lastTripAtMs: null, reminderDay: 1 };
  const reminder = createDeparture('reminder', parseTime('16:05'), {
    pattern,
    stops: [],
    arriveByMs: parseTime('16:30'),
  });

  it.each([
    ['at Work two hours before', 'home', WORK, '14:05'],
    ['at Work when it is due', 'reminder', WORK, '15:52'],
    ['at Work after its departure time', 'reminder', WORK, '16:20'],
    ['at its destination', 'home', MIDPOINT, '16:20'],
    ['at Work after its arrival time', 'home', WORK, '16:40'],
  ])('%s gives %s', (_, expected, point, time) => {
    const context = { position: createPosition(point), nowMs: parseTime(time), departures: [reminder] };
    expect(selectTripName(context)).toBe(expected);
  });
});

describe('a regular trip', () => {
  const departures = [createDeparture('regular', parseTime('07:30'))];

  it('precedes Home and Work when it is due', () => {
    expect(selectTripName({ departures })).toBe('regular');
  });

  it('follows Home and Work when it is over three hours away', () => {
    expect(selectTripName({ departures: [createDeparture('regular', parseTime('20:00'))] })).toBe('work');
  });

  it('is offered on the evening before', () => {
    const context = { nowMs: parseTime('21:00'), departures: [createDeparture('regular', parseTime('07:30', MONDAY))] };
    expect(selectTrip(context)).toMatchObject({ type: 'regular', isDue: false });
  });

  it('is not offered two days before', () => {
    expect(selectTrip({ departures, nowMs: parseTime('07:30', '2027-01-08') })).toBeNull();
  });

  it('stays after its time while the user is at its origin', () => {
    expect(selectTripName({ departures, nowMs: parseTime('07:50') })).toBe('regular');
  });

  it('ends when the user has left its origin', () => {
    expect(selectTripName({ departures, position: createPosition(movePoint(HOME, 180, 2000)) })).toBe('work');
  });

  it('ends when the user is back from it', () => {
    const completed = createDeparture('regular', parseTime('06:30'), { pattern: { lastTripAtMs: parseTime('06:55') } });
    expect(selectTripName({ departures: [completed] })).toBe('work');
  });

  it('is not offered at a destination that is near its origin', () => {
    const to = movePoint(HOME, 0, 600);
    const shortTrip = createDeparture('regular', parseTime('07:00'), { to });
    expect(selectTripName({ departures: [shortTrip], position: createPosition(to) })).toBe('work');
  });

  it('is the one nearest in time', () => {
    const missed = createDeparture('missed', parseTime('06:50'));
    expect(selectTripName({ departures: [missed, ...departures], nowMs: parseTime('07:20') })).toBe('regular');
  });

  it('needs no location', () => {
    expect(selectTripName({ departures, position: null })).toBe('regular');
  });
});

describe('without location', () => {
  it.each([
    ['07:05', 'home', 'work'],
    ['16:00', 'work', 'home'],
  ])('at %s goes from %s to %s', (time, assumedOriginRole, role) => {
    expect(selectTrip({ position: null, nowMs: parseTime(time) })).toMatchObject({ assumedOriginRole, role });
  });

  it('gives no trip at the weekend', () => {
    expect(selectTrip({ position: null, nowMs: parseTime('16:00', FRIDAY) })).toBeNull();
  });

  it('gives no trip when the origin is unset', () => {
    expect(selectTrip({ position: null, places: { ...PLACES, home: null } })).toBeNull();
  });
});

describe('the ends of the request', () => {
  it('are the places that the user picked', () => {
    const position = createPosition(movePoint(HOME, 0, 80));
    expect(selectTrip({ position })).toMatchObject({ origin: { point: HOME }, destination: { point: WORK } });
  });

  it('are grid points for learned places', () => {
    expect(selectTrip({ places: { home: createPlace(HOME, true), work: createPlace(WORK, true) } })).toMatchObject({
      origin: { point: roundToGrid(HOME) },
      destination: { point: roundToGrid(WORK) },
    });
  });

  it('start at a grid point away from both places', () => {
    const expected = { origin: { point: roundToGrid(MIDPOINT), isRounded: true } };
    expect(selectTrip({ position: createPosition(MIDPOINT) })).toMatchObject(expected);
  });
});
