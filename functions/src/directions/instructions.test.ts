import type { Tags } from '@scripts/import-osm/osm/elements';
import { createAsciiMap } from '@test/support/ascii-map';
import { listSteps, MOTORWAY, ONE_WAY, RAMP } from '@test/support/directions';

describe('at a junction of many streets', () => {
  const map = createAsciiMap(
    `
      B         C         D




      E         X         F




          G     A     H`,
    { AXC: {}, XB: {}, XD: {}, XE: {}, XF: {}, XG: {}, XH: {} },
  );

  it.each([
    ['B', 'slight-left', 'انعطف قليلًا يسارًا'],
    ['D', 'slight-right', 'انعطف قليلًا يمينًا'],
    ['E', 'turn-left', 'انعطف يسارًا'],
    ['F', 'turn-right', 'انعطف يمينًا'],
    ['G', 'sharp-left', 'انعطف بحدّة يسارًا'],
    ['H', 'sharp-right', 'انعطف بحدّة يمينًا'],
  ])('the way to %s is %s', (to, maneuver, text) => {
    expect(listSteps(map, 'A', to)).toMatchObject([{ maneuver, text }]);
  });

  it('a turn has a type and a modifier', () => {
    expect(listSteps(map, 'A', 'G')).toMatchObject([{ type: 'sharp-turn', modifier: 'left' }]);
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

  it.each([
    ['text', 'خذ المخرج 8 على اليمين باتجاه المطار'],
    ['spokenText', 'خذ المخرج ثمانية على اليمين باتجاه المطار'],
  ])('a numbered exit has the %s %s', (field, expected) => {
    const ways = { ABC: MOTORWAY, BD: { ...RAMP, destination: 'المطار' } };
    const map = createAsciiMap(DRAWING, ways, { nodes: { B: { highway: 'motorway_junction', ref: '8' } } });
    expect(listSteps(map, 'A', 'D')).toMatchObject([{ [field]: expected }]);
  });

  it.each([
    ['an unnamed road', ONE_WAY],
    ['an unnamed road of a higher class', { ...ONE_WAY, highway: 'trunk' }],
    ['a road of the same name', { ...ONE_WAY, name: 'طريق الملك عبدالله' }],
  ])('staying on the road beside %s is no instruction', (_, tags) => {
    const ways = { AB: { ...ONE_WAY, name: 'طريق الملك عبدالله' }, BC: { ...ONE_WAY, name: 'نفق الملك عبد الله' } };
    expect(listSteps(createAsciiMap(DRAWING, { ...ways, BD: tags }), 'A', 'C')).toEqual([]);
  });

  it('a branch that keeps the name says to stay on the road', () => {
    const name = 'طريق الملك فهد';
    const map = createAsciiMap(DRAWING, { AB: { ...RAMP, name }, BC: { ...MOTORWAY, name }, BD: RAMP });
    expect(listSteps(map, 'A', 'C')).toMatchObject([{ text: 'الزم اليسار للبقاء على طريق الملك فهد' }]);
  });

  it('a service road has its own instruction', () => {
    const map = createAsciiMap(DRAWING, { ABC: ONE_WAY, BD: { ...ONE_WAY, name: 'طريق الخدمة' } });
    expect(listSteps(map, 'A', 'D')).toMatchObject([{ text: 'ادخل طريق الخدمة على اليمين' }]);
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
    'خذ اليمين إلى طريق الملك فهد',
    'ادخل طريق الملك فهد',
  ]);
});

it('announces an ordinary road that becomes a motorway of another name', () => {
  const map = createAsciiMap(`A${'-'.repeat(50)}B---------C`, {
    AB: { ...ONE_WAY, name: 'طريق المطار' },
    BC: { ...MOTORWAY, name: 'طريق الملك فهد' },
  });
  expect(listSteps(map, 'A', 'C')).toMatchObject([{ text: 'ادخل طريق الملك فهد' }]);
});

it('announces no merge after a piece of the same motorway that is tagged as a ramp', () => {
  const motorway = { ...MOTORWAY, name: 'طريق الملك فهد' };
  const map = createAsciiMap(`A${'-'.repeat(50)}B---------C---------D`, { AB: motorway, BC: RAMP, CD: motorway });
  expect(listSteps(map, 'A', 'D')).toEqual([]);
});

describe('where a road ends in a curve onto a one-way cross road', () => {
  const DRAWING = `
      E-----------------------F-----------G
                         C
                      B${'\n'.repeat(8)}
                      A`;
  const listStepsOnto = (from: Tags, to: Tags) =>
    listSteps(createAsciiMap(DRAWING, { ABCF: from, EFG: { ...to, name: 'طريق صاري' } }), 'A', 'G');

  it('announces the turn', () => {
    expect(listStepsOnto(ONE_WAY, ONE_WAY)).toMatchObject([{ text: 'انعطف يمينًا إلى طريق صاري' }]);
  });

  it('places the turn in the curve, before the junction at 260 m', () => {
    expect(listStepsOnto(ONE_WAY, ONE_WAY)[0].offsetM).toBeLessThan(240);
  });

  it('announces no turn at the end of a ramp', () => {
    expect(listStepsOnto(RAMP, ONE_WAY)).toEqual([]);
  });
});

it('tells a driver who has just entered a service road to keep right at its next fork', () => {
  const serviceRoad = { ...ONE_WAY, highway: 'tertiary', name: 'طريق الخدمة' };
  const map = createAsciiMap(
    `
      A-------B-----------------------------------------C
                    D----------------E-----------------F
                                              G--------H`,
    { ABC: ONE_WAY, BD: serviceRoad, DEF: { ...ONE_WAY, name: 'طريق خريص' }, EGH: serviceRoad },
  );
  expect(listSteps(map, 'A', 'H').map(({ type }) => type)).toEqual(['service-road', 'fork']);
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

it('reads a slight corner after a curved approach as a full turn', () => {
  const map = createAsciiMap(
    `
                                F



                X
                B
        E
                   C

                      A`,
    { ACBX: {}, EXF: { highway: 'tertiary' } },
  );
  expect(listSteps(map, 'A', 'F')).toMatchObject([{ maneuver: 'turn-right' }]);
});

it('announces a corner where a driveway leads straight on', () => {
  const map = createAsciiMap('A------B------C\n\n\n       D', { ABD: {}, BC: { highway: 'service' } });
  expect(listSteps(map, 'A', 'D')).toMatchObject([{ maneuver: 'turn-right' }]);
});

it('gives no instruction for passing a U-turn lane', () => {
  const map = createAsciiMap(
    `
      F---------E---------------------------D
                          h
                          g
      A---------B---------------------------C`,
    { ABC: ONE_WAY, DEF: ONE_WAY, BghE: ONE_WAY },
  );
  expect(listSteps(map, 'A', 'C')).toEqual([]);
});

describe('road names', () => {
  const getTurnInto = (name: string) =>
    listSteps(createAsciiMap('A------B------C\n\n\n       D', { ABC: {}, BD: { name } }), 'A', 'D')[0];

  it.each([
    ['التحلية', 'شارع التحلية'],
    ['خطاب بن عمر', 'شارع خطاب بن عمر'],
    ['شَارِع إبراهيم الخليل', 'شارع إبراهيم الخليل'],
    ['شـارع قباء', 'شارع قباء'],
    ['( شارع السلام ) أبو بكر', 'شارع السلام'],
    ['طريق مكة - المدينة / طريق الهجرة', 'طريق مكة - المدينة'],
    ['الطريق الدائري الأول (طريق الملك فيصل)', 'الطريق الدائري الأول'],
    ['طريق -سيد الشهداء', 'طريق سيد الشهداء'],
    ['شارع 5/2', 'شارع 5/2'],
    ['Road - 18', 'طريق 18'],
    ['طريق 15 - طريق الملك خالد', 'طريق الملك خالد'],
    ['10th Street', 'شارع 10'],
    ['Al Bustan', '\u2068Al Bustan\u2069'],
  ])('shows %s as %s', (name, expected) => {
    expect(getTurnInto(name).text).toBe(`انعطف يمينًا إلى ${expected}`);
  });

  it('leaves a Latin name out of speech', () => {
    expect(getTurnInto('Al Bustan').spokenText).toBe('انعطف يمينًا');
  });
});

describe('the current road', () => {
  const map = createAsciiMap(
    `
      A---------B-C---------D---------E---------F


                                      G`,
    {
      AB: { name: 'العليا' },
      BC: { name: 'شارع عابر' },
      CD: { name: 'شارع العليا' },
      DEF: { name: 'شارع الخزان' },
      EG: {},
    },
  );
  const [departure, turn] = map.planTrip('A', 'G').instructions;

  it('is the road after the maneuver', () => {
    expect(departure.roadName).toBe('شارع العليا');
  });

  it('is null on an unnamed road', () => {
    expect(turn.roadName).toBeNull();
  });

  it('changes only where another road begins', () => {
    expect(departure.roadNameChanges).toEqual([{ offsetM: 220, roadName: 'شارع الخزان' }]);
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
