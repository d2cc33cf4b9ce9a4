import { getDistanceM, movePoint } from '@darbak/core/geo';
import { range, sumBy } from 'es-toolkit';
import { HOME } from '@dev/simulators/commute';
import { planRound } from '@test/support/round';
import { createGuidance, getEndPoint } from './guidance';
import { joinLegs, legSchema, splitIntoLegs } from './legs';

const DISTINCT_POINTS = range(19).map((index) => movePoint(HOME, 137 * index, 700 + 230 * index));
const POINTS = [DISTINCT_POINTS[0], ...DISTINCT_POINTS];
const { route: ROUTE } = planRound(POINTS, HOME);
const LEGS = splitIntoLegs(ROUTE, POINTS);

describe('splitIntoLegs on 20 stops, two of them at one point', () => {
  it('ends each leg where the server ended it', () => {
    const errorsM = POINTS.map((point, index) =>
      Math.abs(getDistanceM(getEndPoint(createGuidance(LEGS[index])), point) - ROUTE.legs[index].stopGapM!),
    );
    expect(Math.max(...errorsM)).toBeLessThan(2);
  });

  it("gives each line its leg's length", () => {
    const errorsM = LEGS.map((leg) => Math.abs(createGuidance(leg).path.lengthM - leg.lengthM));
    expect(Math.max(...errorsM)).toBeLessThan(10);
  });

  it('measures instructions from the start of their leg', () => {
    expect(LEGS.map(({ instructions }) => instructions[0].offsetM)).toEqual(LEGS.map(() => 0));
  });

  it('gives each leg the spans of its duration', () => {
    const errorsS = LEGS.map(({ spans, durationS }) => Math.abs(sumBy(spans, (span) => span.durationS) - durationS));
    expect(Math.max(...errorsS)).toBeLessThan(3);
  });

  it('returns legs that can be stored', () => {
    expect(LEGS.map((leg) => legSchema.parse(leg))).toEqual(LEGS);
  });
});

it('joinLegs leaves out the stop between two legs', () => {
  const { instructions, lengthM } = joinLegs(LEGS[2], LEGS[3]);
  expect(instructions.filter(({ type }) => type === 'stop')).toMatchObject([{ offsetM: expect.closeTo(lengthM, -1) }]);
});
