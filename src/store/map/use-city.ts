import type { CityId } from '@darbak/core/cities';
import { create } from 'zustand';
import { useDevice } from '../device/use-device';
import { updatePreferences } from '../settings/use-preferences';

/** `pickedCity` is null while the app follows the user's position. */
export const useCity = create<{ pickedCity: CityId | null }>(() => ({ pickedCity: null }));

/** Without a position, the choice also becomes the city that the app opens in. */
export function pickCity(city: CityId): void {
  useCity.setState({ pickedCity: city });
  if (!useDevice.getState().position) updatePreferences({ defaultCity: city });
}

export function followPosition(): void {
  useCity.setState({ pickedCity: null });
}
