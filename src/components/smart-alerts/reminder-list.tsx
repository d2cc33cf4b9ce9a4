import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '@/hooks/device/use-now';
import { showDeletionToast } from '@/hooks/favourites/favourite-actions';
import { openSmartAlertTrip } from '@/hooks/route/trip-links';
import { formatClockTime, formatDay, joinFacts } from '@/i18n/format';
import { getTripName } from '@/i18n/smart-alert-text';
import type { SmartAlertTrip } from '@/lib/smart-alerts/patterns';
import { getScheduledTimeMs } from '@/lib/smart-alerts/schedule';
import { getTripTiming } from '@/lib/smart-alerts/trip-preview';
import { cancelReminder } from '@/store/smart-alerts/reminders';
import { updatePattern } from '@/store/smart-alerts/use-smart-alerts';
import { IconButton } from '../ui/button';
import { CalendarClock, X } from '../ui/icons';
import { Row } from '../ui/layout';
import { RowContent, RowGroup, SectionTitle } from '../ui/list';
import { Touchable } from '../ui/touchable';

interface Reminder extends SmartAlertTrip {
  scheduledAtMs: number;
}

function ReminderRow({ reminder, nowMs }: { reminder: Reminder; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const { pattern, scheduledAtMs } = reminder;
  const name = getTripName(reminder);
  const time = t(`smartAlerts.scheduledTime.${pattern.timeKind}`, { time: formatClockTime(scheduledAtMs) });

  function deleteReminder(): void {
    cancelReminder(pattern.id);
    showDeletionToast(name, () => updatePattern(pattern.id, { isDeleted: false }));
  }

  return (
    <Row gap={2}>
      <Touchable flex={1} onPress={() => openSmartAlertTrip(reminder, false, getTripTiming(pattern, nowMs))}>
        <RowContent icon={CalendarClock} title={joinFacts(formatDay(scheduledAtMs, nowMs), time)} subtitle={name} />
      </Touchable>
      <IconButton
        icon={X}
        color="textMuted"
        label={t('smartAlerts.cancelReminder', { name })}
        onPress={deleteReminder}
      />
    </Row>
  );
}

/** Lists the one-off reminders among `trips` whose time has not passed. */
export function ReminderList({ trips }: { trips: SmartAlertTrip[] }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const reminders = trips
    .flatMap((trip): Reminder | [] => {
      const { reminderDay } = trip.pattern;
      return reminderDay === null ? [] : { ...trip, scheduledAtMs: getScheduledTimeMs(trip.pattern, reminderDay) };
    })
    .filter(({ scheduledAtMs }) => scheduledAtMs > nowMs);
  if (reminders.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('smartAlerts.reminders')} />
      <RowGroup>
        {sortBy(reminders, ['scheduledAtMs']).map((reminder) => (
          <ReminderRow key={reminder.pattern.id} reminder={reminder} nowMs={nowMs} />
        ))}
      </RowGroup>
    </>
  );
}
