import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getNextTargetName } from '@/store/navigation/trip-text';
import { useNavigation } from '@/store/navigation/use-navigation';
import { Banner } from '../ui/banner';
import { Navigation } from '../ui/icons';

/** Leads back to the running trip that a shared location has covered. */
export function TripBanner({ isFloating }: { isFloating: boolean }): ReactNode {
  const { t } = useTranslation();
  const name = useNavigation(({ trip }) =>
    trip && trip.state.status !== 'arrived' ? getNextTargetName(trip) : undefined,
  );
  if (name === undefined) return null;
  return (
    <Banner
      icon={Navigation}
      tone={isFloating ? 'surface' : 'accent'}
      message={t('search.tripContinues', { name })}
      action={{ label: t('search.returnToTrip'), onPress: () => router.dismissTo('/navigation') }}
    />
  );
}
