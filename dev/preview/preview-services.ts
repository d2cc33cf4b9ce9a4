import { ApiError, createApiClient, type ApiClient } from '@/services/api-client';
import { createFirebaseServices } from '@/services/firebase/firebase-services';
import type { Services } from '@/services/services';
import { pick } from 'es-toolkit';
import { browserLocalPersistence } from 'firebase/auth';
import { EMULATOR_BACKEND, FUNCTIONS_URL } from '../addresses';
import { createFakeMap } from '../map.fake';
import { createFakePhone, type FakePhone } from '../phone.fake';
import type { SharedClock } from './shared-clock';

export type PreviewServices = Omit<Services, keyof FakePhone> & FakePhone & { clock: SharedClock };

/** A phone keeps these across restarts of the app, so the preview keeps them across reloads. */
function persistSystemState(phone: FakePhone): void {
  function saveState(): void {
    localStorage.system = JSON.stringify({
      background: pick(phone.background, ['tasks']),
      location: pick(phone.location, ['access', 'position']),
      notifications: pick(phone.notifications, ['permission', 'requests']),
    });
  }

  const state = JSON.parse(localStorage.system ?? '{}');
  for (const name of ['background', 'location', 'notifications'] as const) Object.assign(phone[name], state[name]);
  saveState();
  // The record is missing after `localStorage.clear()`, which stands for a reinstall.
  addEventListener('pagehide', () => localStorage.system && saveState());
}

function createPreviewApi({ clock, device }: FakePhone): ApiClient {
  const api = createApiClient(FUNCTIONS_URL, clock);
  return {
    ...api,
    call: (...args) => (device.isOnline ? api.call(...args) : Promise.reject(new ApiError('unreachable'))),
  };
}

export function createPreviewServices(clock: SharedClock): PreviewServices {
  const phone = createFakePhone(clock, localStorage, localStorage.platform);
  persistSystemState(phone);
  return {
    ...phone,
    ...createFirebaseServices(EMULATOR_BACKEND, browserLocalPersistence, phone.notifications),
    clock,
    api: createPreviewApi(phone),
    map: createFakeMap(),
  };
}
