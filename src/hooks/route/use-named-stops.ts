import { applyAddress, isUnnamedPin } from '@darbak/core/places';
import { useQueries } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import type { PlannedStop } from '@/lib/route/planned-stop';
import { getAddressQuery } from '@/store/search/address-query';
import { useServices } from '../use-services';

/** Returns `stops` with each unnamed pin named by its address, once that has loaded. */
export function useNamedStops<Stop extends PlannedStop>(stops: Stop[]): Stop[] {
  const { api } = useServices();
  const pins = uniqBy(stops.map(({ place }) => place).filter(isUnnamedPin), ({ providerId }) => providerId);
  const addresses = useQueries({
    queries: pins.map((pin) => getAddressQuery(api, pin)),
    combine: (results) => results.map(({ data }) => data),
  });
  return stops.map((stop) => {
    const address = addresses[pins.findIndex(({ providerId }) => providerId === stop.place.providerId)];
    return address ? { ...stop, place: applyAddress(stop.place, address) } : stop;
  });
}
