import { createAsciiMap } from '@test/support/ascii-map';
import { listSteps, MOTORWAY, RAMP } from '@test/support/directions';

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
