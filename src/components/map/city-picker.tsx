import { CITIES, CITY_IDS, type CityId } from '@darbak/core/cities';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveCity } from '@/hooks/map/use-active-city';
import { pickCity } from '@/store/map/use-city';
import { Chip } from '../ui/chip';
import { ChoiceSheet, type ChoiceControl } from '../ui/choice-sheet';
import { ChevronDown } from '../ui/icons';

export function CitySheet(props: ChoiceControl<CityId>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceSheet title={t('map.chooseCity')} values={CITY_IDS} getLabel={(city) => CITIES[city].name} {...props} />
  );
}

export function CityPicker({ isFloating }: { isFloating?: boolean }): ReactNode {
  const { t } = useTranslation();
  const city = useActiveCity();
  const [isOpen, setIsOpen] = useState(false);
  const { name } = CITIES[city];
  return (
    <>
      <Chip
        label={name}
        accessibilityLabel={t('map.changeCity', { city: name })}
        icon={ChevronDown}
        isFloating={isFloating}
        onPress={() => setIsOpen(true)}
      />
      <CitySheet isOpen={isOpen} selected={city} onSelect={pickCity} onClose={() => setIsOpen(false)} />
    </>
  );
}
