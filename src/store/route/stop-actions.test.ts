import type { LatLng } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { createStop, type PlannedStop } from '@/lib/route/planned-stop';
import { createOrderProblem } from '@/lib/route/stop-order';
import { countStops, createRound, listWaypoints } from '@/lib/route/waypoints';
import { ApiError } from '@/services/api-client';
import { HOME, WORK } from '@dev/simulators/commute';
import { createDeliveries } from '@test/support/deliveries';
import { installApp, restartApp, type TestServices } from '@test/support/test-services';
import { useToast } from '../ui/use-toast';
import { applyBestOrder, undoBestOrder } from './best-order';
import {
  addPastedStops,
  addStop,
  addStopOnRoute,
  moveWaypoint,
  openNextRound,
  removeWaypoint,
  updateStop,
} from './stop-actions';
import { useSavedRounds } from './use-saved-rounds';
import { createRoundDraft, endTripAt, requireDraft, setTripDraft, swapTripEnds } from './use-trip-draft';

const OFFICE = createPinnedPlace(WORK, 'office');
const START = createPinnedPlace(HOME, 'start');

let services: TestServices;
beforeEach(() => {
  services = installApp();
  setTripDraft({ origin: null, destination: OFFICE });
});

function listNames(trip = requireDraft()) {
  return listWaypoints(trip).map(({ note, place }) => note || place.name);
}

function openRound(stopCount: number) {
  setTripDraft(createRoundDraft(createDeliveries(stopCount)));
}

describe('addStopOnRoute', () => {
  it('creates no saved round', () => {
    addStopOnRoute(createStop(START), 0);
    expect(useSavedRounds.getState().rounds).toEqual([]);
  });

  it('updates an existing saved round', () => {
    openRound(2);
    addStopOnRoute(createStop(START), 0);
    expect(useSavedRounds.getState().rounds.map(listNames)).toEqual([['start', 'طلب 1', 'طلب 2']]);
  });
});

describe('a trip with an ordinary destination', () => {
  beforeEach(() => createDeliveries(2).forEach(addStop));

  it('adds each stop before the destination', () => {
    expect(listNames()).toEqual(['طلب 1', 'طلب 2', 'office']);
  });

  it('reverses its stops with its ends', () => {
    swapTripEnds({ place: START, isCurrentPosition: false });
    expect(listNames()).toEqual(['طلب 2', 'طلب 1', 'start']);
  });

  it("keeps a stop's details while it is the last", () => {
    updateStop(0, { note: 'البوابة 2', stayMinutes: 10 });
    moveWaypoint(0, 2);
    moveWaypoint(2, 0);
    expect(requireDraft().stops?.[0]).toMatchObject({ note: 'البوابة 2', stayMinutes: 10 });
  });

  it('restores a removed destination on undo', () => {
    const expected = listWaypoints(requireDraft());
    removeWaypoint(2, 'office');
    useToast.getState().toast?.action?.onPress();
    expect(listWaypoints(requireDraft())).toEqual(expected);
  });

  it('withdraws undo when another trip opens', () => {
    removeWaypoint(0, 'طلب 1');
    setTripDraft({ origin: null, destination: START });
    expect(useToast.getState().toast).toBeNull();
  });

  it('is no longer a saved round without its stops', () => {
    removeWaypoint(0, 'طلب 1');
    removeWaypoint(0, 'طلب 2');
    expect(useSavedRounds.getState().rounds).toEqual([]);
  });

  it('sets aside the pasted stops that exceed the limit', () => {
    addPastedStops(createDeliveries(20), []);
    expect(requireDraft().extraStops?.map(({ note }) => note)).toEqual(['طلب 19', 'طلب 20']);
  });
});

