import type { NativeLibraries } from './libraries';

/** expo-location's own stop functions need the permission, which the user may have revoked. */
export async function unregisterTask({ TaskManager }: NativeLibraries, name: string): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(name)) await TaskManager.unregisterTaskAsync(name);
}
