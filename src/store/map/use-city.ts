import { CITIES, findCity, type CityId } from '@darbak/core/cities';
import { toLatLng, type LatLng } from '@darbak/core/geo';
import { create } from 'zustand';
import { t } from '@/i18n';
import type { Services } from '@/services/services';
import { canLocate, requestLocation, useDevice } from '../device/use-device';
import { updatePreferences } from '../settings/use-preferences';
import { showToast } from '../ui/use-toast';
import { dismissLocationProblem, getLocationProblem, getPositionCity, type DeviceState } from './location-problem';
import { useMapPreferences } from './use-map-preferences';
import { requestViewport, useMapViewport, ZOOMS } from './use-map-viewport';

/** `pickedCity` is null while the app follows the user's position. */
export const useCity = create<{ pickedCity: CityId | null }>(() => ({ pickedCity: null }));

function showCityCentre(city: CityId): void {
  requestViewport({ centre: CITIES[city].centre, zoom: ZOOMS.city }, false);
}

function showPosition(position: LatLng, zoom: number): void {
  if (findCity(position)) useCity.setState({ pickedCity: null });
  requestViewport({ centre: toLatLng(position), zoom }, true);
}

/** Undoes a pan and a pick, unless the user is in none of the cities. */
export function returnToPosition(): void {
  const { position } = useDevice.getState();
  if (position && findCity(position)) showPosition(position, ZOOMS.neighbourhood);
}

/** Centres the camera on the latest position and keeps its zoom. */
export function followPosition(): void {
  const { position } = useDevice.getState();
  const { requestedViewport, isFollowing } = useMapViewport.getState();
  if (!isFollowing || !position || !requestedViewport) return;
  requestViewport({ centre: toLatLng(position), zoom: requestedViewport.zoom }, true);
}

/** Makes `city` the active one and leaves the camera alone. */
export function activateCity(city: CityId): void {
  const device = useDevice.getState();
  const positionCity = getPositionCity(device);
  useCity.setState({ pickedCity: city === positionCity ? null : city });
  if (canLocate(device) && !positionCity) useMapPreferences.setState({ recentCity: city });
}

/** A pick that answers the location banner closes it, and is where the next launch opens. */
export function pickCity(city: CityId): void {
  activateCity(city);
  showCityCentre(city);
  const problem = getLocationProblem(useDevice.getState());
  if (!problem || problem === 'approximateLocation' || problem === useMapPreferences.getState().dismissedProblem) {
    return;
  }
  dismissLocationProblem(problem);
  useMapPreferences.setState({ recentCity: city });
}

/** The default replaces every earlier pick. A position in a city still comes first. */
export function setDefaultCity(defaultCity: CityId): void {
  updatePreferences({ defaultCity });
  if (getPositionCity(useDevice.getState())) return;
  useCity.setState({ pickedCity: null });
  useMapPreferences.setState({ recentCity: null });
  showCityCentre(defaultCity);
}

export function locateUser(services: Services): void {
  const device = useDevice.getState();
  if (device.position) showPosition(device.position, ZOOMS.street);
  else if (canLocate(device)) showToast(t('route.locating'));
  else void requestLocation(services);
}

/** Switches to each city that the user enters. */
export function trackPositionCity(device: DeviceState, previous: DeviceState): void {
  const city = getPositionCity(device);
  if (!device.position || !city || city === getPositionCity(previous)) return;
  useMapPreferences.setState({ recentCity: city });
  // The first location can take many seconds, and must not undo a pick that was made in the meantime.
  const { pickedCity } = useCity.getState();
  if (previous.position || !pickedCity || pickedCity === city) showPosition(device.position, ZOOMS.neighbourhood);
}

/** Turning location on lets the position replace a pick. */
export function trackLocationAccess(device: DeviceState, previous: DeviceState): void {
  const { pickedCity } = useCity.getState();
  if (!pickedCity || !canLocate(device) || !previous.locationAccess || canLocate(previous)) return;
  useMapPreferences.setState({ recentCity: pickedCity });
  useCity.setState({ pickedCity: null });
}
