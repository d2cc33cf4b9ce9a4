import { createAsciiMap } from '@test/support/ascii-map';
import { listSteps, MOTORWAY, ONE_WAY, RAMP } from '@test/support/directions';

const NAMED = { ...ONE_WAY, name: 'طريق خريص' };

const listTexts = (...args: Parameters<typeof listSteps>) => listSteps(...args).map(({ text }) => text);

describe('two forks 80 m apart', () => {
  const DRAWING = `
                                                  C
      A---------B                                 E
                        D

                                                  F`;

  it('are one instruction on the same side', () => {
    const map = createAsciiMap(DRAWING, { AB: RAMP, BC: RAMP, BD: RAMP, DE: ONE_WAY, DF: NAMED });
    expect(listTexts(map, 'A', 'F')).toEqual(['الزم اليمين إلى طريق خريص']);
  });

  it('are one instruction with both sides when the sides differ', () => {
    const map = createAsciiMap(DRAWING, { ABC: MOTORWAY, BD: RAMP, DE: NAMED, DF: ONE_WAY });
    expect(listTexts(map, 'A', 'E')).toEqual(['خذ المخرج على اليمين ثم الزم اليسار إلى طريق خريص']);
  });
});

it('keeps two forks that are 300 m apart', () => {
  const map = createAsciiMap(
    `
                                              C
      A---------B                                                 E
                                              D
                                                                  F`,
    { AB: RAMP, BC: RAMP, BD: RAMP, DE: ONE_WAY, DF: NAMED },
  );
  expect(listTexts(map, 'A', 'F')).toEqual(['الزم اليمين إلى طريق خريص', 'الزم اليمين إلى طريق خريص']);
});

describe('an opening at a right angle between parallel one-way roads', () => {
  const map = createAsciiMap(
    `
      A---a-----B-----c---C
      D---d-----E-----f---F`,
    { ABC: ONE_WAY, DEF: { ...ONE_WAY, highway: 'tertiary' }, BE: {} },
  );

  it.each([
    ['a', 'f', 'ادخل طريق الخدمة على اليمين'],
    ['d', 'c', 'خذ اليسار إلى الطريق الرئيسي'],
  ])('is one instruction from %s to %s', (from, to, expected) => {
    expect(listTexts(map, from, to)).toEqual([expected]);
  });
});

it('makes two left turns that are 10 m apart one turn', () => {
  const map = createAsciiMap(
    `
      F---------CB---------E


          D

                 A`,
    { AB: {}, EBCF: {}, CD: {} },
  );
  expect(listSteps(map, 'A', 'D')).toMatchObject([{ modifier: 'left' }]);
});
