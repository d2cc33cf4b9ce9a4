import { FUNCTIONS_REGION } from '@darbak/core/api/endpoint';
import { EMULATOR_PORTS } from '@darbak/core/emulator-ports';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import type { BackendConfig } from '../config';
import type { NotificationService } from '../notifications';
import type { Services } from '../services';
import { createAuthService } from './auth';
import { createPushService } from './push';
import { createReportFeed } from './report-feed';
import { createRouteUploads } from './route-uploads';

export function getFunctionsUrl({ projectId, emulatorHost }: BackendConfig): string {
  if (emulatorHost) return `http://${emulatorHost}:${EMULATOR_PORTS.functions}/${projectId}/${FUNCTIONS_REGION}`;
  return `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
}

export function createFirebaseServices(
  { emulatorHost, ...options }: BackendConfig,
  persistence: Persistence,
  notifications: NotificationService,
): Pick<Services, 'auth' | 'push' | 'reportFeed' | 'routeUploads'> {
  const app = initializeApp(options);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  if (emulatorHost) {
    connectAuthEmulator(auth, `http://${emulatorHost}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, emulatorHost, EMULATOR_PORTS.firestore);
  }
  return {
    auth: createAuthService(auth),
    push: createPushService(auth, firestore, notifications),
    reportFeed: createReportFeed(firestore),
    routeUploads: createRouteUploads(firestore),
  };
}
