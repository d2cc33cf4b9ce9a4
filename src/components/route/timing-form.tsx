import { getLocalDay, getMinuteOfDay, getTimeMs, HOUR_MS, MINUTE_MS } from '@darbak/core/time';
import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { t } from '@/i18n';
import type { TripDraft, TripTiming } from '@/lib/route/trip-draft';
import { IftarChip } from '../prayer/iftar-chip';
import { Button } from '../ui/button';
import { Chip, ChipRow } from '../ui/chip';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { FieldError } from '../ui/text-field';
import { TimeStepper } from '../ui/time-stepper';
import { Touchable } from '../ui/touchable';
import { formatTripDay, MAX_DAY_OFFSET } from './timing-text';

interface TimingFormProps {
  draft: TripDraft;
  nowMs: number;
  /** Receives undefined for a departure now. */
  onSave: (timing: TripTiming | undefined) => void;
}

const KINDS = ['now', 'depart', 'arrive'] as const;
type Kind = (typeof KINDS)[number];

const HALF_DAY_MINUTES = 12 * 60;
const HALF_HOUR_MS = 30 * MINUTE_MS;
const SHEET_PADDING = 20;

function KindSelector({ selected, onSelect }: { selected: Kind; onSelect: (kind: Kind) => void }): ReactNode {
  return (
    <Row role="radiogroup" gap={0} padding={3} backgroundColor="$surfaceMuted" borderRadius="$pill">
      {KINDS.map((kind) => (
        <Touchable
          key={kind}
          role="radio"
          aria-checked={kind === selected}
          flex={1}
          justifyContent="center"
          borderRadius="$pill"
          backgroundColor={kind === selected ? '$accent' : undefined}
          onPress={() => onSelect(kind)}
        >
          <Text variant="label" color={kind === selected ? '$onAccent' : '$text'}>
            {t(`route.timing.kinds.${kind}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

export function TimingForm({ draft, nowMs, onSave }: TimingFormProps): ReactNode {
  const [timeKind, setTimeKind] = useState(draft.timing?.timeKind ?? 'arrive');
  const [timeMs, setTimeMs] = useState(
    draft.timing?.timeMs ?? Math.ceil((nowMs + HOUR_MS) / HALF_HOUR_MS) * HALF_HOUR_MS,
  );
  const [today, localDay] = [nowMs, timeMs].map(getLocalDay);
  const minuteOfDay = getMinuteOfDay(timeMs);
  const setMinuteOfDay = (minute: number): void => setTimeMs(getTimeMs(localDay, minute));

  return (
    <>
      <KindSelector selected={timeKind} onSelect={(kind) => (kind === 'now' ? onSave(undefined) : setTimeKind(kind))} />
      <ChipRow inset={SHEET_PADDING}>
        {range(today, today + MAX_DAY_OFFSET + 1).map((day) => (
          <Chip
            key={day}
            tone="neutral"
            label={formatTripDay(getTimeMs(day, 0), nowMs)}
            isSelected={day === localDay}
            onPress={() => setTimeMs(getTimeMs(day, minuteOfDay))}
          />
        ))}
      </ChipRow>
      <TimeStepper label={t(`route.timing.fields.${timeKind}`)} minuteOfDay={minuteOfDay} onChange={setMinuteOfDay} />
      <Row flexWrap="wrap" rowGap={0}>
        {(['morning', 'evening'] as const).map((half, index) => (
          <Chip
            key={half}
            tone="neutral"
            label={t(`route.timing.${half}`)}
            isSelected={Math.floor(minuteOfDay / HALF_DAY_MINUTES) === index}
            onPress={() => setMinuteOfDay(index * HALF_DAY_MINUTES + (minuteOfDay % HALF_DAY_MINUTES))}
          />
        ))}
        {timeKind === 'arrive' && (
          <IftarChip destination={draft.destination} timeMs={timeMs} nowMs={nowMs} onSelect={setTimeMs} />
        )}
      </Row>
      {timeMs <= nowMs && <FieldError message={t('route.timing.passed')} />}
      <Button label={t('common.done')} disabled={timeMs <= nowMs} onPress={() => onSave({ timeKind, timeMs })} />
    </>
  );
}
