import { EMULATOR_PORTS } from '@darbak/core/emulator-ports';
import { createContext, type Context } from '@functions/context';
import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { HOST, PROJECT_ID } from '../addresses';

const getEmulatorApp = once(() => {
  process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${EMULATOR_PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${EMULATOR_PORTS.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  return initializeApp({ projectId: PROJECT_ID });
});

/** Returns a context for calling the handlers in this process, on the running Firestore and Auth emulators. */
export function createEmulatorContext(datasetDirectory: string, getNowMs: () => number): Context {
  const app = getEmulatorApp();
  return createContext({ app, datasetDirectory, getNowMs, getClientAddress: () => HOST, getHashKey: () => 'emulator' });
}
