import { createAsciiMap } from '@test/support/ascii-map';

const ONE_WAY = { highway: 'primary', oneway: 'yes' };
const MOTORWAY = { highway: 'motorway', oneway: 'yes' };
const RAMP = { highway: 'motorway_link', oneway: 'yes' };

function listSteps(map: ReturnType<typeof createAsciiMap>, from: string, to: string) {
  return map.planTrip(from, to).instructions.slice(1, -1);
}

describe('at a junction of many streets', () => {
  const map = createAsciiMap(
    `
      B         C         D




      E         X         F




          G     A     H`,
    { AXC: {}, XB: {}, XD: {}, XE: {}, XF: {}, XG: {}, XH: {} },
  );

  it.each([
    ['B', 'slight-left', 'اتجه قليلًا نحو اليسار'],
    ['D', 'slight-right', 'اتجه قليلًا نحو اليمين'],
    ['E', 'turn-left', 'انعطف يسارًا'],
    ['F', 'turn-right', 'انعطف يمينًا'],
    ['G', 'sharp-left', 'انعطف بحدّة يسارًا'],
    ['H', 'sharp-right', 'انعطف بحدّة يمينًا'],
  ])('the way to %s is %s', (to, maneuver, text) => {
    expect(listSteps(map, 'A', to)).toMatchObject([{ maneuver, text }]);
  });

  it('going straight on is no instruction', () => {
    expect(listSteps(map, 'A', 'C')).toEqual([]);
  });
});

it('gives no instruction for a bend or a change of name', () => {
  const map = createAsciiMap(
    `
      B-------C-------D


      A`,
    { ABC: { name: 'شارع الأول' }, CD: { name: 'شارع الثاني' } },
  );
  expect(listSteps(map, 'A', 'D')).toEqual([]);
});

describe('where a road divides', () => {
  const DRAWING = `
                                C
      A---------B
                                D`;

  it.each([
    ['C', 'fork-left'],
    ['D', 'fork-right'],
  ])('the equal branch to %s is %s', (to, maneuver) => {
    const map = createAsciiMap(DRAWING, { AB: MOTORWAY, BC: MOTORWAY, BD: MOTORWAY });
    expect(listSteps(map, 'A', to)).toMatchObject([{ maneuver }]);
  });

  it('an exit shows its number in digits and speaks it in words', () => {
    const ways = { ABC: MOTORWAY, BD: { ...RAMP, destination: 'المطار' } };
    const map = createAsciiMap(DRAWING, ways, { nodes: { B: { highway: 'motorway_junction', ref: '8' } } });
    expect(listSteps(map, 'A', 'D')).toMatchObject([
      { text: 'اسلك المخرج 8 على اليمين باتجاه المطار', spokenText: 'اسلك المخرج ثمانية على اليمين باتجاه المطار' },
    ]);
  });

  it('a service road has its own instruction', () => {
    const map = createAsciiMap(DRAWING, { ABC: ONE_WAY, BD: { ...ONE_WAY, name: 'طريق الخدمة' } });
    expect(listSteps(map, 'A', 'D')).toMatchObject([{ text: 'اسلك طريق الخدمة على اليمين' }]);
  });
});

it('announces a long ramp and then the merge', () => {
  const map = createAsciiMap(
    `
      A-----B-----------------------------------------------C

      D--------------------------------------------------E---------F`,
    { ABC: ONE_WAY, BE: RAMP, DEF: { ...MOTORWAY, name: 'طريق الملك فهد' } },
  );
  expect(listSteps(map, 'A', 'F').map(({ text }) => text)).toEqual([
    'اسلك الوصلة على اليمين إلى طريق الملك فهد',
    'اندمج مع السير في طريق الملك فهد',
  ]);
});

it.each([
  ['E', 'الأول'],
  ['N', 'الثاني'],
  ['W', 'الثالث'],
])('counts the roundabout exit to %s as %s', (to, ordinal) => {
  const map = createAsciiMap(
    `
                N

                n

      W-----w       e-----E

                s

                S`,
    { senws: { junction: 'roundabout' }, Ss: {}, Ee: {}, Nn: {}, Ww: {} },
  );
  expect(listSteps(map, 'S', to)).toMatchObject([{ text: `عند الدوّار، اسلك المخرج ${ordinal}` }]);
});

it('makes two left turns across a median one U-turn', () => {
  const map = createAsciiMap(
    `
      F---f-----E---------D
      A---a-----B---------C`,
    { ABC: ONE_WAY, DEF: ONE_WAY, BE: {} },
  );
  expect(listSteps(map, 'a', 'f')).toMatchObject([{ maneuver: 'u-turn' }]);
});

it('reads an unnamed curve as the turn into the road behind it', () => {
  const map = createAsciiMap(
    `
      E-----------D   F
                    C
                      B


                      A`,
    { ABF: {}, BCD: {}, DE: { name: 'شارع العليا' } },
  );
  expect(listSteps(map, 'A', 'E')).toMatchObject([{ text: 'انعطف يسارًا إلى شارع العليا' }]);
});

describe('road names', () => {
  const getTurnInto = (name: string) =>
    listSteps(createAsciiMap('A------B------C\n\n\n       D', { ABC: {}, BD: { name } }), 'A', 'D')[0];

  it('adds the word for a street to a bare name', () => {
    expect(getTurnInto('التحلية').text).toBe('انعطف يمينًا إلى شارع التحلية');
  });

  it('shows a Latin name bidi-isolated and leaves it out of speech', () => {
    expect(getTurnInto('10th Street')).toMatchObject({
      text: 'انعطف يمينًا إلى \u206810th Street\u2069',
      spokenText: 'انعطف يمينًا',
    });
  });
});

describe('the ends of a trip', () => {
  const map = createAsciiMap(
    `
                  L
      A-----------o-----B
                  R`,
    { AB: { name: 'شارع العليا' } },
  );

  it('departs with a compass direction and the road', () => {
    expect(map.planTrip('A', 'B').instructions[0].text).toBe('انطلق شرقًا في شارع العليا');
  });

  it.each([
    ['L', 'arrive-left'],
    ['R', 'arrive-right'],
    ['o', 'arrive'],
  ])('arrives at %s with %s', (to, maneuver) => {
    expect(map.planTrip('A', to).instructions[1].maneuver).toBe(maneuver);
  });
});
