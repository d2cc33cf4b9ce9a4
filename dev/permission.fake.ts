import type { PermissionState } from '@/services/device';
import type { PermissionResponse } from 'expo';
import type { PhonePlatform } from './device.fake';

const STATUSES = { granted: 'granted', requestable: 'undetermined', blocked: 'denied' };

export function toPermissionResponse(state: PermissionState): PermissionResponse {
  const status = STATUSES[state] as PermissionResponse['status'];
  return { status, granted: state === 'granted', canAskAgain: state !== 'blocked', expires: 'never' };
}

/** Returns the state after a request. iOS shows each dialog only once. */
export function applyDialogAnswer(
  platform: PhonePlatform,
  state: PermissionState,
  answer: PermissionState,
): PermissionState {
  if (state !== 'requestable') return state;
  return platform === 'ios' && answer === 'requestable' ? 'blocked' : answer;
}
