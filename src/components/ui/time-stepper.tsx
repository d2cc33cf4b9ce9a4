import { wrapMinuteOfDay } from '@darbak/core/time';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinuteOfDay } from '@/i18n/format';
import { IconButton } from './button';
import { Minus, Plus } from './icons';
import { Row } from './layout';
import { Text } from './text';

interface TimeStepperProps {
  label: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

const STEP_MINUTES = { hour: 60, minutes: 5 };

export function TimeStepper({ label, minuteOfDay, onChange }: TimeStepperProps): ReactNode {
  const { t } = useTranslation();
  const roundedMinute = Math.round(minuteOfDay / STEP_MINUTES.minutes) * STEP_MINUTES.minutes;
  const addMinutes = (minutes: number): void => onChange(wrapMinuteOfDay(roundedMinute + minutes));

  return (
    <View gap={4}>
      <Row justifyContent="space-between">
        <Text variant="label">{label}</Text>
        <Text variant="title" color="$accent" aria-live="polite">
          {formatMinuteOfDay(minuteOfDay)}
        </Text>
      </Row>
      <Row>
        {(['hour', 'minutes'] as const).map((step) => (
          <Row
            key={step}
            flex={1}
            gap={0}
            justifyContent="space-between"
            backgroundColor="$surfaceMuted"
            borderRadius="$control"
          >
            <IconButton
              icon={Plus}
              label={t(`common.timeSteps.${step}.later`, { label })}
              onPress={() => addMinutes(STEP_MINUTES[step])}
            />
            <Text variant="badge" textAlign="center">
              {t(`common.timeSteps.${step}.unit`)}
            </Text>
            <IconButton
              icon={Minus}
              label={t(`common.timeSteps.${step}.earlier`, { label })}
              onPress={() => addMinutes(-STEP_MINUTES[step])}
            />
          </Row>
        ))}
      </Row>
    </View>
  );
}
