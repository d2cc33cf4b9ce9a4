import fc from 'fast-check';
import { latLngSchema } from './geo';
import { decodePolyline, encodePolyline, polylineSchema } from './polyline';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const RIYADH_POINT = 'kiuuCcf}{G';

const createDegrees = (max: number) => fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
const lines = fc.array(fc.record({ lat: createDegrees(90), lng: createDegrees(180) }), { minLength: 2 });
const isAccepted = (text: string) => polylineSchema.safeParse(text).success;

it('decodes any encoded line to the same points', () => {
  const property = fc.property(lines, (points) => {
    expect(decodePolyline(encodePolyline(points))).toEqual(points);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

describe('polylineSchema', () => {
  it('accepts any encoded line', () => {
    const property = fc.property(lines, (points) => {
      expect(isAccepted(encodePolyline(points))).toBe(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('refuses any line without its last character', () => {
    const property = fc.property(lines, (points) => {
      expect(isAccepted(encodePolyline(points).slice(0, -1))).toBe(false);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('accepts only text that decodes to valid coordinates', () => {
    const texts = fc.stringMatching(/^([_-~]{0,6}[?-^]){2,8}$/).filter(isAccepted);
    const property = fc.property(texts, (text) => {
      expect(latLngSchema.array().safeParse(decodePolyline(text)).success).toBe(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['values that overflow to NaN', RIYADH_POINT + ('~'.repeat(210) + '?').repeat(2)],
    ['a latitude above 90', RIYADH_POINT + encodePolyline([{ lat: 70, lng: 0 }])],
    ['a longitude above 180', RIYADH_POINT + encodePolyline([{ lat: 0, lng: 140 }])],
    ['a latitude without a longitude', `${RIYADH_POINT}A`],
    ['a character outside the format', `${RIYADH_POINT}A1`],
    ['more than 20,000 characters', RIYADH_POINT + '??'.repeat(10_000)],
  ])('refuses %s', (_, text) => {
    expect(isAccepted(text)).toBe(false);
  });
});
