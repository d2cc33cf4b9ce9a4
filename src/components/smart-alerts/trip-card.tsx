import { View } from '@tamagui/core';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinuteOfDay, formatWeekdays } from '@/i18n/format';
import { describeStops, getTripName } from '@/i18n/smart-alert-text';
import type { SmartAlertTrip } from '@/lib/smart-alerts/patterns';
import { getScheduledMinute } from '@/lib/smart-alerts/schedule';
import { updatePattern } from '@/store/smart-alerts/use-smart-alerts';
import { Card, Row } from '../ui/layout';
import { MenuButton } from '../ui/menu-sheet';
import { Text } from '../ui/text';
import { WeekdayChips } from '../ui/weekday-picker';
import { Confirmation } from './confirmation';
import { PauseNotice } from './pause-notice';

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
