import { pick } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinuteOfDay, getWeekdayName } from '@/i18n/format';
import { convertSchedule, getScheduledMinute } from '@/lib/smart-alerts/schedule';
import { TIME_KINDS, type TripSchedule } from '@/lib/smart-alerts/smart-alert-types';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Row } from '../ui/layout';
import { Toggle } from '../ui/list';
import { Text } from '../ui/text';
import { TimeStepper } from '../ui/time-stepper';
import { WeekdayPicker } from '../ui/weekday-picker';

interface ScheduleFieldsProps {
  schedule: TripSchedule;
  /** The time by which a change between departure and arrival moves the schedule. */
  durationS?: number;
  onChange: (schedule: TripSchedule) => void;
}

/** One stepper sets the time of the selected weekday, so that seven times fit in a sheet. */
function WeekdayTimeFields({ schedule, onChange }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const shortNames = t('common.shortWeekdays', { returnObjects: true });
  const { weekdays, minutesByWeekday } = schedule;
  const [pressedWeekday, setPressedWeekday] = useState(weekdays[0]);
  const selectedWeekday = weekdays.includes(pressedWeekday) ? pressedWeekday : weekdays[0];
  return (
    <>
      <Row flexWrap="wrap" columnGap={4} rowGap={0}>
        {weekdays.map((weekday) => (
          <Chip
            key={weekday}
            tone="neutral"
            label={`${shortNames[weekday]} ${formatMinuteOfDay(getScheduledMinute(schedule, weekday))}`}
            isSelected={weekday === selectedWeekday}
            onPress={() => setPressedWeekday(weekday)}
          />
        ))}
      </Row>
      <TimeStepper
        label={getWeekdayName(selectedWeekday)}
        minuteOfDay={getScheduledMinute(schedule, selectedWeekday)}
        onChange={(minute) =>
          onChange({ ...schedule, minutesByWeekday: { ...minutesByWeekday, [selectedWeekday]: minute } })
        }
      />
    </>
  );
}

export function ScheduleFields({ schedule, durationS = 0, onChange }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [hasWeekdayTimes, setHasWeekdayTimes] = useState(Object.keys(schedule.minutesByWeekday).length > 0);

  function toggleWeekdayTimes(isOn: boolean): void {
    setHasWeekdayTimes(isOn);
    onChange({ ...schedule, minutesByWeekday: {} });
  }

  return (
    <>
      <Row>
        {TIME_KINDS.map((timeKind) => (
          <Chip
            key={timeKind}
            tone="neutral"
            label={t(`smartAlerts.timeKinds.${timeKind}`)}
            isSelected={timeKind === schedule.timeKind}
            onPress={() => onChange(convertSchedule(schedule, timeKind, durationS))}
          />
        ))}
      </Row>
      {hasWeekdayTimes && schedule.weekdays.length > 0 ? (
        <WeekdayTimeFields schedule={schedule} onChange={onChange} />
      ) : (
        <TimeStepper
          label={t(`smartAlerts.timeLabels.${schedule.timeKind}`)}
          minuteOfDay={schedule.minuteOfDay}
          onChange={(minuteOfDay) => onChange({ ...schedule, minuteOfDay })}
        />
      )}
      <WeekdayPicker weekdays={schedule.weekdays} onChange={(weekdays) => onChange({ ...schedule, weekdays })} />
      <Row justifyContent="space-between" minHeight={44}>
        <Text variant="label">{t('smartAlerts.timePerWeekday')}</Text>
        <Toggle label={t('smartAlerts.timePerWeekday')} isOn={hasWeekdayTimes} onChange={toggleWeekdayTimes} />
      </Row>
    </>
  );
}

interface ScheduleFormProps extends Pick<ScheduleFieldsProps, 'durationS'> {
  initialSchedule: TripSchedule;
  onSave: (schedule: TripSchedule) => void;
}

export function ScheduleForm({ initialSchedule, durationS, onSave }: ScheduleFormProps): ReactNode {
  const { t } = useTranslation();
  const [schedule, setSchedule] = useState(
    pick(initialSchedule, ['weekdays', 'minuteOfDay', 'minutesByWeekday', 'timeKind']),
  );
  return (
    <>
      <ScheduleFields schedule={schedule} durationS={durationS} onChange={setSchedule} />
      <Button label={t('common.save')} disabled={schedule.weekdays.length === 0} onPress={() => onSave(schedule)} />
    </>
  );
}
