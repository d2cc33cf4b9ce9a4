import { getRoutingPoint } from '@darbak/core/places';
import { memo, type ReactNode } from 'react';
import type { NavigationState } from '@/lib/navigation/navigation-state';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { MarkerLayer } from '../map/marker-layer';
import { StopPins } from '../route/stop-pins';

type TripPinsProps = Pick<ActiveTrip, 'destination' | 'isRound'> & Pick<NavigationState, 'stops'>;

/** Memoized so that a location update does not lay the pins out again. */
export const TripPins = memo(function TripPins({ destination, isRound, stops }: TripPinsProps): ReactNode {
  return (
    <>
      <MarkerLayer
        id="destination"
        shape="pin"
        markers={isRound ? [] : [{ point: destination, image: 'destination' }]}
      />
      <StopPins stops={stops.map(({ place, number }) => ({ point: getRoutingPoint(place), number }))} />
    </>
  );
});
