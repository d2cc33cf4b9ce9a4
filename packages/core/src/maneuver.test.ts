import { decodeManeuver, encodeManeuver, maneuverCodeSchema } from './maneuver';

it.each(maneuverCodeSchema.options)('encodes the decoded %s as the same code', (code) => {
  expect(encodeManeuver(decodeManeuver(code))).toBe(code);
});

it.each([
  [{ type: 'stop', modifier: 'right' }, 'arrive-right'],
  [{ type: 'stop', modifier: null }, 'arrive'],
  [{ type: 'main-road', modifier: 'left' }, 'ramp-left'],
] as const)('encodes %j as the version 1 code %s', (maneuver, expected) => {
  expect(encodeManeuver(maneuver)).toBe(expected);
});
