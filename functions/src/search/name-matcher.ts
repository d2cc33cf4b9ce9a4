import type { PostingTable } from '../dataset/place-search-table';
import type { QueryWord, WordMask } from './parse-query';
import { selectSmallest } from './select-smallest';
import { QUALITY, type WordVariant } from './word-variants';

/** How a list of query words matches one name. */
export interface NameMatch {
  nameId: number;
  mask: WordMask;
  /** The words that match only as a corrected spelling. */
  looseMask: WordMask;
  /** The sum of weight × quality over the matched words. */
  score: number;
  /** The percentage of the name's weight that the words match, without its head. */
  percent: number;
  isHeadMatched: boolean;
  isInOrder: boolean;
}

interface NameSearch {
  /** A name must match at least one of these. */
  keyWords: QueryWord[];
  otherWords: QueryWord[];
  getVariants(word: QueryWord): WordVariant[];
  isAccepted(nameId: number, mask: WordMask, percent: number): boolean;
  /** Of more than `maxCount` accepted names, those with the highest priority are returned. */
  getPriority(nameId: number, score: number, percent: number): number;
  maxCount: number;
}

/** The fields of a name's accumulator. They are adjacent in memory, because postings visit names in no order. */
const [MASK, LOOSE_MASK, POSITION_MASK, SCORE, PERCENT, FLAGS] = [0, 1, 2, 3, 4, 5];
const FIELD_COUNT = 6;
const SCORE_SCALE = 10_000;
const HEAD_MATCHED = 1;
const OUT_OF_ORDER = 2;

/** Accumulates postings by name. The buffer is zero between calls, so that a call costs only the postings it reads. */
export class NameMatcher {
  private readonly fields: Int32Array;

  constructor(private readonly table: PostingTable) {
    this.fields = new Int32Array(table.namePlace.length * FIELD_COUNT);
  }

  findMatches({ keyWords, otherWords, getVariants, isAccepted, getPriority, maxCount }: NameSearch): NameMatch[] {
    const { fields } = this;
    const getField = (nameId: number, field: number): number => fields[nameId * FIELD_COUNT + field];
    const nameIds: number[] = [];
    for (const word of keyWords) getVariants(word).forEach((variant) => this.addPostings(word, variant, nameIds));
    for (const word of otherWords) getVariants(word).forEach((variant) => this.addPostings(word, variant, null));

    const acceptedIds = nameIds.filter((id) => isAccepted(id, getField(id, MASK), getField(id, PERCENT)));
    const bestIds = selectSmallest(
      acceptedIds,
      maxCount,
      (id) => -getPriority(id, getField(id, SCORE) / SCORE_SCALE, getField(id, PERCENT)),
    );
    const matches = bestIds.map((nameId) => ({
      nameId,
      mask: getField(nameId, MASK),
      looseMask: getField(nameId, LOOSE_MASK),
      score: getField(nameId, SCORE) / SCORE_SCALE,
      percent: getField(nameId, PERCENT),
      isHeadMatched: (getField(nameId, FLAGS) & HEAD_MATCHED) !== 0,
      isInOrder: (getField(nameId, FLAGS) & OUT_OF_ORDER) === 0,
    }));
    for (const nameId of nameIds) {
      for (let field = 0; field < FIELD_COUNT; field++) fields[nameId * FIELD_COUNT + field] = 0;
    }
    return matches;
  }

  /** Adds each name that matches for the first time to `newNameIds`, or skips it when that is null. */
  private addPostings(word: QueryWord, variant: WordVariant, newNameIds: number[] | null): void {
    const { fields } = this;
    const { termId, quality, typedFraction, skipsTranslations } = variant;
    const { termFirstPosting, postingName, postingPosition, postingPercent, nameIsTranslation } = this.table;
    const score = Math.round(word.weight * quality * SCORE_SCALE);
    const looseMask = quality <= QUALITY.looseSound ? word.mask : 0;
    for (let posting = termFirstPosting[termId]; posting < termFirstPosting[termId + 1]; posting++) {
      const nameId = postingName[posting];
      if (skipsTranslations && nameIsTranslation[nameId]) continue;
      const offset = nameId * FIELD_COUNT;
      const mask = fields[offset + MASK];
      if (mask & word.mask || (mask === 0 && newNameIds === null)) continue;
      // One word of a name matches one word of the query, unless the query has a space inside it.
      const positionMask = 1 << postingPosition[posting];
      const isPositionMatched = (fields[offset + POSITION_MASK] & positionMask) !== 0;
      if (isPositionMatched && quality !== QUALITY.joined) continue;

      if (mask === 0) newNameIds?.push(nameId);
      fields[offset + MASK] |= word.mask;
      fields[offset + LOOSE_MASK] |= looseMask;
      fields[offset + SCORE] += score;
      if (isPositionMatched) continue;
      if (postingPercent[posting] === 0) fields[offset + FLAGS] |= HEAD_MATCHED;
      else if (newNameIds && positionMask < fields[offset + POSITION_MASK]) fields[offset + FLAGS] |= OUT_OF_ORDER;
      fields[offset + POSITION_MASK] |= positionMask;
      fields[offset + PERCENT] += postingPercent[posting] * typedFraction;
    }
  }
}
