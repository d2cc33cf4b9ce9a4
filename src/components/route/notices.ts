import { MAX_STOP_COUNT } from '@darbak/core/api/route';
import { findCity } from '@darbak/core/cities';
import { describeIncident } from '@darbak/core/conditions-text';
import { formatDuration, toWholeMinutes } from '@darbak/core/duration-text';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { t } from '@/i18n';
import { formatArrivalTime, formatDistance, formatVia } from '@/i18n/format';
import { findFasterRoute } from '@/lib/route/faster-route';
import { MIN_NOTED_GAP_M } from '@/lib/route/previewed-trip';
import { getPersonalRange, getTotalDurationS, getTotalStayS } from '@/lib/route/trip-times';
import { undoBestOrder } from '@/store/route/best-order';
import { openNextRound } from '@/store/route/stop-actions';
import { chooseRoute, type Reordering } from '@/store/route/use-trip-draft';
import { Clock, Footprints, MapPinOff, Signpost, Sparkles, SquareParking, TriangleAlert, Zap } from '../ui/icons';
import type { NoticeLineProps } from './notice-line';
import { describeOutlook, formatTripTime } from './timing-text';

/** A falsy value is a notice that does not apply. */
export type Notice = NoticeLineProps | false | null | undefined;

export function getTimingNotice({ plan, trip, nowMs }: FoundPreview): Notice {
  const { outlook, departAtMs } = trip;
  if (plan.isRetiming) return null;
  if (outlook) {
    return { icon: Clock, isWarning: outlook.status !== 'onTime', message: describeOutlook(trip, outlook, nowMs) };
  }
  return (
    departAtMs > nowMs && {
      icon: Clock,
      message: t('route.timing.departure', { time: formatTripTime(departAtMs, nowMs) }),
    }
  );
}

/** Counts the stops that cannot be reached and the pasted lines without a location. The list gives each reason. */
export function getMissingStopsNotice({ draft, problems }: FoundPreview): Notice {
  const problemCount = Object.keys(problems).length;
  const count = problemCount + (draft.unreadLines?.length ?? 0);
  const message = t(problemCount > 0 ? 'route.stops.missing' : 'route.rounds.unread', { count });
  return count > 0 && { icon: MapPinOff, isWarning: true, message };
}

export function getNextRoundNotice({ draft: { extraStops = [] } }: FoundPreview): Notice {
  return (
    extraStops.length > 0 && {
      message: t('route.rounds.deferred', { max: MAX_STOP_COUNT, extraCount: extraStops.length }),
      action: { label: t('route.rounds.next'), onPress: openNextRound },
    }
  );
}

export function getReorderingNotice({ outcome, savingS }: Reordering): Notice {
  return {
    icon: Sparkles,
    message: t(`route.order.outcomes.${outcome}`, { duration: formatDuration(savingS, 'genitive') }),
    action: { label: t('common.undo'), onPress: undoBestOrder },
  };
}

/** Offers a faster route while the user's own is selected, and otherwise says what is wrong with the user's own. */
export function getOwnRouteNotice({ plan: { routes, preferredIndex }, trip, correction }: FoundPreview): Notice {
  if (preferredIndex === null) return null;
  const own = routes[preferredIndex];
  if (own !== trip.route) {
    const message = own.incident && t('route.ownIncident', { incident: describeIncident(own.incident) });
    return message ? { icon: TriangleAlert, message } : null;
  }
  const faster = findFasterRoute(routes, own)?.route;
  if (!faster) return null;
  const [ownMinutes, fasterMinutes] = [own, faster].map((route) =>
    toWholeMinutes(getTotalDurationS(route, correction)),
  );
  return {
    icon: Zap,
    message: t('route.fasterAvailable', { duration: formatDuration((ownMinutes - fasterMinutes) * 60, 'genitive') }),
    action: { label: t('route.showFaster'), onPress: () => chooseRoute(faster.polyline) },
  };
}

export function listDestinationNotices({ trip: { route, origin, destination } }: FoundPreview): Notice[] {
  return [
    findCity(destination) === 'mecca' && findCity(origin.place) !== 'mecca' && { message: t('route.meccaNotice') },
    route.destinationGapM >= MIN_NOTED_GAP_M && {
      icon: Footprints,
      message: t('route.destinationGap', { distance: formatDistance(route.destinationGapM) }),
    },
  ];
}

/** The facts that explain the headline. Only the expanded panel shows them. */
export function listDetailNotices({ trip: { route, stops, departAtMs }, correction }: FoundPreview): Notice[] {
  const range = getPersonalRange(route, correction);
  const stayS = getTotalStayS(route);
  return [
    range && {
      icon: Clock,
      message: t('route.timing.personalRange', {
        earliest: formatArrivalTime(departAtMs, range.minS),
        latest: formatArrivalTime(departAtMs, range.maxS),
      }),
    },
    stayS > 0 && {
      icon: SquareParking,
      message: t('route.stops.totalStay', { duration: formatDuration(stayS, 'genitive') }),
    },
    stops.length === 0 && { icon: Signpost, message: formatVia(route.via) },
  ];
}
