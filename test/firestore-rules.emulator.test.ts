import { readFileSync } from 'node:fs';
import { MAX_FAVOURITE_ROUTES } from '@darbak/core/api/route';
import { EMULATOR_PORTS } from '@darbak/core/emulator-ports';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { omit, range } from 'es-toolkit';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  type Firestore,
} from 'firebase/firestore';
import { HOST, PROJECT_ID } from '@dev/addresses';

const ROUTE_ID = '00000000-0000-4000-8000-000000000000';
const VERSION_1_ROUTE_PATH = `users/owner/favouriteRoutes/${ROUTE_ID}`;
const VERSION_1_ROUTE = { name: 'العمل', polyline: 'abcd', schedule: null };
const ROUTE_PATH = 'users/owner/favouriteRoutes/0';
const ROUTE = { ...VERSION_1_ROUTE, routeId: ROUTE_ID, phoneId: 'phone', expiresAt: new Date() };
const SCHEDULE = { weekdays: [0, 1], startMinute: 360, endMinute: 540 };
const SERVER_COLLECTIONS = [
  'reportAuthors',
  'reportVotes',
  'rateLimits',
  'speedSamples',
  'speedHistory',
  'trafficSnapshots',
  'speedTotals',
  'speedProfiles',
  'segmentKeys',
  'deletedUsers',
];

let environment: RulesTestEnvironment;
let clients: Record<string, Firestore>;

