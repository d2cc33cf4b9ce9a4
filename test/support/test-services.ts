import type { LatLng } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { systemClock } from '@/services/clock';
import type { MapService } from '@/services/map';
import { connectStores } from '@/store/connect-stores';
import { addFavourite, createFavouriteRoute } from '@/store/favourites/use-favourites';
import { queryClient } from '@/store/query-client';
import { createBackgroundHandlers } from '@/tasks/background-handlers';
import type { PhonePlatform } from '@dev/device.fake';
import { Listeners } from '@dev/listeners';
import { createFakePhone, startProcess, type FakePhone } from '@dev/phone.fake';
import { HOME, WORK } from '@dev/simulators/commute';
import { NIGHT_MS } from '@dev/times';
import { createFakeFirebase } from './firebase.fake';
import { planCommute } from './fixtures';
import { LocalApi } from './local-api';
import { resetStores } from './store-registry';

/** Each project in jest.config.js sets this. */
declare const PHONE_PLATFORM: PhonePlatform;

export type TestServices = ReturnType<typeof installApp>;

/** Starts a fresh install with no UI, on fake timers that begin at `nowMs`. */
export function installApp(nowMs = NIGHT_MS) {
  jest.useFakeTimers({ now: nowMs });
  const records: Record<string, string> = {};
  const phone = createFakePhone(systemClock, records, PHONE_PLATFORM);
  return restartApp({
    ...phone,
    records,
    ...createFakeFirebase(phone, new LocalApi(phone)),
    map: {} as MapService,
  });
}

/** Drops what the app holds in memory, and starts it again on the same phone. */
export function restartApp<Phone extends FakePhone & Parameters<typeof connectStores>[0]>(previous: Phone): Phone {
  jest.useFakeTimers({ now: Date.now() });
  queryClient.clear();
  resetStores();
  for (const field of Object.values(previous).flatMap(Object.values)) {
    if (field instanceof Listeners) field.removeAll();
  }
  if (previous.api instanceof LocalApi) previous.api.resetServerClock();
  const services = { ...previous, ...startProcess(previous) };
  connectStores(services);
  services.background.defineTasks(createBackgroundHandlers(services));
  return services;
}

/** Changes the phone's date and time as its user would. The server's clock and the monotonic clock are unaffected. */
export function shiftPhoneClock({ api }: TestServices, offsetMs: number) {
  jest.setSystemTime(Date.now() + offsetMs);
  api.serverClockOffsetMs -= offsetMs;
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
