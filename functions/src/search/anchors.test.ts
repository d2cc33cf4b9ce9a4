import { getDistanceM } from '@darbak/core/geo';
import {
  createDistrict,
  createPlace,
  createStreet,
  findFirstRow,
  getOffsetPoint,
  runSearch,
} from '@test/support/search-index';
import { range } from 'es-toolkit';
import { PROMINENCE } from '../dataset/place-files';

const NEAR_BRANCH = createPlace('صيدلية النهدي', 'pharmacy', [-3, 0]);
const FAR_BRANCH = createPlace('صيدلية النهدي', 'pharmacy', [1, 9.9]);
const PLACES = [
  createStreet('شارع قريش', [0, 0], [0, 16]),
  createStreet('شارع حراء', [-8, 10], [8, 10]),
  createStreet('شارع ابن سينا', [1, 1], [2, 1]),
  createStreet('شارع ابن سينا', [0.5, 8], [1, 8]),
  createDistrict('السلامة', [0.5, 8]),
  createDistrict('الصفا', [20, 0]),
  createPlace('برج المملكة', 'mall', [1, 10.2], PROMINENCE.landmark),
  createPlace('EXPO 2030', 'attraction', [5, 5]),
  NEAR_BRANCH,
  FAR_BRANCH,
];

describe('addresses', () => {
  it.each([
    '7420 شارع قريش، السلامة، الرياض 23437',
    'RRRD2929 شارع قريش حي السلامة',
    'الرياض - السلامه - ش قريش - فيلا 27',
    'قريش السلامة',
    'الرياض السلامة شارع قريش',
    'Quraish St, As Salamah, Riyadh 12263, Saudi Arabia',
    'Salama Dist (Qureish Street)',
    'شارع قريس، حي السلامة، خلف الخزان',
  ])('"%s" gives the part of the street in the district', (query) => {
    expect(getDistanceM(findFirstRow(PLACES, query), getOffsetPoint([0, 8]))).toBeLessThan(100);
  });

  it('reads a second name as the district when a cross street has that name too', () => {
    const places = [...PLACES, createStreet('شارع السلامة', [-1, 15], [1, 15])];
    expect(findFirstRow(places, 'شارع قريش بالسلامة')).toMatchObject({ name: 'شارع قريش', distanceM: 8000 });
  });

  it('selects between streets of one name by the district', () => {
    expect(findFirstRow(PLACES, 'شارع ابن سينا حي السلامة').distanceM).toBeGreaterThan(8000);
  });

  it('falls back to the district, as approximate, when the street is unknown', () => {
    expect(runSearch(PLACES, { query: 'شارع الكواكب، حي السلامة' })).toMatchObject({
      results: [{ kind: 'district' }],
      isApproximate: true,
    });
  });

  it('stays in the district when the chain that the address mentions is elsewhere on the street', () => {
    const places = [...PLACES.slice(0, 6), createPlace('صيدلية النهدي', 'pharmacy', [0.05, 4.5])];
    expect(findFirstRow(places, 'حي السلامة شارع قريش جنب النهدي')).toMatchObject({ kind: 'street', distanceM: 8000 });
  });

  it('gives the branch that an address mentions when it is there', () => {
    const places = [...PLACES, createPlace('صيدلية النهدي', 'pharmacy', [0.05, 7.5])];
    expect(findFirstRow(places, 'حي السلامة شارع قريش جنب النهدي').distanceM).toBeCloseTo(7500, -1);
  });

  it('keeps a year that is part of a name', () => {
    expect(runSearch(PLACES, { query: 'EXPO 2030' })).toMatchObject({
      results: [{ name: 'EXPO 2030' }],
      isApproximate: false,
    });
  });
});

describe('a place with a location', () => {
  it.each([
    'النهدي شارع حراء',
    'النهدي فرع السلامة',
    'nahdi salamah',
    'النهذي السلامة',
    'صيدلية في حي السلامة',
    'صيدلية قريبة من برج المملكة',
    'pharmacy near kingdom tower',
  ])('"%s" lists only the branch there', (query) => {
    expect(runSearch(PLACES, { query }).results).toMatchObject([{ providerId: FAR_BRANCH.providerId }]);
  });

  it.each(['مواقف المطار', 'parking airport'])('"%s" means the landmark, not the road named after it', (query) => {
    const places = [
      {
        ...createPlace('مطار الملك خالد', 'airport', [0, 30], PROMINENCE.landmark),
        names: ['مطار الملك خالد', 'المطار'],
      },
      createStreet('المطار', [0, 0], [0, 20]),
      createPlace('مواقف', 'parking', [0, 1]),
      createPlace('مواقف', 'parking', [0, 29]),
    ];
    expect(runSearch(places, { query }).results).toMatchObject([{ distanceM: 29_000 }]);
  });

  it('accepts the neighbouring district', () => {
    expect(runSearch(PLACES, { query: 'برج المملكة السلامة' })).toMatchObject({
      results: [{ kind: 'mall' }],
      isApproximate: false,
    });
  });

  it('lists the branch nearest to a location that has none, as approximate', () => {
    const places = [...PLACES, createDistrict('النرجس', [1, 18])];
    expect(runSearch(places, { query: 'صيدلية حي النرجس' })).toMatchObject({
      results: [{ providerId: FAR_BRANCH.providerId }],
      isApproximate: true,
    });
  });

  it('lists all branches, as approximate, when none is anywhere near the location', () => {
    expect(runSearch(PLACES, { query: 'النهدي حي الصفا' })).toMatchObject({
      results: [{ kind: 'pharmacy' }, { kind: 'pharmacy' }],
      isApproximate: true,
    });
  });
});

describe('junctions', () => {
  it.each([
    'تقاطع قريش مع حراء',
    'تقاطع شارع حراء وشارع قريش',
    'تقاطع قريش وحراء',
    'قريش مع حراء',
    'اشارة قريش مع حراء',
    'Hira St & Quraish St',
  ])('"%s" gives the crossing', (query) => {
    expect(getDistanceM(findFirstRow(PLACES, query), getOffsetPoint([0, 10]))).toBeLessThan(100);
  });

  it('lists the junction once, under both names', () => {
    expect(runSearch(PLACES, { query: 'تقاطع قريش مع حراء' }).results).toMatchObject([
      { name: 'تقاطع شارع قريش مع شارع حراء', subkind: 'junction' },
    ]);
  });

  it('finds the junction when many streets have the second name', () => {
    const namesakes = range(30).map((index) => createStreet('شارع أبي بكر', [20 + index, 0], [20 + index, 1]));
    const road = { ...createStreet('طريق أبي بكر', [-1, 5], [1, 5]), prominence: PROMINENCE.wellKnown };
    expect(findFirstRow([...PLACES, ...namesakes, road], 'قريش مع ابو بكر').subkind).toBe('junction');
  });

  it('reads the name of a city after «طريق» as part of the road', () => {
    const places = [...PLACES, { ...createStreet('طريق المطار', [-1, 5], [1, 5]), names: ['طريق المطار', 'طريق جدة'] }];
    expect(runSearch(places, { query: 'شارع قريش مع طريق جده' })).toMatchObject({
      results: [{ subkind: 'junction' }],
      suggestedCity: null,
    });
  });

  it('marks the answer as approximate when the roads do not cross', () => {
    expect(runSearch(PLACES, { query: 'تقاطع حراء مع ابن سينا' }).isApproximate).toBe(true);
  });
});
