import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/store/settings/use-preferences';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Globe } from '../ui/icons';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { BrandMark } from './brand-mark';
import { OnboardingPage } from './onboarding-page';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  if (usePreferences((state) => state.userId !== null)) return <Redirect href="/location-permission" />;
  return (
    <OnboardingPage subject="route">
      <BrandMark />
      <Text fontSize="$subtitle" lineHeight="$title">
        {t('onboarding.pitch')}
      </Text>
      <Row marginBottom={6}>
        <Icon icon={Globe} color="textMuted" size={16} />
        <Text variant="caption">{t('onboarding.language')}</Text>
      </Row>
      <Button label={t('onboarding.continueAsGuest')} onPress={() => router.push('/location-permission')} />
      <Button label={t('onboarding.signIn')} tone="accent" onPress={() => router.push('/sign-in')} />
    </OnboardingPage>
  );
}
