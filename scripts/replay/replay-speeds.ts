import { MAX_SAMPLE_SPEED_KMH } from '@darbak/core/api/traffic';
import { DAY_MS, MINUTE_MS } from '@darbak/core/time';
import { mean, median, range, round } from 'es-toolkit';
import type { SpeedModel } from '@functions/speed-model/speed-model';
import type { SpeedRow } from './speeds-file';
import { SpeedsServer } from './speeds-server';

export interface SpeedsReplay {
  typicalErrorKmh: number;
  /** By horizon in minutes. */
  forecastErrorsKmh: Record<number, number>;
}

const SCORED_DAY_COUNT = 14;
const HORIZONS_MINUTES = [10, 30, 60];

/** The model never exceeds a road's free-flow speed, so this is its highest speed in `rows`. */
function getFreeFlowKmh(rows: SpeedRow[], road: number): number {
  const maxKmh = rows.reduce((highest, { speedsKmh }) => Math.max(highest, speedsKmh[road] ?? 0), 0);
  return Math.ceil(maxKmh) || MAX_SAMPLE_SPEED_KMH;
}

/** A row is the mean of the interval that starts at its timestamp, so it is replayed at the interval's midpoint. */
function shiftToMidpoints(rows: SpeedRow[]): SpeedRow[] {
  const intervalMs = median(rows.slice(1).map(({ timeMs }, index) => timeMs - rows[index].timeMs)) || 0;
  return rows.map((row) => ({ ...row, timeMs: row.timeMs + intervalMs / 2 }));
}

function listErrorsKmh(model: SpeedModel, { speedsKmh }: SpeedRow): number[] {
  return speedsKmh.flatMap((speedKmh, road) =>
    speedKmh === null ? [] : Math.abs(model.getSegmentSpeed(road).currentSpeed - speedKmh),
  );
}

/** Returns mean absolute errors over the last 14 days. A forecast sees only the rows that are at least its horizon old. */
export function replaySpeeds(series: SpeedRow[]): SpeedsReplay {
  const rows = shiftToMidpoints(series);
  const firstScoredIndex = rows.findIndex(
    ({ timeMs }) => timeMs > rows[rows.length - 1].timeMs - SCORED_DAY_COUNT * DAY_MS,
  );
  if (firstScoredIndex === 0) {
    throw new Error(`The file needs rows before the last ${SCORED_DAY_COUNT} days, which are scored.`);
  }
  const unscoredRows = rows.slice(0, firstScoredIndex);
  const roads = range(rows[0].speedsKmh.length);
  const server = new SpeedsServer(Uint8Array.from(roads, (road) => getFreeFlowKmh(unscoredRows, road)));

  const typicalErrorsKmh: number[] = [];
  const forecasts = HORIZONS_MINUTES.map((minutes) => ({
    minutes,
    nextIndex: firstScoredIndex,
    errorsKmh: [] as number[],
  }));
  rows.forEach((row, index) => {
    for (const forecast of forecasts) {
      while (rows[forecast.nextIndex]?.timeMs - forecast.minutes * MINUTE_MS < row.timeMs) {
        const target = rows[forecast.nextIndex++];
        forecast.errorsKmh.push(...listErrorsKmh(server.createModel(target.timeMs), target));
      }
    }
    if (index >= firstScoredIndex) {
      typicalErrorsKmh.push(...listErrorsKmh(server.createModel(row.timeMs).getTypicalModel(), row));
    }
    server.addRow(row);
  });

  if (typicalErrorsKmh.length === 0) throw new Error(`The last ${SCORED_DAY_COUNT} days have no speeds.`);
  return {
    typicalErrorKmh: round(mean(typicalErrorsKmh), 3),
    forecastErrorsKmh: Object.fromEntries(
      forecasts.map(({ minutes, errorsKmh }) => [minutes, round(mean(errorsKmh), 3)]),
    ),
  };
}
