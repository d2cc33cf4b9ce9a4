import { applyAlertPolicy, isInSchedule, type AlertState } from './alert-policy';
import { MINUTE_MS } from './time';
import type { RouteStatus } from './traffic-level';

function listAlertMinutes(statusByMinute: Record<number, RouteStatus>) {
  let state: AlertState = { lastStatus: 'green', lastAlertAtMs: null };
  return Object.entries(statusByMinute).flatMap(([minute, status]) => {
    const result = applyAlertPolicy(state, status, null, Number(minute) * MINUTE_MS);
    state = result.state;
    return result.shouldAlert ? Number(minute) : [];
  });
}

describe('applyAlertPolicy', () => {
  it.each<[string, Record<number, RouteStatus>, number[]]>([
    ['alerts on a worse level', { 0: 'orange' }, [0]],
    ['alerts when a red route closes', { 0: 'red', 40: 'grey' }, [0, 40]],
    ['does not repeat an unchanged level', { 0: 'red', 60: 'red' }, [0]],
    ['does not alert on an improvement', { 0: 'red', 60: 'orange' }, [0]],
    ['alerts once for green, red, green, red within the cooldown', { 0: 'red', 10: 'green', 20: 'red' }, [0]],
    ['sends a suppressed worsening when the cooldown ends', { 0: 'orange', 10: 'red', 30: 'red' }, [0, 30]],
    ['drops a suppressed worsening that no longer holds', { 0: 'orange', 10: 'red', 30: 'orange' }, [0]],
    ['keeps the baseline through an unknown status', { 0: 'red', 40: 'unknown', 80: 'red' }, [0]],
  ])('%s', (_, statusByMinute, expected) => {
    expect(listAlertMinutes(statusByMinute)).toEqual(expected);
  });
});

describe('isInSchedule', () => {
  const THURSDAY_NIGHT = { weekdays: [4], startMinute: 22 * 60, endMinute: 2 * 60 };

  it.each([
    ['2027-01-14T21:59', false],
    ['2027-01-14T22:00', true],
    ['2027-01-15T01:59', true],
    ['2027-01-15T02:00', false],
    ['2027-01-14T01:00', false],
  ])('for a window across midnight, maps %s to %s', (time, expected) => {
    expect(isInSchedule(THURSDAY_NIGHT, Date.parse(`${time}+03:00`))).toBe(expected);
  });
});
