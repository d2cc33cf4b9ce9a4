import { View } from '@tamagui/core';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRoutePreview } from '@/hooks/route/use-route-preview';
import type { TripDraft } from '@/lib/route/trip-draft';
import { countStops } from '@/lib/route/waypoints';
import { useTripDraft } from '@/store/route/use-trip-draft';
import { TOUCH_TARGET_SIZE } from '@/tamagui.config';
import { ORNAMENT_AREA } from '../map/ornament-layout';
import { ExactAlarmOffer } from '../smart-alerts/exact-alarm-offer';
import { BottomPanel, PANEL_OVERLAP, Row, TopOverlay } from '../ui/layout';
import { PendingState } from './pending-plan';
import { RouteMap } from './route-map';
import { EditChips } from './trip-chips';
import { ENDS_BAR_HEIGHT, PlaceActions, TripEndsBar } from './trip-ends-bar';
import { TripPanel } from './trip-panel';

const OVERLAY_MARGIN = 8;

function RoutePreview({ draft }: { draft: TripDraft }): ReactNode {
  const preview = useRoutePreview(draft);
  const { top } = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  const isEmpty = !preview.trip && countStops(draft) === 0;
  const showsChips = !isEmpty && !isExpanded;

  return (
    <View flex={1} backgroundColor="$page">
      <View flex={1}>
        <RouteMap
          preview={preview}
          topInset={top + OVERLAY_MARGIN + ENDS_BAR_HEIGHT}
          bottomInset={PANEL_OVERLAP + (showsChips ? TOUCH_TARGET_SIZE : ORNAMENT_AREA.height)}
        />
        {showsChips && (
          <Row position="absolute" bottom={PANEL_OVERLAP + 2} insetInlineEnd={12} gap={6} pointerEvents="box-none">
            <EditChips preview={preview} isFloating />
          </Row>
        )}
      </View>
      <TopOverlay>
        <TripEndsBar preview={preview} isExpanded={isExpanded && !isEmpty} />
      </TopOverlay>
      {isEmpty ? (
        <BottomPanel>
          <PendingState plan={preview.plan} />
          {preview.plan.status !== 'loading' && (
            <Row position="absolute" top={8} insetInlineEnd={8} gap={0}>
              <PlaceActions place={preview.waypoints[0].place} />
            </Row>
          )}
        </BottomPanel>
      ) : (
        <TripPanel preview={preview} isExpanded={isExpanded} onExpandedChange={setIsExpanded} />
      )}
      <ExactAlarmOffer />
    </View>
  );
}

export function RoutePreviewScreen(): ReactNode {
  const draft = useTripDraft((state) => state.draft);
  return draft ? <RoutePreview draft={draft} /> : <Redirect href="/" />;
}
