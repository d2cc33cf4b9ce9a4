import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FUNCTIONS_REGION } from '@darbak/core/api/endpoint';
import { difference, mapValues, uniq } from 'es-toolkit';
import type { HttpsFunction } from 'firebase-functions/https';
import firestoreIndexes from '../../firestore.indexes.json';

const endpoints = mapValues(jest.requireActual<Record<string, HttpsFunction>>('.'), ({ __endpoint }) => __endpoint);

it.each(Object.entries(endpoints))('%s has the common deployment options', (_, endpoint) => {
  expect(endpoint).toMatchObject({
    region: [FUNCTIONS_REGION],
    timeoutSeconds: expect.any(Number),
    secretEnvironmentVariables: [{ key: 'HASH_KEY' }],
  });
});

it.each(Object.entries(endpoints))("%s fits a new project's quota of 10 instances", (_, { maxInstances }) => {
  expect(maxInstances).toBeLessThanOrEqual(10);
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

/** These hold one bounded set of documents that is overwritten, or a user's own data, which the user deletes. */
const PERMANENT_COLLECTIONS = ['users', 'trafficSnapshots', 'speedProfiles', 'segmentKeys'];

/** Returns the collection ids in every Firestore path that the server's source names. */
function listServerCollections() {
  const files = readdirSync(__dirname, { recursive: true, encoding: 'utf8' }).filter((file) =>
    /(?<!\.test)\.ts$/.test(file),
  );
  const source = files.map((file) => readFileSync(join(__dirname, file), 'utf8')).join('');
  const paths = [...source.matchAll(/(?:\.collection|\.collectionGroup|firestore\s*\.doc)\(['`]([^'`]+)/g)].map(
    ([, path]) => path,
  );
  return uniq(paths.flatMap((path) => path.split('/').filter((_, index) => index % 2 === 0)));
}

it('has a TTL policy for exactly the collections that are not permanent', () => {
  const ttlCollections = firestoreIndexes.fieldOverrides.flatMap(({ ttl, collectionGroup }) =>
    ttl ? collectionGroup : [],
  );
  expect(difference(listServerCollections(), PERMANENT_COLLECTIONS).sort()).toEqual(ttlCollections.sort());
});

it('keeps indexes off the speed samples, whose write rate they would cap', () => {
  expect(firestoreIndexes.fieldOverrides).toContainEqual({
    collectionGroup: 'speedSamples',
    fieldPath: '*',
    indexes: [],
  });
});

it('has the composite index of the query for active reports', () => {
  expect(firestoreIndexes.indexes).toContainEqual({
    collectionGroup: 'reports',
    queryScope: 'COLLECTION',
    fields: [
      { fieldPath: 'city', order: 'ASCENDING' },
      { fieldPath: 'type', order: 'ASCENDING' },
      { fieldPath: 'expiresAt', order: 'DESCENDING' },
    ],
  });
});
