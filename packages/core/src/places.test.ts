import { applyAddress, createPinnedPlace } from './places';

const POINT = { lat: 24.77431, lng: 46.73859 };

it.each([
  ['طريق العروبة', 'الورود', 'طريق العروبة، الورود'],
  ['رقم 38', null, 'شارع رقم 38'],
  [null, 'الورود', 'موقع في الورود'],
  [null, null, 'موقع 24.7743، 46.7386'],
])('names a pin with street %s and district %s', (street, district, name) => {
  expect(applyAddress(createPinnedPlace(POINT), { street, district }).name).toBe(name);
});

it("keeps the user's name for a pin", () => {
  const place = createPinnedPlace(POINT, 'البيت');
  expect(applyAddress(place, { street: 'طريق العروبة', district: 'الورود' })).toBe(place);
});
