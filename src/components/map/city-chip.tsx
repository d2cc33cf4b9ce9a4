import { CITIES } from '@darbak/core/cities';
import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveCity } from '@/hooks/map/use-active-city';
import { pickCity } from '@/store/map/use-city';
import { FLOATING_SHADOW } from '@/tamagui.config';
import { Icon } from '../ui/icon';
import { ChevronDown } from '../ui/icons';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { WeatherButton } from '../weather/weather-button';
import { CitySheet } from './city-picker';

/** One chip with two buttons: the city opens the city list, and its temperature opens the weather. */
export function CityChip(): ReactNode {
  const { t } = useTranslation();
  const city = useActiveCity();
  const [isOpen, setIsOpen] = useState(false);
  const { name } = CITIES[city];
  return (
    <Row position="relative" gap={0}>
      {/* The pill is as high as other chips, and the buttons keep their full touch height. */}
      <View
        position="absolute"
        top={4}
        bottom={4}
        left={0}
        right={0}
        backgroundColor="$surface"
        borderRadius="$pill"
        boxShadow={FLOATING_SHADOW}
      />
      <Row position="relative" gap={0}>
        <Touchable
          aria-label={t('map.changeCity', { city: name })}
          paddingHorizontal={12}
          gap={4}
          onPress={() => setIsOpen(true)}
        >
          <Text variant="label">{name}</Text>
          <Icon icon={ChevronDown} size={16} color="textMuted" />
        </Touchable>
        <WeatherButton city={city} />
      </Row>
      <CitySheet isOpen={isOpen} selected={city} onSelect={pickCity} onClose={() => setIsOpen(false)} />
    </Row>
  );
}
