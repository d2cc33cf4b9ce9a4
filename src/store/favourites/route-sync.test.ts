import { DAY_MS, toIsoString } from '@darbak/core/time';
import { mapValues, pick, range } from 'es-toolkit';
import { REQUEST_TIMEOUT_MS } from '@/services/api-client';
import { NIGHT_MS } from '@dev/times';
import version1Records from '@test/support/records-v1.json';
import { installApp, restartApp, saveMonitoredRoute, type TestServices } from '@test/support/test-services';
import { signOut } from '../account/account';
import { useSession } from '../account/use-session';
import { removeFavourite, renameFavourite } from './use-favourites';

const [VERSION_1_ROUTE] = version1Records['user/favourites'].state.routes;
const VERSION_1_DOCUMENT = pick(VERSION_1_ROUTE, ['name', 'polyline', 'schedule']);
const OTHER_PHONE_DOCUMENT = {
  ...VERSION_1_DOCUMENT,
  routeId: 'a',
  phoneId: 'other',
  expiresAt: toIsoString(NIGHT_MS),
};

let services: TestServices;

const syncRoutes = () => services.background.wakeApp();
const listDocuments = () => [...services.routeUploads.documents.values()];

beforeEach(() => {
  services = installApp();
  return services.auth.signIn('driver', '');
});

describe('with an uploaded route', () => {
  let routeId: string;

  beforeEach(() => {
    routeId = saveMonitoredRoute(services).id;
    return syncRoutes();
  });

  it('writes nothing while the route is unchanged', async () => {
    const commitPlan = jest.spyOn(services.routeUploads, 'commitPlan');
    await syncRoutes();
    expect(commitPlan).not.toHaveBeenCalled();
  });

  it('uploads a new name', async () => {
    renameFavourite(routeId, 'الدوام');
    await syncRoutes();
    expect(listDocuments()).toMatchObject([{ name: 'الدوام' }]);
  });

  it('restores a document that the server has lost', async () => {
    services.routeUploads.documents.clear();
    await syncRoutes();
    expect(listDocuments()).toHaveLength(1);
  });

  it("renews the document's expiry", async () => {
    const [{ expiresAt }] = listDocuments();
    jest.advanceTimersByTime(DAY_MS);
    await syncRoutes();
    expect(listDocuments()).toMatchObject([{ expiresAt: toIsoString(Date.parse(expiresAt) + DAY_MS) }]);
  });

  it('removes the alert state with the last route', async () => {
    services.routeUploads.alertStateUserIds.add('driver');
    removeFavourite(routeId);
    await syncRoutes();
    expect(services.routeUploads.alertStateUserIds.size).toBe(0);
  });
});

it('removes a deleted route whose upload landed after its timeout', async () => {
  const { device, routeUploads } = services;
  const { id } = saveMonitoredRoute(services);
  jest.spyOn(routeUploads, 'listDocuments').mockImplementationOnce(async () => {
    device.setOnline(false);
    return [];
  });
  await Promise.all([syncRoutes(), jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS)]);
  removeFavourite(id);
  device.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(listDocuments()).toHaveLength(1);
  await syncRoutes();
  expect(listDocuments()).toEqual([]);
});

describe('with another phone on the account', () => {
  it("keeps that phone's route through a sync and a sign-out", async () => {
    services.routeUploads.documents.set('driver/0', OTHER_PHONE_DOCUMENT);
    saveMonitoredRoute(services);
    await syncRoutes();
    signOut();
    await syncRoutes();
    expect(listDocuments()).toEqual([OTHER_PHONE_DOCUMENT]);
  });

  it('uploads nothing when that phone uses all 20 slots', async () => {
    for (const slot of range(20)) services.routeUploads.documents.set(`driver/${slot}`, OTHER_PHONE_DOCUMENT);
    saveMonitoredRoute(services);
    await syncRoutes();
    expect(listDocuments()).toEqual(Array(20).fill(OTHER_PHONE_DOCUMENT));
  });
});

describe('after an update from version 1', () => {
  beforeEach(() => {
    const records = pick(version1Records, ['user/preferences', 'user/favourites', 'user/uploads']);
    Object.assign(
      services.records,
      mapValues(records, (record) => JSON.stringify(record)),
    );
    services.routeUploads.documents.set(`driver/${VERSION_1_ROUTE.id}`, VERSION_1_DOCUMENT);
    services = restartApp(services);
  });

  it("opens the session's record whole", () => {
    expect(useSession.getState()).toMatchObject({
      userId: 'driver',
      isSigningOut: false,
      version1RouteIds: [VERSION_1_ROUTE.id],
    });
  });

  it("moves the route's document to a slot", async () => {
    await syncRoutes();
    expect([...services.routeUploads.documents]).toMatchObject([
      ['driver/0', { ...VERSION_1_DOCUMENT, routeId: VERSION_1_ROUTE.id }],
    ]);
  });

  it('removes a route that is deleted before the first sync', async () => {
    removeFavourite(VERSION_1_ROUTE.id);
    await syncRoutes();
    expect(listDocuments()).toEqual([]);
  });

  it('keeps a document that may belong to another phone', async () => {
    services.routeUploads.documents.set('driver/unknown', VERSION_1_DOCUMENT);
    await syncRoutes();
    expect(listDocuments()).toHaveLength(2);
  });

  it('removes every document of version 1 at sign-out', async () => {
    services.routeUploads.documents.set('driver/unknown', VERSION_1_DOCUMENT);
    signOut();
    await syncRoutes();
    expect(listDocuments()).toEqual([]);
  });
});
