import type { ReportType } from '@darbak/core/api/reports';
import type { RegionId } from '@darbak/core/cities';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@darbak/core/time';
import { getTrafficLevel } from '@darbak/core/traffic-level';
import { NIGHT_MS, RUSH_HOUR_MS } from '@dev/times';
import { sampleDataset } from '@test/support/sample-dataset';
import { createSingleSegment } from '@test/support/segments';
import { range, uniq } from 'es-toolkit';
import { NO_OBSERVATIONS, type LiveSpeed, type Observations } from './observations';
import { createSpeedModel, getRoadDelayS, getRoadDurationS, SpeedModel } from './speed-model';
import { getTypicalCongestion } from './typical-congestion';

describe('typical speeds', () => {
  function listLevels(timeMs: number) {
    const model = createSpeedModel(sampleDataset, 'riyadh', timeMs);
    return uniq(range(model.segments.lat.length).map((id) => getTrafficLevel(model.getSegmentSpeed(id)))).sort();
  }

  function getCongestion(timeMs: number, region: RegionId = 'riyadh') {
    const { morning, evening } = getTypicalCongestion(region, timeMs);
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
    ['the morning of Eid al-Fitr', '2027-03-09T07:00', 0],
    ['the night of Eid al-Adha', '2027-05-16T21:00', 0.25],
    ['a morning of the summer school holiday', '2027-07-11T07:00', 0.15],
    ['the night of National Day', '2027-09-23T21:00', 0.85],
    ['a weekend on Founding Day in Ramadan', '2027-02-22T10:00', 0.01],
  ])('follow the profile of %s', (_, time, expected) => {
    expect(getCongestion(Date.parse(`${time}+03:00`))).toBeCloseTo(expected);
  });

  describe.each<[RegionId, string]>([
    ['dammam', '2027-02-08T17:28'],
    ['riyadh', '2027-02-08T17:44'],
    ['jeddah-mecca', '2027-03-08T18:31'],
  ])('in %s, with iftar at %s,', (region, time) => {
    const iftarMs = Date.parse(`${time}+03:00`);

    it('keep most of the 16:00 congestion until 25 minutes before iftar', () => {
      const afternoonMs = Date.parse(`${time.slice(0, 10)}T16:00+03:00`);
      expect(getCongestion(iftarMs - 25 * MINUTE_MS, region)).toBeGreaterThan(
        0.75 * getCongestion(afternoonMs, region),
      );
    });

    it('are near free flow 10 minutes after iftar', () => {
      expect(getCongestion(iftarMs + 10 * MINUTE_MS, region)).toBeLessThan(0.05);
    });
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
  const LIVE_FREE_FLOW = { liveSpeedsBySegment: new Map([[0, { speedKmh: 120, corroboratedAtMs: NIGHT_MS }]]) };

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
    ['a measurement of three hours ago', LIVE_JAM, 180, 'green', 'typical'],
    [
      'a report that a live speed contradicts',
      { ...LIVE_FREE_FLOW, ...createIncident('accident') },
      4,
      'green',
      'live',
    ],
    [
      'a report that outlasts a live speed',
      { ...LIVE_FREE_FLOW, ...createIncident('accident') },
      15,
      'red',
      'reported',
    ],
  ])('%s gives the expected appearance', (_, observations, ageMinutes, level, source) => {
    const timeMs = NIGHT_MS + ageMinutes * MINUTE_MS;
    const model = createSpeedModel(sampleDataset, 'riyadh', timeMs, { ...NO_OBSERVATIONS, ...observations });
    const speed = model.getSegmentSpeed(0);
    expect([getTrafficLevel(speed), speed.source]).toEqual([level, source]);
  });
});

function createLiveModel(liveSpeed: Partial<LiveSpeed>, timeMs: number, turnDurationS = 0) {
  const liveSpeedsBySegment = new Map([[0, { speedKmh: 81, corroboratedAtMs: NIGHT_MS, ...liveSpeed }]]);
  return new SpeedModel(
    createSingleSegment(turnDurationS),
    { ...NO_OBSERVATIONS, liveSpeedsBySegment },
    'riyadh',
    timeMs,
  );
}

describe('the forecast', () => {
  const getJamAfter = (minutes: number) =>
    createLiveModel({ speedKmh: 10 }, NIGHT_MS)
      .getModelAt(NIGHT_MS + minutes * MINUTE_MS)
      .getSegmentSpeed(0);

  it('fades a measured jam gradually', () => {
    expect([15, 45, 60].map((minutes) => getTrafficLevel(getJamAfter(minutes)))).toEqual(['red', 'red', 'orange']);
  });

  it('is marked as a forecast once the measurement is 15 minutes old', () => {
    expect([14, 15].map((minutes) => getJamAfter(minutes).isForecast)).toEqual([false, true]);
  });

  it('follows the rush hour from a measurement that was typical of its own time', () => {
    const model = createLiveModel({}, NIGHT_MS + 2.5 * HOUR_MS);
    expect(model.getSegmentSpeed(0)).toEqual(model.getTypicalModel().getSegmentSpeed(0));
  });
});

describe('a measured wait at a junction', () => {
  it.each([0, 20, 45])("of %i s replaces the graph's 20 s", (waitS) => {
    const speed = createLiveModel({ extraWaitS: waitS - 20 }, NIGHT_MS, 20).getSegmentSpeed(0);
    expect(getRoadDurationS(speed, 450, 20)).toBeCloseTo(20 + waitS);
  });

  it('is no delay', () => {
    expect(getRoadDelayS(createLiveModel({ extraWaitS: 45 }, NIGHT_MS).getSegmentSpeed(0), 450)).toBe(0);
  });
});

describe('learned speeds', () => {
  function createLearnedModel(dayCount: number, time: string) {
    const profile = { speedKmh: Uint8Array.of(41), waitS: Uint8Array.of(30), dayCount: Uint8Array.of(dayCount) };
    const profiles = new Map(['workday-7', 'workday-8'].map((id) => [id, profile]));
    return new SpeedModel(
      createSingleSegment(),
      { ...NO_OBSERVATIONS, profiles },
      'riyadh',
      Date.parse(`${time}+03:00`),
    );
  }

  it('take over from the model as days accumulate', () => {
    const speeds = range(2, 6).map((dayCount) => createLearnedModel(dayCount, '2027-01-10T04:00').getSegmentSpeed(0));
    expect(speeds.map(({ currentSpeed }) => currentSpeed)).toEqual([81, 61, 51, 41]);
  });

  it('stay in the typical model', () => {
    const speed = createLearnedModel(5, '2027-01-10T04:00').getTypicalModel().getSegmentSpeed(0);
    expect(getRoadDurationS(speed, 450, 0)).toBeCloseTo(69.5, 1);
  });

  it.each([
    ['in Ramadan', '2027-02-14T04:00'],
    ['on Eid', '2027-03-09T04:00'],
    ['on a Friday', '2027-01-15T04:00'],
  ])('of workdays do not apply %s', (_, time) => {
    expect(getTrafficLevel(createLearnedModel(5, time).getSegmentSpeed(0))).toBe('green');
  });
});
