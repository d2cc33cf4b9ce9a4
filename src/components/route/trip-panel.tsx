import type { ReactNode } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useIsTallWindow } from '@/hooks/route/use-is-tall-window';
import type { RoutePreview } from '@/hooks/route/use-route-preview';
import { ExpandablePanel } from './expandable-panel';
import { InstructionRows } from './instruction-list';
import { PendingAction, PendingSummary } from './pending-plan';
import { RouteActions } from './route-actions';
import { RouteNotices } from './route-notices';
import { RouteOptions } from './route-options';
import { RouteStatus, RouteSummary } from './route-summary';
import { ItineraryChips } from './trip-chips';
import { TripDetails } from './trip-details';

interface TripPanelProps {
  preview: RoutePreview;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

export function TripPanel({ preview, isExpanded, onExpandedChange }: TripPanelProps): ReactNode {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const showsFirstDirection = useIsTallWindow() && !isExpanded && preview.trip?.stops.length === 0;
  return (
    <ExpandablePanel
      scrollRef={scrollRef}
      isExpanded={isExpanded}
      onExpandedChange={onExpandedChange}
      caption={preview.trip && <RouteStatus preview={preview} />}
      header={preview.trip ? <RouteSummary preview={preview} /> : <PendingSummary plan={preview.plan} />}
      footer={preview.trip ? <RouteActions preview={preview} /> : <PendingAction plan={preview.plan} />}
    >
      {preview.trip && <RouteOptions preview={preview} />}
      <ItineraryChips preview={preview} onToggleStops={() => onExpandedChange(!isExpanded)} />
      {preview.trip && <RouteNotices preview={preview} isExpanded={isExpanded} />}
      {showsFirstDirection && preview.trip && (
        <InstructionRows instructions={preview.trip.route.instructions.slice(0, 1)} />
      )}
      {isExpanded && <TripDetails preview={preview} scrollRef={scrollRef} />}
    </ExpandablePanel>
  );
}
