import { movePoint } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { HOME } from '@dev/simulators/commute';
import { rankChoices, selectDrivingChoices, toStopChoice, type StopChoice } from './choices';

function createChoice(offsetM: number, detourS: number): StopChoice {
  return { place: createPinnedPlace(movePoint(HOME, 0, offsetM)), legIndex: 0, offsetM, detourS };
}

const listOffsetsM = (choices: StopChoice[]) => choices.map(({ offsetM }) => offsetM);

it("measures a result's offset from the start of the route", () => {
  const place = createPinnedPlace(HOME);
  const leg = { legIndex: 1, startM: 5000, request: { polyline: '' } };
  const choice = toStopChoice({ ...place, offsetM: 300, detourS: 45 }, leg);
  expect(choice).toEqual({ place, legIndex: 1, offsetM: 5300, detourS: 45 });
});

it('ranks a short detour above a nearer place', () => {
  expect(listOffsetsM(rankChoices([createChoice(660, 420), createChoice(4000, 60)]))).toEqual([4000, 660]);
});

it('ranks the nearer of two places that add the same whole minutes first', () => {
  expect(listOffsetsM(rankChoices([createChoice(9000, 100), createChoice(2000, 140)]))).toEqual([2000, 9000]);
});

it('keeps the shorter detour to a place that two legs pass', () => {
  const outbound = createChoice(2000, 400);
  const inbound = { ...outbound, legIndex: 1, offsetM: 8000, detourS: 30 };
  expect(rankChoices([outbound, inbound])).toEqual([inbound]);
});

describe('selectDrivingChoices', () => {
  const choices = [createChoice(1000, 120), createChoice(2000, 60), createChoice(3000, 180), createChoice(25_000, 0)];

  it('omits a far place that saves little', () => {
    expect(listOffsetsM(selectDrivingChoices(choices, 0))).toEqual([2000, 1000, 3000]);
  });

  it('replaces a place that the car has passed', () => {
    expect(listOffsetsM(selectDrivingChoices(choices, 1001))).toEqual([25_000, 2000, 3000]);
  });
});
