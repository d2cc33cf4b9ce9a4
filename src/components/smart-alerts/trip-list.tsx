import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '@/hooks/device/use-now';
import { showDeletionToast } from '@/hooks/favourites/favourite-actions';
import { openSmartAlertTrip } from '@/hooks/route/trip-links';
import { useServices } from '@/hooks/use-services';
import { getTripName } from '@/i18n/smart-alert-text';
import type { SmartAlertTrip } from '@/lib/smart-alerts/patterns';
import { isNearPlace } from '@/lib/smart-alerts/places';
import { suggestReturnSchedule } from '@/lib/smart-alerts/schedule';
import type { DeparturePattern, TripSchedule } from '@/lib/smart-alerts/smart-alert-types';
import { predictTripDurationS } from '@/lib/smart-alerts/upcoming-departures';
import { addReturnTrip } from '@/store/smart-alerts/use-manual-trip';
import { reschedulePattern, updatePattern, useScheduledAlerts } from '@/store/smart-alerts/use-smart-alerts';
import { ArrowUpDown, BellOff, CalendarClock, MapIcon, MoonStar, Pencil, Trash } from '../ui/icons';
import { SectionTitle } from '../ui/list';
import { MenuSheet, type MenuItem } from '../ui/menu-sheet';
import { NameForm } from '../ui/name-form';
import { MuteForm } from './mute-form';
import { ScheduleForm } from './schedule-form';
import { TripCard } from './trip-card';

export function TripList({ trips }: { trips: SmartAlertTrip[] }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const nowMs = useNowMs();
  const estimates = useScheduledAlerts((state) => state.estimates);
  const [menuTrip, setMenuTrip] = useState<SmartAlertTrip>();
  const closeMenu = (): void => setMenuTrip(undefined);

  function listMenuItems(trip: SmartAlertTrip): (MenuItem | false)[] {
    const { pattern } = trip;
    const { id, isMuted, skipsHolidays } = pattern;
    const durationS = predictTripDurationS(trip, trips, estimates, nowMs);
    const hasReturnTrip = trips.some(
      ({ from, to }) => from.id !== trip.from.id && isNearPlace(trip.to, from) && isNearPlace(trip.from, to),
    );

    function saveSchedule(schedule: TripSchedule): void {
      closeMenu();
      reschedulePattern(services, pattern, schedule);
    }

    function saveReturnTrip(schedule: TripSchedule): void {
      closeMenu();
      addReturnTrip(services, trip, schedule);
    }

    function saveChanges(changes: Partial<DeparturePattern>): void {
      closeMenu();
      updatePattern(id, changes);
    }

    function deleteTrip(): void {
      updatePattern(id, { isDeleted: true });
      showDeletionToast(getTripName(trip), () => updatePattern(id, { isDeleted: false }));
    }

    return [
      { icon: MapIcon, title: t('smartAlerts.showRoute'), onPress: () => openSmartAlertTrip(trip, false) },
      {
        icon: CalendarClock,
        title: t('smartAlerts.editSchedule'),
        form: <ScheduleForm initialSchedule={pattern} durationS={durationS} onSave={saveSchedule} />,
      },
      !hasReturnTrip && {
        icon: ArrowUpDown,
        title: t('smartAlerts.addReturnTrip'),
        form: <ScheduleForm initialSchedule={suggestReturnSchedule(pattern)} onSave={saveReturnTrip} />,
      },
      {
        icon: Pencil,
        title: t('common.rename'),
        form: <NameForm initialName={getTripName(trip)} onSave={(name) => saveChanges({ name })} />,
      },
      {
        icon: MoonStar,
        title: t(skipsHolidays ? 'smartAlerts.alertOnHolidays' : 'smartAlerts.skipHolidays'),
        onPress: () => updatePattern(id, { skipsHolidays: !skipsHolidays }),
      },
      !isMuted && { icon: BellOff, title: t('smartAlerts.mute'), form: <MuteForm onSave={saveChanges} /> },
      { icon: Trash, tone: 'danger', title: t('common.delete'), onPress: deleteTrip },
    ];
  }

  return (
    <>
      {trips.length > 0 && <SectionTitle title={t('smartAlerts.trips')} />}
      {trips.map((trip) => (
        <TripCard key={trip.pattern.id} trip={trip} onMenuPress={() => setMenuTrip(trip)} />
      ))}
      <MenuSheet
        title={menuTrip && getTripName(menuTrip)}
        items={menuTrip ? listMenuItems(menuTrip) : []}
        onClose={closeMenu}
      />
    </>
  );
}
