import type { Place } from '@darbak/core/api/search';
import { applyAddress, isUnnamedPin } from '@darbak/core/places';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getAddressQuery } from '@/store/search/address-query';
import { nameStoredPin, useUnnamedPins } from '@/store/search/stored-pins';
import { useServices } from '../use-services';

/** Returns `place` at once. An unnamed pin is returned with its street and district once they have arrived. */
export function useNamedPlace<AnyPlace extends Place>(place: AnyPlace): AnyPlace {
  const { api } = useServices();
  const { data } = useQuery({ ...getAddressQuery(api, place), enabled: isUnnamedPin(place) });
  return data ? applyAddress(place, data) : place;
}

/** Names the pins that were stored before their address was known: offline, during a slow reply, or by version 1. */
export function useStoredPinNaming(): void {
  const { api } = useServices();
  const pins = useUnnamedPins();
  const results = useQueries({ queries: pins.map((pin) => getAddressQuery(api, pin)) });
  useEffect(() => {
    for (const [index, { data }] of results.entries()) if (data) nameStoredPin(pins[index], data);
  }, [pins, results]);
}
