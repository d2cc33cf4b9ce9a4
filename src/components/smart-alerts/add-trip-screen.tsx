import { areConnected } from '@darbak/core/cities';
import { getDistanceM } from '@darbak/core/geo';
import { WORKDAYS } from '@darbak/core/time';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestPlace } from '@/hooks/search/request-place';
import { useServices } from '@/hooks/use-services';
import { MIN_TRIP_DISTANCE_M } from '@/lib/smart-alerts/manual-trip';
import { createSchedule, suggestReturnSchedule } from '@/lib/smart-alerts/schedule';
import type { TripSchedule } from '@/lib/smart-alerts/smart-alert-types';
import { requestNotifications } from '@/store/device/use-device';
import { saveManualTrip, setManualTripEnd, useManualTrip } from '@/store/smart-alerts/use-manual-trip';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { ArrowUpDown, CircleDot, MapPin } from '../ui/icons';
import { Card } from '../ui/layout';
import { LinkRow, RowGroup, ToggleRow } from '../ui/list';
import { Page } from '../ui/page';
import { ScheduleFields } from './schedule-form';

const DEFAULT_SCHEDULE = createSchedule(WORKDAYS, 7 * 60);

export function AddTripScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const ends = useManualTrip();
  const [schedule, setSchedule] = useState(DEFAULT_SCHEDULE);
  const [returnSchedule, setReturnSchedule] = useState<TripSchedule>();
  const { from, to } = ends;
  const hasWeekdays = schedule.weekdays.length > 0 && returnSchedule?.weekdays.length !== 0;
  const hasEnds = from !== null && to !== null;
  const isUnconnected = hasEnds && !areConnected(from, to);
  const isTooClose = hasEnds && getDistanceM(from, to) < MIN_TRIP_DISTANCE_M;

  async function saveTrip(): Promise<void> {
    saveManualTrip(services, schedule, returnSchedule);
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
