import { findCity } from '@darbak/core/cities';
import { isolateBidi } from '@darbak/core/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNowMs } from '@/hooks/device/use-now';
import { useServices } from '@/hooks/use-services';
import { canLocate, requestLocation, useDevice } from '@/store/device/use-device';
import { MAX_RESUME_AGE_MS, resumeNavigation, endNavigation } from '@/store/navigation/navigation-session';
import { useSavedTrip, type SavedTrip } from '@/store/navigation/use-navigation';
import { dismissFailure, useReportQueue } from '@/store/reports/use-report-queue';
import { Banner } from '../ui/banner';
import { MapPinOff, Navigation, TriangleAlert } from '../ui/icons';

function LocationBanner(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const problem = useDevice(({ locationAccess, position }) => {
    if (!locationAccess) return null;
    if (locationAccess.foreground !== 'granted') return 'locationOff';
    if (!locationAccess.areServicesEnabled) return 'servicesOff';
    if (!locationAccess.isPrecise) return 'approximateLocation';
    return position && findCity(position) === null ? 'outsideCities' : null;
  });
  if (!problem) return null;

  const action =
    problem === 'outsideCities' ? undefined : { label: t('common.turnOn'), onPress: () => requestLocation(services) };
  return <Banner tone="surface" icon={MapPinOff} message={t(`map.${problem}`)} action={action} />;
}

function ResumeTripBanner(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const savedTrip = useSavedTrip((state) => state.savedTrip);
  const hasLocation = useDevice(canLocate);
  const nowMs = useServerNowMs();
  if (!savedTrip || !hasLocation || nowMs - savedTrip.savedAtMs > MAX_RESUME_AGE_MS) return null;

  function resumeTrip(trip: SavedTrip): void {
    resumeNavigation(services, trip);
    router.push('/navigation');
  }

  return (
    <Banner
      tone="surface"
      icon={Navigation}
      message={t('map.resumeTrip', { name: isolateBidi(savedTrip.destination.name) })}
      action={{ label: t('map.resume'), onPress: () => resumeTrip(savedTrip) }}
      onDismiss={() => endNavigation(services)}
    />
  );
}

export function MapBanners(): ReactNode {
  const { t } = useTranslation();
  const failure = useReportQueue((state) => state.failures.at(0));
  return (
    <>
      <LocationBanner />
      <ResumeTripBanner />
      {failure && (
        <Banner
          tone="surface"
          icon={TriangleAlert}
          message={t('reports.queuedFailure', { reason: t(`reports.failures.${failure.reason}`) })}
          onDismiss={() => dismissFailure(failure.reportId)}
        />
      )}
    </>
  );
}
