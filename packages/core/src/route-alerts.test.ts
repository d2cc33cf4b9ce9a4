import { composeRouteAlert, type RouteChange } from './route-alerts';

const CHANGE: RouteChange = {
  routeId: 'a',
  name: 'العمل',
  status: 'red',
  durationS: 1920,
  usualDurationS: 1440,
  delayS: 720,
  isExpected: false,
};

it('words a change as its status followed by describeConditions', () => {
  expect(composeRouteAlert([CHANGE])).toEqual({
    title: 'العمل',
    body: 'زحمة شديدة الآن. 32 دقيقة، أطول من المعتاد بـ8 دقائق، والزحمة تضيف 12 دقيقة',
  });
});

it.each(['isExpected', 'isForecast'])('words a change with %s as an estimate', (field) => {
  expect(composeRouteAlert([{ ...CHANGE, [field]: true }]).body).toContain('زحمة شديدة متوقعة');
});

it('gives each route a line, with Latin names bidi-isolated', () => {
  const { body } = composeRouteAlert([CHANGE, { ...CHANGE, name: 'Gym', status: 'grey' }]);
  expect(body.split('\n')[1]).toBe('\u2068Gym\u2069: جزء من المسار مغلق. افتح المسار لترى البديل.');
});

it('names the road of a closure', () => {
  const incident = { type: 'closure', isConfirmed: true, roadName: 'طريق العروبة' } as const;
  expect(composeRouteAlert([{ ...CHANGE, status: 'grey', incident }]).body).toMatch(/^إغلاق على طريق العروبة/);
});
