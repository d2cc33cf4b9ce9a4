import { MAX_TEXT_QUERY_LENGTH, placeSchema, searchEndpoint } from '@darbak/core/api/search';
import { CITIES, type CityId, findCity } from '@darbak/core/cities';
import { getDistanceM } from '@darbak/core/geo';
import { sampleDataset } from '@test/support/sample-dataset';
import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { Refusal } from '../refusal';
import { createSearchHandler } from './search-handler';

const handleSearch = createSearchHandler(sampleDataset);

function searchFrom(city: CityId, query: string) {
  const response = handleSearch({ ...CITIES[city].centre, query });
  return { ...response, firstRow: response.bestMatch ?? response.results[0] };
}

it.each<[CityId, string, string]>([
  ['riyadh', 'قصر المصمك', 'قلعة المصمك'],
  ['riyadh', 'المطار', 'مطار الملك خالد الدولي'],
  ['riyadh', 'terminal 3', 'صالة 3'],
  ['riyadh', 'مطار الرياض الصالة الخامسة', 'صالة 5'],
  ['dammam', 'جامعة البترول', 'جامعة الملك فهد للبترول والمعادن'],
  ['dammam', 'الهاف مون', 'شاطئ نصف القمر'],
  ['jeddah', 'ملعب الجوهرة', 'مدينة الملك عبدالله الرياضية'],
  ['jeddah', 'شارع الستين', 'طريق الملك فهد'],
  ['medina', 'قباء', 'مسجد قباء'],
  ['medina', 'الحرم', 'المسجد النبوي'],
  ['medina', 'مواقف الحرم', 'مواقف المسجد النبوي'],
])('in %s, "%s" means %s', (city, query, name) => {
  expect(searchFrom(city, query).firstRow.name).toBe(name);
});

it.each(['مخرج ١٠', 'exit 10', 'الدائري الشرقي مخرج 10'])(
  '"%s" is where the ring road crosses King Abdullah Road',
  (query) => {
    expect(getDistanceM(searchFrom('riyadh', query).firstRow, { lat: 24.763, lng: 46.739 })).toBeLessThan(200);
  },
);

it('selects the part of a street by the postcode', () => {
  expect(searchFrom('riyadh', 'Anas Ibn Malik Rd, Riyadh 13524').firstRow.district).toBe('الملقا');
});

it('returns an airport with its terminals', () => {
  expect(searchFrom('jeddah', 'مطار جدة').firstRow.terminals).toMatchObject([
    { name: 'صالة 1' },
    { name: 'الصالة الشمالية' },
  ]);
});

it('offers the landmarks of the nearest city only', () => {
  const { results } = handleSearch({ lat: 21.42, lng: 39.52, landmarks: true });
  expect(new Set(results.map((place) => findCity(place)))).toEqual(new Set(['mecca']));
});

describe('another city', () => {
  it.each<[CityId, string, CityId | null]>([
    ['jeddah', 'الحرم', 'mecca'],
    ['jeddah', 'Kaaba', 'mecca'],
    ['jeddah', 'الحرم النبوي', 'medina'],
    ['jeddah', 'برج المملكة', 'riyadh'],
    ['jeddah', 'فندق في الخبر', 'dammam'],
    ['jeddah', 'مطاعم جدة', null],
    ['jeddah', 'طريق المدينة', null],
    ['riyadh', 'طريق مكة', null],
    ['riyadh', 'مكة', 'mecca'],
    ['medina', 'الحرم', null],
    ['medina', 'ضصثق قريب من الحرم', null],
    ['riyadh', 'makkah haram', 'mecca'],
    ['riyadh', 'فندق قريب من الحرم المكي', 'mecca'],
    ['dammam', 'سوق السمك', null],
    ['jeddah', 'مستشفى العيون', null],
  ])('from %s, "%s" suggests %s', (city, query, expected) => {
    expect(searchFrom(city, query).suggestedCity).toBe(expected);
  });

  it('offers the place itself when a route to it exists', () => {
    expect(searchFrom('jeddah', 'ابراج البيت')).toMatchObject({ bestMatch: { name: 'أبراج البيت' }, results: [] });
  });
});

it('parses a place as version 1 stored it', () => {
  const place = {
    providerId: 'node/1',
    name: 'بنشر',
    category: 'other',
    kind: 'carService',
    district: null,
    accessPoint: null,
    lat: 24.7,
    lng: 46.7,
  };
  expect(placeSchema.parse(place)).toEqual(place);
});

it('refuses text longer than MAX_TEXT_QUERY_LENGTH', () => {
  expect(() => searchFrom('riyadh', 'م'.repeat(MAX_TEXT_QUERY_LENGTH + 1))).toThrow(Refusal);
});

it('answers any text with a valid response or a refusal', () => {
  const fragments = fc.constantFrom(
    ...'جرير|ال|__proto__|%E0|geo:|24.7|,|+| | |شارع|في|مع|مسجد|الرياض|12345|بن|st'.split('|'),
  );
  const queries = fc.array(fc.oneof({ arbitrary: fragments, weight: 6 }, fc.string({ unit: 'binary' })), {
    minLength: 1,
    maxLength: 40,
  });
  const property = fc.property(queries, fc.constantFrom('', ' '), (parts, separator) => {
    const [error, response] = attempt(() => searchFrom('riyadh', parts.join(separator)));
    expect(error instanceof Refusal || searchEndpoint.responseSchema.safeParse(response).success).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
