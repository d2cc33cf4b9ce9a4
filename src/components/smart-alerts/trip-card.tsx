import { getPublicHoliday } from '@darbak/core/calendar';
import { getLocalDay, getWeekday } from '@darbak/core/time';
import { View } from '@tamagui/core';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '@/hooks/device/use-now';
import { useServices } from '@/hooks/use-services';
import { formatMinuteOfDay, formatWeekdays } from '@/i18n/format';
import { describeStops, getTripName } from '@/i18n/smart-alert-text';
import type { SmartAlertTrip } from '@/lib/smart-alerts/patterns';
import { getPauseReason } from '@/lib/smart-alerts/pauses';
import { getScheduledMinute } from '@/lib/smart-alerts/schedule';
import { resumePattern, updatePattern, useSmartAlerts, useVisitTracker } from '@/store/smart-alerts/use-smart-alerts';
import { Banner } from '../ui/banner';
import { BellOff } from '../ui/icons';
import { Card, Row } from '../ui/layout';
import { MenuButton } from '../ui/menu-sheet';
import { Text } from '../ui/text';
import { WeekdayChips } from '../ui/weekday-picker';
import { Confirmation } from './confirmation';

/** Says why the trip sends no alert today. */
function PauseNotice({ trip }: { trip: SmartAlertTrip }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const nowMs = useNowMs();
  const visits = useSmartAlerts((state) => state.visits);
  const tracker = useVisitTracker();
  const { id, skipsHolidays, weekdays } = trip.pattern;

  const reason = getPauseReason(trip, { visits, tracker }, nowMs);
  if (reason) {
    const resume = { label: t('smartAlerts.resume'), onPress: () => resumePattern(services, id) };
    const action = reason === 'missedDays' ? resume : undefined;
    return <Banner icon={BellOff} message={t(`smartAlerts.pauses.${reason}`)} action={action} />;
  }

  const today = getLocalDay(nowMs);
  const holiday = getPublicHoliday(today);
  if (!holiday || !skipsHolidays || !weekdays.includes(getWeekday(today))) return null;
  return (
    <Banner icon={BellOff} message={t('smartAlerts.holidayToday', { holiday: t(`smartAlerts.holidays.${holiday}`) })} />
  );
}

export function TripCard({ trip, onMenuPress }: { trip: SmartAlertTrip; onMenuPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { pattern, stops } = trip;
  const { weekdays, timeKind } = pattern;
  const name = getTripName(trip);
  const minutes = uniq(weekdays.map((weekday) => getScheduledMinute(pattern, weekday)));
  const hasOneTime = minutes.length === 1;
  return (
    <Card>
      <Row gap={2}>
        <View flex={1} alignItems="flex-start">
          <Text variant="title">
            {hasOneTime
              ? t(`smartAlerts.scheduledTime.${timeKind}`, { time: formatMinuteOfDay(minutes[0]) })
              : t(`smartAlerts.variedTimes.${timeKind}`)}
          </Text>
          <Text>{name}</Text>
        </View>
        {pattern.origin !== 'manual' && (
          <Confirmation
            name={name}
            isConfirmed={pattern.confirmed}
            onConfirm={() => updatePattern(pattern.id, { confirmed: true })}
          />
        )}
        <MenuButton name={name} onPress={onMenuPress} />
      </Row>
      {stops.length > 0 && (
        <Text variant="caption" marginTop={-8}>
          {describeStops(stops)}
        </Text>
      )}
      {hasOneTime ? (
        <WeekdayChips weekdays={weekdays} />
      ) : (
        minutes.map((minute) => (
          <Row key={minute} justifyContent="space-between">
            <Text variant="muted">
              {formatWeekdays(weekdays.filter((weekday) => getScheduledMinute(pattern, weekday) === minute))}
            </Text>
            <Text variant="label" flexShrink={0}>
              {formatMinuteOfDay(minute)}
            </Text>
          </Row>
        ))
      )}
      {!pattern.skipsHolidays && <Text variant="caption">{t('smartAlerts.includesHolidays')}</Text>}
      <PauseNotice trip={trip} />
    </Card>
  );
}