beforeAll(async () => {
  setLogLevel('silent');
  const firestore = { host: HOST, port: EMULATOR_PORTS.firestore, rules: readFileSync('firestore.rules', 'utf8') };
  environment = await initializeTestEnvironment({ projectId: PROJECT_ID, firestore });
  clients = {
    guest: environment.unauthenticatedContext().firestore(),
    stranger: environment.authenticatedContext('stranger').firestore(),
    owner: environment.authenticatedContext('owner').firestore(),
  } as unknown as typeof clients;
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

function writeAsServer(path: string, data: object) {
  return environment.withSecurityRulesDisabled((server) => server.firestore().doc(path).set(data));
}

async function isAllowed(operation: Promise<unknown>) {
  try {
    await operation;
    return true;
  } catch (error) {
    expect(error).toMatchObject({ code: 'permission-denied' });
    return false;
  }
}

async function listAllowedOperations(firestore: Firestore, path: string, data: object) {
  const reference = doc(firestore, path);
  const create = await isAllowed(setDoc(reference, data));
  await writeAsServer(path, data);
  const results = {
    get: await isAllowed(getDoc(reference)),
    list: await isAllowed(getDocs(query(reference.parent, limit(10)))),
    create,
    update: await isAllowed(updateDoc(reference, { ...data })),
    delete: await isAllowed(deleteDoc(reference)),
  };
  return Object.entries(results).flatMap(([operation, result]) => (result ? operation : []));
}

describe.each<[string, object, string[], string[]]>([
  ['reports/a', { type: 'jam' }, ['get', 'list'], ['get', 'list']],
  ['users/owner', { pushToken: 'token' }, ['get', 'create', 'update', 'delete'], []],
  [ROUTE_PATH, { ...ROUTE, schedule: SCHEDULE }, ['get', 'list', 'create', 'update', 'delete'], []],
  [VERSION_1_ROUTE_PATH, VERSION_1_ROUTE, ['get', 'list', 'create', 'update', 'delete'], []],
  ['alertStates/owner', { routes: {} }, ['delete'], []],
  ['users/owner/alerts/a', { title: 'x' }, ['get', 'list', 'delete'], []],
  ...SERVER_COLLECTIONS.map((name): [string, object, [], []] => [`${name}/owner`, { value: 1 }, [], []]),
])('%s', (path, data, ownerOperations, publicOperations) => {
  it.each([
    ['owner', ownerOperations],
    ['stranger', publicOperations],
    ['guest', publicOperations],
  ])('allows the %s %j', async (client, expected) => {
    expect(await listAllowedOperations(clients[client], path, data)).toEqual(expected);
  });
});

it.each([
  ['a role', 'users/owner', { pushToken: null, role: 'admin' }],
  ['a plan', 'users/owner', { pushToken: null, plan: 'paid' }],
  ['a pushToken of the wrong type', 'users/owner', { pushToken: 7 }],
  ['an oversized pushToken', 'users/owner', { pushToken: 'x'.repeat(257) }],
  ['a route with a plan', ROUTE_PATH, { ...ROUTE, plan: 'paid' }],
  ['a route without a polyline', ROUTE_PATH, omit(ROUTE, ['polyline'])],
  ['a route that never expires', ROUTE_PATH, { ...ROUTE, expiresAt: null }],
  ['a name of the wrong type', ROUTE_PATH, { ...ROUTE, name: 7 }],
  ['an oversized name', ROUTE_PATH, { ...ROUTE, name: 'x'.repeat(81) }],
  ['an oversized polyline', ROUTE_PATH, { ...ROUTE, polyline: 'x'.repeat(20_001) }],
  ['a 21st stay', ROUTE_PATH, { ...ROUTE, stays: '2000:300;'.repeat(21) }],
  ['stays of the wrong type', ROUTE_PATH, { ...ROUTE, stays: [2000, 300] }],
  ['text among the stays', ROUTE_PATH, { ...ROUTE, stays: '2000:300;note' }],
  ['a version 1 route with a plan', VERSION_1_ROUTE_PATH, { ...VERSION_1_ROUTE, plan: 'paid' }],
  ['a version 1 route whose id is not a UUID', `users/owner/favouriteRoutes/${'z'.repeat(36)}`, VERSION_1_ROUTE],
  ['an eighth weekday', ROUTE_PATH, { ...ROUTE, schedule: { ...SCHEDULE, weekdays: [7] } }],
  ['a schedule with a role', ROUTE_PATH, { ...ROUTE, schedule: { ...SCHEDULE, role: 'admin' } }],
])('refuses the owner %s', async (_, path, data) => {
  expect(await isAllowed(setDoc(doc(clients.owner, path), data))).toBe(false);
});

it('lets the owner save a route with 20 stays', async () => {
  const route = { ...ROUTE, stays: '2000:300;'.repeat(20) };
  expect(await isAllowed(setDoc(doc(clients.owner, ROUTE_PATH), route))).toBe(true);
});

it('lets the owner create 20 routes', async () => {
  const documentIds = [...range(-1, 30).map(String), '00', '01', '100', ROUTE_ID];
  const results = await Promise.all(
    documentIds.map((id) => isAllowed(setDoc(doc(clients.owner, `users/owner/favouriteRoutes/${id}`), ROUTE))),
  );
  expect(documentIds.filter((_, index) => results[index])).toEqual(range(MAX_FAVOURITE_ROUTES).map(String));
});

it.each([
  [ROUTE_PATH, ROUTE],
  [VERSION_1_ROUTE_PATH, VERSION_1_ROUTE],
  ['users/owner', { pushToken: 'token' }],
])('refuses %s to the token of a deleted user', async (path, data) => {
  await writeAsServer('deletedUsers/owner', {});
  expect(await isAllowed(setDoc(doc(clients.owner, path), data))).toBe(false);
});

it('does not let the owner change or remove a role that the server wrote', async () => {
  await writeAsServer('users/owner', { pushToken: null, role: 'blocked' });
  const reference = doc(clients.owner, 'users/owner');
  const operations = [
    updateDoc(reference, { role: 'admin' }),
    setDoc(reference, { pushToken: null }),
    deleteDoc(reference),
  ];
  expect(await Promise.all(operations.map(isAllowed))).toEqual([false, false, false]);
});

it.each([
  ['without a limit', []],
  ['with a limit over 500', [limit(501)]],
])('refuses a query on reports %s', async (_, constraints) => {
  expect(await isAllowed(getDocs(query(collection(clients.guest, 'reports'), ...constraints)))).toBe(false);
});

it("refuses a query across all users' routes", async () => {
  expect(await isAllowed(getDocs(collectionGroup(clients.owner, 'favouriteRoutes')))).toBe(false);
});
