import {
  createDistrict,
  createPlace,
  createStreet,
  findFirstRow,
  findNames,
  runSearch,
} from '@test/support/search-index';
import { PROMINENCE } from '../dataset/place-files';

const PLACES = [
  createPlace('برج المملكة', 'mall', [0, 3], PROMINENCE.landmark),
  createPlace('المطار', 'airport', [0, 25], PROMINENCE.landmark),
  createPlace('صالة 3', 'terminal', [0, 25.2]),
  createPlace('الكورنيش', 'beach', [-12, 0], PROMINENCE.landmark),
  createPlace('مطعم النخبة', 'restaurant'),
  createPlace('مقهى الرصيف', 'cafe'),
  createPlace('صراف الوسام', 'atm'),
  createPlace('محطة الهدى', 'fuel'),
  createPlace('ورشة الإتقان', 'carRepair'),
  createPlace('بنشر السرعة', 'tyres'),
  createPlace('مواقف البلدية', 'parking'),
  createStreet('طريق المطار', [1, 1], [1, 20]),
  createStreet('شارع الأعشى', [2, 2], [2, 3]),
  createDistrict('العليا', [0, 2]),
];

it.each([
  ['ابغى اتعشى', 'مطعم النخبة'],
  ['i am hungry', 'مطعم النخبة'],
  ['مطعم عوائل فخم', 'مطعم النخبة'],
  ['ابي اتقهوى', 'مقهى الرصيف'],
  ['ابي اسحب فلوس', 'صراف الوسام'],
  ['ابي\tاسحب  فلوس', 'صراف الوسام'],
  ['nearest cash point', 'صراف الوسام'],
  ['ابغى اشتري قهوه', 'مقهى الرصيف'],
  ['البنزين خلص', 'محطة الهدى'],
  ['وش اقرب محطه على طريقي', 'محطة الهدى'],
  ['سيارتي خربانه', 'ورشة الإتقان'],
  ['الكفر مبنشر', 'بنشر السرعة'],
  ['كفري نايم', 'بنشر السرعة'],
  ['ابي اعبي هوا للكفرات', 'بنشر السرعة'],
  ['ابغى مكان اغير فيه زيت السياره', 'ورشة الإتقان'],
  ['بطارية الموتر فاضيه', 'ورشة الإتقان'],
  ['السلام عليكم يا اخوي وين اقرب محطه', 'محطة الهدى'],
  ['بداية طريق المطار', 'طريق المطار'],
  ['طريق المطار باتجاه الشمال', 'طريق المطار'],
  ['where can i park', 'مواقف البلدية'],
  ['ابي اروح البحر', 'الكورنيش'],
  ['رايح لبرج المملكه', 'برج المملكة'],
  ['الطريق الى المطار', 'المطار'],
  ['how do i get to kingdom tower', 'برج المملكة'],
  ['برج المملكككككه', 'برج المملكة'],
  ['al 3olaya', 'العليا'],
  ['T3', 'صالة 3'],
])('reads "%s" as an exact request for %s', (query, expectedName) => {
  const { bestMatch, results, isApproximate } = runSearch(PLACES, { query });
  expect([(bestMatch ?? results[0])?.name, isApproximate]).toEqual([expectedName, false]);
});

describe('a location that contains a kind word', () => {
  const places = [
    ...PLACES,
    createPlace('Granada Mall', 'mall', [9, 0], PROMINENCE.wellKnown),
    createPlace('مواقف', 'parking', [9.2, 0]),
    createPlace('ستاربكس', 'cafe', [0.5, 0]),
    createPlace('ستاربكس', 'cafe', [0, 24.8]),
    createPlace('ستاربكس', 'cafe', [-11.8, 0]),
  ];

  it.each([
    ['ستاربكس المطار', 25],
    ['ستاربكس الكورنيش', 12],
    ['parking granada mall', 9],
    ['granada mall parking', 9],
  ])('"%s" gives the place that is %d km away', (query, expectedKm) => {
    const { kind, distanceM } = findFirstRow(places, query);
    expect([kind, Math.round(distanceM / 1000)]).toEqual([expect.stringMatching(/cafe|parking/), expectedKm]);
  });
});

it('selects the nearest of the branches on a street', () => {
  const places = [
    createStreet('شارع حراء', [0, 0], [0, 12]),
    createPlace('الدانوب', 'supermarket', [0.1, 2]),
    createPlace('الدانوب', 'supermarket', [0.02, 9]),
  ];
  expect(findFirstRow(places, 'الدانوب شارع حراء').distanceM).toBeLessThan(3000);
});

it('prefers a branch in a district to one on the street of the same name', () => {
  const places = [
    { ...createStreet('شارع الروضة', [0, 0], [0, 12]), prominence: PROMINENCE.wellKnown },
    createDistrict('الروضة', [1, 11]),
    createPlace('دانكن', 'cafe', [0, 2]),
    createPlace('دانكن', 'cafe', [1.5, 11]),
  ];
  expect(findFirstRow(places, 'دانكن الروضه').distanceM).toBeGreaterThan(10_000);
});

it('prefers a hospital in a district to a clinic that is named after the district', () => {
  const places = [
    createDistrict('النسيم الشرقي', [9, 0]),
    createPlace('مركز الرعاية الأولية بالنسيم الشرقي', 'clinic', [8.5, 0]),
    createPlace('مستشفى الجزيرة', 'hospital', [11.2, 0]),
  ];
  expect(findFirstRow(places, 'مستشفى النسيم الشرقي').name).toBe('مستشفى الجزيرة');
});

it('looks beside a landmark, not across the district of its name', () => {
  const places = [
    createPlace('الحرم', 'mosque', [0, 5], PROMINENCE.landmark),
    createDistrict('الحرم', [0, 4.8]),
    createPlace('صيدلية الشفاء', 'pharmacy', [0, 3.7]),
    createPlace('صيدلية الأبراج', 'pharmacy', [0, 5.2]),
  ];
  expect(findFirstRow(places, 'صيدليه جنب الحرم').name).toBe('صيدلية الأبراج');
});

it('reads a side of the city as a location', () => {
  const places = [createPlace('مطعم الشمال', 'restaurant', [0, -12]), createPlace('النخبة', 'restaurant', [-2, 13])];
  expect(findFirstRow(places, 'مطعم شمال الرياض').name).toBe('النخبة');
});

it('lists a related kind as approximate when the map lacks the kind itself', () => {
  expect(runSearch(PLACES, { query: 'دورات مياه' })).toMatchObject({
    results: [{ name: 'محطة الهدى' }],
    isApproximate: true,
  });
});

it.each([
  ['سطحه', 'سمحة'],
  ['كبري', 'الطبري'],
  ['الباقه', 'سمنان لحلول الطاقة'],
  ['ههههههه', 'Sunglass Hut'],
])('does not correct "%s" to %s', (query, name) => {
  expect(findNames([createPlace(name, 'market')], query)).toEqual([]);
});
