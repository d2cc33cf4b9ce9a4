import { findCity } from '@darbak/core/cities';
import { describeConditions } from '@darbak/core/conditions-text';
import { formatDuration } from '@darbak/core/duration-text';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { formatDistance, formatVia } from '@/i18n/format';
import { findCrowdWarning } from '@/lib/prayer/holy-mosques';
import { MIN_NOTED_GAP_M } from '@/lib/route/previewed-trip';
import { getTotalStayS } from '@/lib/route/trip-times';
import { chooseRoute } from '@/store/route/use-trip-draft';
import { AdhanNotice } from '../prayer/adhan-notice';
import { HolyMosqueNotice } from '../prayer/holy-mosque-notice';
import { PersonalRangeNotice } from '../smart-alerts/personal-range-notice';
import { Construction, Footprints, Gauge, RouteOff, Signpost, SquareParking, WifiOff, Zap } from '../ui/icons';
import { ArrivalNotice } from './arrival-notice';
import { NoticeLine } from './notice-line';
import { StopNotices } from './stop-notices';

const MIN_NOTED_SAVING_S = 60;

/** The most important notice comes first, because a small screen shows only the first one or two without scrolling. */
export function RouteNotices({ preview }: { preview: FoundPreview }): ReactNode {
  const { t } = useTranslation();
  const { plan, trip, isChoiceLost } = preview;
  const { route, origin, destination } = trip;
  const [recommended] = plan.routes;
  const savingS = plan.routes.indexOf(route) === plan.preferredIndex ? route.durationS - recommended.durationS : 0;
  const stayS = getTotalStayS(route);
  const entersMecca = findCity(destination) === 'mecca' && findCity(origin.place) !== 'mecca';
  return (
    <View>
      {plan.isOutdated && <NoticeLine icon={WifiOff} message={t('common.outdated')} />}
      {isChoiceLost && <NoticeLine icon={RouteOff} isWarning message={t('route.choiceLost')} />}
      {route.status === 'grey' && <NoticeLine icon={Construction} isWarning message={t('route.closedNotice')} />}
      <HolyMosqueNotice preview={preview} />
      <StopNotices preview={preview} />
      {!plan.isRetiming && <ArrivalNotice trip={trip} />}
      {!plan.isRetiming && <PersonalRangeNotice preview={preview} />}
      {savingS >= MIN_NOTED_SAVING_S && (
        <NoticeLine
          icon={Zap}
          message={t('route.fasterAvailable', { duration: formatDuration(savingS, 'genitive') })}
          action={{ label: t('route.showFaster'), onPress: () => chooseRoute(recommended.polyline) }}
        />
      )}
      <AdhanNotice preview={preview} />
      {entersMecca && <NoticeLine message={t('route.meccaNotice')} />}
      {route.destinationGapM >= MIN_NOTED_GAP_M && (
        <NoticeLine
          icon={Footprints}
          message={t('route.destinationGap', { distance: formatDistance(route.destinationGapM) })}
        />
      )}
      {stayS > 0 && (
        <NoticeLine
          icon={SquareParking}
          message={t('route.stops.totalStay', { duration: formatDuration(stayS, 'genitive') })}
        />
      )}
      {!findCrowdWarning(trip) && <NoticeLine icon={Gauge} message={describeConditions(route)} />}
      {trip.stops.length === 0 && <NoticeLine icon={Signpost} message={formatVia(route.via)} />}
    </View>
  );
}
