import type { ReactNode } from 'react';
import { getNextOccurrenceMs, SPECIAL_DAYS } from '../special-days';
import type { PreviewControls } from './preview-controls';

/** Each button counts from the real date, so that repeated jumps stay within the coming year. */
export function SpecialDaysSection({ controls }: { controls: PreviewControls }): ReactNode {
  return (
    <section>
      <h2>Special days</h2>
      {Object.entries(SPECIAL_DAYS).map(([name, specialDay]) => (
        <button key={name} onClick={() => controls.jumpToTime(getNextOccurrenceMs(specialDay, Date.now()))}>
          {name}
        </button>
      ))}
    </section>
  );
}
