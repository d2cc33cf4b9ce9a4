import { foldText } from '@darbak/core/text';

/** One word of a name or a query. */
export interface Token {
  /** The normalized word as it was written. */
  word: string;
  /** The word without its definite article. */
  stem: string;
}

const WORDS = /[a-z]+|\d+|[^\P{L}a-z]+/gu;
const ARABIC_ARTICLE = /^(?:[وب]?ال|لل)(?:ال(?=...))?(?=..)/;
const LATIN_ARTICLE = /^[ae]l(?=...)/;
const ARTICLE_WORDS = new Set(['ال', 'al', 'el', 'the', 'ar', 'as', 'ash', 'at', 'ath', 'az', 'ad', 'adh', 'an']);
/** First halves of names that people write as one word or two. */
const COMPOUND_PREFIXES = new Set(['عبد', 'العبد', 'abdul']);

/** Rewrites of folded text that make word boundaries and the commonest names the same in every spelling. */
const RESPELLINGS: [RegExp, string][] = [
  [/(?<=^|\s)ابو(?=[^\sا]\S|ال)/g, 'ابو '],
  [/(?<=\s)ب(?=(?:جده|مكه|حي|شارع|طريق)(?:\s|$))/g, ''],
  [/\babd[ -]?[aeu]l/g, 'abdul'],
  [/\bm[ou]ha?mm?[ae]d\b/g, 'muhammad'],
  [/(?<=\d)(?:st|nd|rd|th)\b/g, ''],
];

export function createToken(word: string): Token {
  return { word, stem: word.replace(ARABIC_ARTICLE, '').replace(LATIN_ARTICLE, '') };
}

/** The one normalization that the index and the queries share. */
export function tokenizeText(text: string): Token[] {
  const respelled = RESPELLINGS.reduce((result, [pattern, value]) => result.replace(pattern, value), foldText(text));
  const words = respelled.match(WORDS) ?? [];
  const tokens: Token[] = [];
  for (let index = 0; index < words.length; index++) {
    const word = words[index];
    const hasNextWord = index + 1 < words.length;
    if (hasNextWord && ARTICLE_WORDS.has(word)) continue;
    tokens.push(createToken(hasNextWord && COMPOUND_PREFIXES.has(word) ? word + words[++index] : word));
  }
  return tokens;
}

export function joinStems(tokens: { stem: string }[]): string {
  return tokens.map(({ stem }) => stem).join(' ');
}

/** Returns a key that is equal for all spellings of one name. */
export function getNameKey(name: string): string {
  return joinStems(tokenizeText(name));
}

export function createStemSet(text: string): Set<string> {
  return new Set(tokenizeText(text).map(({ stem }) => stem));
}

export function isNumber({ stem }: { stem: string }): boolean {
  return /\d/.test(stem);
}
