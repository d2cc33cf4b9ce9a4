import { getRouteStatus, getTrafficLevel } from './traffic-level';

describe('getTrafficLevel', () => {
  it.each([
    [60, 'green'],
    [45, 'green'],
    [44, 'orange'],
    [30, 'orange'],
    [29, 'red'],
    [20, 'red'],
  ])('maps currentSpeed %d of freeFlowSpeed 60 to %s', (currentSpeed, expected) => {
    expect(getTrafficLevel({ currentSpeed, freeFlowSpeed: 60, closed: false })).toBe(expected);
  });

  it('returns grey for a closed segment at any speed', () => {
    expect(getTrafficLevel({ currentSpeed: 20, freeFlowSpeed: 60, closed: true })).toBe('grey');
  });
});

describe('getRouteStatus', () => {
  const CLEAR_ROUTE = { hasClosure: false, lengthM: 10_000, redLengthM: 0, delayS: 0, usualDurationS: 1000 };

  it.each([
    [{ hasClosure: true, redLengthM: 5000 }, 'grey'],
    [{ redLengthM: 1001 }, 'red'],
    [{ redLengthM: 1000 }, 'green'],
    [{ delayS: 201 }, 'orange'],
    [{ delayS: 200 }, 'green'],
  ])('maps %j to %s', (measurements, expected) => {
    expect(getRouteStatus({ ...CLEAR_ROUTE, ...measurements })).toBe(expected);
  });
});
