import { uniq } from 'es-toolkit';

/** What the spellings of one word have in common, in Arabic and in Latin letters. */
export interface Pronunciation {
  consonants: string;
  /** The sounds that another spelling must also have, as `GAP_BIT_COUNT` bits for each gap around the consonants. */
  requiredSounds: number;
  /** The sounds that this spelling may stand for, in the same layout. */
  possibleSounds: number;
}

/** Spellings of each consonant in both scripts. */
const CONSONANT_SPELLINGS: Record<string, string> = {
  sh: 'S', ch: 'S', ش: 'S',
  kh: 'K', خ: 'K',
  th: 't', t: 't', ت: 't', ث: 't', ط: 't',
  dh: 'd', d: 'd', د: 'd', ذ: 'd', ض: 'd', ظ: 'd',
  gh: 'g', g: 'g', j: 'g', ج: 'g', غ: 'g',
  ph: 'f', f: 'f', v: 'f', ف: 'f',
  s: 's', س: 's', ص: 's',
  z: 'z', ز: 'z',
  c: 'k', k: 'k', q: 'k', ك: 'k', ق: 'k',
  b: 'b', p: 'b', ب: 'b',
  l: 'l', ل: 'l',
  m: 'm', م: 'm',
  n: 'n', ن: 'n',
  r: 'r', ر: 'r',
}; // prettier-ignore

const [VOWEL, A, I, U, H] = [1, 2, 4, 8, 16];
const GAP_BIT_COUNT = 5;
const MAX_GAP_COUNT = 6;

/** Arabic omits short vowels, so a single Latin vowel inside a word requires nothing. `$` marks the end of a word. */
const GAP_SPELLINGS: Record<string, [required: number, possible: number]> = {
  ا: [VOWEL | A, I], '^ا': [VOWEL, A | I | U], ع: [VOWEL, A | I | U], و: [U, VOWEL], ي: [I, VOWEL], ح: [H, 0], ه: [H, 0],
  ي$: [VOWEL, A | I], ه$: [VOWEL, A | I | H],
  a: [0, VOWEL | A], e: [0, VOWEL | A | I], i: [0, VOWEL | I], o: [0, VOWEL | U], u: [0, VOWEL | U],
  '^a': [VOWEL, A], '^e': [VOWEL, A | I], '^i': [VOWEL, I], '^o': [VOWEL, U], '^u': [VOWEL, U],
  a$: [VOWEL | A, 0], i$: [VOWEL | I, 0], o$: [VOWEL | U, 0], u$: [VOWEL | U, 0],
  ee: [I, VOWEL], oo: [U, VOWEL], ai: [I, VOWEL | A], ei: [I, VOWEL | A], y: [I, VOWEL], w: [U, VOWEL], h: [H, 0], h$: [H, VOWEL],
}; // prettier-ignore

const LETTER_GROUPS = /[sckgtdp]h|ee|oo|[ae]i|./g;

/** Letters that stand for either of two consonants, as "g" does in Mugrin (مقرن) and in Granada (غرناطة). */
const AMBIGUOUS_SPELLINGS: [RegExp, string][] = [
  [/g(?!h)/g, 'q'],
  [/th|zh?/g, 'dh'],
  [/(?<=[sdt])h/, 'ah'],
  [/at$/, 'ah'],
  [/s$/, 'z'],
  [/ه$/, 'ت'],
  [/ز$/, 'س'],
  [/ز/g, 'س'],
  [/ق/g, 'ج'],
];

export function getPronunciation(word: string): Pronunciation {
  const groups =
    word
      .replace(/x/g, 'ks')
      .replace(/c(?=[eiy])/g, 's')
      .match(LETTER_GROUPS) ?? [];
  const pronunciation = { consonants: '', requiredSounds: 0, possibleSounds: 0 };
  groups.forEach((group, index) => {
    const consonant = CONSONANT_SPELLINGS[group];
    const isDoubled = group < '\u0080' && consonant === CONSONANT_SPELLINGS[groups[index - 1]];
    if (consonant && !isDoubled) pronunciation.consonants += consonant;
    if (consonant || pronunciation.consonants.length >= MAX_GAP_COUNT) return;

    const positionalGroup = index === 0 ? `^${group}` : index === groups.length - 1 ? `${group}$` : group;
    const [required, possible] = GAP_SPELLINGS[positionalGroup] ?? GAP_SPELLINGS[group] ?? [0, 0];
    const shift = GAP_BIT_COUNT * pronunciation.consonants.length;
    pronunciation.requiredSounds |= required << shift;
    pronunciation.possibleSounds |= (required | possible) << shift;
  });
  return pronunciation;
}

export function listPronunciations(word: string): Pronunciation[] {
  const respellings = AMBIGUOUS_SPELLINGS.map(([pattern, replacement]) => word.replace(pattern, replacement));
  return uniq([word, ...respellings]).map(getPronunciation);
}
