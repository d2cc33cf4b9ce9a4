import { formatDuration } from '@darbak/core/duration-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLikelyTrip } from '@/hooks/commute/use-likely-trip';
import { useNowMs } from '@/hooks/device/use-now';
import { usePolledQuery } from '@/hooks/map/use-polled-query';
import { createRegularTripDraft, openDeparture, openRoutePreview } from '@/hooks/route/trip-links';
import { useServices } from '@/hooks/use-services';
import {
  describeDepartureTime,
  describeTraffic,
  formatArrival,
  formatShortDuration,
  nameByRole,
} from '@/i18n/commute-text';
import { joinFacts } from '@/i18n/format';
import { describeAlternative, describeStops } from '@/i18n/smart-alert-text';
import { formatSource } from '@/i18n/source-text';
import type { CommuteTrip, RegularTrip } from '@/lib/commute/likely-trip';
import { getFreshness } from '@/lib/map/freshness';
import { getCommuteQuery, getEstimateQuery } from '@/store/commute/trip-queries';
import { useCommute } from '@/store/commute/use-commute';
import { TripCard } from './trip-card';

function RegularTripCard({ trip }: { trip: RegularTrip }): ReactNode {
  const nowMs = useNowMs();
  const { isFailing } = usePolledQuery(getEstimateQuery(useServices(), trip));
  const { departure } = trip;
  const { estimate, stops } = departure;
  const alternative = estimate?.alternative;
  const figures = estimate && {
    duration: formatShortDuration(departure),
    status: estimate.status,
    comparison: estimate.comparison ? describeTraffic({ ...estimate, ...estimate.comparison }) : formatSource(estimate),
  };
  return (
    <TripCard
      tripId={trip.id}
      target={createRegularTripDraft(departure)}
      figures={figures}
      timing={describeDepartureTime(departure, nowMs)}
      note={joinFacts(alternative && describeAlternative(alternative), stops.length > 0 && describeStops(stops))}
      isFailing={isFailing}
      canStart={trip.isDue}
      onOpen={() => openDeparture(departure, nowMs)}
    />
  );
}

function CommuteTripCard({ trip }: { trip: CommuteTrip }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const { data, ageMs, isFailing } = usePolledQuery(getCommuteQuery(useServices(), trip));
  const conditions = getFreshness(ageMs, isFailing) === 'unknown' ? undefined : data;
  const originRole = trip.assumedOriginRole;
  const originPlace = useCommute((places) => originRole && places[originRole]);
  const origin = originRole && originPlace && nameByRole(originPlace, originRole);
  const destination = nameByRole(trip.place, trip.role);
  const isApproximate = trip.origin.isRounded || trip.destination.isRounded;
  const figures = conditions && {
    duration: isApproximate
      ? t('commute.card.about', { duration: formatDuration(conditions.durationS, 'genitive') })
      : formatDuration(conditions.durationS),
    status: conditions.status,
    comparison: describeTraffic(conditions),
  };
  return (
    <TripCard
      tripId={trip.id}
      target={{ destination }}
      figures={figures}
      timing={joinFacts(
        origin && t('commute.card.fromPlace', { name: origin.name }),
        conditions && formatArrival(nowMs, conditions.durationS),
      )}
      isFailing={isFailing}
      canStart
      onOpen={() => openRoutePreview({ origin, destination })}
    />
  );
}

/** The Map's card. Its key prevents one trip's duration from showing while another's loads. */
export function LikelyTripCard(): ReactNode {
  const trip = useLikelyTrip();
  if (!trip) return null;
  if (trip.type === 'regular') return <RegularTripCard key={trip.id} trip={trip} />;
  return <CommuteTripCard key={trip.place.providerId} trip={trip} />;
}
