import { useEffect, useState } from 'react';
import { listSegmentLevels } from '@/lib/map/traffic-features';
import { createPaint, updatePaint, type LevelSnapshot, type TrafficPaint } from '@/lib/map/traffic-paint';
import type { CityTraffic } from '@/store/map/traffic-query';
import { useMapContext } from './map-context';

/** Returns the name of the feature state that overrides a segment's level in `snapshot`. */
export function getLevelStateKey(snapshot: LevelSnapshot): string {
  return `level${snapshot.id}`;
}

function listLevels(data: CityTraffic | undefined): TrafficPaint['levels'] {
  return data ? listSegmentLevels(data.traffic, data.geometry) : [];
}

/** Returns the paint for `data`, and keeps the feature states of the source `sourceId` in step with it. */
export function useTrafficPaint(sourceId: string, data: CityTraffic | undefined): TrafficPaint {
  const { mapRef, isStyleLoaded } = useMapContext();
  const [paint, setPaint] = useState(() => createPaint(listLevels(data)));
  const [previous, setPrevious] = useState({ data, isStyleLoaded });

  if (data !== previous.data || isStyleLoaded !== previous.isStyleLoaded) {
    // A style reload drops every feature state, and in other geometry a feature id means another road.
    const areStatesValid = isStyleLoaded && data?.geometry === previous.data?.geometry;
    const levels = listLevels(data);
    setPaint(areStatesValid ? updatePaint(levels, paint) : createPaint(levels, paint));
    setPrevious({ data, isStyleLoaded });
  }

  useEffect(() => {
    const stateKey = getLevelStateKey(paint.snapshot);
    const updates = paint.changedIndexes.map((index) =>
      mapRef.current?.setFeatureState(String(index), { [stateKey]: paint.levels[index] }, sourceId),
    );
    Promise.all(updates).catch(() => setPaint((latest) => createPaint(latest.levels, latest)));
  }, [mapRef, paint, sourceId]);

  return paint;
}
