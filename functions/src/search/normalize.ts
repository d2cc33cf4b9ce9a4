import { foldText } from '@darbak/core/text';

/** One word of a name or a query. */
export interface Token {
  /** The normalized word as it was written. */
  word: string;
  /** The word without its definite article. */
  stem: string;
}

const WORDS = /[a-z]+|\d+|[^\P{L}a-z]+/gu;
const ARABIC_ARTICLE = /^(?:[وب]?ال|لل)(?=..)/;
const LATIN_ARTICLE = /^[ae]l(?=...)/;
const LATIN_ARTICLE_WORDS = new Set(['al', 'el', 'the', 'ar', 'as', 'ash', 'az', 'ad', 'an']);
/** First halves of names that people write as one word or two. */
const COMPOUND_PREFIXES = new Set(['عبد', 'العبد', 'abdul', 'abdel']);

export function createToken(word: string): Token {
  return { word, stem: word.replace(ARABIC_ARTICLE, '').replace(LATIN_ARTICLE, '') };
}

/** The one normalization that the index and the queries share. */
export function tokenizeText(text: string): Token[] {
  const words = foldText(text).match(WORDS) ?? [];
  const tokens: Token[] = [];
  for (let index = 0; index < words.length; index++) {
    const word = words[index];
    const hasNextWord = index + 1 < words.length;
    if (hasNextWord && (word === 'ال' || LATIN_ARTICLE_WORDS.has(word))) continue;
    tokens.push(createToken(hasNextWord && COMPOUND_PREFIXES.has(word) ? word + words[++index] : word));
  }
  return tokens;
}

export function joinStems(tokens: Token[]): string {
  return tokens.map(({ stem }) => stem).join(' ');
}

/** Returns a key that is equal for all spellings of one name. */
export function getNameKey(name: string): string {
  return joinStems(tokenizeText(name));
}
