import { MAX_STOP_COUNT } from '@darbak/core/api/route';
import { formatDuration } from '@darbak/core/duration-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { joinStopNames } from '@/lib/route/planned-stop';
import { undoBestOrder } from '@/store/route/best-order';
import { openNextRound } from '@/store/route/stop-actions';
import { useTripDraft } from '@/store/route/use-trip-draft';
import { MapPinOff, Sparkles } from '../ui/icons';
import { NoticeLine } from './notice-line';

export function StopNotices({ preview: { draft, plan, waypoints } }: { preview: FoundPreview }): ReactNode {
  const { t } = useTranslation();
  const savingS = useTripDraft(({ reordering }) => reordering?.savingS);
  const unreachable = waypoints.filter((_, index) => plan.problems[index]);
  const extraCount = draft.extraStops?.length ?? 0;
  return (
    <>
      {savingS !== undefined && (
        <NoticeLine
          icon={Sparkles}
          message={
            savingS > 0
              ? t('route.order.saved', { duration: formatDuration(savingS, 'genitive') })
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
