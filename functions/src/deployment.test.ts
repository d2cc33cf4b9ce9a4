import { FUNCTIONS_REGION } from '@darbak/core/api/endpoint';
import { mapValues } from 'es-toolkit';
import type { HttpsFunction } from 'firebase-functions/https';
import firestoreIndexes from '../../firestore.indexes.json';

const endpoints = mapValues(jest.requireActual<Record<string, HttpsFunction>>('.'), ({ __endpoint }) => __endpoint);

it.each(Object.entries(endpoints))('%s has a region, limits and the hash key', (_, endpoint) => {
  expect(endpoint).toMatchObject({
    region: [FUNCTIONS_REGION],
    maxInstances: expect.any(Number),
    timeoutSeconds: expect.any(Number),
    secretEnvironmentVariables: [{ key: 'HASH_KEY' }],
  });
});

it.each(['traffic', 'route', 'getRouteStatuses', 'submitReport', 'aggregateTraffic', 'checkFavourites'])(
  '%s has the memory for every road graph',
  (name) => {
    expect(endpoints[name].availableMemoryMb).toBe(1024);
  },
);

it.each([
  ['aggregateTraffic', '* * * * *', 60],
  ['checkFavourites', '*/15 * * * *', 900],
])('%s times out before its next run', (name, schedule, intervalS) => {
  expect(endpoints[name].scheduleTrigger).toMatchObject({ schedule });
  expect(endpoints[name].timeoutSeconds).toBeLessThan(intervalS);
});

it('gives every short-lived collection a TTL policy', () => {
  const collections = firestoreIndexes.fieldOverrides.flatMap(({ ttl, collectionGroup }) =>
    ttl ? collectionGroup : [],
  );
  expect(collections.sort()).toEqual([
    'alerts',
    'rateLimits',
    'reportAuthors',
    'reportVotes',
    'reports',
    'speedHistory',
    'speedSamples',
  ]);
});

it('keeps indexes off the speed samples, whose write rate they would cap', () => {
  expect(firestoreIndexes.fieldOverrides).toContainEqual({
    collectionGroup: 'speedSamples',
    fieldPath: '*',
    indexes: [],
  });
});

it('has the composite index of the query for active reports', () => {
  expect(firestoreIndexes.indexes).toMatchObject([
    { collectionGroup: 'reports', fields: [{ fieldPath: 'city' }, { fieldPath: 'expiresAt', order: 'DESCENDING' }] },
  ]);
});
