import { getDistanceM, movePoint, type LatLng } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { DAY_MS, WORKDAYS } from '@darbak/core/time';
import { getPlaceName, getTripName } from '@/i18n/smart-alert-text';
import { listSmartAlertTrips } from '@/lib/smart-alerts/patterns';
import { listLearnedPlaces } from '@/lib/smart-alerts/places';
import { createSchedule } from '@/lib/smart-alerts/schedule';
import { HOME, planRoundTrips, WORK } from '@dev/simulators/commute';
import { NIGHT_MS } from '@dev/times';
import {
  addTrip,
  installWithLearning,
  learnTrips,
  listMorningTrips,
  planWeek,
  SUNDAY,
} from '@test/support/smart-alerts';
import type { TestServices } from '@test/support/test-services';
import { setCommutePlace } from '../commute/use-commute';
import { addFavourite, createFavouritePlace } from '../favourites/use-favourites';
import { syncSmartAlerts } from './smart-alert-sync';
import { updateLearnedPlace, updatePattern, useScheduledAlerts, useSmartAlerts } from './use-smart-alerts';

const NEW_HOME = movePoint(HOME, 240, 7000);
const [CAFE, GYM] = [90, 270].map((bearingDeg) => movePoint(HOME, bearingDeg, 3000));

let services: TestServices;
beforeEach(() => {
  services = installWithLearning();
  services.device.setOnline(false);
});

function setAddress(role: 'home' | 'work', point: LatLng | null) {
  setCommutePlace(role, point && { ...createPinnedPlace(point), isLearned: false });
  return syncSmartAlerts(services);
}

function listTrips() {
  return listSmartAlertTrips(useSmartAlerts.getState());
}

function listOrigins() {
  const findPoint = (origin: LatLng) => [HOME, NEW_HOME, WORK, CAFE].find((point) => getDistanceM(point, origin) < 50);
  return listTrips().map(({ from }) => findPoint(from));
}

function listPlaceNames() {
  return listLearnedPlaces(useSmartAlerts.getState().places).map(getPlaceName);
}

function planEvenings(dayOffsets: number[], point: LatLng) {
  const days = dayOffsets.map((offset) => SUNDAY + offset);
  return planRoundTrips(days, [HOME, point], 20 * 60, 22 * 60);
}

function learnSorted(trips: ReturnType<typeof planWeek>) {
  learnTrips(
    services,
    trips.toSorted((first, second) => first.departAtMs - second.departAtMs),
  );
}

describe('a hand-added trip from Home', () => {
  beforeEach(async () => {
    await setAddress('home', HOME);
    addTrip(services, createSchedule(WORKDAYS, 7 * 60));
  });

  it('moves with Home', async () => {
    await setAddress('home', NEW_HOME);
    expect(listOrigins()).toEqual([NEW_HOME]);
  });

  it('moves when Home is deleted and set elsewhere', async () => {
    await setAddress('home', null);
    await setAddress('home', NEW_HOME);
    expect(listOrigins()).toEqual([NEW_HOME]);
  });

  it('loses the estimates of its old path', async () => {
    services.device.setOnline(true);
    await syncSmartAlerts(services);
    services.device.setOnline(false);
    await setAddress('home', NEW_HOME);
    expect(useScheduledAlerts.getState().estimates).toEqual([]);
  });
});

it('moves a trip that was added before Home was set', async () => {
  addTrip(services, createSchedule(WORKDAYS, 7 * 60));
  for (const point of [HOME, NEW_HOME]) await setAddress('home', point);
  expect(listOrigins()).toEqual([NEW_HOME]);
});

describe('a learned commute after Home is changed', () => {
  beforeEach(async () => {
    learnTrips(services, planWeek(-1));
    await setAddress('home', HOME);
    updatePattern(listMorningTrips()[0].pattern.id, { name: 'الدوام', confirmed: true });
    await setAddress('home', NEW_HOME);
  });

  function commuteForWeek(home: LatLng) {
    jest.setSystemTime(NIGHT_MS + 7 * DAY_MS);
    learnTrips(services, planWeek(0, 7, [home, WORK]));
    return syncSmartAlerts(services);
  }

  it('starts at the new address at once', () => {
    expect(listOrigins()).toEqual([NEW_HOME, WORK]);
  });

  it('keeps its names through a week at the new address, without a duplicate', async () => {
    await commuteForWeek(NEW_HOME);
    expect(listTrips().map(getTripName)).toEqual(['الدوام', 'من العمل إلى البيت']);
  });

  it('labels only the new address as home', async () => {
    await commuteForWeek(NEW_HOME);
    expect(listPlaceNames()).toEqual(['المكان 1', 'العمل', 'البيت']);
  });

  it('returns to the old address when the change is undone', async () => {
    await setAddress('home', HOME);
    await commuteForWeek(HOME);
    expect(listOrigins()).toEqual([HOME, WORK]);
  });
});

it('leaves the trips of a place that was set as Home by mistake', async () => {
  learnSorted([...planWeek(-1), ...planEvenings([-7, -6, -5], CAFE)]);
  for (const point of [HOME, CAFE, HOME]) await setAddress('home', point);
  expect(listOrigins()).toEqual([HOME, WORK, HOME, CAFE]);
});

describe('places without a label', () => {
  beforeEach(() => {
    learnSorted([...planWeek(-1), ...planEvenings([-7, -6, -5], CAFE), ...planEvenings([-4, -3, -2], GYM)]);
    return syncSmartAlerts(services);
  });

  it('are numbered', () => {
    expect(listPlaceNames().slice(2)).toEqual(['المكان 1', 'المكان 2']);
  });

  it('keep their numbers when another is renamed', async () => {
    updateLearnedPlace(useSmartAlerts.getState().places[2].id, { name: 'المقهى' });
    await syncSmartAlerts(services);
    expect(listPlaceNames().slice(2)).toEqual(['المقهى', 'المكان 2']);
  });

  it('take the name of a favourite at them', async () => {
    addFavourite(createFavouritePlace(services, createPinnedPlace(movePoint(GYM, 0, 80), 'النادي')));
    await syncSmartAlerts(services);
    expect(listPlaceNames().slice(2)).toEqual(['المكان 1', 'النادي']);
  });
});
