import { getPublicHoliday } from '@darbak/core/calendar';
import { getLocalDay } from '@darbak/core/time';
import { uniq } from 'es-toolkit';
import { listWorkdays } from '@dev/simulators/commute';
import { simulateCommuter } from '@dev/simulators/commute-weeks';
import { NIGHT_MS } from '@dev/times';
import { learnFromFixes, replayTrace } from './replay-trace';
import { matchAlerts } from './smart-alert-matching';

const SUNDAY = getLocalDay(NIGHT_MS);
const SUNDAY_BEFORE_EID = getLocalDay(Date.parse('2027-05-09'));
const LEARNING_DAY_COUNT = 3;

/** Returns the days, counted from the first, that had a missed departure or a false alert. */
async function replayCommuter(options: Parameters<typeof simulateCommuter>[0]) {
  const { fixes, departureTimesMs } = simulateCommuter(options);
  const { missedTimesMs, falseAlertTimesMs } = matchAlerts(await replayTrace(fixes), departureTimesMs);
  const toDayOffsets = (timesMs: number[]) => uniq(timesMs.map((timeMs) => getLocalDay(timeMs) - options.days[0]));
  return {
    missedDays: toDayOffsets(missedTimesMs).filter((offset) => offset >= LEARNING_DAY_COUNT),
    falseAlertDays: toDayOffsets(falseAlertTimesMs),
  };
}

it.each(['school', 'jam'] as const)('alerts once before each departure with a %s on the way', async (morning) => {
  const result = await replayCommuter({ seed: morning, days: listWorkdays(SUNDAY, 10), morning });
  expect(result).toEqual({ missedDays: [], falseAlertDays: [] });
});

it('pauses from the third day of leave until the first departure after it', async () => {
  const days = [...listWorkdays(SUNDAY, 7), ...listWorkdays(SUNDAY + 21, 3)];
  expect(await replayCommuter({ seed: 'leave', days })).toEqual({ missedDays: [21], falseAlertDays: [7, 8] });
});

it('skips only the days of a public holiday', async () => {
  const days = listWorkdays(SUNDAY_BEFORE_EID, 14).filter((day) => !getPublicHoliday(day));
  expect(await replayCommuter({ seed: 'eid', days })).toEqual({ missedDays: [], falseAlertDays: [] });
});

describe.each(['a', 'b', 'c'])('a daily jam with sparse locations, seed %s', (seed) => {
  const history = learnFromFixes(simulateCommuter({ seed, days: listWorkdays(SUNDAY, 21), morning: 'jam' }).fixes);

  it('is not a place', () => {
    expect(history.places).toMatchObject([{ label: 'home' }, { label: 'work' }]);
  });

  it('is not a stop', () => {
    expect(history.patterns).toMatchObject([{ stops: [] }, { stops: [] }]);
  });
});
