import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResumableTrip } from '@/hooks/map/use-resumable-trip';
import { useServices } from '@/hooks/use-services';
import { requestLocation, useDevice } from '@/store/device/use-device';
import { dismissLocationProblem, getLocationProblem } from '@/store/map/location-problem';
import { useMapPreferences } from '@/store/map/use-map-preferences';
import { resumeNavigation, endNavigation } from '@/store/navigation/navigation-session';
import { describeUnfinishedTrip } from '@/store/navigation/trip-text';
import type { SavedTrip } from '@/store/navigation/use-navigation';
import { SessionNoticeBanner } from '../account/session-notice-banner';
import { ReportFailureBanner } from '../reports/report-failure-banner';
import { StorageBanner } from '../storage/storage-banner';
import { Banner } from '../ui/banner';
import { MapPinOff, Navigation } from '../ui/icons';

function LocationBanner(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const problem = useDevice(getLocationProblem);
  const dismissedProblem = useMapPreferences((state) => state.dismissedProblem);
  if (!problem || problem === dismissedProblem) return null;

  const action =
    problem === 'outsideCities' ? undefined : { label: t('common.turnOn'), onPress: () => requestLocation(services) };
  return (
    <Banner
      tone="surface"
      icon={MapPinOff}
      message={t(`map.${problem}`)}
      action={action}
      onDismiss={() => dismissLocationProblem(problem)}
    />
  );
}

function ResumeTripBanner(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const savedTrip = useResumableTrip();
  if (!savedTrip) return null;

  function resumeTrip(trip: SavedTrip): void {
    resumeNavigation(services, trip);
    router.push('/navigation');
  }

  return (
    <Banner
      tone="surface"
      icon={Navigation}
      message={describeUnfinishedTrip(savedTrip)}
      action={{ label: t('map.resume'), onPress: () => resumeTrip(savedTrip) }}
      onDismiss={() => endNavigation(services)}
    />
  );
}

export function MapBanners(): ReactNode {
  return (
    <>
      <LocationBanner />
      <ResumeTripBanner />
      <SessionNoticeBanner tone="surface" />
      <ReportFailureBanner />
      <StorageBanner />
    </>
  );
}
