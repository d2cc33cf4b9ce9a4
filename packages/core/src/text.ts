const BIDI_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const ARABIC_LETTER = /[\u0621-\u064a]/;
const LATIN_LETTER = /[a-z]/i;

/** Code point of zero in the Arabic-Indic, Persian and Urdu, Devanagari, Bengali and full-width digits. */
const DIGIT_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];
const NON_WESTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\uff10-\uff19]/g;

/** Hamza carriers are absent because decomposition turns them into a base letter and a mark. */
const LETTER_FOLDS: Record<string, string> = {
  ٱ: 'ا',
  ء: '',
  ة: 'ه',
  ۃ: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ە: 'ه',
  ى: 'ي',
  ی: 'ي',
  ے: 'ي',
  ک: 'ك',
  ڪ: 'ك',
  گ: 'ك',
  پ: 'ب',
  چ: 'ج',
  ژ: 'ز',
  ڤ: 'ف',
  ٹ: 'ت',
  ڈ: 'د',
  ڑ: 'ر',
  ں: 'ن',
};
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');
/** Diacritics, bidi and zero-width marks, tatweel and apostrophes. */
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}ـ'’‘`ʿʾ]/gu;

export function removeBidiControls(text: string): string {
  return text.replace(BIDI_CONTROLS, '');
}

/** Wraps a name that has Latin letters in a bidi isolate, so that it cannot reorder the Arabic sentence around it. */
export function isolateBidi(text: string): string {
  return LATIN_LETTER.test(text) ? `\u2068${removeBidiControls(text)}\u2069` : text;
}

export function hasArabicLetter(text: string): boolean {
  return ARABIC_LETTER.test(text);
}

export function toWesternDigits(text: string): string {
  return text.replace(NON_WESTERN_DIGITS, (digit) => {
    const offsets = DIGIT_ZEROS.map((zero) => digit.charCodeAt(0) - zero);
    return String(offsets.find((offset) => offset >= 0 && offset <= 9));
  });
}

/** Removes the differences between spellings of one word: case, hamza forms, diacritics, letter and digit variants. */
export function foldText(text: string): string {
  return toWesternDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter]);
}

/** Reduces typed or pasted text to one line without control characters. Everything else stays as typed. */
export function toPlainLine(text: string): string {
  return removeBidiControls(text)
    .replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ')
    .trim();
}

/** Counts code points, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return [...text].length;
}
