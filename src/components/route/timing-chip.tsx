import { useState, type ReactNode } from 'react';
import { t } from '@/i18n';
import { formatClockTime } from '@/i18n/format';
import type { TripDraft, TripTiming } from '@/lib/route/trip-draft';
import { setTripTiming } from '@/store/route/use-trip-draft';
import { Chip } from '../ui/chip';
import { Clock } from '../ui/icons';
import { Sheet } from '../ui/sheet';
import { TimingForm } from './timing-form';
import { formatTripTime } from './timing-text';

interface TimingChipProps {
  draft: TripDraft;
  nowMs: number;
  isFloating: boolean;
}

export function TimingChip({ draft, nowMs, isFloating }: TimingChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const hasDeparturePassed = draft.timing?.timeKind === 'depart' && draft.timing.timeMs <= nowMs;
  const timing = hasDeparturePassed ? undefined : draft.timing;
  const kind = t(`route.timing.kinds.${timing?.timeKind ?? 'now'}`);
  const time = timing ? `${kind} ${formatTripTime(timing.timeMs, nowMs)}` : kind;

  function saveTiming(newTiming: TripTiming | undefined): void {
    setIsOpen(false);
    setTripTiming(newTiming);
  }

  return (
    <>
      <Chip
        tone={isFloating ? 'surface' : 'neutral'}
        icon={Clock}
        label={timing && isFloating ? formatClockTime(timing.timeMs) : time}
        accessibilityLabel={t('route.timing.change', { time })}
        isFloating={isFloating}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('route.timing.title')} onClose={() => setIsOpen(false)}>
        <TimingForm draft={draft} nowMs={nowMs} onSave={saveTiming} />
      </Sheet>
    </>
  );
}
