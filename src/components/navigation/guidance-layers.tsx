import { toPosition, type LatLng } from '@darbak/core/geo';
import { decodePolyline } from '@darbak/core/polyline';
import type { LineLayerStyle } from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import { memo, type ReactNode } from 'react';
import { useColors } from '@/hooks/ui/use-colors';
import { useServices } from '@/hooks/use-services';
import { getMetresPerPoint } from '@/lib/navigation/camera';
import type { Guidance } from '@/lib/navigation/guidance';
import type { RemainingStop } from '@/lib/navigation/trip-stops';
import { createTurnArrow } from '@/lib/navigation/turn-arrow';

interface TurnArrowProps {
  guidance: Guidance;
  /** Null hides the arrow. The layers stay mounted, so that they keep their order. */
  instructionIndex: number | null;
  zoomLevel: number;
}

const ROUND_LINE: LineLayerStyle = { lineCap: 'round', lineJoin: 'round' };

function toLineFeatures(lines: LatLng[][]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: lines
      .filter((points) => points.length > 1)
      .map((points) => ({
        type: 'Feature',
        properties: {},
        geometry: { type: 'LineString', coordinates: points.map(toPosition) },
      })),
  };
}

/** Memoized so that a location update does not pass the geometry to the map again. */
export const TurnArrow = memo(function TurnArrow({
  guidance,
  instructionIndex: index,
  zoomLevel,
}: TurnArrowProps): ReactNode {
  const { LineLayer, ShapeSource } = useServices().map;
  const colors = useColors();
  const { path, instructionOffsetsM, instructionEndsM } = guidance;
  const lines =
    index === null
      ? []
      : createTurnArrow(path, instructionOffsetsM[index], instructionEndsM[index], getMetresPerPoint(zoomLevel));
  return (
    <>
      <ShapeSource id="turn-arrow" shape={toLineFeatures(lines)} />
      <LineLayer
        id="turn-arrow-casing"
        sourceID="turn-arrow"
        style={{ ...ROUND_LINE, lineColor: colors.bannerMuted, lineWidth: 13 }}
      />
      <LineLayer
        id="turn-arrow-fill"
        sourceID="turn-arrow"
        style={{ ...ROUND_LINE, lineColor: colors.onBanner, lineWidth: 8 }}
      />
    </>
  );
});

/** The legs after each of `stops`, fainter than the leg being driven. Memoized like `TurnArrow`. */
export const OnwardLines = memo(function OnwardLines({ stops }: { stops: RemainingStop[] }): ReactNode {
  const { LineLayer, ShapeSource, labelLayerId } = useServices().map;
  const style = { ...ROUND_LINE, lineColor: useColors().accent, lineWidth: 6, lineOpacity: 0.45 };
  return (
    <>
      <ShapeSource
        id="onward"
        shape={toLineFeatures(stops.map(({ onwardLeg }) => decodePolyline(onwardLeg.polyline)))}
      />
      <LineLayer id="onward-lines" sourceID="onward" belowLayerID={labelLayerId} style={style} />
    </>
  );
});

/** A dotted straight line from the car to a point that no route leads to. */
export function OffRoadLine({ points }: { points: LatLng[] }): ReactNode {
  const { LineLayer, ShapeSource, labelLayerId } = useServices().map;
  const style = { ...ROUND_LINE, lineColor: useColors().accent, lineWidth: 6, lineDasharray: [0, 2] };
  return (
    <>
      <ShapeSource id="off-road" shape={toLineFeatures([points])} />
      <LineLayer id="off-road-line" sourceID="off-road" belowLayerID={labelLayerId} style={style} />
    </>
  );
}
