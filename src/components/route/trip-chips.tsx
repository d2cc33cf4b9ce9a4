import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestStop } from '@/hooks/route/request-stop';
import type { RoutePreview } from '@/hooks/route/use-route-preview';
import { countStops } from '@/lib/route/waypoints';
import { AlongRouteChip } from '../along-route/along-route-chip';
import { Chip } from '../ui/chip';
import { Plus } from '../ui/icons';
import { Row } from '../ui/layout';
import { BestOrderChip } from './best-order-chip';
import { TerminalChip } from './terminal-chip';
import { TimingChip } from './timing-chip';

/** The edits that every trip allows. They float on the map, or have full labels among the details. */
export function EditChips({ preview, isFloating }: { preview: RoutePreview; isFloating: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TimingChip draft={preview.draft} nowMs={preview.nowMs} isFloating={isFloating} />
      <Chip
        tone={isFloating ? 'surface' : 'neutral'}
        icon={Plus}
        label={t('route.stops.add')}
        isFloating={isFloating}
        isIconOnly={isFloating}
        onPress={requestStop}
      />
      {preview.trip && <AlongRouteChip preview={preview} isFloating={isFloating} />}
    </>
  );
}

/** The chips that only a trip to an airport or with stops has. */
export function ItineraryChips({
  preview,
  onToggleStops,
}: {
  preview: RoutePreview;
  onToggleStops: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { draft, trip } = preview;
  const stopCount = countStops(draft);
  if (stopCount === 0 && !draft.destination.terminals) return null;
  return (
    <Row flexWrap="wrap" rowGap={0}>
      <TerminalChip destination={draft.destination} />
      {stopCount > 0 && (
        <Chip
          tone="neutral"
          icon={ListOrdered}
          label={t('route.stops.count', { count: countStops(trip ?? draft) })}
          onPress={onToggleStops}
        />
      )}
      {stopCount > 1 && <BestOrderChip preview={preview} />}
    </Row>
  );
}
