import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { once as memoizeOnce } from 'es-toolkit';

/** Keeps Expo and the Firebase tools from calling outside hosts or opening a browser. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  BROWSER: 'none',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  npm_config_offline: 'true',
};

const runningProcesses = new Set<ChildProcess>();
let isStopping = false;

/** The process gets its own group, so that Ctrl-C reaches it once. A second signal makes Firebase abandon its Java child. */
function spawnProcess(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const env = { ...process.env, ...OFFLINE_ENVIRONMENT };
  const child = spawn(command, args, { stdio: ['ignore', 'inherit', 'inherit'], detached: true, env, ...options });
  runningProcesses.add(child);
  return child.on('close', () => runningProcesses.delete(child));
}

/** Stops every process that this one started, and waits for them. */
export const stopProcesses = memoizeOnce(async (): Promise<void> => {
  isStopping = true;
  const children = [...runningProcesses].filter((child) => child.kill('SIGINT'));
  await Promise.all(children.map((child) => once(child, 'exit')));
});

export async function exitCleanly(exitCode: number): Promise<void> {
  await stopProcesses();
  process.exit(exitCode);
}

function exitWithError(error: unknown): void {
  if (isStopping) return;
  console.error(error instanceof Error ? error.message : error);
  void exitCleanly(1);
}

/** Starts a process that must keep running. If it stops, everything stops with `failureMessage`. */
export function startService(
  command: string,
  args: string[],
  failureMessage: string,
  options: SpawnOptions = {},
): void {
  const reportFailure = (): void => exitWithError(failureMessage);
  spawnProcess(command, args, options).on('error', reportFailure).on('exit', reportFailure);
}

export async function runCommand(command: string, args: string[]): Promise<void> {
  const [exitCode] = await once(spawnProcess(command, args, {}), 'exit');
  if (exitCode !== 0) throw new Error(`"${command} ${args.join(' ')}" exited with code ${exitCode}`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void exitCleanly(130));

export function runMain(main: () => Promise<void>): void {
  process.on('uncaughtException', exitWithError);
  main().catch(exitWithError);
}
