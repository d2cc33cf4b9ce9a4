import { HOLY_MOSQUES, findCrowdPeriod, type CrowdWarning } from '@/lib/prayer/holy-mosques';
import { useNowMs } from '../device/use-now';
import { useActiveCity } from './use-active-city';

/** Returns a warning while the active city's holy mosque is in a crowd period, which typical speeds do not include. */
export function useCityCrowdWarning(): CrowdWarning | null {
  const activeCity = useActiveCity();
  const nowMs = useNowMs();
  const mosque = HOLY_MOSQUES.find(({ city }) => city === activeCity);
  const period = mosque && findCrowdPeriod(mosque, nowMs);
  return period ? { mosque, period } : null;
}
