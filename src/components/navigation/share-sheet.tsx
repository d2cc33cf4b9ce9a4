import { toWholeMinutes } from '@darbak/core/duration-text';
import { MINUTE_MS } from '@darbak/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNowMs } from '@/hooks/device/use-now';
import { useServices } from '@/hooks/use-services';
import { formatClockTime, joinFacts } from '@/i18n/format';
import { listArrivalDelaysS } from '@/lib/navigation/trip-stops';
import { createStop, getStopName } from '@/lib/route/planned-stop';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { Flag, MapPin } from '../ui/icons';
import { MenuSheet, type MenuItem } from '../ui/menu-sheet';
import type { SheetControl } from '../ui/sheet';
import { shareArrival } from './share-arrival';

/** Asks which arrival to share, because a message for the next stop must not disclose the location of the last one. */
export function ShareSheet({ trip, isOpen, onClose }: SheetControl & { trip: ActiveTrip }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const nowMs = useServerNowMs();
  const { guidance, state, destination, finalStop } = trip;
  const delaysS = listArrivalDelaysS(guidance, state);

  function createItem(index: number, icon: MenuItem['icon'], role: string): MenuItem {
    const stop = state.stops.at(index) ?? createStop(destination, finalStop);
    const arriveAtMs = nowMs + toWholeMinutes(delaysS[index]) * MINUTE_MS;
    return {
      icon,
      title: joinFacts(role, formatClockTime(arriveAtMs)),
      subtitle: getStopName(stop),
      onPress: () => shareArrival(services, { destination: stop.place, arriveAtMs }),
    };
  }

  return (
    <MenuSheet
      title={isOpen ? t('navigation.share') : undefined}
      items={[
        state.stops.length > 0 && createItem(0, MapPin, t('navigation.stops.nextStop')),
        createItem(state.stops.length, Flag, t('navigation.stops.tripEnd')),
      ]}
      onClose={onClose}
    />
  );
}
