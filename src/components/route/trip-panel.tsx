import type { ReactNode } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import type { RoutePreview } from '@/hooks/route/use-route-preview';
import { countStops } from '@/lib/route/waypoints';
import { DepartureChart } from './departure-chart';
import { ExpandablePanel } from './expandable-panel';
import { InstructionList } from './instruction-list';
import { PendingAction, PendingSummary } from './pending-plan';
import { RouteActions } from './route-actions';
import { RouteNotices } from './route-notices';
import { RouteOptions } from './route-options';
import { RouteSummary } from './route-summary';
import { StopList } from './stop-list';
import { TripChips } from './trip-chips';

interface TripPanelProps {
  preview: RoutePreview;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

export function TripPanel({ preview, ...expansion }: TripPanelProps): ReactNode {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { draft, plan, trip } = preview;
  return (
    <ExpandablePanel
      {...expansion}
      scrollRef={scrollRef}
      header={trip ? <RouteSummary trip={trip} isStale={plan.isRetiming} /> : <PendingSummary plan={plan} />}
      overview={
        <>
          {trip && <RouteOptions plan={plan} selected={trip.route} />}
          <TripChips preview={preview} onToggleStops={() => expansion.onExpandedChange(!expansion.isExpanded)} />
          {preview.trip && <RouteNotices preview={preview} />}
          {countStops(draft) > 0 && <StopList preview={preview} scrollRef={scrollRef} />}
        </>
      }
      footer={preview.trip ? <RouteActions preview={preview} /> : <PendingAction plan={preview.plan} />}
    >
      {preview.trip && !preview.trip.outlook && <DepartureChart preview={preview} />}
      {trip && <InstructionList instructions={trip.route.instructions} />}
    </ExpandablePanel>
  );
}
