import type { Place } from '@darbak/core/api/search';
import { describeIncident } from '@darbak/core/conditions-text';
import { formatDuration } from '@darbak/core/duration-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLikelyTrip } from '@/hooks/commute/use-likely-trip';
import { useNowMs, useServerNowMs } from '@/hooks/device/use-now';
import { useSettledPosition } from '@/hooks/device/use-settled-position';
import { usePolledQuery } from '@/hooks/map/use-polled-query';
import { createRegularTripDraft, openDeparture, openRoutePreview } from '@/hooks/route/trip-links';
import { useServices } from '@/hooks/use-services';
import { describeDepartureTime, describeIftar, describeLateness, formatArrival, nameByRole } from '@/i18n/commute-text';
import { summarizeRouteConditions } from '@/i18n/crowd-text';
import { formatVia, joinFacts } from '@/i18n/format';
import { describeAlternative, describeStops } from '@/i18n/smart-alert-text';
import { formatSource } from '@/i18n/source-text';
import type { CommuteTrip, RegularTrip, ReminderTrip } from '@/lib/commute/likely-trip';
import { findSavedRouteIncident } from '@/lib/commute/saved-route-incident';
import { getFreshness } from '@/lib/map/freshness';
import { estimateCrowdWarning } from '@/lib/prayer/holy-mosques';
import { adjustConditions } from '@/lib/smart-alerts/correction';
import type { Estimate } from '@/lib/smart-alerts/estimates';
import { findDepartureCrowdWarning, getDepartureConditions } from '@/lib/smart-alerts/upcoming-departures';
import { getEstimateQuery, getFastestRouteQuery } from '@/store/commute/trip-queries';
import { useCommute } from '@/store/commute/use-commute';
import { useFavourites } from '@/store/favourites/use-favourites';
import { usePreferences } from '@/store/settings/use-preferences';
import { useCorrection } from '@/store/smart-alerts/corrections';
import { TripCard, type TripFigures } from './trip-card';

interface ImmediateTripCardProps {
  trip: CommuteTrip | ReminderTrip;
  /** Null for the user's position. */
  origin: Place | null;
  destination: Place;
  arriveByMs: number | null;
}

function RegularTripCard({ trip }: { trip: RegularTrip }): ReactNode {
  const nowMs = useNowMs();
  const showsPrayerTimes = usePreferences((state) => state.showsPrayerTimes);
  const { isFailing } = usePolledQuery(getEstimateQuery(useServices(), trip));
  const { departure } = trip;
  const { estimate, to, stops, duration, correction, arriveByMs } = departure;
  const departAtMs = Math.max(departure.departAtMs, nowMs);

  function getFigures({ status, source, isForecast, alternative }: Estimate): TripFigures {
    const warning = findDepartureCrowdWarning({ ...departure, departAtMs });
    const conditions = getDepartureConditions(departure);
    const isAsUsual = !warning && source === 'typical';
    const detail =
      describeLateness(departAtMs, duration.expectedS, arriveByMs) ||
      (alternative && describeAlternative(alternative, correction)) ||
      (showsPrayerTimes && describeIftar(departAtMs, duration.expectedS, to)) ||
      (isAsUsual && stops.length > 0 && describeStops(stops)) ||
      (conditions ? summarizeRouteConditions(conditions, warning) : formatSource({ source, isForecast }));
    return { duration: formatDuration(duration.expectedS), status, warning, detail };
  }

  return (
    <TripCard
      tripId={trip.id}
      target={createRegularTripDraft(departure)}
      figures={estimate && getFigures(estimate)}
      timing={describeDepartureTime(departure, nowMs)}
      isFailing={isFailing}
      canStart={trip.isDue}
      onOpen={() => openDeparture(departure, nowMs)}
    />
  );
}

/** Shows the fastest route for a departure now. */
function ImmediateTripCard({ trip, origin, destination, arriveByMs }: ImmediateTripCardProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const showsPrayerTimes = usePreferences((state) => state.showsPrayerTimes);
  const position = useSettledPosition();
  const start = origin ?? position ?? trip.origin.point;
  const correction = useCorrection({ from: start, to: destination });
  const { data, ageMs, isFailing } = usePolledQuery(getFastestRouteQuery(useServices(), trip));
  const conditions =
    data && getFreshness(ageMs, isFailing) !== 'unknown' ? adjustConditions(data, correction) : undefined;
  const warning = conditions ? estimateCrowdWarning({ origin: start, destination }, nowMs, conditions.durationS) : null;
  const savedRoutes = useFavourites((state) => state.routes);
  const ownIncident = findSavedRouteIncident(savedRoutes, { from: start, to: destination }, useServerNowMs());
  const detourText =
    data &&
    !data.incident &&
    ownIncident &&
    joinFacts(formatVia(data.via), t('route.ownIncident', { incident: describeIncident(ownIncident) }));
  const isApproximate = trip.origin.isRounded || trip.destination.isRounded;
  const figures = conditions && {
    duration: isApproximate
      ? t('commute.card.about', { duration: formatDuration(conditions.durationS, 'genitive') })
      : formatDuration(conditions.durationS),
    status: conditions.status,
    warning,
    detail:
      describeLateness(nowMs, conditions.durationS, arriveByMs) ||
      detourText ||
      (showsPrayerTimes && describeIftar(nowMs, conditions.durationS, destination)) ||
      summarizeRouteConditions(conditions, warning),
  };
  const timing =
    arriveByMs !== null && arriveByMs > nowMs ? { timeKind: 'arrive' as const, timeMs: arriveByMs } : undefined;
  return (
    <TripCard
      tripId={trip.id}
      target={{ destination }}
      figures={figures}
      timing={joinFacts(
        origin && t('commute.card.fromPlace', { name: origin.name }),
        conditions && conditions.status !== 'grey' && formatArrival(nowMs, conditions.durationS),
      )}
      isFailing={isFailing}
      canStart
      onOpen={() => openRoutePreview({ origin, destination, timing })}
    />
  );
}

/** Each `key` prevents one trip's duration from showing while another's loads. */
export function LikelyTripCard(): ReactNode {
  const trip = useLikelyTrip();
  const places = useCommute();
  if (!trip) return null;
  if (trip.type === 'regular') return <RegularTripCard key={trip.id} trip={trip} />;
  if (trip.type === 'reminder') {
    const { destination } = createRegularTripDraft(trip.departure);
    const { arriveByMs } = trip.departure;
    return (
      <ImmediateTripCard key={trip.id} trip={trip} origin={null} destination={destination} arriveByMs={arriveByMs} />
    );
  }
  const { place, role, assumedOriginRole } = trip;
  const originPlace = assumedOriginRole && places[assumedOriginRole];
  const origin = assumedOriginRole && originPlace && nameByRole(originPlace, assumedOriginRole);
  return (
    <ImmediateTripCard
      key={place.providerId}
      trip={trip}
      origin={origin}
      destination={nameByRole(place, role)}
      arriveByMs={null}
    />
  );
}
