import { FUNCTIONS_REGION } from '@darbak/core/api/endpoint';
import { EMULATOR_PORTS } from '@darbak/core/emulator-ports';

export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-darbak';
export const FUNCTIONS_URL = `http://${HOST}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;

/** Serves the shared clock and the basemap, and in tests the exported preview too. */
export const PREVIEW_SERVER_PORT = 5050;
export const PREVIEW_SERVER_URL = `http://${HOST}:${PREVIEW_SERVER_PORT}`;
export const METRO_PORT = 8081;

export const EMULATOR_BACKEND = { projectId: PROJECT_ID, apiKey: 'emulator', appId: 'emulator', emulatorHost: HOST };
