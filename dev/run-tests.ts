import { once } from 'es-toolkit';
import { startEmulators, warmUpFunctions } from './backend/emulators';
import { SAMPLE_DATASET_DIRECTORY } from './paths';
import { exportPreview, startPreviewServer } from './preview-server/server';
import { exitCleanly, runCommand, runMain } from './processes';
import { buildSampleDataset } from './sample-cities/sample-dataset';

const startBackend = once(() => startEmulators(SAMPLE_DATASET_DIRECTORY));

/** Each suite receives the remaining command-line arguments, such as a file name. */
const SUITES: Record<string, (args: string[]) => Promise<void>> = {
  unit: (args) => runCommand('jest', [...args, '--selectProjects', 'unit', 'unit-ios']),
  native: (args) => runCommand('jest', [...args, '--selectProjects', 'ios', 'android']),
  emulator: async (args) => {
    await startBackend();
    await runCommand('jest', [...args, '--runInBand', '--selectProjects', 'emulator']);
  },
  browser: async (args) => {
    await Promise.all([startBackend(), exportPreview()]);
    await Promise.all([startPreviewServer(SAMPLE_DATASET_DIRECTORY), warmUpFunctions()]);
    await runCommand('playwright', ['test', ...args, '--project', 'e2e']);
  },
};

runMain(async () => {
  const [suiteName, ...args] = process.argv.slice(2);
  if (suiteName && !SUITES[suiteName]) throw new Error(`Usage: npm test -- [${Object.keys(SUITES).join('|')}] [FILE]`);
  await buildSampleDataset();
  for (const runSuite of suiteName ? [SUITES[suiteName]] : Object.values(SUITES)) await runSuite(args);
  await exitCleanly(0);
});
