import { findNearestCity } from '@darbak/core/cities';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCarLocation, getReportLocation, type ReportLocation } from '@/lib/reports/report-location';
import { useDevice } from '@/store/device/use-device';
import { useCity } from '@/store/map/use-city';
import { getActiveTrip } from '@/store/navigation/use-navigation';
import { FLOATING_SHADOW } from '@/tamagui.config';
import { Banner } from '../ui/banner';
import { Button, IconButton } from '../ui/button';
import { LocateFixed, Megaphone } from '../ui/icons';
import { Sheet } from '../ui/sheet';
import { ReportForm } from './report-form';

/** A less accurate position could put the report on another road. */
const MAX_ACCURACY_M = 100;

/** One opening of the sheet. Closing the sheet aborts `controller`. */
interface Opening {
  location: ReportLocation;
  controller: AbortController;
}

function readCarLocation(): ReportLocation | null {
  return getCarLocation(useDevice.getState().position, getActiveTrip()?.state);
}

export function ReportButton({ isDriving = false }: { isDriving?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [opening, setOpening] = useState<Opening | null>(null);
  const closeSheet = (): void => setOpening(null);
  useEffect(() => () => opening?.controller.abort(), [opening]);
  const hasPosition = useDevice(({ position }) => position !== null);
  if (opening && !hasPosition && !isDriving) closeSheet();

  function pickOnMap(): void {
    closeSheet();
    router.push('/report');
  }

  function startReport(): void {
    const { position } = useDevice.getState();
    const { pickedCity } = useCity.getState();
    const isElsewhere =
      !position || position.accuracyM > MAX_ACCURACY_M || (pickedCity && pickedCity !== findNearestCity(position));
    const location = readCarLocation();
    if (isElsewhere && !isDriving) pickOnMap();
    else if (location) setOpening({ location, controller: new AbortController() });
  }

  return (
    <>
      {isDriving ? (
        <Button
          label={t('reports.short')}
          aria-label={t('reports.add')}
          icon={Megaphone}
          boxShadow={FLOATING_SHADOW}
          onPress={startReport}
        />
      ) : (
        <IconButton icon={Megaphone} color="accent" label={t('reports.add')} isFloating onPress={startReport} />
      )}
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
            getLocation={() => getReportLocation(opening.location, readCarLocation())}
            isOpen={() => !opening.controller.signal.aborted}
            hasNote={!isDriving}
            onDone={closeSheet}
          />
        )}
      </Sheet>
    </>
  );
}
