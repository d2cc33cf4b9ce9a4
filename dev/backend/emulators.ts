import { copyFileSync, existsSync, mkdirSync, openSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { EMULATOR_PORTS } from '@darbak/core/emulator-ports';
import { bundleServerCode } from '@scripts/bundle-server';
import { assertDatasetIsImported } from '@scripts/imported-dataset';
import { IMPORTED_DATASET_DIRECTORY } from '@scripts/paths';
import { mapValues } from 'es-toolkit';
import waitOn from 'wait-on';
import { FUNCTIONS_URL, HOST, PROJECT_ID } from '../addresses';
import { BACKEND_DIRECTORY, SAMPLE_DATASET_DIRECTORY } from '../paths';
import { startService } from '../processes';
import { buildSampleDataset } from '../sample-cities/sample-dataset';
import { writeSettings } from './settings';

const START_TIMEOUT_MS = 180_000;
const LOG_PATH = join(BACKEND_DIRECTORY, 'emulators.log');

/** Returns the directory of the imported dataset, or else generates the sample cities and returns theirs. */
export async function prepareDataset(): Promise<string> {
  if (existsSync(IMPORTED_DATASET_DIRECTORY)) {
    assertDatasetIsImported(IMPORTED_DATASET_DIRECTORY);
    return IMPORTED_DATASET_DIRECTORY;
  }
  console.log('Generating the sample cities. For real roads, run "npm run import:osm".');
  await buildSampleDataset();
  return SAMPLE_DATASET_DIRECTORY;
}

function writeFirebaseProject(datasetDirectory: string): void {
  mkdirSync(join(BACKEND_DIRECTORY, 'functions'), { recursive: true });
  for (const file of ['firestore.rules', 'functions/package.json']) copyFileSync(file, join(BACKEND_DIRECTORY, file));
  bundleServerCode('dev/backend/functions-entry.ts', join(BACKEND_DIRECTORY, 'functions/lib/index.js'));
  writeSettings(BACKEND_DIRECTORY, { datasetDirectory, clockOffsetMs: 0 });
  const config = {
    functions: { source: 'functions' },
    firestore: { rules: 'firestore.rules' },
    emulators: { ...mapValues(EMULATOR_PORTS, (port) => ({ host: HOST, port })), ui: { enabled: false } },
  };
  writeFileSync(join(BACKEND_DIRECTORY, 'firebase.json'), JSON.stringify(config));
}

export async function startEmulators(datasetDirectory: string): Promise<void> {
  console.log(`Starting the Firebase emulators (log: ${LOG_PATH})`);
  writeFirebaseProject(datasetDirectory);
  const log = openSync(LOG_PATH, 'w');
  startService(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    `The emulators stopped. They need the Firebase CLI, Java and free ports ${Object.values(EMULATOR_PORTS)}; see ${LOG_PATH}.`,
    { cwd: BACKEND_DIRECTORY, stdio: ['ignore', log, log] },
  );
  // A refusal of the method shows that the functions have loaded.
  await waitOn({
    resources: [`${FUNCTIONS_URL}/weather`.replace('http:', 'http-get:')],
    validateStatus: (status) => status === 405,
    simultaneous: 1,
    timeout: START_TIMEOUT_MS,
  });
}

/** The emulator starts a function's process on its first call, which would otherwise delay the first tap by seconds. */
export async function warmUpFunctions(): Promise<void> {
  const names = ['getTrafficGeometry', 'weather', 'search', 'route', 'getRouteStatuses', 'submitReport'];
  await Promise.all(names.map((name) => fetch(`${FUNCTIONS_URL}/${name}`)));
}
