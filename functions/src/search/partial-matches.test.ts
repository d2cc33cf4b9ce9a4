import {
  createDistrict,
  createPlace,
  createStreet,
  findFirstRow,
  findNames,
  runSearch,
} from '@test/support/search-index';
import { PROMINENCE } from '../dataset/place-files';

it('lists restaurants, as approximate, for a dish that no name has', () => {
  expect(runSearch([createPlace('مطعم النخبة', 'restaurant')], { query: 'كبسة' })).toMatchObject({
    results: [{ name: 'مطعم النخبة' }],
    isApproximate: true,
  });
});

it('finds a well-known place whose name is a small part of the query', () => {
  const places = [
    createPlace('جامعة الملك عبدالعزيز', 'university', [9, 0], PROMINENCE.landmark),
    createPlace('كلية الطب', 'university', [8.8, 0]),
  ];
  expect(findFirstRow(places, 'جامعة الملك عبدالعزيز كورسات الصيف المسائية').name).toBe('جامعة الملك عبدالعزيز');
});

it.each([
  ['برج المجدول', 'شارع البرج'],
  ['دوار الطيارة', 'ميدان الهندسة'],
  ['مخرج 30', 'شارع الثلاثين'],
  ['الحره الشرقيه', 'شارع الشرق'],
])('does not answer "%s" with %s', (query, name) => {
  expect(findNames([createStreet(name, [0, 0], [0, 1])], query)).toEqual([]);
});

it('lists the sought kind nearby, not an ordinary namesake beyond the radius', () => {
  const places = [createPlace('ملعب للأطفال', 'park', [70, 0]), createPlace('الروابي', 'park')];
  expect(findFirstRow(places, 'حديقه للاطفال').name).toBe('الروابي');
});

it('finds an ordinary place beyond the radius by its whole name', () => {
  expect(findFirstRow([createPlace('فندق أنجم', 'hotel', [70, 0])], 'فندق انجم').name).toBe('فندق أنجم');
});

it('prefers a landmark beyond the radius to a nearby district that only sounds like it', () => {
  const places = [createPlace('Kaaba', 'mosque', [70, 0], PROMINENCE.landmark), createDistrict('قباء', [5, 0])];
  expect(findFirstRow(places, 'kaaba').name).toBe('Kaaba');
});

it('does not read «برج» as a side street when a location follows it', () => {
  const places = [createDistrict('العليا', [0, 2]), createStreet('البرج', [0, 2], [0, 3])];
  expect(findNames(places, 'برج العليا')).toEqual(['العليا']);
});

it('finds a well-known place by its name and a gate number', () => {
  const places = [
    createPlace('جامعة الإمام', 'university', [9, 0], PROMINENCE.wellKnown),
    createPlace('Gate 3', 'location', [1, 0]),
  ];
  expect(findFirstRow(places, 'جامعة الامام بوابه ٣').name).toBe('جامعة الإمام');
});

it.each([
  ['الجامعه', 'جامعة طيبة'],
  ['جامعة', 'كلية الغد'],
])('starts the rows of "%s" with %s', (query, name) => {
  const university = createPlace('جامعة طيبة', 'university', [9, 0], PROMINENCE.wellKnown);
  const places = [{ ...university, names: ['جامعة طيبة', 'الجامعة'] }, createPlace('كلية الغد', 'university')];
  expect(findFirstRow(places, query).name).toBe(name);
});

it('lists the street that is the best match of a need', () => {
  const places = [createDistrict('الناصرية', [0, 2]), createStreet('المرور', [0, 2], [0, 3])];
  expect(findNames(places, 'مرور الناصريه')).toEqual(['المرور']);
});

it('lists the sought kind, as approximate, when only another kind has the description', () => {
  const places = [createPlace('مستشفى الأطفال', 'hospital', [20, 0]), createPlace('مستوصف النور', 'clinic')];
  expect(runSearch(places, { query: 'عيادة أطفال' })).toMatchObject({
    results: [{ name: 'مستوصف النور' }],
    isApproximate: true,
  });
});

it('does not read a compass word as part of a well-known road', () => {
  const road = { ...createStreet('الكورنيش الشمالي', [0, 2], [0, 3]), prominence: PROMINENCE.wellKnown };
  expect(findNames([createDistrict('العزيزية', [0, 2]), road], 'العزيزيه الشماليه')).toEqual(['العزيزية']);
});

it('ends the name of an exit at its number', () => {
  const places = [createPlace('مخرج 10', 'exit', [0, 2]), createStreet('Eastern Ring Road', [0, 0], [0, 9])];
  expect(runSearch(places, { query: 'exit 10 eastern ring road' }).isApproximate).toBe(false);
});

it('does not respell a chain that has no branch at the location', () => {
  const places = [createDistrict('العليا', [0, 20]), createPlace('ساكو'), createPlace('ساسكو', 'fuel', [0, 20])];
  expect(findFirstRow(places, 'ساكو العليا').name).toBe('ساكو');
});

it('lists a chain, not the well-known place after its name, when no branch is near that place', () => {
  const places = [createPlace('التخصصي', 'hospital', [0, 20], PROMINENCE.wellKnown), createPlace('ساكو')];
  expect(findNames(places, 'ساكو التخصصي')).toEqual(['ساكو']);
});
