import type { Place } from '@darbak/core/api/search';
import { CITIES } from '@darbak/core/cities';
import { formatPlaceFacts } from './place-facts';

const AIRPORT = { ...CITIES.jeddah.centre, providerId: 'way/1', category: 'other', kind: 'airport' } as const;

it.each([
  ['مطار الملك عبدالعزيز الدولي', 'مطار الملك عبد العزيز'],
  ['مطار الأمير محمد', 'مطار الامير محمد'],
])('omits from the facts of «%s» its respelling «%s»', (name, district) => {
  const place: Place = { ...AIRPORT, name, district, accessPoint: null };
  expect(formatPlaceFacts(place, undefined)).toBe('مطار');
});
