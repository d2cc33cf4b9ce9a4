import type { WeatherSnapshot } from '@darbak/core/api/weather';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatHour } from '@/i18n/format';
import { Icon, IconBadge } from '../ui/icon';
import { MoonStar, Sun } from '../ui/icons';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

export function WeatherDetails({ weather }: { weather: WeatherSnapshot }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row gap={14}>
        <IconBadge icon={weather.isDay ? Sun : MoonStar} size={60} />
        <Text variant="display">{t('map.weather.degrees', { value: weather.tempC })}</Text>
        <View flex={1}>
          <Text variant="label">{t(weather.isDay ? 'map.weather.day' : 'map.weather.night')}</Text>
          <Text variant="caption">{t('map.weather.range', { min: weather.minTempC, max: weather.maxTempC })}</Text>
        </View>
      </Row>
      <Row backgroundColor="$surfaceMuted" borderRadius="$card" paddingVertical={12} paddingHorizontal={4} gap={0}>
        {weather.nextHours.map(({ time, tempC, isDay }) => (
          <View key={time} flex={1} alignItems="center" gap={4}>
            <Text variant="caption" textAlign="center">
              {formatHour(Date.parse(time))}
            </Text>
            <Icon icon={isDay ? Sun : MoonStar} color="accent" />
            <Text variant="label">{t('map.weather.degrees', { value: tempC })}</Text>
          </View>
        ))}
      </Row>
      <Text variant="caption">{t('map.weather.source')}</Text>
    </>
  );
}
