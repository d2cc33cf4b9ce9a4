import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { default as Animated, AnimatedRef } from 'react-native-reanimated';
import type { FoundPreview, RoutePreview } from '@/hooks/route/use-route-preview';
import { countStops } from '@/lib/route/waypoints';
import { PAGE_PADDING } from '@/tamagui.config';
import { ShareArrivalChip } from '../navigation/share-arrival';
import { ChipRow } from '../ui/chip';
import { SectionTitle } from '../ui/list';
import { DepartureChart } from './departure-chart';
import { InstructionRows } from './instruction-list';
import { StopList } from './stop-list';
import { EditChips } from './trip-chips';

interface TripDetailsProps {
  preview: RoutePreview;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

/** The speed model cannot compare departures in a crowd or on a closed road. */
function canCompareDepartures({ trip, crowdWarning }: FoundPreview): boolean {
  return !trip.outlook && !crowdWarning && trip.route.status !== 'grey';
}

/** A round has no chip for sharing, which would send its last customer's location. Each stop's menu shares its own. */
export function TripDetails({ preview, scrollRef }: TripDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { draft, trip } = preview;
  return (
    <View paddingBottom={8}>
      {(countStops(draft) > 0 || Boolean(draft.unreadLines?.length)) && (
        <StopList preview={preview} scrollRef={scrollRef} />
      )}
      <ChipRow inset={PAGE_PADDING}>
        <EditChips preview={preview} isFloating={false} />
        {trip && !draft.finalStop && <ShareArrivalChip {...trip} />}
      </ChipRow>
      {preview.trip && canCompareDepartures(preview) && <DepartureChart preview={preview} />}
      {trip && <SectionTitle title={t('route.directions')} />}
      {trip && <InstructionRows instructions={trip.route.instructions} />}
    </View>
  );
}
