import { areConnected } from '@darbak/core/cities';
import { getDistanceM } from '@darbak/core/geo';
import { WORKDAYS } from '@darbak/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestPlace } from '@/hooks/search/request-place';
import { useServices } from '@/hooks/use-services';
import { MIN_TRIP_DISTANCE_M } from '@/lib/smart-alerts/manual-trip';
import { requestNotifications } from '@/store/device/use-device';
import { saveManualTrip, setManualTripEnd, useManualTrip } from '@/store/smart-alerts/use-manual-trip';
import { Banner } from '../ui/banner';
import { CircleDot, MapPin } from '../ui/icons';
import { Card } from '../ui/layout';
import { LinkRow, RowGroup } from '../ui/list';
import { Page } from '../ui/page';
import { DepartureForm, type DepartureSchedule } from './departure-form';

const DEFAULT_SCHEDULE: DepartureSchedule = { weekdays: WORKDAYS, minuteOfDay: 7 * 60 };

export function AddTripScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const ends = useManualTrip();
  const { from, to } = ends;
  const hasEnds = from !== null && to !== null;
  const isUnconnected = hasEnds && !areConnected(from, to);
  const isTooClose = hasEnds && getDistanceM(from, to) < MIN_TRIP_DISTANCE_M;

  async function saveTrip(schedule: DepartureSchedule): Promise<void> {
    saveManualTrip(services, schedule);
    router.back();
    await requestNotifications(services);
  }

  return (
    <Page title={t('smartAlerts.addTrip')}>
      <RowGroup>
        {(['from', 'to'] as const).map((field) => (
          <LinkRow
            key={field}
            icon={field === 'from' ? CircleDot : MapPin}
            title={t(`common.${field}`)}
            subtitle={ends[field]?.name ?? t('smartAlerts.choosePlace')}
            onPress={() =>
              requestPlace({
                role: field === 'from' ? 'origin' : 'destination',
                onSelect: (place) => setManualTripEnd(field, place),
              })
            }
          />
        ))}
      </RowGroup>
      {isTooClose && <Banner tone="danger" message={t('smartAlerts.tooClose')} />}
      {isUnconnected && <Banner tone="danger" message={t('route.errors.unconnected_cities')} />}
      <Card>
        <DepartureForm
          initialSchedule={DEFAULT_SCHEDULE}
          canSave={hasEnds && !isTooClose && !isUnconnected}
          onSave={saveTrip}
        />
      </Card>
    </Page>
  );
}
