import { findCity, type CityId } from '@darbak/core/cities';
import type { useDevice } from '../device/use-device';
import { useMapPreferences, type LocationProblem } from './use-map-preferences';

export type DeviceState = ReturnType<typeof useDevice.getState>;

export function getPositionCity({ position }: DeviceState): CityId | null {
  return position && findCity(position);
}

export function getLocationProblem({ locationAccess, position }: DeviceState): LocationProblem | null {
  if (!locationAccess) return null;
  if (locationAccess.foreground !== 'granted') return 'locationOff';
  if (!locationAccess.areServicesEnabled) return 'servicesOff';
  if (!locationAccess.isPrecise) return 'approximateLocation';
  return position && findCity(position) === null ? 'outsideCities' : null;
}

export function dismissLocationProblem(dismissedProblem: LocationProblem): void {
  useMapPreferences.setState({ dismissedProblem });
}

export function resetDismissedProblem(device: DeviceState): void {
  if (useMapPreferences.getState().dismissedProblem && device.position && !getLocationProblem(device)) {
    useMapPreferences.setState({ dismissedProblem: null });
  }
}
