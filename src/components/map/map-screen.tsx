import { createPinnedPlace } from '@darbak/core/places';
import { isolateBidi } from '@darbak/core/text';
import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveCity } from '@/hooks/map/use-active-city';
import { useMapCamera } from '@/hooks/map/use-map-camera';
import { useTraffic } from '@/hooks/map/use-traffic';
import { openDestination } from '@/hooks/route/trip-links';
import { getSegmentDetails } from '@/lib/map/traffic-features';
import { ReportButton } from '../reports/report-button';
import { ReportDetailsSheet } from '../reports/report-details-sheet';
import { ReportPins } from '../reports/report-pins';
import { Badge } from '../ui/badge';
import { IconButton } from '../ui/button';
import { LocateFixed } from '../ui/icons';
import { Row } from '../ui/layout';
import { useTabBarLayout } from '../ui/tab-bar-layout';
import { Text } from '../ui/text';
import { BaseMap } from './base-map';
import { MapHeader } from './map-header';
import { PositionMarker } from './position-marker';
import { SegmentSheet } from './segment-sheet';
import { TrafficLayers } from './traffic-layers';
import { TrafficLegend } from './traffic-legend';

const GAP = 8;
const ATTRIBUTION_HEIGHT = 24;

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const traffic = useTraffic(useActiveCity());
  const { cameraRef, initialCamera, locateUser } = useMapCamera();
  const bottom = useTabBarLayout().clearance + GAP;
  const [legendHeight, setLegendHeight] = useState(0);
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
        cameraRef={cameraRef}
        initialCamera={initialCamera}
        ornamentBottom={bottom + legendHeight + GAP + ATTRIBUTION_HEIGHT}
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

      <View position="absolute" left={12} right={12} bottom={bottom} gap={GAP} pointerEvents="box-none">
        <Row alignItems="flex-end" justifyContent="space-between" pointerEvents="box-none">
          <Row flexShrink={1} flexWrap="wrap" pointerEvents="none">
            <View backgroundColor="$surfaceTranslucent" borderRadius="$pill" paddingHorizontal={8}>
              <Text variant="caption">{isolateBidi(t('map.attribution'))}</Text>
            </View>
            {data?.traffic.isSample && <Badge label={t('map.sampleMap')} />}
          </Row>
          <View alignItems="flex-end" gap={10} pointerEvents="box-none">
            <IconButton icon={LocateFixed} label={t('map.locate')} isFloating onPress={locateUser} />
            <ReportButton />
          </View>
        </Row>
        <View onLayout={({ nativeEvent }) => setLegendHeight(nativeEvent.layout.height)}>
          <TrafficLegend traffic={traffic} />
        </View>
      </View>

      <SegmentSheet segment={segment} isUnknown={freshness === 'unknown'} onClose={() => setSegmentIndex(null)} />
      <ReportDetailsSheet reportId={reportId} onClose={() => setReportId(null)} />
    </View>
  );
}
