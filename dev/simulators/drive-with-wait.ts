import { movePoint } from '@darbak/core/geo';
import type { Path } from '@darbak/core/path';
import { SECOND_MS } from '@darbak/core/time';
import { clamp, range } from 'es-toolkit';
import type { Random } from '../random';
import { simulateDrive, type SimulatedFix } from './drive';

export interface WaitOptions {
  /** Where along the path the car stops. */
  waitM: number;
  durationS: number;
  /** The standard deviation of the position error along each axis. */
  driftM: number;
  /** The error's correlation time. With 0, each location has an independent error. */
  correlationS: number;
}

const ACCELERATION_MPS2 = 1.5;
const MIN_SPEED_MPS = 1;
const MAX_SPEED_MPS = 14;

/** Returns a first-order Gauss-Markov series. */
function simulateDriftM(count: number, { driftM, correlationS }: WaitOptions, random: Random): number[] {
  const retention = Math.exp(-1 / correlationS);
  let errorM = random.getGaussian(driftM);
  return range(count).map(
    () => (errorM = retention * errorM + random.getGaussian(driftM * Math.sqrt(1 - retention ** 2))),
  );
}

/** Returns one location a second from a car that brakes, waits and drives on. */
export function simulateDriveWithWait(path: Path, options: WaitOptions, random: Random): SimulatedFix[] {
  const { waitM, durationS } = options;
  const getSpeedMps = (offsetM: number): number =>
    clamp(Math.sqrt(2 * ACCELERATION_MPS2 * Math.abs(offsetM - waitM)), MIN_SPEED_MPS, MAX_SPEED_MPS);
  const approach = simulateDrive(path, { endM: waitM, getSpeedMps });
  const wait = range(durationS).map(() => ({ ...approach[approach.length - 1], speedMps: 0, headingDeg: null }));
  const fixes = [...approach, ...wait, ...simulateDrive(path, { startM: waitM, getSpeedMps })];
  const [northErrorsM, eastErrorsM] = range(2).map(() => simulateDriftM(fixes.length, options, random));
  return fixes.map((fix, index) => ({
    ...fix,
    ...movePoint(movePoint(fix, 0, northErrorsM[index]), 90, eastErrorsM[index]),
    timeMs: index * SECOND_MS,
  }));
}
