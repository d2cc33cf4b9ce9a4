import { createDistrict, createPlace, findFirstRow, findNames, runSearch } from '@test/support/search-index';

it.each([
  ['hamza on alef', 'اسواق الامل', 'أسواق الأمل'],
  ['hamza on waw', 'موسسة', 'مؤسسة النور'],
  ['a final hamza', 'الشفا للعطور', 'الشفاء للعطور'],
  ['ه for ة', 'مكتبه جرير', 'مكتبة جرير'],
  ['ي for ى', 'الهدي للعطور', 'الهدى للعطور'],
  ['ز for s', 'الفور سيزونز', 'Four Seasons'],
  ['Arabic typed on the English layout', 'l;jfm [vdv', 'مكتبة جرير'],
  ['an unfinished word typed on the English layout', 'hgkod', 'النخيل'],
  ['English typed on the Arabic layout', 'ئشقش', 'Zara'],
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
  ['a Latin name in Arabic letters', 'سوفيتيل', 'Sofitel'],
  ['another Latin spelling', 'Othman', 'Uthman'],
  ['g for ق', 'mugrin', 'مقرن'],
  ['an added space', 'نوفو تيل', 'نوفوتيل'],
  ['أبو joined to its name', 'ابوبكر', 'أبي بكر'],
  ['a number as a word', 'البوابة الثالثة', 'Gate 3'],
  ['a typo in the article', 'لاغدير', 'الغدير'],
  ['a transliteration', 'faisaliah', 'الفيصلية'],
  ['a transliteration of short words', 'رد سي مول', 'Red Sea Mall'],
  ['a translation of common words', 'kingdom tower', 'برج المملكة'],
  ['a wrong letter', 'غرناظة', 'غرناطة'],
  ['transposed letters', 'غنراطة', 'غرناطة'],
])('matches %s', (_, query, name) => {
  expect(findNames([createPlace(name), createPlace('شيء آخر')], query)).toEqual([name]);
});

it.each([
  ['اشبيليا', 'اشبيلية'],
  ['diplomatic quarters', 'Diplomatic Quarter'],
])('prefers, for "%s", the district %s to a shop with the ending as typed', (query, name) => {
  const places = [createDistrict(name, [5, 0]), createPlace(`${query} الأولى للتجارة`)];
  expect(findFirstRow(places, query).name).toBe(name);
});

it('lists no near miss beside an exact match', () => {
  expect(findNames([createPlace('النخيل', 'shop', [9, 0]), createPlace('النحيل')], 'النخيل')).toEqual(['النخيل']);
});

it('corrects a typo that spells another known word', () => {
  expect(findNames([createPlace('واحة النخيل'), createPlace('النحيل')], 'واحة النحيل')).toEqual(['واحة النخيل']);
});

it('does not match an Arabic word by the transliteration of another', () => {
  expect(findNames([{ ...createPlace('قباء'), names: ['قباء', 'Quba'] }], 'الكعبة')).toEqual([]);
});

it('corrects a mistyped kind word', () => {
  expect(
    findNames([createPlace('مستشفى النور', 'hospital'), createPlace('دلة', 'hospital', [2, 0])], 'مستشقى'),
  ).toHaveLength(2);
});

it('reads a kind word typed on the English layout', () => {
  expect(findNames([createPlace('دلة', 'hospital')], 'Lsjatn')).toEqual(['دلة']);
});

it('keeps the layout of a query that is a known name', () => {
  expect(findNames([createPlace('Lush'), createPlace('معسا')], 'lush')).toEqual(['Lush']);
});

it('never matches a number fuzzily', () => {
  expect(findNames([createPlace('1234')], '1235')).toEqual([]);
});

it('tells apart transliterations that share their consonants', () => {
  expect(findNames([createPlace('الحلة'), createPlace('لولو'), createPlace('العليا')], 'olaya')).toEqual(['العليا']);
});

describe('isApproximate', () => {
  const PLACES = [createPlace('واحة غرناطة')];

  it.each([
    ['an exact name', 'واحة غرناطة', false],
    ['an unfinished name', 'واحة غرنا', false],
    ['a typo', 'واحة غرناظة', true],
    ['another keyboard layout', ",hpm yvkh'm", true],
    ['an unknown word', 'واحة غرناطة الجميلة', true],
  ])('for %s, "%s", is %s', (_, query, isApproximate) => {
    expect(runSearch(PLACES, { query })).toMatchObject({ results: [{ name: 'واحة غرناطة' }], isApproximate });
  });
});

it.each(['ضصثقفغ', 'qwrtzp xkcd', '؟؟؟', 'شارع ضصثقفغ'])('finds nothing for "%s"', (query) => {
  expect(runSearch([createPlace('واحة غرناطة'), createPlace('شارع النور', 'street')], { query })).toMatchObject({
    results: [],
    bestMatch: null,
  });
});
