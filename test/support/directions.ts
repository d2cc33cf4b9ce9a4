import type { createAsciiMap } from './ascii-map';

export const ONE_WAY = { highway: 'primary', oneway: 'yes' };
export const MOTORWAY = { highway: 'motorway', oneway: 'yes' };
export const RAMP = { highway: 'motorway_link', oneway: 'yes' };

/** Returns the instructions between the departure and the arrival. */
export function listSteps(map: ReturnType<typeof createAsciiMap>, from: string, to: string) {
  return map.planTrip(from, to).instructions.slice(1, -1);
}
