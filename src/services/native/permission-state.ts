import type { PermissionState } from '../device';

export function toPermissionState({
  granted,
  canAskAgain,
}: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}
