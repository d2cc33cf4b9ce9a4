import { PLACE_KINDS, type PlaceKind } from '@darbak/core/place-kinds';
import { hasArabicLetter } from '@darbak/core/text';
import { getNameKey, isNumber, joinStems, type Token } from './normalize';
import { KIND_PHRASES } from './vocabulary/kind-phrases';
import {
  COMMON_NAME_STEMS,
  DESCRIPTIVE_STEMS,
  PATRONYMIC_STEMS,
  STOP_STEMS,
  WEAK_STEMS,
} from './vocabulary/word-classes';

/** The kinds of place that a phrase such as «محطة بنزين» stands for. */
export interface KindFilter {
  kinds: PlaceKind[];
  relatedKinds: PlaceKind[];
}

export interface Word extends Token {
  /** How much the word distinguishes one name from others, up to 1. */
  weight: number;
  /** True for a word of the head: the phrase that states the kind, such as «مستشفى» in «مستشفى الجامعة». */
  isHead: boolean;
}

export interface ParsedName {
  words: Word[];
  head: KindFilter | null;
}

interface KindPhrase {
  start: number;
  end: number;
  filter: KindFilter;
}

const MAX_PHRASE_LENGTH = 3;
const HEAD_WEIGHT = 0.4;
export const WEAK_WEIGHT = 0.3;
const PATRONYMIC_WEIGHT = 0.5;
const COMMON_NAME_FACTOR = 0.7;
const GATE_STEMS = ['بوابه', 'باب', 'مدخل', 'gate'];
const LANDMARK_KINDS: PlaceKind[] = ['airport', 'beach', 'university', 'hospital', 'mosque', 'mall', 'park'];

const FILTERS_BY_KEY = new Map(
  KIND_PHRASES.flatMap(([kinds, phrases, relatedKinds = []]) =>
    phrases.split(',').map((phrase): [string, KindFilter] => [getNameKey(phrase), { kinds, relatedKinds }]),
  ),
);
const FIRST_KIND_STEMS = new Set([...FILTERS_BY_KEY.keys()].map((key) => key.split(' ')[0]));
export const KIND_STEMS = new Set([...FILTERS_BY_KEY.keys()].flatMap((key) => key.split(' ')));
export const KIND_IDS = Object.keys(PLACE_KINDS) as PlaceKind[];

/** Returns the longest kind phrase at each position, without overlaps. */
function listKindPhrases(tokens: Token[]): KindPhrase[] {
  const phrases: KindPhrase[] = [];
  for (let start = 0; start < tokens.length; start++) {
    if (!FIRST_KIND_STEMS.has(tokens[start].stem)) continue;
    for (let end = Math.min(tokens.length, start + MAX_PHRASE_LENGTH); end > start; end--) {
      const filter = FILTERS_BY_KEY.get(joinStems(tokens.slice(start, end)));
      if (!filter) continue;
      phrases.push({ start, end, filter });
      start = end - 1;
    }
  }
  return phrases;
}

/** The head is the first kind phrase in Arabic («طريق المطار») and the last in English ("Airport Road"). */
function findHead(tokens: Token[]): KindPhrase | undefined {
  const phrases = listKindPhrases(tokens);
  // In "starbucks airport" and "hotel corniche", the last kind phrase says where.
  const isLocation = ({ start, filter }: KindPhrase): boolean =>
    start > 0 && ['airport', 'beach'].includes(filter.kinds[0]);
  return (
    phrases.find(({ start }) => hasArabicLetter(tokens[start].stem)) ??
    phrases.findLast((phrase) => !isLocation(phrase))
  );
}

/**
 * Separates a landmark from what is sought at it, where the landmark's kind would otherwise be the head of both:
 * «ستاربكس المطار», «دانكن مستشفى الحرس», "parking Granada Mall".
 */
export function splitBeforeLandmark(tokens: Token[]): Token[][] {
  const isLandmarkKind = ({ filter }: KindPhrase): boolean => LANDMARK_KINDS.includes(filter.kinds[0]);
  const splitAt = (index: number): Token[][] => [tokens.slice(0, index), tokens.slice(index)];
  const head = findHead(tokens);
  if (!head || head.start === 0 || !isLandmarkKind(head)) return [tokens];

  const { word, stem } = tokens[head.start];
  if (hasArabicLetter(stem)) {
    // «مول» ends a name, and a bare last word, as in «الحبيب مستشفى», is the kind of the name before it.
    const beginsName = word !== stem || (head.end < tokens.length && head.filter.kinds[0] !== 'mall');
    return beginsName ? splitAt(head.start) : [tokens];
  }
  const [first] = listKindPhrases(tokens);
  const isSoughtKind = first.start === 0 && !isLandmarkKind(first) && !isAddressKind(first.filter.kinds[0]);
  return isSoughtKind && first.end < head.start ? splitAt(first.end) : [tokens];
}

/** Every campus and mall has a «بوابة 3», so those words distinguish little. */
function isGateNumber(tokens: Token[], index: number): boolean {
  return index < tokens.length && GATE_STEMS.includes(tokens[index - 1]?.stem) && isNumber(tokens[index]);
}

function getWordWeight(tokens: Token[], index: number, nameStart: number): number {
  const { stem } = tokens[index];
  if (WEAK_STEMS.has(stem) || PATRONYMIC_STEMS.has(stem)) return WEAK_WEIGHT;
  if (isGateNumber(tokens, index) || isGateNumber(tokens, index + 1)) return WEAK_WEIGHT;
  const isPatronymic = index > nameStart + 1 && PATRONYMIC_STEMS.has(tokens[index - 1].stem);
  return (isPatronymic ? PATRONYMIC_WEIGHT : 1) * (COMMON_NAME_STEMS.has(stem) ? COMMON_NAME_FACTOR : 1);
}

/** Weighs the words of a place's name or of one phrase of a query, and drops the stop words. */
export function parseName(tokens: Token[]): ParsedName {
  const head = findHead(tokens);
  const nameStart = head?.start === 0 ? head.end : 0;
  const words = tokens.map(({ word, stem }, index): Word => {
    const isHead = head !== undefined && index >= head.start && index < head.end;
    return {
      word,
      stem,
      isHead,
      weight: isHead ? HEAD_WEIGHT / (head.end - head.start) : getWordWeight(tokens, index, nameStart),
    };
  });
  // «ابن» belongs to the name in «شارع ابن سينا», and only joins two names in «أنس ابن مالك».
  const contentWords = words.filter(
    ({ word }, index) => !STOP_STEMS.has(word) || (index === nameStart && PATRONYMIC_STEMS.has(word)),
  );
  return { words: contentWords.length > 0 ? contentWords : words, head: head?.filter ?? null };
}

/** True when `words` describe a place without naming one, as «البرج الشرقي» and «حديقة أطفال» do. */
export function isDescription(words: Word[]): boolean {
  return words.every(({ stem, isHead, weight }) => isHead || weight <= WEAK_WEIGHT || DESCRIPTIVE_STEMS.has(stem));
}

/** True for the kinds that say where something is. */
export function isAddressKind(kind: PlaceKind | undefined): boolean {
  return kind === 'street' || kind === 'district' || kind === 'exit';
}
