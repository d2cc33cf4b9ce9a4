import { CITIES } from '@darbak/core/cities';
import { movePoint } from '@darbak/core/geo';
import { matchSegmentKeys, NO_MATCH } from './segment-keys';

function createKeys(...keys: { northM?: number; eastM?: number; bearingDeg?: number }[]) {
  const points = keys.map(({ northM = 0, eastM = 0 }) =>
    movePoint(movePoint(CITIES.jeddah.centre, 0, northM), 90, eastM),
  );
  return {
    lat: Float32Array.from(points, ({ lat }) => lat),
    lng: Float32Array.from(points, ({ lng }) => lng),
    bearingDeg: Float32Array.from(keys, ({ bearingDeg = 0 }) => bearingDeg),
  };
}

const OLD_KEYS = createKeys({ bearingDeg: 180 }, {}, { northM: 450 });

it.each([
  ['an unchanged segment', 1, {}],
  ['the opposite direction', 0, { bearingDeg: 180 }],
  ['a redrawn road', 1, { eastM: 5, bearingDeg: 358 }],
  ['a road that is split at other points', 2, { northM: 300 }],
  ['a new service road', NO_MATCH, { eastM: 20 }],
  ['a new crossing road', NO_MATCH, { bearingDeg: 90 }],
])('matches %s to index %i', (_, expected, key) => {
  expect(matchSegmentKeys(createKeys(key), OLD_KEYS)[0]).toBe(expected);
});
