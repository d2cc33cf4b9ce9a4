import { composeRouteAlert, type RouteChange } from './route-alerts';

const CHANGE: RouteChange = { routeId: 'a', name: 'العمل', status: 'red', delayS: 720, isExpected: false };

it('names the route, its status and the delay', () => {
  expect(composeRouteAlert([CHANGE])).toEqual({ title: 'العمل', body: 'زحمة شديدة الآن، بتأخير 12 دقيقة' });
});

it('words a change of typical speeds as expected', () => {
  expect(composeRouteAlert([{ ...CHANGE, isExpected: true }]).body).toContain('متوقعة حسب المعتاد');
});

it('gives each route a line, with Latin names bidi-isolated', () => {
  const { body } = composeRouteAlert([CHANGE, { ...CHANGE, name: 'Gym', status: 'grey' }]);
  expect(body.split('\n')[1]).toBe('\u2068Gym\u2069: جزء من المسار مغلق');
});
