import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import type { StopDetails } from '@/lib/route/planned-stop';
import type { Waypoint } from '@/lib/route/waypoints';
import { moveWaypoint, removeWaypoint, updateStop } from '@/store/route/stop-actions';
import { Pencil, Trash } from '../ui/icons';
import { MenuSheet, type MenuItem } from '../ui/menu-sheet';
import { StopForm } from './stop-form';

interface StopMenuProps {
  waypoints: Waypoint[];
  /** -1 while the menu is closed. */
  index: number;
  onClose: () => void;
}

function listMenuItems({ waypoints, index, onClose }: StopMenuProps): (MenuItem | false)[] {
  const waypoint = waypoints[index];

  function saveDetails(details: StopDetails): void {
    onClose();
    updateStop(index, details);
  }

  return [
    waypoint.isStop && {
      icon: Pencil,
      title: t('route.stops.edit'),
      subtitle: waypoint.note,
      form: <StopForm details={waypoint} onSave={saveDetails} />,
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
      onPress: () => removeWaypoint(index, waypoint.place.name),
    },
  ];
}

export function StopMenu(props: StopMenuProps): ReactNode {
  const { waypoints, index, onClose } = props;
  return (
    <MenuSheet
      title={waypoints[index]?.place.name}
      items={index === -1 ? [] : listMenuItems(props)}
      onClose={onClose}
    />
  );
}
