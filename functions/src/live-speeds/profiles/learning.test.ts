import { getTimeMs, toIsoString } from '@darbak/core/time';
import { createSingleSegment } from '@test/support/segments';
import { getSlotDay, getSlotPosition } from '../../speed-model/speed-profiles';
import { addLiveSpeeds, buildProfile, createSlotTotals, listProfileSlots } from './learning';

function createDay(...speedsKmh: number[]) {
  const totals = createSlotTotals(1);
  for (const speedKmh of speedsKmh) {
    addLiveSpeeds(totals, createSingleSegment(20), new Map([[0, { speedKmh, extraWaitS: 15, corroboratedAtMs: 0 }]]));
  }
  return totals;
}

function listProfileDates(date: string) {
  const slots = listProfileSlots(getSlotPosition(Date.parse(`${date}T12:00+03:00`)), -1);
  return slots.map((slot) => toIsoString(getTimeMs(getSlotDay(slot), 12 * 60)).slice(0, 10));
}

it("averages a day's travel times, not its speeds", () => {
  expect(buildProfile([createDay(20, 60)], 1).speedKmh[0]).toBe(30);
});

it('ignores one day with an incident', () => {
  expect(buildProfile([createDay(60), createDay(5), createDay(62)], 1).speedKmh[0]).toBe(60);
});

it('does not count a day that did not measure the segment', () => {
  expect(buildProfile([createDay(60), createDay()], 1).dayCount[0]).toBe(1);
});

it("stores the whole wait, which does not depend on an import's turn durations", () => {
  expect(buildProfile([createDay(60)], 1).waitS[0]).toBe(35);
});

it.each([
  ['a workday after Ramadan', '2027-03-14', '2027-02-07'],
  ['the first workday of Ramadan', '2027-02-08', '2026-03-19'],
  ['the day after Founding Day', '2027-02-23', '2027-02-21'],
  ['a workday after Hajj', '2027-05-23', '2027-05-12'],
  ['a workday after the summer school holiday', '2027-08-22', '2027-06-23'],
  ['the Thursday after National Day', '2027-09-30', '2027-09-16'],
])('the profile of %s, %s, continues from %s', (_, date, previousDate) => {
  expect(listProfileDates(date).slice(0, 2)).toEqual([date, previousDate]);
});

it('has no profile for a holiday', () => {
  expect(listProfileDates('2027-02-22')).toEqual([]);
});
