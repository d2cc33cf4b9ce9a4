import { useEffect, useState } from 'react';
import { finishStop } from '@/store/navigation/navigation-session';

export type FinishStop = typeof finishStop;

const DOUBLE_TAP_WINDOW_MS = 600;

/** Finishing a stop puts other controls under the finger, so `isInputLocked` is true for `DOUBLE_TAP_WINDOW_MS`. */
export function useStopCompletion(): { finishStopOnce: FinishStop; isInputLocked: boolean } {
  const [isInputLocked, setIsInputLocked] = useState(false);

  useEffect(() => {
    if (!isInputLocked) return;
    const timer = setTimeout(() => setIsInputLocked(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [isInputLocked]);

  const finishStopOnce: FinishStop = (outcome, stop) => {
    // A closing sheet is outside the screen's view, and still receives taps.
    if (isInputLocked) return;
    setIsInputLocked(true);
    finishStop(outcome, stop);
  };

  return { finishStopOnce, isInputLocked };
}
