import { searchEndpoint, type SearchRequest } from '@darbak/core/api/search';
import { CITIES } from '@darbak/core/cities';
import { getDistanceM, movePoint } from '@darbak/core/geo';
import type { PlaceKind } from '@darbak/core/place-kinds';
import { attempt, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import type { PlaceRecord } from '../dataset/place-files';
import { Refusal } from '../refusal';
import { buildPlaceIndex } from './place-index';
import { searchPlaces } from './search-places';

const ORIGIN = CITIES.riyadh.centre;

function createPlace(name: string, kind: PlaceKind = 'shop', distanceM = 1000, fields = {}): PlaceRecord {
  const defaults = { district: null, accessPoint: null, isProminent: false, streetCoordinates: [] };
  const position = movePoint(ORIGIN, distanceM % 360, distanceM);
  return { providerId: `${name}/${distanceM}`, kind, names: [name], ...position, ...defaults, ...fields };
}

function runSearch(places: PlaceRecord[], request: Partial<SearchRequest>) {
  return searchPlaces(buildPlaceIndex(places), { ...ORIGIN, ...request });
}

function findNames(places: PlaceRecord[], query: string) {
  return runSearch(places, { query }).results.map(({ name }) => name);
}

describe('spellings', () => {
  it.each([
    ['hamza on alef', 'اسواق الامل', 'أسواق الأمل'],
    ['hamza on waw', 'موسسة', 'مؤسسة النور'],
    ['a final hamza', 'الشفا للعطور', 'الشفاء للعطور'],
    ['ه for ة', 'مكتبه جرير', 'مكتبة جرير'],
    ['ي for ى', 'الهدي للعطور', 'الهدى للعطور'],
    ['diacritics', 'مَكْتَبَةُ جَرِير', 'مكتبة جرير'],
    ['tatweel', 'جـــريـر', 'مكتبة جرير'],
    ['a missing article', 'نخيل', 'النخيل'],
    ['an added article', 'الغرناطة', 'غرناطة'],
    ['عبد الله as two words', 'عبد الله', 'متجر عبدالله'],
    ['عبدالله as one word', 'عبدالله', 'متجر عبد الله'],
    ['Persian letters', 'مکتبة جریر', 'مكتبة جرير'],
    ['Urdu letters', 'مکتبہ جرير', 'مكتبة جرير'],
    ['presentation forms', 'ﺟﺮﻳﺮ', 'مكتبة جرير'],
    ['Arabic-Indic digits', 'بوابة ١٢', 'بوابة 12'],
    ['Persian digits', 'بوابة ۴۵', 'بوابة 45'],
    ['bidi marks', '\u200fجرير\u202c', 'مكتبة جرير'],
    ['letter case', 'ZARA', 'Zara'],
    ['extra spaces', '  مكتبة \u00a0 جرير ', 'مكتبة جرير'],
    ['a missing space', 'مكتبةجرير', 'مكتبة جرير'],
    ['another word order', 'جرير مكتبة', 'مكتبة جرير'],
    ['an unfinished last word', 'مكتبة جر', 'مكتبة جرير'],
    ['filler words', 'وين أقرب جرير', 'مكتبة جرير'],
    ['a brand in Latin letters', 'albaik', 'البيك'],
    ['a brand with a separate article', 'Al Baik', 'البيك'],
    ['a brand in Arabic letters', 'ستاربكس', 'Starbucks'],
    ['a transliteration', 'faisaliah', 'الفيصلية'],
    ['a transliteration of short words', 'رد سي مول', 'Red Sea Mall'],
    ['a translation of common words', 'kingdom tower', 'برج المملكة'],
    ['a wrong letter', 'غرناظة', 'غرناطة'],
    ['transposed letters', 'غنراطة', 'غرناطة'],
  ])('matches %s', (_, query, name) => {
    expect(findNames([createPlace(name), createPlace('شيء آخر')], query)).toEqual([name]);
  });

  it('tries typos only when nothing matches exactly', () => {
    expect(findNames([createPlace('النخيل', 'shop', 9000), createPlace('النحيل')], 'النخيل')).toEqual(['النخيل']);
  });

  it('never matches a number fuzzily', () => {
    expect(findNames([createPlace('بوابة 12345')], 'بوابة 12346')).toEqual([]);
  });

  it('narrows a name by a district', () => {
    const branches = [createPlace('جرير'), createPlace('جرير', 'shop', 5000, { district: 'الملقا' })];
    expect(runSearch(branches, { query: 'جرير حي الملقا' }).results).toMatchObject([{ district: 'الملقا' }]);
  });
});

describe('categories', () => {
  const PLACES = [
    createPlace('الدريس', 'fuel'),
    createPlace('الراجحي', 'mosque'),
    createPlace('الحياة', 'clinic'),
    createPlace('البيك', 'restaurant'),
    createPlace('هرفي', 'restaurant', 2000),
    createPlace('جامعة الملك سعود', 'university'),
  ];

  it.each([
    ['بنزين', 'الدريس'],
    ['gas station', 'الدريس'],
    ['مساجد', 'الراجحي'],
    ['أقرب جامع', 'الراجحي'],
    ['مستوصف', 'الحياة'],
    ['مطعم البيك', 'البيك'],
  ])('"%s" finds only %s', (query, name) => {
    expect(findNames(PLACES, query)).toEqual([name]);
  });

  it('limits a text search to the selected category', () => {
    const places = [...PLACES, createPlace('مصرف الراجحي', 'bank')];
    expect(runSearch(places, { query: 'الراجحي', category: 'mosque' }).results).toMatchObject([{ kind: 'mosque' }]);
  });
});

describe('order', () => {
  it('pages through exactly what a linear scan finds within 50 km', () => {
    const distances = fc.uniqueArray(fc.integer({ min: 1, max: 7000 }), { maxLength: 90, size: 'max' });
    const property = fc.property(distances, (steps) => {
      const places = steps.map((step) => createPlace('مسجد', 'mosque', step * 10));
      const foundIds = [];
      for (let offset: number | null = 0; offset !== null;) {
        const page = runSearch(places, { query: 'مسجد', offset });
        foundIds.push(...page.results.map(({ providerId }) => providerId));
        offset = page.nextOffset;
      }
      const inRadius = places.filter((place) => getDistanceM(ORIGIN, place) <= 50_000);
      expect(foundIds).toEqual(
        sortBy(inRadius, [(place) => getDistanceM(ORIGIN, place)]).map((place) => place.providerId),
      );
    });
    fc.assert(property, { seed: 1 });
  });

  it('lists a street once, at its point nearest the user', () => {
    const streetCoordinates = [3000, 400, 900].flatMap((distanceM) => Object.values(movePoint(ORIGIN, 0, distanceM)));
    const street = createPlace('شارع العليا', 'street', 3000, { streetCoordinates });
    expect(runSearch([street], { query: 'العليا' }).results).toMatchObject([{ distanceM: 400 }]);
  });
});

describe('bestMatch', () => {
  it('is the named place that nearer partial matches bury', () => {
    const airport = createPlace('مطار الملك خالد الدولي', 'airport', 30_000, { isProminent: true });
    const places = [airport, createPlace('تأجير سيارات مطار الملك خالد')];
    expect(runSearch(places, { query: 'مطار الملك خالد' })).toMatchObject({
      bestMatch: { kind: 'airport' },
      results: [{ kind: 'shop' }, { kind: 'airport' }],
    });
  });

  it('is null for a chain', () => {
    const branches = [1, 2, 3, 4].map((index) => createPlace('البيك', 'restaurant', index * 1000));
    expect(
      runSearch([createPlace('مواقف البيك', 'parking', 100), ...branches], { query: 'البيك' }).bestMatch,
    ).toBeNull();
  });
});

it.each([
  ['الحرم', 'mecca'],
  ['الكعبة', 'mecca'],
  ['Haram', 'mecca'],
  ['الحرم النبوي', 'medina'],
  ['فندق في الخبر', 'dammam'],
  ['كورنيش جدة', null],
])('from Jeddah, "%s" suggests %s', (query, expected) => {
  expect(runSearch([], { ...CITIES.jeddah.centre, query }).suggestedCity).toBe(expected);
});

it('answers any text with a valid response or a refusal', () => {
  const index = buildPlaceIndex([createPlace('مكتبة جرير'), createPlace('constructor')]);
  const fragments = fc.constantFrom(
    'جرير',
    'ال',
    '__proto__',
    '%',
    '%E0',
    'geo:',
    '24.7',
    ',',
    '°',
    "'",
    '+',
    '7HP8',
    ' ',
  );
  const queries = fc.array(fc.oneof(fragments, fc.string({ unit: 'binary' }), fc.webUrl()), { minLength: 1 });
  const property = fc.property(queries, (parts) => {
    const [error, response] = attempt(() => searchPlaces(index, { ...ORIGIN, query: parts.join('') }));
    expect(error instanceof Refusal || searchEndpoint.responseSchema.safeParse(response).success).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
