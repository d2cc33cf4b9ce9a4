import type { Report } from '@darbak/core/api/reports';
import type { LatLng } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import type { MonitoredRoute } from '@darbak/core/route-alerts';
import type { AuthUser } from '@/services/auth';
import type { MapService } from '@/services/map';
import type { ReportFeed } from '@/services/report-feed';
import { connectStores } from '@/store/connect-stores';
import { useNavigation } from '@/store/navigation/use-navigation';
import { queryClient } from '@/store/query-client';
import { useCity } from '@/store/use-city';
import { useDevice } from '@/store/use-device';
import { addFavourite, createFavouriteRoute } from '@/store/use-favourites';
import { useReportNote } from '@/store/use-report-note';
import { useToast } from '@/store/use-toast';
import { createBackgroundHandlers } from '@/tasks/background-handlers';
import { Listeners } from '@dev/listeners';
import { createFakePhone, type FakePhone } from '@dev/phone.fake';
import { FakePush } from '@dev/push.fake';
import { HOME, WORK } from '@dev/simulators/commute';
import { NIGHT_MS } from '@dev/times';
import { planCommute } from './fixtures';
import { LocalApi } from './local-api';

export type TestServices = ReturnType<typeof installApp>;

/** Any password is right, and the e-mail address is the uid. */
function createAuth() {
  const listeners = new Listeners<[AuthUser | null]>();
  const signIn = (email: string, _password: string) => listeners.notifyListeners({ uid: email, email });
  return {
    signIn: jest.fn(signIn),
    register: jest.fn(signIn),
    signOut: () => listeners.notifyListeners(null),
    sendPasswordReset: jest.fn(async () => {}),
    reauthenticate: jest.fn(async () => {}),
    getIdToken: async () => 'id-token',
    watchUser: (listener: (user: AuthUser | null) => void) => listeners.addListener(listener),
  };
}

function createReportFeed() {
  const subscribers = new Listeners<[Report[] | Error]>();
  const watchReports: ReportFeed['watchReports'] = (_cities, _nowMs, onReports, onError) => {
    const unsubscribe = subscribers.addListener((event) => {
      if (!(event instanceof Error)) return onReports(event);
      unsubscribe();
      onError();
    });
    return unsubscribe;
  };
  return { subscribers, watchReports };
}

function createRouteUploads({ device }: FakePhone) {
  const documents = new Map<string, MonitoredRoute>();
  async function commitWrite(write: () => void) {
    if (!device.isOnline) throw new Error('The write timed out');
    write();
  }
  return {
    documents,
    uploadRoute: (uid: string, id: string, route: MonitoredRoute) =>
      commitWrite(() => documents.set(`${uid}/${id}`, route)),
    removeRoute: (uid: string, id: string) => commitWrite(() => documents.delete(`${uid}/${id}`)),
  };
}

/** Starts a fresh install with no UI, on fake timers that begin at `nowMs`. */
export function installApp(nowMs = NIGHT_MS) {
  jest.useFakeTimers({ now: nowMs });
  const records: Record<string, string> = {};
  const phone = createFakePhone({ getNowMs: () => Date.now() }, records);
  return restartApp({
    ...phone,
    records,
    api: new LocalApi(phone),
    auth: createAuth(),
    map: {} as MapService,
    push: new FakePush(phone.notifications),
    reportFeed: createReportFeed(),
    routeUploads: createRouteUploads(phone),
  });
}

/** Drops what the app holds in memory, and starts it again on the same phone. */
export function restartApp<Phone extends Parameters<typeof connectStores>[0]>(previous: Phone): Phone {
  jest.useFakeTimers({ now: Date.now() });
  queryClient.clear();
  for (const store of [useCity, useDevice, useNavigation, useReportNote, useToast] as (typeof useCity)[]) {
    store.setState(store.getInitialState());
  }
  const services = { ...previous };
  connectStores(services);
  services.background.defineTasks(createBackgroundHandlers(services));
  return services;
}

export function grantPermissions({ location, notifications }: TestServices) {
  location.access = { ...location.access, foreground: 'granted', background: 'granted' };
  notifications.permission = 'granted';
}

/** Saves a green route from `HOME`, with notify on. */
export function saveMonitoredRoute(services: TestServices, name = 'العمل', destination: LatLng = WORK) {
  const trip = { name, origin: createPinnedPlace(HOME), destination: createPinnedPlace(destination) };
  const favourite = { ...createFavouriteRoute(services, trip, planCommute(destination)), notify: true };
  addFavourite(favourite);
  return favourite;
}
