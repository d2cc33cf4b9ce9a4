import { spellDigits, spellDistance } from './arabic-numbers';

it.each([
  [48, 'خمسين مترًا'],
  [100, 'مئة متر'],
  [150, 'مئة وخمسين مترًا'],
  [210, 'مئتي متر'],
  [480, 'خمسمئة متر'],
  [1000, 'كيلومتر'],
  [1500, 'كيلومتر ونصف'],
  [2000, 'كيلومترين'],
  [3000, 'ثلاثة كيلومترات'],
  [12_000, 'اثني عشر كيلومترًا'],
  [21_000, 'واحد وعشرين كيلومترًا'],
])('spells a distance of %d m as %s', (distanceM, expected) => {
  expect(spellDistance(distanceM)).toBe(expected);
});

it('spells the numbers inside a sentence', () => {
  expect(spellDigits('المخرج 15 إلى الطريق 40')).toBe('المخرج خمسة عشر إلى الطريق أربعين');
});
