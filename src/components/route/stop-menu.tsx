import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactNode } from 'react';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { getStopName, type StopDetails } from '@/lib/route/planned-stop';
import type { Services } from '@/services/services';
import { moveWaypoint, removeWaypoint, updateAllStays, updateStop } from '@/store/route/stop-actions';
import { shareArrival } from '../navigation/share-arrival';
import { Pencil, Share2, Trash } from '../ui/icons';
import { MenuSheet, type MenuItem } from '../ui/menu-sheet';
import { StopForm } from './stop-form';
import type { StopItem } from './stop-row';

interface StopMenuProps {
  waypoints: StopItem[];
  departAtMs: number | undefined;
  /** -1 while the menu is closed. */
  index: number;
  onClose: () => void;
}

function listMenuItems(
  services: Services,
  { waypoints, departAtMs, index, onClose }: StopMenuProps,
): (MenuItem | false)[] {
  const waypoint = waypoints[index];
  const hasOtherStops = waypoints.some((other) => other.isStop && other !== waypoint);

  function saveDetails(details: StopDetails, isStayForAll: boolean): void {
    onClose();
    updateStop(index, details);
    if (isStayForAll) updateAllStays(details.stayMinutes);
  }

  return [
    waypoint.isStop && {
      icon: Pencil,
      title: t('route.stops.edit'),
      form: <StopForm details={waypoint} hasOtherStops={hasOtherStops} onSave={saveDetails} />,
    },
    waypoint.arrivalMs !== undefined && {
      icon: Share2,
      title: t('navigation.share'),
      onPress: () =>
        shareArrival(services, { destination: waypoint.place, departAtMs, arriveAtMs: waypoint.arrivalMs }),
    },
    index > 1 && { icon: ArrowUpToLine, title: t('route.stops.moveFirst'), onPress: () => moveWaypoint(index, 0) },
    index > 0 && { icon: ArrowUp, title: t('route.stops.moveEarlier'), onPress: () => moveWaypoint(index, index - 1) },
    index < waypoints.length - 1 && {
      icon: ArrowDown,
      title: t('route.stops.moveLater'),
      onPress: () => moveWaypoint(index, index + 1),
    },
    waypoints.length > 1 && {
      icon: Trash,
      tone: 'danger',
      title: t('common.delete'),
      onPress: () => removeWaypoint(index, getStopName(waypoint)),
    },
  ];
}

export function StopMenu(props: StopMenuProps): ReactNode {
  const { waypoints, index, onClose } = props;
  const services = useServices();
  return (
    <MenuSheet
      title={index === -1 ? undefined : getStopName(waypoints[index])}
      items={index === -1 ? [] : listMenuItems(services, props)}
      onClose={onClose}
    />
  );
}
