import { getRoutingPoint } from '@darbak/core/places';
import { memo, type ReactNode } from 'react';
import type { NavigationState } from '@/lib/navigation/navigation-state';
import { getFinalStopNumber } from '@/lib/navigation/trip-stops';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { MarkerLayer } from '../map/marker-layer';
import { StopPins } from '../route/stop-pins';

type TripPinsProps = Pick<ActiveTrip, 'destination' | 'finalStop'> & Pick<NavigationState, 'stops' | 'pastStops'>;

/** Memoized so that a location update does not lay the pins out again. */
export const TripPins = memo(function TripPins(props: TripPinsProps): ReactNode {
  const { destination, finalStop } = props;
  const stops = finalStop ? [...props.stops, { place: destination, number: getFinalStopNumber(props) }] : props.stops;
  return (
    <>
      <MarkerLayer
        id="destination"
        shape="pin"
        markers={finalStop ? [] : [{ point: destination, image: 'destination' }]}
      />
      <StopPins stops={stops.map(({ place, number }) => ({ point: getRoutingPoint(place), number }))} />
    </>
  );
});
