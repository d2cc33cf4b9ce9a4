import { findNearestCity } from '@darbak/core/cities';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocationFix } from '@/lib/location-fix';
import { getReportLocation } from '@/lib/reports/report-location';
import { useDevice } from '@/store/device/use-device';
import { useCity } from '@/store/map/use-city';
import { FLOATING_SHADOW } from '@/tamagui.config';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { LocateFixed, Megaphone } from '../ui/icons';
import { Sheet } from '../ui/sheet';
import { ReportForm } from './report-form';

/** A less accurate position could put the report on another road. */
const MAX_ACCURACY_M = 100;

/** One opening of the sheet. Closing the sheet aborts `controller`. */
interface Opening {
  fix: LocationFix;
  controller: AbortController;
}

export function ReportButton({ isDriving = false }: { isDriving?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [opening, setOpening] = useState<Opening | null>(null);
  const closeSheet = (): void => setOpening(null);
  useEffect(() => () => opening?.controller.abort(), [opening]);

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
    else if (position) setOpening({ fix: position, controller: new AbortController() });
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
      <Sheet isOpen={opening !== null} isModal={!isDriving} title={t('reports.title')} onClose={closeSheet}>
        {!isDriving && (
          <Banner
            icon={LocateFixed}
            message={t('reports.atCurrentLocation')}
            action={{ label: t('reports.pickOnMap'), onPress: pickOnMap }}
          />
        )}
        {opening && (
          <ReportForm
            getLocation={() => getReportLocation(opening.fix, useDevice.getState().position)}
            isOpen={() => !opening.controller.signal.aborted}
            hasNote={!isDriving}
            onDone={closeSheet}
          />
        )}
      </Sheet>
    </>
  );
}
