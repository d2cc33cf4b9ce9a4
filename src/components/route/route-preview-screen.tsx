import { View } from '@tamagui/core';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRoutePreview } from '@/hooks/route/use-route-preview';
import type { TripDraft } from '@/lib/route/trip-draft';
import { countStops } from '@/lib/route/waypoints';
import { useTripDraft } from '@/store/route/use-trip-draft';
import { ExactAlarmOffer } from '../smart-alerts/exact-alarm-offer';
import { BottomPanel, TopOverlay } from '../ui/layout';
import { BackButton } from '../ui/page';
import { PendingState } from './pending-plan';
import { RouteMap } from './route-map';
import { TripEndsCard } from './trip-ends-card';
import { TripPanel } from './trip-panel';

const OVERLAY_MARGIN = 8;

function RoutePreview({ draft }: { draft: TripDraft }): ReactNode {
  const preview = useRoutePreview(draft);
  const { top } = useSafeAreaInsets();
  const [cardHeight, setCardHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const isEmpty = !preview.trip && countStops(draft) === 0;
  // The expanded panel takes the card's space, so that some of the map stays visible.
  const showsCard = isEmpty || !isExpanded;

  return (
    <View flex={1} backgroundColor="$page">
      <RouteMap preview={preview} topInset={showsCard ? top + OVERLAY_MARGIN + cardHeight : top} />
      {showsCard ? (
        <TopOverlay onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}>
          <TripEndsCard preview={preview} />
        </TopOverlay>
      ) : (
        <TopOverlay key="back" alignItems="flex-start">
          <BackButton isFloating />
        </TopOverlay>
      )}
      {isEmpty ? (
        <BottomPanel>
          <PendingState plan={preview.plan} />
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
