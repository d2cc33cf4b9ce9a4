import { isolateBidi } from '@darbak/core/text';
import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrafficView } from '@/hooks/map/use-traffic';
import { useServices } from '@/hooks/use-services';
import { locateUser } from '@/store/map/use-city';
import { ReportButton } from '../reports/report-button';
import { Badge } from '../ui/badge';
import { IconButton } from '../ui/button';
import { LocateFixed } from '../ui/icons';
import { Row } from '../ui/layout';
import { useTabBarLayout } from '../ui/tab-bar-layout';
import { Text } from '../ui/text';
import { ORNAMENT_AREA } from './ornament-layout';
import { TrafficStatus } from './traffic-status';

/** Distances from the bottom of the screen. */
interface FooterLayout {
  cardBottom: number;
  /** Also where Mapbox's ornaments go. */
  controlsBottom: number;
  setCardHeight: (height: number) => void;
}

interface MapFooterProps {
  traffic: TrafficView;
  layout: FooterLayout;
  /** A full-width card above the tab bar. The controls and ornaments move up by its height. */
  children?: ReactNode;
}

const MARGIN = 12;
const GAP = 8;
const OVERLAY_PROPS = { position: 'absolute', left: MARGIN, right: MARGIN, pointerEvents: 'box-none' } as const;

export function useFooterLayout(): FooterLayout {
  const [cardHeight, setCardHeight] = useState(0);
  const cardBottom = useTabBarLayout().clearance + GAP;
  return { cardBottom, controlsBottom: cardHeight > 0 ? cardBottom + cardHeight + GAP : cardBottom, setCardHeight };
}

/** Continues the line of Mapbox's ornaments, at a fixed size like them. */
function DataCredit(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      height={ORNAMENT_AREA.height}
      marginInlineStart={ORNAMENT_AREA.width - MARGIN}
      alignItems="flex-end"
      pointerEvents="none"
    >
      <View backgroundColor="$surfaceTranslucent" borderRadius="$pill" paddingHorizontal={5}>
        <Text fontSize={10} lineHeight={18} color="$textMuted" allowFontScaling={false}>
          {isolateBidi(t('map.attribution'))}
        </Text>
      </View>
    </Row>
  );
}

export function MapFooter({ traffic, layout, children }: MapFooterProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <>
      <Row {...OVERLAY_PROPS} bottom={layout.controlsBottom} alignItems="flex-end">
        <View flex={1} alignItems="flex-start" gap={4} pointerEvents="box-none">
          {traffic.data?.traffic.isSample && <Badge label={t('map.sampleMap')} />}
          <TrafficStatus traffic={traffic} />
          <DataCredit />
        </View>
        <View alignItems="flex-end" gap={10} pointerEvents="box-none">
          <IconButton icon={LocateFixed} label={t('map.locate')} isFloating onPress={() => locateUser(services)} />
          <ReportButton />
        </View>
      </Row>
      <View
        {...OVERLAY_PROPS}
        bottom={layout.cardBottom}
        testID="map-card-slot"
        onLayout={({ nativeEvent }) => layout.setCardHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </>
  );
}
