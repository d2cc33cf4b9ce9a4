import { getDistanceM } from '@darbak/core/geo';
import {
  createDistrict,
  createPlace,
  createStreet,
  createTestIndex,
  findFirstRow,
  findNames,
  runSearch,
  SEARCH_ORIGIN,
} from '@test/support/search-index';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { PROMINENCE } from '../dataset/place-files';
import { listPlacesInCorridor } from './corridor-search';

describe('kinds', () => {
  const PLACES = [
    createPlace('الدريس', 'fuel'),
    createPlace('الراجحي', 'mosque'),
    createPlace('الحياة', 'clinic'),
    createPlace('الابتسامة', 'dentist'),
    createPlace('دلة', 'hospital', [9, 0]),
    createPlace('مواقف', 'parking'),
    createPlace('السريع', 'tyres'),
    createPlace('البيك', 'restaurant'),
    createPlace('هرفي', 'restaurant'),
    createPlace('جامعة الملك سعود', 'university'),
    createStreet('شارع المحطة', [0, 0], [0, 1]),
    createStreet('شارع موقف السيارات', [0, 0], [0, 1]),
  ];

  it.each([
    ['بنزين', 'الدريس'],
    ['ابي محطة بنزين', 'الدريس'],
    ['gas station near me', 'الدريس'],
    ['مساجد', 'الراجحي'],
    ['أقرب جامع مني', 'الراجحي'],
    ['مستشفى', 'دلة'],
    ['طوارئ', 'دلة'],
    ['مستوصف', 'الحياة'],
    ['محل كفرات', 'السريع'],
    ['دكتور اسنان', 'الابتسامة'],
    ['موقف سيارات', 'مواقف'],
    ['بنشر', 'السريع'],
    ['مطعم البيك', 'البيك'],
  ])('"%s" finds only %s', (query, name) => {
    expect(findNames(PLACES, query)).toEqual([name]);
  });

  it('lists only hospitals for the hospital chip', () => {
    expect(runSearch(PLACES, { category: 'hospital' }).results).toMatchObject([{ name: 'دلة' }]);
  });

  it('limits a text search to the selected category', () => {
    const places = [...PLACES, createPlace('مصرف الراجحي', 'bank')];
    expect(runSearch(places, { query: 'الراجحي', category: 'mosque' }).results).toMatchObject([{ kind: 'mosque' }]);
  });

  it('reports a finer kind as the subkind of a kind that version 1 knows', () => {
    expect(findFirstRow(PLACES, 'بنشر')).toMatchObject({ kind: 'carService', subkind: 'tyres' });
  });

  it('falls back to the kind, as approximate, when the name is unknown', () => {
    expect(runSearch(PLACES, { query: 'مستشفى الكواكب' })).toMatchObject({
      results: [{ name: 'دلة' }],
      isApproximate: true,
    });
  });
});

describe('order', () => {
  it('pages through exactly what a linear scan finds within 50 km', () => {
    const steps = fc.uniqueArray(fc.integer({ min: 1, max: 7000 }), { maxLength: 90, size: 'max' });
    const property = fc.property(steps, (values) => {
      const places = values.map((step) =>
        createPlace('مسجد', 'mosque', [(step / 100) * Math.cos(step), (step / 100) * Math.sin(step)]),
      );
      const foundIds = [];
      for (let offset: number | null = 0; offset !== null;) {
        const page = runSearch(places, { query: 'مسجد', offset });
        foundIds.push(...page.results.map(({ providerId }) => providerId));
        offset = page.nextOffset;
      }
      const inRadius = places.filter((place) => getDistanceM(SEARCH_ORIGIN, place) <= 50_000);
      expect(foundIds).toEqual(
        sortBy(inRadius, [(place) => getDistanceM(SEARCH_ORIGIN, place)]).map((place) => place.providerId),
      );
    });
    fc.assert(property, { seed: 1 });
  });

  it('lists a street at its point nearest the user', () => {
    const street = createStreet('شارع العليا', [-2, 0.4], [2, 0.4]);
    expect(runSearch([street], { query: 'العليا' }).results).toMatchObject([{ distanceM: 400 }]);
  });
});

describe('bestMatch', () => {
  const AIRPORT = createPlace('مطار الملك خالد الدولي', 'airport', [0, 30], PROMINENCE.landmark);

  it('is the named place when a partial match is nearer', () => {
    const places = [AIRPORT, createPlace('تأجير سيارات مطار الملك خالد')];
    expect(findFirstRow(places, 'مطار الملك خالد')).toMatchObject({ kind: 'airport' });
  });

  it('prefers a landmark to the nearer district of the same name', () => {
    const places = [AIRPORT, createDistrict('مطار الملك خالد', [0, 25])];
    expect(findFirstRow(places, 'مطار الملك خالد')).toMatchObject({ kind: 'airport' });
  });

  it.each([
    ['قرطبة', 'district'],
    ['حي قرطبة', 'district'],
    ['شارع قرطبة', 'street'],
    ['مسجد قرطبة', 'mosque'],
  ])('for "%s" is the %s', (query, kind) => {
    const places = [
      createDistrict('قرطبة', [9, 0]),
      createStreet('قرطبة', [0, 2], [1, 2]),
      createPlace('مسجد قرطبة', 'mosque'),
    ];
    expect(findFirstRow(places, query)).toMatchObject({ kind });
  });

  it('is not a farther branch whose name matches more exactly', () => {
    const branches = [createPlace('النهدي', 'pharmacy', [12, 0]), createPlace('Nahdi Pharmacy', 'pharmacy', [4, 0])];
    expect(findFirstRow(branches, 'النهدي').distanceM).toBe(4000);
  });

  it('is the nearest branch when another kind of place with the name is nearer', () => {
    const places = [
      createPlace('مواقف البيك', 'parking'),
      createPlace('البيك', 'restaurant', [2, 0]),
      createPlace('البيك', 'restaurant', [3, 0]),
    ];
    expect(runSearch(places, { query: 'البيك' }).bestMatch).toMatchObject({ distanceM: 2000 });
  });

  it('is null for a product', () => {
    const places = [createPlace('ركن الشاورما', 'restaurant'), createPlace('شاورما', 'restaurant', [9, 0])];
    expect(runSearch(places, { query: 'شاورما' }).bestMatch).toBeNull();
  });
});

it('lists the matches in a corridor beyond the search radius', () => {
  const places = [
    createPlace('البيك', 'restaurant'),
    createPlace('البيك', 'restaurant', [0, 70]),
    createPlace('هرفي', 'restaurant', [0, 70]),
  ];
  const found = listPlacesInCorridor(createTestIndex(places), { query: 'albaik' }, ({ lat }) => lat > 25);
  expect(found).toMatchObject([{ providerId: places[1].providerId }]);
});
