import { MINUTE_MS } from '@darbak/core/time';
import axios from 'axios';
import { FUNCTIONS_URL } from '../addresses';

const INTERVALS_MS = { aggregateTraffic: MINUTE_MS, checkFavourites: 15 * MINUTE_MS };

async function runScheduledFunction(name: string): Promise<void> {
  await axios.post(`${FUNCTIONS_URL}/${name}-0`, {});
}

/** The Functions emulator runs no schedules, so this does. */
export function startScheduler(): void {
  for (const [name, intervalMs] of Object.entries(INTERVALS_MS)) {
    setInterval(() => runScheduledFunction(name).catch((error) => console.warn(`${name}: ${error}`)), intervalMs);
  }
}
