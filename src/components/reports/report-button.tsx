import { findNearestCity } from '@darbak/core/cities';
import { toLatLng } from '@darbak/core/geo';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getTravelHeadingDeg, type LocationFix } from '@/lib/location-fix';
import { useDevice } from '@/store/device/use-device';
import { useCity } from '@/store/map/use-city';
import { FLOATING_SHADOW } from '@/tamagui.config';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { LocateFixed, Megaphone } from '../ui/icons';
import { Sheet } from '../ui/sheet';
import { ReportForm } from './report-form';

/** A vaguer position could put the report on another road. */
const MAX_ACCURACY_M = 100;

/** The report is placed where the button was tapped, not where the car is by the time that the type is chosen. */
export function ReportButton({ isDriving = false }: { isDriving?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [fix, setFix] = useState<LocationFix | null>(null);
  const closeSheet = (): void => setFix(null);

  function pickOnMap(): void {
    closeSheet();
    router.push('/report');
  }

  function startReport(): void {
    const { position } = useDevice.getState();
    const { pickedCity } = useCity.getState();
    const isElsewhere =
      !position || position.accuracyM > MAX_ACCURACY_M || (pickedCity && pickedCity !== findNearestCity(position));
    if (isElsewhere && !isDriving) pickOnMap();
    else setFix(position);
  }

  return (
    <>
      <Button
        label={t('reports.short')}
        aria-label={t('reports.add')}
        icon={Megaphone}
        boxShadow={FLOATING_SHADOW}
        onPress={startReport}
      />
      <Sheet isOpen={fix !== null} isModal={!isDriving} title={t('reports.title')} onClose={closeSheet}>
        {!isDriving && (
          <Banner
            icon={LocateFixed}
            message={t('reports.atCurrentLocation')}
            action={{ label: t('reports.pickOnMap'), onPress: pickOnMap }}
          />
        )}
        {fix && (
          <ReportForm
            getLocation={() => ({ ...toLatLng(fix), headingDeg: getTravelHeadingDeg(fix) })}
            hasNote={!isDriving}
            onDone={closeSheet}
          />
        )}
      </Sheet>
    </>
  );
}
