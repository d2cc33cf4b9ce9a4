import { isolateBidi } from '@darbak/core/text';
import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrafficView } from '@/hooks/map/use-traffic';
import { useServices } from '@/hooks/use-services';
import { locateUser } from '@/store/map/use-city';
import { TOUCH_TARGET_SIZE } from '@/tamagui.config';
import { LikelyTripCard } from '../commute/likely-trip-card';
import { ReportButton } from '../reports/report-button';
import { IconButton } from '../ui/button';
import { LocateFixed } from '../ui/icons';
import { Card, Row } from '../ui/layout';
import { useTabBarLayout } from '../ui/tab-bar-layout';
import { Text } from '../ui/text';
import { ORNAMENT_AREA } from './ornament-layout';
import { TrafficStatus } from './traffic-status';

interface FooterLayout {
  /** From the bottom of the screen. */
  cardBottom: number;
  /** From the bottom of the screen to the controls and Mapbox's ornaments. */
  controlsBottom: number;
  setCardHeight: (height: number) => void;
}

const MARGIN = 12;
const GAP = 8;

export function useFooterLayout(): FooterLayout {
  const [cardHeight, setCardHeight] = useState(TOUCH_TARGET_SIZE);
  const cardBottom = useTabBarLayout().clearance + GAP;
  return { cardBottom, controlsBottom: cardBottom + cardHeight + GAP, setCardHeight };
}

/** Continues the line of Mapbox's ornaments, at a fixed size like them. */
function DataCredit({ isSample }: { isSample: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      backgroundColor={isSample ? '$accentSoft' : '$surfaceTranslucent'}
      borderRadius="$pill"
      marginInlineStart={ORNAMENT_AREA.width - MARGIN}
      paddingHorizontal={6}
      pointerEvents="none"
    >
      {isSample ? (
        <Text variant="badge" color="$accent" allowFontScaling={false}>
          {t('map.sampleMap')}
        </Text>
      ) : (
        <Text fontSize={10} lineHeight={18} color="$textMuted" allowFontScaling={false}>
          {isolateBidi(t('map.attribution'))}
        </Text>
      )}
    </View>
  );
}

/** One card above the tab bar holds the likely trip and the traffic's status, and the controls stand on it. */
export function MapFooter({ traffic, layout }: { traffic: TrafficView; layout: FooterLayout }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <View
      position="absolute"
      left={MARGIN}
      right={MARGIN}
      bottom={layout.cardBottom}
      gap={GAP}
      pointerEvents="box-none"
    >
      <Row alignItems="flex-end" justifyContent="space-between" pointerEvents="box-none">
        <DataCredit isSample={traffic.data?.traffic.isSample ?? false} />
        <View gap={GAP} pointerEvents="box-none">
          <IconButton icon={LocateFixed} label={t('map.locate')} isFloating onPress={() => locateUser(services)} />
          <ReportButton />
        </View>
      </Row>
      <Card
        isFloating
        testID="map-card"
        padding={0}
        gap={0}
        onLayout={({ nativeEvent }) => layout.setCardHeight(nativeEvent.layout.height)}
      >
        <LikelyTripCard />
        <TrafficStatus traffic={traffic} />
      </Card>
    </View>
  );
}
