import type { CityId } from '@darbak/core/cities';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-services';
import { dismissLocationProblem } from '@/store/map/location-problem';
import { setDefaultCity } from '@/store/map/use-city';
import { updatePreferences } from '@/store/settings/use-preferences';
import { Button, TextButton } from '../ui/button';
import { IconBadge } from '../ui/icon';
import { CarFront, Navigation, Search } from '../ui/icons';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { CityList } from './city-list';
import { OnboardingPage } from './onboarding-page';

const LOCATION_USES = [
  { name: 'traffic', icon: CarFront },
  { name: 'search', icon: Search },
  { name: 'navigation', icon: Navigation },
] as const;

function finishOnboarding(): void {
  updatePreferences({ hasOnboarded: true });
}

function finishWithCity(city: CityId): void {
  setDefaultCity(city);
  dismissLocationProblem('locationOff');
  finishOnboarding();
}

export function LocationPermissionScreen(): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  if (isChoosingCity) {
    return (
      <OnboardingPage subject="position">
        <CityList onSelect={finishWithCity} onBack={() => setIsChoosingCity(false)} />
      </OnboardingPage>
    );
  }

  return (
    <OnboardingPage subject="position">
      <Text role="heading" variant="heading">
        {t('onboarding.locationTitle')}
      </Text>
      {LOCATION_USES.map(({ name, icon }) => (
        <Row key={name} gap={12}>
          <IconBadge icon={icon} size={36} />
          <Text variant="label">{t(`onboarding.locationUses.${name}`)}</Text>
        </Row>
      ))}
      <Text variant="muted">{t('onboarding.locationBody')}</Text>
      <Button
        label={t('onboarding.allowLocation')}
        onPress={() => location.requestForegroundPermission().finally(finishOnboarding)}
      />
      <TextButton label={t('onboarding.chooseCity')} onPress={() => setIsChoosingCity(true)} />
    </OnboardingPage>
  );
}
