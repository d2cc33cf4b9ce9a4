/** The oracle for the order of stops: the shortest tour from the first node to the last, by Held and Karp's method. */
export function getOptimalTourDurationS(durationsS: number[][]): number {
  const stopCount = durationsS.length - 2;
  const allStops = (1 << stopCount) - 1;
  const arcsS = Float64Array.from(durationsS.slice(1, -1).flatMap((row) => row.slice(1, -1)));
  /** By set of visited stops, then by the last of them. */
  const bestS = new Float32Array((allStops + 1) * stopCount);
  const getLowestBit = (bits: number): number => 31 - Math.clz32(bits & -bits);

  for (let visited = 1; visited <= allStops; visited++) {
    for (let lastBits = visited; lastBits > 0; lastBits &= lastBits - 1) {
      const last = getLowestBit(lastBits);
      const before = visited ^ (1 << last);
      let durationS = before === 0 ? durationsS[0][last + 1] : Infinity;
      for (let previousBits = before; previousBits > 0; previousBits &= previousBits - 1) {
        const previous = getLowestBit(previousBits);
        const candidateS = bestS[before * stopCount + previous] + arcsS[previous * stopCount + last];
        if (candidateS < durationS) durationS = candidateS;
      }
      bestS[visited * stopCount + last] = durationS;
    }
  }
  return Math.min(
    ...durationsS.slice(1, -1).map((row, last) => bestS[allStops * stopCount + last] + row[stopCount + 1]),
  );
}
