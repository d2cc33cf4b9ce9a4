import { selectPluralForm } from './plural';

// The words are in the genitive, as after a preposition, and in the forms that count a masculine noun.
const UNITS = ['', 'واحد', 'اثنين', 'ثلاثة', 'أربعة', 'خمسة', 'ستة', 'سبعة', 'ثمانية', 'تسعة', 'عشرة'];
const TEENS = ['', 'أحد عشر', 'اثني عشر', ...UNITS.slice(3, 10).map((unit) => `${unit} عشر`)];
const TENS = ['', '', 'عشرين', 'ثلاثين', 'أربعين', 'خمسين', 'ستين', 'سبعين', 'ثمانين', 'تسعين'];
const HUNDREDS = ['', 'مئة', 'مئتين', 'ثلاثمئة', 'أربعمئة', 'خمسمئة', 'ستمئة', 'سبعمئة', 'ثمانمئة', 'تسعمئة'];
const ORDINALS = ['الأول', 'الثاني', 'الثالث', 'الرابع', 'الخامس', 'السادس', 'السابع', 'الثامن', 'التاسع', 'العاشر'];
const MAX_SPELLED_NUMBER = 999;

interface CountedNoun {
  singular: string;
  dual: string;
  plural: string;
  accusative: string;
}

const METRE: CountedNoun = { singular: 'متر', dual: 'مترين', plural: 'أمتار', accusative: 'مترًا' };
const KILOMETRE: CountedNoun = { singular: 'كيلومتر', dual: 'كيلومترين', plural: 'كيلومترات', accusative: 'كيلومترًا' };

function spellBelowHundred(value: number): string[] {
  if (value <= 10) return [UNITS[value]];
  if (value < 20) return [TEENS[value - 10]];
  return [UNITS[value % 10], TENS[Math.floor(value / 10)]];
}

function spellNumber(value: number): string {
  if (value === 0) return 'صفر';
  return [HUNDREDS[Math.floor(value / 100)], ...spellBelowHundred(value % 100)].filter(Boolean).join(' و');
}

function spellCount(count: number, noun: CountedNoun): string {
  // The dual of «مئة» drops its final letter before a noun.
  const number = count === 200 ? 'مئتي' : spellNumber(count);
  return selectPluralForm(count, {
    zero: `${number} ${noun.singular}`,
    one: noun.singular,
    two: noun.dual,
    few: `${number} ${noun.plural}`,
    many: `${number} ${noun.accusative}`,
    other: `${number} ${noun.singular}`,
  });
}

export function spellOrdinal(value: number): string {
  return ORDINALS[value - 1] ?? `رقم ${value}`;
}

/** Replaces each number in `text` with words. A number above 999 is read digit by digit. */
export function spellDigits(text: string): string {
  return text.replace(/\d+/g, (digits) =>
    Number(digits) <= MAX_SPELLED_NUMBER
      ? spellNumber(Number(digits))
      : [...digits].map((digit) => spellNumber(Number(digit))).join(' '),
  );
}

/** Rounds a distance as a speaker would and spells it to follow «بعد». */
export function spellDistance(distanceM: number): string {
  if (distanceM < 950) {
    const stepM = distanceM < 300 ? 50 : 100;
    return spellCount(Math.max(stepM, Math.round(distanceM / stepM) * stepM), METRE);
  }
  if (distanceM >= 3000) return spellCount(Math.round(distanceM / 1000), KILOMETRE);
  const halfKilometres = Math.round(distanceM / 500);
  return spellCount(Math.floor(halfKilometres / 2), KILOMETRE) + (halfKilometres % 2 === 1 ? ' ونصف' : '');
}
