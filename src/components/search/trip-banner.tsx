import { isolateBidi } from '@darbak/core/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@/store/navigation/use-navigation';
import { Banner } from '../ui/banner';
import { Navigation } from '../ui/icons';

/** Leads back to the running trip that a shared location has covered. */
export function TripBanner({ isFloating }: { isFloating: boolean }): ReactNode {
  const { t } = useTranslation();
  const name = useNavigation(({ trip }) =>
    trip?.state.status === 'arrived' ? undefined : (trip?.state.stops.at(0)?.place ?? trip?.destination)?.name,
  );
  if (name === undefined) return null;
  return (
    <Banner
      icon={Navigation}
      tone={isFloating ? 'surface' : 'accent'}
      message={t('search.tripContinues', { name: isolateBidi(name) })}
      action={{ label: t('search.returnToTrip'), onPress: () => router.dismissTo('/navigation') }}
    />
  );
}
