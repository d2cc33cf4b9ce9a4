import { MAX_STOP_COUNT } from '@darbak/core/api/route';
import { formatDuration } from '@darbak/core/duration-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { joinStopNames } from '@/lib/route/planned-stop';
import { listWaypoints } from '@/lib/route/waypoints';
import { undoBestOrder } from '@/store/route/best-order';
import { openNextRound } from '@/store/route/stop-actions';
import { useTripDraft } from '@/store/route/use-trip-draft';
import { MapPinOff, Sparkles } from '../ui/icons';
import { NoticeLine } from './notice-line';

export function StopNotices({ preview: { draft, plan, waypoints } }: { preview: FoundPreview }): ReactNode {
  const { t } = useTranslation();
  const reordering = useTripDraft((state) => state.reordering);
  // The total on screen then changes by another amount than the saving.
  const hasAddedReturn = reordering !== null && waypoints.length > listWaypoints(reordering.previous).length;
  const unreachable = waypoints.filter((_, index) => plan.problems[index]);
  const extraCount = draft.extraStops?.length ?? 0;
  return (
    <>
      {reordering && (
        <NoticeLine
          icon={Sparkles}
          message={
            reordering.savingS > 0
              ? t(hasAddedReturn ? 'route.order.savedWithReturn' : 'route.order.saved', {
                  duration: formatDuration(reordering.savingS, 'genitive'),
                })
              : t('route.order.unchanged')
          }
          action={{ label: t('common.undo'), onPress: undoBestOrder }}
        />
      )}
      {unreachable.length > 0 && (
        <NoticeLine
          icon={MapPinOff}
          isWarning
          message={t('route.stops.unreachable', { names: joinStopNames(unreachable) })}
        />
      )}
      {extraCount > 0 && (
        <NoticeLine
          message={t('route.rounds.overLimit', { max: MAX_STOP_COUNT, extraCount })}
          action={{ label: t('route.rounds.next'), onPress: openNextRound }}
        />
      )}
    </>
  );
}
