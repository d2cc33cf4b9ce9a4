import { useEffect } from 'react';
import { useMapContext, type MapTap, type TapTarget } from './map-context';

/** In order of priority. With a marker's own size, each `radius` makes a touch target of at least 44 pt. */
const HIT_AREAS = [
  { kind: 'pin', radius: 8 },
  { kind: 'line', radius: 22 },
] as const;

/** Receives taps on the layers of `target`, in a child of `BaseMap`. */
export function useMapTap(target: TapTarget | undefined): void {
  const { tapTargets } = useMapContext();
  useEffect(() => {
    if (!target) return;
    tapTargets.add(target);
    return () => void tapTargets.delete(target);
  }, [tapTargets, target]);
}

/** Passes `tap` to the first target that has a rendered feature under it. */
export async function dispatchTap(targets: TapTarget[], tap: MapTap): Promise<void> {
  const { x, y } = tap.screenPoint;
  for (const { kind, radius } of HIT_AREAS) {
    for (const { layerIds, onTap } of targets.filter((target) => target.kind === kind)) {
      const hits = await tap.map.queryRenderedFeaturesInRect(
        [y - radius, x - radius, y + radius, x + radius],
        [],
        layerIds,
      );
      if (hits?.features.length) return onTap(hits.features, tap);
    }
  }
}
