import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeparturePattern } from '@/lib/smart-alerts/smart-alert-types';
import { Button } from '../ui/button';
import { TimeStepper } from '../ui/time-stepper';
import { WeekdayPicker } from '../ui/weekday-picker';

export type DepartureSchedule = Pick<DeparturePattern, 'weekdays' | 'minuteOfDay'>;

interface DepartureFormProps {
  initialSchedule: DepartureSchedule;
  canSave?: boolean;
  onSave: (schedule: DepartureSchedule) => void;
}

export function DepartureForm({ initialSchedule, canSave = true, onSave }: DepartureFormProps): ReactNode {
  const { t } = useTranslation();
  const [minuteOfDay, setMinuteOfDay] = useState(initialSchedule.minuteOfDay);
  const [weekdays, setWeekdays] = useState(initialSchedule.weekdays);
  return (
    <>
      <TimeStepper label={t('smartAlerts.time')} minuteOfDay={minuteOfDay} onChange={setMinuteOfDay} />
      <WeekdayPicker weekdays={weekdays} onChange={setWeekdays} />
      <Button
        label={t('common.save')}
        marginTop={6}
        disabled={!canSave || weekdays.length === 0}
        onPress={() => onSave({ weekdays, minuteOfDay })}
      />
    </>
  );
}
