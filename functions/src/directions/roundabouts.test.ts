import { createAsciiMap } from '@test/support/ascii-map';
import { listSteps, ONE_WAY } from '@test/support/directions';

const DRAWING = `
                  N


                  n
                               F
      W-------w       e--------E
                               G
                  s


                  S`;
const WAYS = { senws: { junction: 'roundabout' }, Ss: {}, Ee: {}, Nn: {}, Ww: {} };

function getRoundaboutStep(to: string, extraWays = {}) {
  return listSteps(createAsciiMap(DRAWING, { ...WAYS, ...extraWays }), 'S', to)[0];
}

it.each([
  ['E', 'الأول'],
  ['N', 'الثاني'],
  ['W', 'الثالث'],
])('counts the exit to %s as %s', (to, ordinal) => {
  expect(getRoundaboutStep(to).text).toBe(`عند الدوّار، خذ المخرج ${ordinal}`);
});

it.each([
  ['E', 90],
  ['N', 0],
  ['W', -90],
])('gives the exit to %s an exitAngleDeg of %d', (to, expected) => {
  expect(getRoundaboutStep(to).exitAngleDeg).toBeCloseTo(expected);
});

it.each([
  ['a private arm', { Ee: { access: 'private' } }, 'الثاني'],
  ['an arm that is closed to cars', { Ee: { access: 'no' } }, 'الثاني'],
  ['two arms at one node', { eF: {} }, 'الثالث'],
  ['an arm at the node of entry', { sG: {} }, 'الثالث'],
  ['an arm that only enters', { Ee: { oneway: 'yes' } }, 'الأول'],
])('counts the exit after %s', (_, extraWays, ordinal) => {
  expect(getRoundaboutStep('N', extraWays).text).toContain(ordinal);
});

it.each([
  ['G', 'الأول'],
  ['E', 'الثاني'],
  ['F', 'الثالث'],
])('of three arms at one node, counts the one to %s as %s', (to, ordinal) => {
  expect(getRoundaboutStep(to, { eF: {}, eG: {} }).text).toContain(ordinal);
});

it('counts an exit at the node of entry as the first', () => {
  expect(getRoundaboutStep('G', { sG: {} }).text).toBe('عند الدوّار، خذ المخرج الأول');
});

describe('a one-way loop without a roundabout tag', () => {
  const LOOP = `
                     N

                     n
               c           b


      W------w               e------E


               d           a
                     s

                     S`;
  const listLoopSteps = (ringWays: object) =>
    listSteps(createAsciiMap(LOOP, { ...ringWays, Ss: {}, Ee: {}, Nn: {}, Ww: {} }), 'S', 'W');

  it('is a roundabout when it is circular', () => {
    expect(listLoopSteps({ saebn: ONE_WAY, ncwds: ONE_WAY })).toMatchObject([{ text: 'عند الدوّار، خذ المخرج الثالث' }]);
  });

  it('is no roundabout when it is a square block', () => {
    expect(listLoopSteps({ senws: ONE_WAY }).map(({ type }) => type)).not.toContain('roundabout');
  });
});
