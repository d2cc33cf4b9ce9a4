import { CITIES, CITY_IDS, type CityId } from '@darbak/core/cities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, type ChoiceControl } from '../ui/choice-sheet';

export function CitySheet(props: ChoiceControl<CityId>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceSheet title={t('map.chooseCity')} values={CITY_IDS} getLabel={(city) => CITIES[city].name} {...props} />
  );
}
