import { createPinnedPlace } from '@darbak/core/places';
import { createStop } from '@/lib/route/planned-stop';
import { listWaypoints } from '@/lib/route/waypoints';
import { WORK } from '@dev/simulators/commute';
import { planCommute } from '@test/support/fixtures';
import { getKerbPoint, planRound } from '@test/support/round';
import { restartApp } from '@test/support/test-services';
import { TripDriver } from '@test/support/trip-driver';
import { useSavedRounds } from '../route/use-saved-rounds';
import { useToast } from '../ui/use-toast';
import {
  addPlaceOnLeg,
  addStops,
  endNavigation,
  finishStop,
  resumeNavigation,
  startNavigation,
} from './navigation-session';
import { useSavedTrip } from './use-navigation';

const ROUND = planRound([1000, 2000, 4500].map(getKerbPoint), getKerbPoint(6000));
let driver: TripDriver;

function listSavedRounds() {
  return useSavedRounds
    .getState()
    .rounds.map((round) => listWaypoints(round).map(({ note, place }) => note || place.name));
}

async function startRound(finalStop?: { note: string; stayMinutes: number }) {
  driver = new TripDriver(ROUND.route, { ...ROUND, finalStop });
  await driver.startTrip();
}

async function visitStops(...outcomes: ('done' | 'skipped')[]) {
  for (const outcome of outcomes) {
    await driver.driveLeg();
    finishStop(outcome);
  }
}

const startOtherTrip = () => startNavigation(driver.services, planCommute(), createPinnedPlace(WORK));

describe('a round with one stop skipped, one done and one remaining', () => {
  const UNFINISHED_ROUND = ['طرد 3', 'طرد 1', 'المستودع'];

  beforeEach(async () => {
    await startRound();
    await visitStops('skipped', 'done');
  });

  it('saves its unfinished stops when another trip starts', () => {
    startOtherTrip();
    expect(listSavedRounds()).toEqual([UNFINISHED_ROUND]);
  });

  it('saves its unfinished stops when another trip starts after a kill', () => {
    driver.services = restartApp(driver.services);
    driver.services.device.setForeground(true);
    startOtherTrip();
    expect(listSavedRounds()).toEqual([UNFINISHED_ROUND]);
  });

  it('saves its unfinished stops on End', () => {
    endNavigation(driver.services);
    expect(listSavedRounds()).toEqual([UNFINISHED_ROUND]);
  });

  it('says where its unfinished stops are', () => {
    endNavigation(driver.services);
    expect(useToast.getState().toast?.message).toContain('تجدها في البحث');
  });

  it('omits a place that was added on the way', async () => {
    await addPlaceOnLeg(
      { ...createPinnedPlace(getKerbPoint(3000), 'ساسكو'), providerId: 'node/1', category: 'fuel' },
      0,
    );
    endNavigation(driver.services);
    expect(listSavedRounds()).toEqual([UNFINISHED_ROUND]);
  });

  it('saves no round when it is resumed', () => {
    driver.services = restartApp(driver.services);
    driver.services.device.setForeground(true);
    resumeNavigation(driver.services, useSavedTrip.getState().savedTrip!);
    expect(listSavedRounds()).toEqual([]);
  });

  it('keeps its skipped stop through a kill on the Arrived card', async () => {
    await visitStops('done');
    await driver.driveLeg();
    restartApp(driver.services);
    expect(listSavedRounds()).toEqual([['طرد 1']]);
  });

  it('saves the same unfinished stops once', async () => {
    await driver.startTrip();
    await visitStops('skipped', 'done');
    endNavigation(driver.services);
    expect(listSavedRounds()).toEqual([UNFINISHED_ROUND]);
  });
});

it('saves the note of a final stop', async () => {
  await startRound({ note: 'طرد 4', stayMinutes: 0 });
  await visitStops('done');
  endNavigation(driver.services);
  expect(listSavedRounds()).toEqual([['طرد 2', 'طرد 3', 'طرد 4']]);
});

it('saves a stop that was added before any was done', async () => {
  await startRound();
  await addStops([createStop(createPinnedPlace(getKerbPoint(3000)), { note: 'بدر' })]);
  endNavigation(driver.services);
  expect(listSavedRounds()).toEqual([['طرد 1', 'طرد 2', 'بدر', 'طرد 3', 'المستودع']]);
});

it('omits a cancelled stop', async () => {
  await startRound();
  finishStop('cancelled');
  endNavigation(driver.services);
  expect(listSavedRounds()).toEqual([['طرد 2', 'طرد 3', 'المستودع']]);
});

it.each([
  ['before any stop is done', 0],
  ['after every stop is done', 3],
])('saves no round on End %s', async (_, doneCount) => {
  await startRound();
  await visitStops(...Array(doneCount).fill('done'));
  endNavigation(driver.services);
  expect(listSavedRounds()).toEqual([]);
});
