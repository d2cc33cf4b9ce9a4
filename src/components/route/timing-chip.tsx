import { getLocalDay } from '@darbak/core/time';
import { useState, type ReactNode } from 'react';
import { t } from '@/i18n';
import { formatClockTime } from '@/i18n/format';
import type { TripDraft, TripTiming } from '@/lib/route/trip-draft';
import { setTripTiming } from '@/store/route/use-trip-draft';
import { Chip } from '../ui/chip';
import { Clock } from '../ui/icons';
import { Sheet } from '../ui/sheet';
import { formatTripDay, TimingForm } from './timing-form';

function formatTiming({ timeKind, timeMs }: TripTiming, nowMs: number): string {
  const isToday = getLocalDay(timeMs) === getLocalDay(nowMs);
  const clockTime = t(`route.timing.clockTime.${timeKind}`, { time: formatClockTime(timeMs) });
  const time = isToday ? clockTime : `${formatTripDay(timeMs, nowMs)} ${clockTime}`;
  return t(`route.timing.chosen.${timeKind}`, { time });
}

export function TimingChip({ draft, nowMs }: { draft: TripDraft; nowMs: number }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const hasDeparturePassed = draft.timing?.timeKind === 'depart' && draft.timing.timeMs <= nowMs;
  const timing = hasDeparturePassed ? undefined : draft.timing;
  const label = timing ? formatTiming(timing, nowMs) : t('route.timing.kinds.now');

  function saveTiming(newTiming: TripTiming | undefined): void {
    setIsOpen(false);
    setTripTiming(newTiming);
  }

  return (
    <>
      <Chip
        tone={timing ? 'accent' : 'neutral'}
        icon={Clock}
        label={label}
        accessibilityLabel={t('route.timing.change', { time: label })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('route.timing.title')} onClose={() => setIsOpen(false)}>
        <TimingForm draft={draft} nowMs={nowMs} onSave={saveTiming} />
      </Sheet>
    </>
  );
}
