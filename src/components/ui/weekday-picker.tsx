import { ALL_WEEKDAYS } from '@darbak/core/time';
import { View } from '@tamagui/core';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWeekdays, getWeekdayName } from '@/i18n/format';
import { Row } from './layout';
import { Text } from './text';
import { FieldError } from './text-field';
import { TONES, type Tone } from './tones';
import { Touchable } from './touchable';

function WeekdayChip({ weekday, tone }: { weekday: number; tone: Tone }): ReactNode {
  const { t } = useTranslation();
  const { background, foreground } = TONES[tone];
  return (
    <View
      flex={1}
      alignSelf="stretch"
      justifyContent="center"
      backgroundColor={`$${background}`}
      borderRadius={10}
      paddingVertical={4}
    >
      <Text variant="caption" color={`$${foreground}`} textAlign="center" numberOfLines={1} adjustsFontSizeToFit>
        {t('common.shortWeekdays', { returnObjects: true })[weekday]}
      </Text>
    </View>
  );
}

export function WeekdayChips({ weekdays }: { weekdays: number[] }): ReactNode {
  return (
    <Row role="img" tabIndex={0} aria-label={formatWeekdays(weekdays)} gap={3}>
      {ALL_WEEKDAYS.map((weekday) => (
        <WeekdayChip key={weekday} weekday={weekday} tone={weekdays.includes(weekday) ? 'primary' : 'unknown'} />
      ))}
    </Row>
  );
}

export function WeekdayPicker({
  weekdays,
  onChange,
}: {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View gap={4}>
      <Text variant="label">{t('common.days')}</Text>
      <Row gap={0}>
        {ALL_WEEKDAYS.map((weekday) => (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={getWeekdayName(weekday)}
            aria-checked={weekdays.includes(weekday)}
            flex={1}
            minWidth={0}
            paddingHorizontal={1.5}
            onPress={() => onChange(xor(weekdays, [weekday]).sort())}
          >
            <WeekdayChip weekday={weekday} tone={weekdays.includes(weekday) ? 'primary' : 'unknown'} />
          </Touchable>
        ))}
      </Row>
      {weekdays.length === 0 && <FieldError message={t('common.daysRequired')} />}
    </View>
  );
}
