import { createPinnedPlace } from '@darbak/core/places';
import { createStop } from '@/lib/route/planned-stop';
import { getKerbPoint, planRound } from '@test/support/round';
import { TripDriver } from '@test/support/trip-driver';
import { addPlaceOnLeg, addStops, finishStop, goToStop, restoreStop } from './navigation-session';
import { getActiveTrip, useSavedTrip } from './use-navigation';

const ROUND = planRound([2000, 4500, 6000, 7500, 9000].map(getKerbPoint));
const STATION = createPinnedPlace(getKerbPoint(1500), 'ساسكو');
let driver: TripDriver;

const getState = () => getActiveTrip()!.state;
const listStopNumbers = () => getState().stops.map(({ number }) => number);
const createOrder = (offsetM: number) => createStop(createPinnedPlace(getKerbPoint(offsetM)), { note: 'بدر' });

beforeEach(async () => {
  driver = new TripDriver(ROUND.route, ROUND);
  await driver.startTrip();
  await driver.driveRoute(0, 600);
});

describe('addStops', () => {
  it('inserts each stop where it adds the least time', async () => {
    await addStops([createOrder(8200), createOrder(3000)]);
    expect(listStopNumbers()).toEqual([1, 7, 2, 3, 4, 6, 5]);
  });

  it('says where the stop was inserted', async () => {
    await addStops([createOrder(8200)]);
    await jest.advanceTimersByTimeAsync(0);
    expect(driver.services.speech.spokenTexts.at(-1)).toBe('أضفنا المحطة السادسة بعد المحطة الرابعة');
  });

  it('adds the order when another stop is cancelled before the reply', async () => {
    const request = addStops([createOrder(8200)]);
    finishStop('cancelled', getState().stops[1]);
    await request;
    expect(listStopNumbers()).toEqual([1, 3, 4, 6, 5]);
  });

  it('adds an order that is shared twice only once', async () => {
    await addStops([createOrder(8200)]);
    await addStops([createOrder(8200)]);
    expect(getState().stops).toHaveLength(6);
  });
});

it('restoreStop returns a stop that was marked done to its position', async () => {
  finishStop('done', getState().stops[2]);
  await restoreStop(getState().pastStops[0].stop);
  expect([listStopNumbers(), getState().pastStops]).toEqual([[1, 2, 3, 4, 5], []]);
});

it('goToStop keeps the order of the other stops', async () => {
  await goToStop(getState().stops[3]);
  expect(listStopNumbers()).toEqual([4, 1, 2, 3, 5]);
});

it('goToStop says the new next stop', async () => {
  await goToStop(getState().stops[3]);
  await jest.advanceTimersByTimeAsync(0);
  expect(driver.services.speech.spokenTexts.at(-1)).toBe('محطتك التالية: المحطة الرابعة');
});

it('addPlaceOnLeg inserts before the end of that leg', async () => {
  await addPlaceOnLeg(createPinnedPlace(getKerbPoint(3000)), 1);
  expect(listStopNumbers()).toEqual([1, null, 2, 3, 4, 5]);
});

describe('addPlaceOnLeg on the current leg', () => {
  it('keeps the numbers of the planned stops', async () => {
    await addPlaceOnLeg(STATION, 0);
    expect(listStopNumbers()).toEqual([null, 1, 2, 3, 4, 5]);
  });

  it('names the place on arrival', async () => {
    await addPlaceOnLeg(STATION, 0);
    await driver.driveLeg();
    expect(driver.services.speech.spokenTexts.at(-1)).toBe('وصلت إلى ساسكو');
  });

  it('does not keep the place as a skipped stop', async () => {
    await addPlaceOnLeg(STATION, 0);
    finishStop('skipped');
    expect(getState().pastStops).toMatchObject([{ outcome: 'cancelled' }]);
  });

  it('leaves the trip unchanged when it rejects offline', async () => {
    const trip = getActiveTrip();
    driver.services.device.setOnline(false);
    await expect(addPlaceOnLeg(STATION, 0)).rejects.toThrow();
    expect(getActiveTrip()).toBe(trip);
  });

  it('resolves both calls of a double tap with one added stop', async () => {
    await Promise.all([addPlaceOnLeg(STATION, 0), addPlaceOnLeg(STATION, 0)]);
    expect(listStopNumbers()).toEqual([null, 1, 2, 3, 4, 5]);
  });

  it('rejects when a stop is skipped before the reply', async () => {
    const request = addPlaceOnLeg(STATION, 0);
    finishStop('skipped');
    await expect(request).rejects.toThrow('The stops changed');
  });
});

describe('addPlaceOnLeg at a stop', () => {
  beforeEach(async () => {
    await driver.driveRoute(615, ROUND.route.legs[0].lengthM);
    await driver.waitInPlace(5);
    await addPlaceOnLeg(createPinnedPlace(getKerbPoint(3500), 'ساسكو'), 0);
  });

  it('inserts after that stop', () => {
    expect([getState().status, listStopNumbers()]).toEqual(['atStop', [1, null, 2, 3, 4, 5]]);
  });

  it('guides to the added stop after Next', async () => {
    finishStop('done');
    await driver.driveLeg();
    expect(driver.services.speech.spokenTexts.at(-1)).toMatch(/^وصلت إلى ساسكو/);
  });

  it('saves the added stop at once', () => {
    expect(useSavedTrip.getState().savedTrip!.stops).toHaveLength(6);
  });
});
