import type { Side } from './maneuver';

export const SIDE_NOUNS: Record<Side, string> = { left: 'اليسار', right: 'اليمين' };
/** A target farther than this from the road is on neither side of it. */
export const FAR_FROM_ROAD_M = 250;
const FEMININE_ORDINALS = 'الأولى الثانية الثالثة الرابعة الخامسة السادسة السابعة الثامنة التاسعة العاشرة'.split(' ');

/** `stopNumber` counts from 1, and is null for a stop that was added during the trip. */
export function formatStopTitle(stopNumber: number | null): string {
  if (stopNumber === null) return 'المحطة الإضافية';
  return `المحطة ${FEMININE_ORDINALS[stopNumber - 1] ?? `رقم ${stopNumber}`}`;
}

/** Returns the last instruction of a leg that ends `gapM` from its target. */
export function phraseArrival(targetName: string, side: Side | null, gapM: number): string {
  if (gapM > FAR_FROM_ROAD_M) return `تصل إلى أقرب نقطة من ${targetName}`;
  return side ? `تجد ${targetName} على ${SIDE_NOUNS[side]}` : `تصل إلى ${targetName}`;
}
