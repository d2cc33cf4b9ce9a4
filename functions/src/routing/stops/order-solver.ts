import { range } from 'es-toolkit';

/** Bounds the work. A second round seldom improves the tour. */
const MAX_ROUND_COUNT = 3;
/** Keeps rounding errors from counting as improvements. */
const MIN_GAIN_S = 0.001;

export function getTourDurationS(durationsS: number[][], tour: number[]): number {
  return tour.slice(1).reduce((totalS, node, index) => totalS + durationsS[tour[index]][node], 0);
}

/**
 * Returns `tour` with two adjacent runs of nodes exchanged, or null when no exchange shortens it. This is the 3-opt
 * move that reverses nothing, which suits one-way streets.
 */
function findImprovedTour(durationsS: number[][], tour: number[]): number[] | null {
  const getArcS = (fromIndex: number, toIndex: number): number => durationsS[tour[fromIndex]][tour[toIndex]];
  for (let first = 1; first < tour.length - 2; first++) {
    for (let second = first + 1; second < tour.length - 1; second++) {
      const partialGainS = getArcS(first - 1, first) + getArcS(second - 1, second) - getArcS(first - 1, second);
      for (let end = second + 1; end < tour.length; end++) {
        const gainS = partialGainS + getArcS(end - 1, end) - getArcS(end - 1, first) - getArcS(second - 1, end);
        if (gainS < MIN_GAIN_S) continue;
        return tour.slice(0, first).concat(tour.slice(second, end), tour.slice(first, second), tour.slice(end));
      }
    }
  }
  return null;
}

function findLocalOptimum(durationsS: number[][], tour: number[]): number[] {
  const improved = findImprovedTour(durationsS, tour);
  return improved ? findLocalOptimum(durationsS, improved) : tour;
}

/**
 * Returns a short tour from the first node of the square matrix `durationsS` through all others to its last node. It
 * is an iterated local search that restarts from each reversal of a part of the best tour, so it is deterministic.
 */
export function findShortTour(durationsS: number[][]): number[] {
  let best = findLocalOptimum(durationsS, range(durationsS.length));
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const previousBest = best;
    for (let start = 1; start < best.length - 2; start++) {
      for (let end = start + 2; end < best.length; end++) {
        const reversed = best.slice(0, start).concat(best.slice(start, end).reverse(), best.slice(end));
        const tour = findLocalOptimum(durationsS, reversed);
        if (getTourDurationS(durationsS, tour) < getTourDurationS(durationsS, best) - MIN_GAIN_S) best = tour;
      }
    }
    if (best === previousBest) break;
  }
  return best;
}
