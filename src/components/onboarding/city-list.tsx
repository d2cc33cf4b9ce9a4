import { CITIES, CITY_IDS, type CityId } from '@darbak/core/cities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextButton } from '../ui/button';
import { Text } from '../ui/text';

/** Part of the page and not a sheet, because a choice unmounts the page at once. */
export function CityList({ onSelect, onBack }: { onSelect: (city: CityId) => void; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" variant="heading">
        {t('onboarding.cityTitle')}
      </Text>
      <Text variant="muted">{t('onboarding.cityBody')}</Text>
      {CITY_IDS.map((city) => (
        <Button key={city} label={CITIES[city].name} tone="accent" minHeight={44} onPress={() => onSelect(city)} />
      ))}
      <TextButton label={t('common.back')} onPress={onBack} />
    </>
  );
}
