import { range } from 'es-toolkit';
import { Random } from '@dev/random';
import { HOME } from '@dev/simulators/commute';
import { fitCorrection, predictDuration } from './correction';

it('has no correction after two trips', () => {
  expect(fitCorrection([1.5, 1.5])).toBeNull();
});

it('ignores a trip that took several times the usual', () => {
  expect(fitCorrection([1.5, 1.5, 1.5, 5])).toEqual({ meanRatio: 1.5, ratioDeviation: 0 });
});

it.each([
  [600, 990],
  [3000, 3750],
])('allows a trip of %d s up to %d s without history', (modelDurationS, maxS) => {
  expect(predictDuration(modelDurationS, { stops: [], correction: null }).maxS).toBeCloseTo(maxS);
});

it('adds the stay at a stop without scaling it', () => {
  const trip = { stops: [{ ...HOME, stayS: 600, name: null }], correction: { meanRatio: 1.5, ratioDeviation: 0 } };
  expect(predictDuration(1000, trip).expectedS).toBe(2100);
});

it.each([0.05, 0.1, 0.2])('covers 9 trips in 10 after ten trips with a log-normal scatter of %d', (scatter) => {
  const random = new Random('scatter');
  const drawRatio = () => 1.5 * Math.exp(random.getGaussian(scatter));
  const coveredTrips = range(1000).filter(() => {
    const correction = fitCorrection(range(10).map(drawRatio));
    return 1500 * drawRatio() <= predictDuration(1500, { stops: [], correction }).maxS;
  });
  expect(coveredTrips.length).toBeGreaterThanOrEqual(900);
});

describe("a correction that is borrowed from the driver's other trips", () => {
  const trip = { stops: [], correction: { meanRatio: 1.5, ratioDeviation: 0.1, isBorrowed: true } };

  it("keeps the speed model's duration", () => {
    expect(predictDuration(1000, trip).expectedS).toBe(1000);
  });

  it('widens the margin', () => {
    expect(predictDuration(1000, trip).maxS).toBe(1700);
  });
});
