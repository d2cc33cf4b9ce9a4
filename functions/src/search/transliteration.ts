/** Spellings of each consonant in both scripts. */
const CONSONANT_SPELLINGS: Record<string, string> = {
  sh: 'S', ch: 'S', ش: 'S',
  kh: 'K', خ: 'K',
  th: 't', t: 't', ت: 't', ث: 't', ط: 't',
  dh: 'd', d: 'd', د: 'd', ذ: 'd', ض: 'd', ظ: 'd',
  gh: 'g', g: 'g', j: 'g', ج: 'g', غ: 'g',
  ph: 'f', f: 'f', v: 'f', ف: 'f',
  ce: 's', ci: 's', s: 's', z: 's', س: 's', ص: 's', ز: 's',
  c: 'k', k: 'k', q: 'k', ك: 'k', ق: 'k', x: 'ks',
  b: 'b', p: 'b', ب: 'b',
  l: 'l', ل: 'l',
  m: 'm', م: 'm',
  n: 'n', ن: 'n',
  r: 'r', ر: 'r',
}; // prettier-ignore

const CONSONANTS = new RegExp(
  Object.keys(CONSONANT_SPELLINGS)
    .sort((first, second) => second.length - first.length)
    .join('|'),
  'g',
);

/** Returns the consonants of a normalized word, which are the same in Arabic and in most of its Latin spellings. */
export function getConsonantKey(word: string): string {
  const consonants = (word.match(CONSONANTS) ?? []).map((spelling) => CONSONANT_SPELLINGS[spelling]);
  return consonants.filter((consonant, index) => consonant !== consonants[index - 1]).join('');
}
