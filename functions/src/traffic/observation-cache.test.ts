import { MINUTE_MS } from '@darbak/core/time';
import { NIGHT_MS } from '@dev/times';
import { sampleDataset } from '@test/support/sample-dataset';
import { delay } from 'es-toolkit';
import type { Context } from '../context';
import { readProfiles } from '../live-speeds/profiles/profile-documents';
import { readLiveSpeeds } from '../live-speeds/snapshots';
import { readIncidents } from '../reports/incidents';
import { NO_OBSERVATIONS } from '../speed-model/observations';
import { ObservationCache } from './observation-cache';

jest.mock('firebase-functions/v2', () => ({ logger: { error: jest.fn() } }));
jest.mock('../live-speeds/profiles/profile-documents', () => ({ readProfiles: jest.fn() }));
jest.mock('../live-speeds/snapshots', () => ({ readLiveSpeeds: jest.fn() }));
jest.mock('../reports/incidents', () => ({ readIncidents: jest.fn() }));

let cache: ObservationCache;

beforeEach(() => {
  jest.useFakeTimers({ now: NIGHT_MS });
  jest.mocked(readIncidents).mockResolvedValue(NO_OBSERVATIONS);
  cache = new ObservationCache({ getNowMs: () => Date.now(), getDataset: () => sampleDataset } as Context);
});

function queueRead(speedKmh: number, durationMs: number) {
  const liveSpeeds = new Map([[0, { speedKmh, corroboratedAtMs: NIGHT_MS }]]);
  jest.mocked(readLiveSpeeds).mockImplementationOnce(() => delay(durationMs).then(() => liveSpeeds));
}

/** Returns the live speed that a request gets within 1.5 s. */
async function requestSpeed() {
  const reply = cache.getObservations('riyadh').then(({ liveSpeedsBySegment }) => liveSpeedsBySegment.get(0)?.speedKmh);
  await jest.advanceTimersByTimeAsync(1500);
  return Promise.race([reply, 'no reply']);
}

it('answers the first request without a slow read', async () => {
  queueRead(10, 20_000);
  expect(await requestSpeed()).toBeUndefined();
});

it('serves a slow read as soon as it ends', async () => {
  queueRead(10, 20_000);
  await requestSpeed();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await requestSpeed()).toBe(10);
});

it('serves live speeds while the profiles load', async () => {
  jest.mocked(readProfiles).mockReturnValueOnce(new Promise(() => {}));
  queueRead(10, 100);
  expect(await requestSpeed()).toBe(10);
});

it('keeps the previous observations when a read fails', async () => {
  queueRead(10, 100);
  await requestSpeed();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  jest.mocked(readLiveSpeeds).mockRejectedValueOnce(new Error('unavailable'));
  expect(await requestSpeed()).toBe(10);
});

it('does not let a slow read replace a later one', async () => {
  queueRead(10, 70_000);
  queueRead(90, 100);
  await requestSpeed();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  await requestSpeed();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await requestSpeed()).toBe(90);
});
