import type { WeatherSnapshot } from '@darbak/core/api/weather';
import { CITIES } from '@darbak/core/cities';
import { View } from '@tamagui/core';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveCity } from '@/hooks/map/use-active-city';
import { useServices } from '@/hooks/use-services';
import { formatHour } from '@/i18n/format';
import { useDevice } from '@/store/device/use-device';
import { getWeatherQuery } from '@/store/weather/weather-query';
import { Banner } from '../ui/banner';
import { Chip } from '../ui/chip';
import { Icon, IconBadge } from '../ui/icon';
import { MoonStar, Sun, WifiOff } from '../ui/icons';
import { Row } from '../ui/layout';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

function WeatherDetails({ weather }: { weather: WeatherSnapshot }): ReactNode {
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

export function WeatherChip(): ReactNode {
  const { t } = useTranslation();
  const { data: weather, isError } = useQuery({
    ...getWeatherQuery(useServices(), useActiveCity()),
    enabled: useIsFocused(),
  });
  const isOutdated = !useDevice((state) => state.isOnline) || isError;
  const [isOpen, setIsOpen] = useState(false);
  if (!weather) return null;

  const values = { temperature: weather.tempC, city: CITIES[weather.city].name };
  return (
    <>
      <Chip
        label={t('map.weather.chip', values)}
        accessibilityLabel={t('map.weather.label', values)}
        icon={weather.isDay ? Sun : MoonStar}
        isFloating
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('map.weather.title', values)} onClose={() => setIsOpen(false)}>
        {isOutdated && <Banner icon={WifiOff} message={t('common.outdated')} />}
        <WeatherDetails weather={weather} />
      </Sheet>
    </>
  );
}
