import type { Clock } from '@/services/clock';
import axios from 'axios';
import { PREVIEW_SERVER_URL } from '../addresses';

const CLOCK_URL = `${PREVIEW_SERVER_URL}/clock`;

/** The clock that the preview shares with the emulated functions. */
export class SharedClock implements Clock {
  private offsetMs = 0;

  getNowMs = (): number => Date.now() + this.offsetMs;
  getMonotonicMs = (): number => performance.now();

  async readFromBackend(): Promise<void> {
    this.offsetMs = (await axios.get(CLOCK_URL)).data.nowMs - Date.now();
  }

  async setNowMs(nowMs: number): Promise<void> {
    await axios.put(CLOCK_URL, { nowMs });
    this.offsetMs = nowMs - Date.now();
  }
}
