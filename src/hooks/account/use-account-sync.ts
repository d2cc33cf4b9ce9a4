import { SECOND_MS } from '@darbak/core/time';
import { noop, retry } from 'es-toolkit';
import { useEffect } from 'react';
import { syncAccount } from '@/store/account/account';
import { useSession } from '@/store/account/use-session';
import { useDevice } from '@/store/device/use-device';
import { useInterval } from '../device/use-interval';
import { useServices } from '../use-services';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Syncs at launch, on resume, on reconnection, and when the session or `routesKey` changes, until a sync succeeds. */
export function useAccountSync(routesKey: string): void {
  const services = useServices();
  const isConnected = useDevice((state) => state.isOnline && state.isForeground);
  const { userId, isSigningOut, deletionSentAtMs } = useSession();

  useEffect(() => {
    if (!isConnected || userId === null) return;
    const controller = new AbortController();
    retry(() => syncAccount(services), { delay: RETRY_INTERVAL_MS, signal: controller.signal }).catch(noop);
    return () => controller.abort();
  }, [isConnected, isSigningOut, routesKey, services, userId]);

  const isDeletionUnconfirmed = deletionSentAtMs !== null;
  useInterval(() => void syncAccount(services).catch(noop), RETRY_INTERVAL_MS, isConnected && isDeletionUnconfirmed);
}
