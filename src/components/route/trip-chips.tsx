import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestStop } from '@/hooks/route/request-stop';
import type { RoutePreview } from '@/hooks/route/use-route-preview';
import { countStops } from '@/lib/route/waypoints';
import { PAGE_PADDING } from '@/tamagui.config';
import { AlongRouteChips } from '../along-route/along-route-chips';
import { ShareArrivalChip } from '../navigation/share-arrival';
import { Chip, ChipRow } from '../ui/chip';
import { Plus } from '../ui/icons';
import { BestOrderChip } from './best-order-chip';
import { TerminalChip } from './terminal-chip';
import { TimingChip } from './timing-chip';

/** The secondary actions, in one scrolling row. */
export function TripChips({ preview, onToggleStops }: { preview: RoutePreview; onToggleStops: () => void }): ReactNode {
  const { t } = useTranslation();
  const stopCount = countStops(preview.draft);
  return (
    <ChipRow inset={PAGE_PADDING}>
      <TerminalChip destination={preview.draft.destination} />
      <TimingChip draft={preview.draft} nowMs={preview.nowMs} />
      {stopCount > 1 && (
        <>
          <Chip
            tone="neutral"
            icon={ListOrdered}
            label={t('route.stops.count', { count: stopCount })}
            onPress={onToggleStops}
          />
          <BestOrderChip preview={preview} />
        </>
      )}
      <Chip tone="neutral" icon={Plus} label={t('route.stops.add')} onPress={requestStop} />
      {preview.trip && <AlongRouteChips preview={preview} />}
      {preview.trip && <ShareArrivalChip {...preview.trip} />}
    </ChipRow>
  );
}
