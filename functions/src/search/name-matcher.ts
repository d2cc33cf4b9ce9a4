import type { PostingTable } from '../dataset/place-search-table';
import type { QueryWord, WordMask } from './parse-query';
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

const HEAD_MATCHED = 1;
const OUT_OF_ORDER = 2;

/** Accumulates postings by name. The buffers are zero between calls, so that a call costs only the postings it reads. */
export class NameMatcher {
  private readonly masks: Int32Array;
  private readonly looseMasks: Int32Array;
  private readonly positionMasks: Int32Array;
  private readonly scores: Float32Array;
  private readonly percents: Uint8Array;
  private readonly flags: Uint8Array;

  constructor(private readonly table: PostingTable) {
    const nameCount = table.namePlace.length;
    this.masks = new Int32Array(nameCount);
    this.looseMasks = new Int32Array(nameCount);
    this.positionMasks = new Int32Array(nameCount);
    this.scores = new Float32Array(nameCount);
    this.percents = new Uint8Array(nameCount);
    this.flags = new Uint8Array(nameCount);
  }

  /** Returns the names that contain a variant of any of `words` and that satisfy `isAccepted`. */
  findMatches(
    words: QueryWord[],
    getVariants: (word: QueryWord) => WordVariant[],
    isAccepted: (nameId: number, mask: WordMask, percent: number) => boolean,
  ): NameMatch[] {
    const { masks, looseMasks, positionMasks, scores, percents, flags } = this;
    const nameIds: number[] = [];
    for (const word of words) {
      for (const variant of getVariants(word)) this.addPostings(word, variant, nameIds);
    }

    const matches: NameMatch[] = [];
    for (const nameId of nameIds) {
      if (isAccepted(nameId, masks[nameId], percents[nameId])) {
        matches.push({
          nameId,
          mask: masks[nameId],
          looseMask: looseMasks[nameId],
          score: scores[nameId],
          percent: percents[nameId],
          isHeadMatched: (flags[nameId] & HEAD_MATCHED) !== 0,
          isInOrder: (flags[nameId] & OUT_OF_ORDER) === 0,
        });
      }
      masks[nameId] =
        looseMasks[nameId] =
        positionMasks[nameId] =
        scores[nameId] =
        percents[nameId] =
        flags[nameId] =
          0;
    }
    return matches;
  }

  private addPostings(word: QueryWord, variant: WordVariant, nameIds: number[]): void {
    const { termId, quality, typedFraction, skipsTranslations } = variant;
    const { masks, looseMasks, positionMasks, scores, percents, flags } = this;
    const { termFirstPosting, postingName, postingPosition, postingPercent, nameIsTranslation } = this.table;
    for (let posting = termFirstPosting[termId]; posting < termFirstPosting[termId + 1]; posting++) {
      const nameId = postingName[posting];
      if (skipsTranslations && nameIsTranslation[nameId]) continue;
      const positionMask = 1 << postingPosition[posting];
      // One word of a name matches one word of the query, unless the query has a space inside it.
      const isPositionMatched = (positionMasks[nameId] & positionMask) !== 0;
      if (masks[nameId] & word.mask || (isPositionMatched && quality !== QUALITY.joined)) continue;

      if (masks[nameId] === 0) nameIds.push(nameId);
      masks[nameId] |= word.mask;
      scores[nameId] += word.weight * quality;
      if (quality <= QUALITY.looseSound) looseMasks[nameId] |= word.mask;
      if (isPositionMatched) continue;
      if (postingPercent[posting] === 0) flags[nameId] |= HEAD_MATCHED;
      else if (positionMask < positionMasks[nameId] && !word.isHead) flags[nameId] |= OUT_OF_ORDER;
      positionMasks[nameId] |= positionMask;
      percents[nameId] += postingPercent[posting] * typedFraction;
    }
  }
}
