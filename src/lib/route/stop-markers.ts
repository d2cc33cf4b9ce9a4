import { getDistanceM, type LatLng } from '@darbak/core/geo';

export interface NumberedPoint {
  point: LatLng;
  /** Null for a stop that was added during the trip. */
  number: number | null;
}

/** A marker has room for this many characters. */
const MAX_TEXT_LENGTH = 3;

function formatNumbers(stops: NumberedPoint[]): string {
  const numbers = stops.map(({ number }) => String(number ?? '•'));
  const text = numbers.join(',');
  return text.length <= MAX_TEXT_LENGTH ? text : `${numbers[0]}+`;
}

/** Returns one marker for each group of `stops` within `radiusM` of its first, such as «2,3» or «12+». */
export function mergeStopMarkers(stops: NumberedPoint[], radiusM: number): { point: LatLng; text: string }[] {
  const groups: NumberedPoint[][] = [];
  for (const stop of stops) {
    const group = groups.find(([first]) => getDistanceM(first.point, stop.point) < radiusM);
    if (group) group.push(stop);
    else groups.push([stop]);
  }
  return groups.map((group) => ({ point: group[0].point, text: formatNumbers(group) }));
}
