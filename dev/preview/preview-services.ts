import { ApiError, createApiClient, type ApiClient } from '@/services/api-client';
import { createFirebaseServices } from '@/services/firebase/firebase-services';
import type { Services } from '@/services/services';
import { browserLocalPersistence } from 'firebase/auth';
import { EMULATOR_BACKEND, FUNCTIONS_URL } from '../addresses';
import { createFakeMap } from '../map.fake';
import { createFakePhone, type FakePhone } from '../phone.fake';
import type { SharedClock } from './shared-clock';

export type PreviewServices = Omit<Services, keyof FakePhone> & FakePhone & { clock: SharedClock };

/** A phone remembers its permissions across restarts, so the preview does across reloads. */
function persistPermissions({ location, notifications }: FakePhone): void {
  if (localStorage.permissions) [location.access, notifications.permission] = JSON.parse(localStorage.permissions);
  addEventListener('pagehide', () => {
    if (localStorage.length > 0) localStorage.permissions = JSON.stringify([location.access, notifications.permission]);
  });
}

function createPreviewApi({ clock, device }: FakePhone): ApiClient {
  const api = createApiClient(FUNCTIONS_URL, clock);
  return {
    ...api,
    call: (...args) => (device.isOnline ? api.call(...args) : Promise.reject(new ApiError('unreachable'))),
  };
}

export function createPreviewServices(clock: SharedClock): PreviewServices {
  const phone = createFakePhone(clock, localStorage);
  persistPermissions(phone);
  return {
    ...phone,
    ...createFirebaseServices(EMULATOR_BACKEND, browserLocalPersistence, phone.notifications),
    clock,
    api: createPreviewApi(phone),
    map: createFakeMap(),
  };
}
