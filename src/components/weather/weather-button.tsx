import { CITIES, type CityId } from '@darbak/core/cities';
import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePolledQuery } from '@/hooks/map/use-polled-query';
import { useServices } from '@/hooks/use-services';
import { joinFacts } from '@/i18n/format';
import { getWeatherQuery, WEATHER_REFRESH_INTERVAL_MS } from '@/store/weather/weather-query';
import { OutdatedBanner } from '../map/outdated-banner';
import { NextPrayer } from '../prayer/next-prayer';
import { Icon } from '../ui/icon';
import { MoonStar, Sun } from '../ui/icons';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { WeatherDetails } from './weather-details';

export function WeatherButton({ city }: { city: CityId }): ReactNode {
  const { t } = useTranslation();
  const { data: weather, ageMs, isFailing } = usePolledQuery(getWeatherQuery(useServices(), city));
  const [isOpen, setIsOpen] = useState(false);
  if (!weather) return null;

  const isOutdated = isFailing || ageMs > 2 * WEATHER_REFRESH_INTERVAL_MS;
  const values = { temperature: weather.tempC, city: CITIES[city].name };
  return (
    <>
      <View width={1} height={18} backgroundColor="$border" />
      <Touchable
        aria-label={joinFacts(t('map.weather.label', values), isOutdated && t('map.weather.outdated'))}
        paddingHorizontal={12}
        gap={6}
        onPress={() => setIsOpen(true)}
      >
        <Icon icon={weather.isDay ? Sun : MoonStar} size={17} color={isOutdated ? 'textMuted' : 'accent'} />
        <Text variant="label" color={isOutdated ? '$textMuted' : '$text'}>
          {t('map.weather.degrees', { value: weather.tempC })}
        </Text>
        {isOutdated && <Text variant="caption">{t('map.weather.outdated')}</Text>}
      </Touchable>
      <Sheet isOpen={isOpen} title={t('map.weather.title', values)} onClose={() => setIsOpen(false)}>
        {isOutdated && <OutdatedBanner updatedAt={weather.fetchedAt} ageMs={ageMs} />}
        <WeatherDetails weather={weather} />
        <NextPrayer city={city} />
      </Sheet>
    </>
  );
}
