import { MIN_DETOUR_SAVING_S, type Route } from '@darbak/core/api/route';

/** Returns the recommended route when it saves enough over `current` to be worth offering. */
export function findFasterRoute([recommended]: Route[], current: Route): { route: Route; savingS: number } | null {
  const savingS = current.durationS - recommended.durationS;
  return savingS >= MIN_DETOUR_SAVING_S ? { route: recommended, savingS } : null;
}
