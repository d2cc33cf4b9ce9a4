import { createAsciiMap } from '@test/support/ascii-map';
import { listSteps, MOTORWAY, ONE_WAY, RAMP } from '@test/support/directions';

const DRAWING = `
      A---------B---------------------C



                              D-d-----------------------------E---------G


                                                              F`;

function getExitText(ways: object) {
  const map = createAsciiMap(DRAWING, {
    ABC: { ...MOTORWAY, name: 'طريق خريص' },
    BD: RAMP,
    EG: { oneway: 'yes' },
    ...ways,
  });
  return listSteps(map, 'A', 'F')[0].text;
}

it('names the road at the end of the ramp', () => {
  expect(getExitText({ DE: { name: 'شارع النهضة' }, EF: {} })).toBe('خذ المخرج على اليمين إلى شارع النهضة');
});

it('names a later road as the direction when the ramp ends on an unnamed one', () => {
  expect(getExitText({ DE: {}, EF: { name: 'شارع النهضة' } })).toBe('خذ المخرج على اليمين باتجاه شارع النهضة');
});

it('skips a road that the route only crosses', () => {
  expect(getExitText({ Dd: { name: 'شارع عابر' }, dE: {}, EF: { name: 'شارع النهضة' } })).toContain('شارع النهضة');
});

it("skips the ramp's own name", () => {
  const ways = { BD: { ...RAMP, name: 'طريق خريص' }, DE: { name: 'شارع النهضة' }, EF: {} };
  expect(getExitText(ways)).toContain('شارع النهضة');
});

it('names nothing when the rest of the route is unnamed', () => {
  expect(getExitText({ DE: {}, EF: {} })).toBe('خذ المخرج على اليمين');
});

it('does not name a later road at an ordinary turn', () => {
  const map = createAsciiMap(DRAWING, { FE: {}, GED: {}, DB: { name: 'شارع النهضة' } });
  expect(listSteps(map, 'F', 'B')[0].text).toBe('انعطف يسارًا');
});

describe('an unnamed one-way road beside a motorway', () => {
  const SERVICE_ROAD = { highway: 'tertiary', oneway: 'yes' };
  const map = createAsciiMap(
    `
      A---a-----B---------------------------------------C---------D---------Z
      E-------------------F---f-----G---------H-------------------I


                                    J`,
    {
      ABCD: { ...MOTORWAY, name: 'طريق خريص' },
      EFGHI: SERVICE_ROAD,
      BF: RAMP,
      HC: RAMP,
      JG: {},
      DZ: { oneway: 'yes' },
    },
  );

  it('is the service road at an exit', () => {
    expect(map.planTrip('a', 'f', { headingDeg: 90 }).instructions[1].text).toBe('ادخل طريق الخدمة على اليمين');
  });

  it('is the service road at a turn', () => {
    expect(listSteps(map, 'J', 'H')[0].text).toBe('انعطف يمينًا إلى طريق الخدمة');
  });

  it('is left by a main-road step that names the motorway', () => {
    expect(listSteps(map, 'f', 'Z')[0]).toMatchObject({ type: 'main-road', text: 'خذ اليسار إلى طريق خريص' });
  });
});

it('says which carriageway is meant when the service road has the name of its main road', () => {
  const name = 'طريق الدمام';
  const map = createAsciiMap(
    `
      A-------------------B---------c---C
      D---d-----E-----------------------F`,
    { ABC: { ...ONE_WAY, name }, DEF: { ...ONE_WAY, highway: 'tertiary', name }, EB: RAMP },
  );
  expect(listSteps(map, 'd', 'c')).toMatchObject([{ text: 'خذ اليسار إلى طريق الدمام الرئيسي' }]);
});

it('names the road that a service road leads to after a turn onto it', () => {
  const map = createAsciiMap(
    `
      A-------------------------------------------------------------B---------C
      D-----E---------------------------------------------F



            G`,
    { ABC: { ...ONE_WAY, name: 'طريق الأمير ماجد' }, DEFB: { ...ONE_WAY, highway: 'tertiary' }, GE: {} },
  );
  expect(listSteps(map, 'G', 'C')).toMatchObject([{ text: 'انعطف يمينًا باتجاه طريق الأمير ماجد' }]);
});
