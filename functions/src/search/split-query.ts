import { foldText } from '@darbak/core/text';
import { splitBeforeLandmark } from './name-words';
import { isNumber, tokenizeText, type Token } from './normalize';
import { QUERY_REWRITES } from './vocabulary/query-rewrites';
import { FILLER_WORDS } from './vocabulary/word-classes';

interface SplitQuery {
  parts: Token[][];
  /** A five-digit postcode that stood in an address. */
  postcode: string | null;
  /** True when a word such as «تقاطع» or «مع» asks for the point where two roads cross. */
  isJunction: boolean;
  /** True when a word such as «قرب» separates two parts, so that they are not one name. */
  hasPreposition: boolean;
}

/** Matches any of `alternatives` as whole words of folded text. `\b` does not know Arabic letters. */
function createWordPattern(alternatives: string): RegExp {
  return new RegExp(`(?<![a-z0-9\u0621-\u064a])(?:${alternatives})(?![a-z0-9\u0621-\u064a])`, 'g');
}

const REWRITES = QUERY_REWRITES.map(([pattern, replacement]) => ({ pattern: createWordPattern(pattern), replacement }));
const ANY_REWRITE = createWordPattern(QUERY_REWRITES.map(([pattern]) => pattern).join('|'));
const IGNORED_TEXT = createWordPattern(
  'المملكه العربيه السعوديه|(?<=[,،] ?)السعوديه|(?:kingdom of )?saudi arabia|ksa|المنطقه الشرقيه|eastern province|' +
    '24 ?(?:ساعه|hours?|h)|مني(?<=(?:قريبه?|اقرب) .*)|(?:near|around|close to) me|كيف (?:اروح|اوصل|اذهب)',
);
/** The parts of an address that the map lacks: a national short code, a flat or floor, and long numbers. */
const ADDRESS_DETAILS = createWordPattern(
  '[a-z]{4}\\d{4}|(?:فيلا|شقه|عماره|مبني|منزل|الدور|وحده|ص ?ب|villa|apt|apartment|flat|building|floor|unit)(?: رقم| no)?[ .:]*\\d+|' +
    '\\d+(?:st|nd|rd|th) floor|الرمز البريدي|الرقم الاضافي|رقم المبني|العنوان(?: الوطني| المختصر)?|\\d{4,}',
);
const ADDRESS_SIGNS = createWordPattern('شارع|طريق|حي|street|st|road|rd|district|dist|[a-z]{4}\\d{4}|\\d{5}');
const SPACES = /[^\S\n]+/g;
const POSTCODE = /(?<!\d)\d{5}(?!\d)/;
const JUNCTION_WORDS = createWordPattern(
  'تقاطع|تقاطعه|(?:اشاره|ملتقي)(?=.* و)|(?:اشاره|ملتقي|دوار|كوبري|كبري)(?=.* مع )|مع|intersection|junction|corner of|with|x',
);
const PUNCTUATION = /[,،؛;()|/\n&×]|\s[-–]|[-–]\s/g;
const PREPOSITIONS = createWordPattern(
  'في|فرع|قرب|بالقرب من|(?:ال)?قريبه? من|جنب|بجانب|جوار|بجوار|عند|مقابل|خلف|ورا|داخل|حول|بعد|قبل|قدام|حق|(?<=\\S )اللي (?:في|علي|عند|جنب)|علي(?= (?:شارع|طريق|الدايري|الكورنيش))|' +
    'in|on|near|around|next to|close to|opposite|behind|beside|inside',
);
/** An Arabic address word begins its part, and an English one ends it. */
const LEADING_ADDRESS_WORDS = createWordPattern('(?<=\\S\\s+)[وب]?(شارع|طريق|حي|مخرج|exit)(?= +\\S)');
const TRAILING_ADDRESS_WORDS = createWordPattern('(?<=[a-z\\d] +)(street|st|road|rd|district|dist)(?! +\\d{1,3}\\b)');
const NUMBERED_EXIT = createWordPattern('(?:مخرج|exit) \\d{1,2}(?= +\\S)');

function removeFiller(parts: Token[][]): Token[][] {
  // «أبي» means "I want" at the start of a query, and is part of a name elsewhere.
  const isFiller = (token: Token): boolean =>
    FILLER_WORDS.has(token.word) || token.stem === 'اقرب' || (token.word === 'ابي' && token === parts[0][0]);
  return parts.map((tokens) => tokens.filter((token) => !isFiller(token))).filter((tokens) => tokens.length > 0);
}

function applyRewrites(text: string): string {
  if (text.search(ANY_REWRITE) < 0) return text;
  return REWRITES.reduce((result, { pattern, replacement }) => result.replace(pattern, replacement), text);
}

/** Splits a query at punctuation, prepositions and address words, so that each part names at most one street. */
export function splitQuery(query: string): SplitQuery {
  const text = applyRewrites(foldText(query).trim().replace(SPACES, ' ')).replace(IGNORED_TEXT, ' ');
  const isAddress = text.search(ADDRESS_SIGNS) >= 0 || text.search(PUNCTUATION) >= 0;
  const parts = removeFiller(
    (isAddress ? text.replace(ADDRESS_DETAILS, ',') : text)
      .replace(PREPOSITIONS, ',')
      .replace(JUNCTION_WORDS, ',')
      .replace(LEADING_ADDRESS_WORDS, ',$1')
      .replace(TRAILING_ADDRESS_WORDS, '$1,')
      .replace(NUMBERED_EXIT, '$&,')
      .split(PUNCTUATION)
      .map(tokenizeText),
  )
    .filter((tokens) => !tokens.every(isNumber))
    .flatMap(splitBeforeLandmark);
  const hasJunctionWord = text.search(JUNCTION_WORDS) >= 0;
  const postcode = POSTCODE.exec(text)?.[0] ?? null;
  return {
    parts: parts.length > 0 || postcode ? parts : [tokenizeText(query)],
    postcode,
    hasPreposition: hasJunctionWord || text.search(PREPOSITIONS) >= 0,
    isJunction: hasJunctionWord || /[&×]| and | و/.test(text),
  };
}
