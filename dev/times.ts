/** The times that tests, screenshots and benchmarks run at: a Sunday outside Ramadan. */
export const RUSH_HOUR_MS = Date.parse('2027-01-10T17:30:00+03:00');
export const NIGHT_MS = Date.parse('2027-01-10T04:00:00+03:00');
