export const KMH_PER_MPS = 3.6;

export function getTravelTimeS(distanceM: number, speedKmh: number): number {
  return (distanceM * KMH_PER_MPS) / speedKmh;
}

export function getSpeedKmh(distanceM: number, durationS: number): number {
  return (distanceM * KMH_PER_MPS) / durationS;
}