describe('a round', () => {
  it('refuses a 21st stop', () => {
    openRound(20);
    const expected = listNames();
    addStop(createStop(OFFICE));
    expect(useToast.getState().toast?.message).toContain('20 محطة');
    expect(listNames()).toEqual(expected);
  });

  it('keeps all 20 stops when it gets a destination', () => {
    openRound(20);
    endTripAt(OFFICE);
    expect(listNames().slice(-2)).toEqual(['طلب 20', 'office']);
  });

  it('moves the stops beyond the limit into a second saved round', () => {
    openRound(23);
    openNextRound();
    expect(useSavedRounds.getState().rounds.map(countStops)).toEqual([3, 20]);
  });

  it('survives a restart with its last edit', () => {
    openRound(3);
    moveWaypoint(2, 0);
    restartApp(services);
    expect(listNames(useSavedRounds.getState().rounds[0])).toEqual(['طلب 3', 'طلب 1', 'طلب 2']);
  });

  it('replaces a saved round that has the same stops', () => {
    openRound(3);
    openRound(3);
    expect(useSavedRounds.getState().rounds).toHaveLength(1);
  });

  it('survives another trip with a stop', () => {
    openRound(3);
    setTripDraft({ origin: null, destination: OFFICE });
    addStop(createStop(START));
    expect(useSavedRounds.getState().rounds.map(countStops)).toEqual([1, 3]);
  });
});

describe('the best order of more than 20 stops', () => {
  const deliveries = createDeliveries(22);
  const listExtraNotes = () => requireDraft().extraStops?.map(({ note }) => note);

  async function orderRound(stops: PlannedStop[]) {
    setTripDraft(createRound(stops));
    await applyBestOrder(
      services.api,
      { origin: HOME },
      createOrderProblem(listWaypoints(requireDraft()), START, 'free'),
      [],
    );
  }

  it('leaves the farthest stops to the next round', async () => {
    await orderRound(deliveries.toReversed());
    expect(listExtraNotes()).toEqual(['طلب 21', 'طلب 22']);
  });

  it('gives no slot to a stop that the server refuses', async () => {
    const { getStopOrder } = services.api.handlers;
    services.api.handlers.getStopOrder = (request) => {
      const stopIndex = request.stops.findIndex(({ lat }: LatLng) => lat === deliveries[0].place.lat);
      if (stopIndex !== -1) throw new ApiError('no_road_nearby', undefined, undefined, stopIndex);
      return getStopOrder(request);
    };
    await orderRound(deliveries);
    expect(listExtraNotes()).toEqual(['طلب 22', 'طلب 1']);
  });

  it('restores both rounds on undo', async () => {
    await orderRound(deliveries.toReversed());
    undoBestOrder();
    expect(listExtraNotes()).toEqual(['طلب 2', 'طلب 1']);
  });
});

describe('the best order', () => {
  const SCRAMBLED = ['طلب 4', 'طلب 1', 'طلب 3', 'طلب 2'];

  beforeEach(() => {
    const [first, second, third, fourth] = createDeliveries(4);
    setTripDraft(createRound([fourth, first, third, second]));
  });

  function orderStops(roundEnd: 'free' | 'fixed' | 'return') {
    const problem = createOrderProblem(listWaypoints(requireDraft()), START, roundEnd);
    return applyBestOrder(services.api, { origin: HOME }, problem, []);
  }

  it('ends at the farthest stop with a free end', async () => {
    await orderStops('free');
    expect(listNames()).toEqual(['طلب 1', 'طلب 2', 'طلب 3', 'طلب 4']);
  });

  it('keeps the last stop with a fixed end', async () => {
    await orderStops('fixed');
    expect(listNames().at(-1)).toBe('طلب 2');
  });

  it('adds one return however often it is applied', async () => {
    await orderStops('return');
    await orderStops('return');
    expect(listNames().slice(4)).toEqual(['start']);
  });

  it('drops the return for a free end', async () => {
    await orderStops('return');
    await orderStops('free');
    expect(listNames()).not.toContain('start');
  });

  it('can be undone', async () => {
    await orderStops('return');
    undoBestOrder();
    expect(listNames()).toEqual(SCRAMBLED);
  });

  it('ignores a reply that arrives after an edit', async () => {
    const reply = orderStops('free');
    removeWaypoint(0, 'طلب 4');
    await reply;
    expect(listNames()).toEqual(SCRAMBLED.slice(1));
  });
});
