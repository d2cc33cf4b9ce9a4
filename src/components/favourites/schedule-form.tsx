import type { AlertSchedule } from '@darbak/core/alert-policy';
import { WORKDAYS } from '@darbak/core/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { Clock } from '../ui/icons';
import { ToggleRow } from '../ui/list';
import { TimeStepper } from '../ui/time-stepper';
import { WeekdayPicker } from '../ui/weekday-picker';

interface ScheduleFormProps {
  initialSchedule: AlertSchedule | null;
  onSave: (schedule: AlertSchedule | null) => void;
}

const MORNING_COMMUTE: AlertSchedule = { weekdays: WORKDAYS, startMinute: 6 * 60, endMinute: 9 * 60 };

export function ScheduleForm({ initialSchedule, onSave }: ScheduleFormProps): ReactNode {
  const { t } = useTranslation();
  const [schedule, setSchedule] = useState(initialSchedule);
  return (
    <>
      <ToggleRow
        icon={Clock}
        title={t('favourites.anyTime')}
        isOn={schedule === null}
        onChange={(isAnyTime) => setSchedule(isAnyTime ? null : (initialSchedule ?? MORNING_COMMUTE))}
      />
      {schedule && (
        <>
          <WeekdayPicker weekdays={schedule.weekdays} onChange={(weekdays) => setSchedule({ ...schedule, weekdays })} />
          <TimeStepper
            label={t('common.from')}
            minuteOfDay={schedule.startMinute}
            onChange={(startMinute) => setSchedule({ ...schedule, startMinute })}
          />
          <TimeStepper
            label={t('common.to')}
            minuteOfDay={schedule.endMinute}
            onChange={(endMinute) => setSchedule({ ...schedule, endMinute })}
          />
        </>
      )}
      <Button label={t('common.save')} disabled={schedule?.weekdays.length === 0} onPress={() => onSave(schedule)} />
    </>
  );
}
