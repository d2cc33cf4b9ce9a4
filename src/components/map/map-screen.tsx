import { createPinnedPlace } from '@darbak/core/places';
import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActiveCity } from '@/hooks/map/use-active-city';
import { useMapCamera } from '@/hooks/map/use-map-camera';
import { useTraffic } from '@/hooks/map/use-traffic';
import { openDestination } from '@/hooks/route/trip-links';
import { getSegmentDetails } from '@/lib/map/traffic-features';
import { ReportDetailsSheet } from '../reports/report-details-sheet';
import { ReportPins } from '../reports/report-pins';
import { BaseMap } from './base-map';
import { MapFooter, useFooterLayout } from './map-footer';
import { HEADER_HEIGHT, MapHeader } from './map-header';
import { PositionMarker } from './position-marker';
import { SegmentSheet } from './segment-sheet';
import { TrafficLayers } from './traffic-layers';

export function MapScreen(): ReactNode {
  const traffic = useTraffic(useActiveCity());
  const footerLayout = useFooterLayout();
  const paddingTop = useSafeAreaInsets().top + HEADER_HEIGHT;
  const camera = useMapCamera({ paddingTop, paddingBottom: footerLayout.controlsBottom });
  const [segmentIndex, setSegmentIndex] = useState<number | null>(null);
  const [reportId, setReportId] = useState<string | null>(null);

  const { data, freshness } = traffic;
  // An index means another road in other geometry.
  const [indexedGeometry, setIndexedGeometry] = useState(data?.geometry);
  if (data?.geometry !== indexedGeometry) {
    setIndexedGeometry(data?.geometry);
    setSegmentIndex(null);
  }
  const segment = data && segmentIndex !== null ? getSegmentDetails(data.traffic, data.geometry, segmentIndex) : null;

  return (
    <View flex={1} backgroundColor="$page">
      <BaseMap
        {...camera}
        ornamentBottom={footerLayout.controlsBottom}
        onLongPress={(point) => openDestination(createPinnedPlace(point))}
      >
        <TrafficLayers
          data={data}
          isUnknown={freshness === 'unknown'}
          selectedIndex={segmentIndex}
          onSegmentPress={setSegmentIndex}
        />
        <PositionMarker />
        <ReportPins onPress={setReportId} />
      </BaseMap>
      <MapHeader />
      <MapFooter traffic={traffic} layout={footerLayout} />

      <SegmentSheet segment={segment} isUnknown={freshness === 'unknown'} onClose={() => setSegmentIndex(null)} />
      <ReportDetailsSheet reportId={reportId} onClose={() => setReportId(null)} />
    </View>
  );
}
