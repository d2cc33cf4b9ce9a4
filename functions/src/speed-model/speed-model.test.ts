import type { ReportType } from '@darbak/core/api/reports';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@darbak/core/time';
import { getTrafficLevel } from '@darbak/core/traffic-level';
import { NIGHT_MS, RUSH_HOUR_MS } from '@dev/times';
import { sampleDataset } from '@test/support/sample-dataset';
import { range, uniq } from 'es-toolkit';
import { NO_OBSERVATIONS, type Observations } from './observations';
import { createSpeedModel } from './speed-model';
import { getTypicalCongestion } from './typical-congestion';

describe('typical speeds', () => {
  function listLevels(timeMs: number) {
    const model = createSpeedModel(sampleDataset, 'riyadh', timeMs);
    return uniq(range(model.segments.lat.length).map((id) => getTrafficLevel(model.getSegmentSpeed(id)))).sort();
  }

  function getCongestion(timeMs: number) {
    const { morning, evening } = getTypicalCongestion('riyadh', timeMs);
    return morning + evening;
  }

  it('are green everywhere at 04:00', () => {
    expect(listLevels(NIGHT_MS)).toEqual(['green']);
  });

  it('differ by road at rush hour', () => {
    expect(listLevels(RUSH_HOUR_MS)).toEqual(['green', 'orange', 'red']);
  });

  it.each([
    ['a Sunday morning', '2027-01-10T07:30', 0.45],
    ['a Thursday night', '2027-01-14T21:00', 0.5],
    ['a Friday morning', '2027-01-15T09:00', 0],
    ['a Ramadan morning', '2027-02-14T07:00', 0],
    ['a Ramadan night', '2027-02-14T22:00', 0.45],
  ])('follow the profile of %s', (_, time, expected) => {
    expect(getCongestion(Date.parse(`${time}+03:00`))).toBeCloseTo(expected);
  });

  it('change by under one point a minute, also across midnight and into Ramadan', () => {
    const startMs = Date.parse('2027-02-03T00:00+03:00');
    const steps = range(startMs, startMs + 7 * DAY_MS, MINUTE_MS).map((timeMs) =>
      Math.abs(getCongestion(timeMs + MINUTE_MS) - getCongestion(timeMs)),
    );
    expect(Math.max(...steps)).toBeLessThan(0.01);
  });
});

describe('observations', () => {
  const LIVE_JAM = { liveSpeedsBySegment: new Map([[0, { speedKmh: 10, corroboratedAtMs: NIGHT_MS }]]) };

  function createIncident(type: ReportType, isConfirmed = false) {
    const incident = { type, isConfirmed, createdAtMs: NIGHT_MS, expiresAtMs: NIGHT_MS + HOUR_MS };
    return { incidentsBySegment: new Map([[0, [incident]]]) };
  }

  it.each<[string, Partial<Observations>, number, string, string]>([
    ['a new accident', createIncident('accident'), 0, 'red', 'reported'],
    ['a jam halfway to its expiry', createIncident('jam'), 30, 'orange', 'reported'],
    ['an expired jam', createIncident('jam'), 60, 'green', 'typical'],
    ['an unconfirmed closure', createIncident('closure'), 0, 'green', 'typical'],
    ['a confirmed closure', createIncident('closure', true), 0, 'grey', 'reported'],
    ['a measured jam', LIVE_JAM, 4, 'red', 'live'],
    ['a fading measurement', LIVE_JAM, 10, 'orange', 'live'],
    ['an old measurement', LIVE_JAM, 15, 'green', 'typical'],
  ])('%s sets the level and the source', (_, observations, ageMinutes, level, source) => {
    const timeMs = NIGHT_MS + ageMinutes * MINUTE_MS;
    const model = createSpeedModel(sampleDataset, 'riyadh', timeMs, { ...NO_OBSERVATIONS, ...observations });
    const speed = model.getSegmentSpeed(0);
    expect([getTrafficLevel(speed), speed.source]).toEqual([level, source]);
  });
});
