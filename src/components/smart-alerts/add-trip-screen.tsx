import { areConnected } from '@darbak/core/cities';
import { getDistanceM } from '@darbak/core/geo';
import { WORKDAYS } from '@darbak/core/time';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-services';
import { MIN_TRIP_DISTANCE_M } from '@/lib/smart-alerts/manual-trip';
import { createSchedule, suggestReturnSchedule } from '@/lib/smart-alerts/schedule';
import type { TripSchedule } from '@/lib/smart-alerts/smart-alert-types';
import { requestNotifications } from '@/store/device/use-device';
import { saveManualTrip, useManualTrip } from '@/store/smart-alerts/use-manual-trip';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { ArrowUpDown } from '../ui/icons';
import { Card } from '../ui/layout';
import { ToggleRow } from '../ui/list';
import { Page } from '../ui/page';
import { ScheduleFields } from './schedule-form';
import { TripPlaceFields } from './trip-place-fields';

const DEFAULT_SCHEDULE = createSchedule(WORKDAYS, 7 * 60);

export function AddTripScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { from, stop, to } = useManualTrip();
  const [schedule, setSchedule] = useState(DEFAULT_SCHEDULE);
  const [returnSchedule, setReturnSchedule] = useState<TripSchedule>();
  const hasWeekdays = schedule.weekdays.length > 0 && returnSchedule?.weekdays.length !== 0;
  const hasEnds = from !== null && to !== null;
  const isUnconnected = hasEnds && ![to, stop ?? to].every((place) => areConnected(from, place));
  const isTooClose = hasEnds && getDistanceM(from, to) < MIN_TRIP_DISTANCE_M;

  async function saveTrip(): Promise<void> {
    saveManualTrip(services, schedule, returnSchedule);
    router.back();
    await requestNotifications(services);
  }

  return (
    <Page title={t('smartAlerts.addTrip')}>
      <TripPlaceFields />
      {isTooClose && <Banner tone="danger" message={t('smartAlerts.tooClose')} />}
      {isUnconnected && <Banner tone="danger" message={t('route.errors.unconnected_cities')} />}
      <Card>
        <ScheduleFields schedule={schedule} onChange={setSchedule} />
      </Card>
      <Card paddingTop={2} paddingBottom={returnSchedule ? 14 : 2}>
        <ToggleRow
          icon={ArrowUpDown}
          title={t('smartAlerts.returnTrip')}
          isOn={returnSchedule !== undefined}
          onChange={(isOn) => setReturnSchedule(isOn ? suggestReturnSchedule(schedule) : undefined)}
        />
        {returnSchedule && <ScheduleFields schedule={returnSchedule} onChange={setReturnSchedule} />}
      </Card>
      <Button
        label={t('common.save')}
        disabled={!hasEnds || !hasWeekdays || isTooClose || isUnconnected}
        onPress={saveTrip}
      />
    </Page>
  );
}
