import { getExpectedWeather } from './expected-weather';

it("gives the month's normals as the range in the middle of that month", () => {
  const weather = getExpectedWeather('riyadh', Date.parse('2027-07-16T14:00+03:00'));
  expect(weather).toMatchObject({ minTempC: 29, maxTempC: 43, tempC: 43 });
});

it("is at the day's minimum at dawn", () => {
  expect(getExpectedWeather('jeddah', Date.parse('2027-01-16T06:00+03:00')).tempC).toBe(19);
});

it('ends isDay earlier in Dammam than in Jeddah', () => {
  const timeMs = Date.parse('2027-01-10T17:30+03:00');
  expect([getExpectedWeather('dammam', timeMs).isDay, getExpectedWeather('jeddah', timeMs).isDay]).toEqual([
    false,
    true,
  ]);
});
