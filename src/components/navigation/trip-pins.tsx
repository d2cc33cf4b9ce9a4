import { getRoutingPoint } from '@darbak/core/places';
import { memo, type ReactNode } from 'react';
import type { NavigationState } from '@/lib/navigation/navigation-state';
import { getFinalStopNumber } from '@/lib/navigation/trip-stops';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { MarkerLayer, type Marker } from '../map/marker-layer';
import { StopPins } from '../route/stop-pins';

type TripPinsProps = Pick<ActiveTrip, 'destination' | 'finalStop'> & Pick<NavigationState, 'stops' | 'pastStops'>;

/** Memoized so that a location update does not lay the pins out again. */
export const TripPins = memo(function TripPins(props: TripPinsProps): ReactNode {
  const { destination, finalStop } = props;
  const stops = finalStop ? [...props.stops, { place: destination, number: getFinalStopNumber(props) }] : props.stops;
  const pins = stops.map(({ place, number }) => ({ point: getRoutingPoint(place), number }));
  const markers = pins.filter(({ number }) => number === null).map(({ point }): Marker => ({ point, image: 'result' }));
  if (!finalStop) markers.push({ point: destination, image: 'destination' });
  return (
    <>
      <MarkerLayer id="destination" shape="pin" markers={markers} />
      <StopPins stops={pins.flatMap(({ point, number }) => (number === null ? [] : { point, number }))} />
    </>
  );
});
