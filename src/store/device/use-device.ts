import { isEqual } from 'es-toolkit';
import { create } from 'zustand';
import type { LocationFix } from '@/lib/location-fix';
import type { PermissionState } from '@/services/device';
import type { LocationAccess } from '@/services/location';
import type { Services } from '@/services/services';
import { updatePreferences } from '../settings/use-preferences';

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** Null until it has been read. */
  locationAccess: LocationAccess | null;
  notificationPermission: PermissionState | null;
  /** Null without location, until the first one arrives, and when a resume leaves it outdated. */
  position: LocationFix | null;
}

export const useDevice = create<DeviceState>(() => ({
  isOnline: true,
  isForeground: false,
  locationAccess: null,
  notificationPermission: null,
  position: null,
}));

export function canLocate({ locationAccess }: DeviceState): boolean {
  return locationAccess?.foreground === 'granted' && locationAccess.areServicesEnabled;
}

export function setPosition(position: LocationFix | null): void {
  useDevice.setState({ position });
}

export async function refreshPermissions({ location, notifications }: Services): Promise<void> {
  const [locationAccess, notificationPermission] = await Promise.all([
    location.getAccess(),
    notifications.getPermission(),
  ]);
  if (!isEqual(locationAccess, useDevice.getState().locationAccess)) useDevice.setState({ locationAccess });
  useDevice.setState((state) => ({ notificationPermission, position: canLocate(state) ? state.position : null }));
}

/** Asks for foreground location, or opens the settings in which the user can remove what blocks it. */
export async function requestLocation(services: Services): Promise<void> {
  const access = await services.location.getAccess();
  if (access.foreground === 'requestable') await services.location.requestForegroundPermission();
  else if (!access.areServicesEnabled) await services.location.openLocationSettings();
  else if (access.foreground === 'blocked' || !access.isPrecise) await services.device.openAppSettings();
  await refreshPermissions(services);
}

export async function requestBackgroundLocation(services: Services): Promise<void> {
  await requestLocation(services);
  const { foreground, background } = await services.location.getAccess();
  if (foreground !== 'granted') return;
  if (background === 'requestable') await services.location.requestBackgroundPermission();
  if (background === 'blocked') await services.device.openAppSettings();
  await refreshPermissions(services);
}

export async function requestNotifications(services: Services): Promise<void> {
  updatePreferences({ pushToken: await services.push.register() });
  await refreshPermissions(services);
}
