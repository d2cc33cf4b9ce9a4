import type { LatLng } from '@darbak/core/geo';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showDeletionToast } from '@/hooks/favourites/favourite-actions';
import { getTripName } from '@/i18n/smart-alert-text';
import type { SmartAlertTrip } from '@/lib/smart-alerts/patterns';
import type { DeparturePattern } from '@/lib/smart-alerts/smart-alert-types';
import { isOutOfTown } from '@/lib/smart-alerts/upcoming-departures';
import { updatePattern } from '@/store/smart-alerts/use-smart-alerts';
import { BellOff, BellRing, CalendarClock, Pencil, Trash } from '../ui/icons';
import { SectionTitle } from '../ui/list';
import { MenuSheet, type MenuItem } from '../ui/menu-sheet';
import { NameForm } from '../ui/name-form';
import { DepartureForm } from './departure-form';
import { TripCard } from './entry-cards';

export function TripList({ trips, position }: { trips: SmartAlertTrip[]; position: LatLng | null }): ReactNode {
  const { t } = useTranslation();
  const [menuTrip, setMenuTrip] = useState<SmartAlertTrip>();

  function listMenuItems(trip: SmartAlertTrip): MenuItem[] {
    const { id, isMuted, origin } = trip.pattern;

    function saveChanges(changes: Partial<DeparturePattern>): void {
      setMenuTrip(undefined);
      updatePattern(id, changes);
    }

    function deleteTrip(): void {
      saveChanges({ isDeleted: true });
      showDeletionToast(getTripName(trip), () => updatePattern(id, { isDeleted: false }));
    }

    const editedOrigin = origin === 'manual' ? 'manual' : 'edited';
    return [
      {
        icon: CalendarClock,
        title: t('smartAlerts.editSchedule'),
        form: (
          <DepartureForm
            initialSchedule={trip.pattern}
            onSave={(schedule) => saveChanges({ ...schedule, origin: editedOrigin })}
          />
        ),
      },
      {
        icon: Pencil,
        title: t('common.rename'),
        form: <NameForm initialName={getTripName(trip)} onSave={(name) => saveChanges({ name })} />,
      },
      {
        icon: isMuted ? BellRing : BellOff,
        title: t(isMuted ? 'smartAlerts.unmute' : 'smartAlerts.mute'),
        onPress: () => saveChanges({ isMuted: !isMuted }),
      },
      { icon: Trash, tone: 'danger', title: t('common.delete'), onPress: deleteTrip },
    ];
  }

  return (
    <>
      {trips.length > 0 && <SectionTitle title={t('smartAlerts.trips')} />}
      {trips.map((trip) => (
        <TripCard
          key={trip.pattern.id}
          trip={trip}
          isPaused={isOutOfTown(trip, position)}
          onMenuPress={() => setMenuTrip(trip)}
        />
      ))}
      <MenuSheet
        title={menuTrip && getTripName(menuTrip)}
        items={menuTrip ? listMenuItems(menuTrip) : []}
        onClose={() => setMenuTrip(undefined)}
      />
    </>
  );
}
