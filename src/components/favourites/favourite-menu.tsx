import type { AlertSchedule } from '@darbak/core/alert-policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteFavourite } from '@/hooks/favourites/favourite-actions';
import { formatSchedule } from '@/i18n/format';
import { isFavouriteRoute, renameFavourite, setRouteSchedule, type Favourite } from '@/store/favourites/use-favourites';
import { CalendarClock, Pencil, Trash } from '../ui/icons';
import { MenuSheet, type MenuItem } from '../ui/menu-sheet';
import { NameForm } from '../ui/name-form';
import { ScheduleForm } from './schedule-form';

export interface MenuTarget {
  favourite: Favourite;
  isRenaming?: boolean;
}

interface FavouriteMenuProps {
  target: MenuTarget | null;
  onScheduleSave: (routeId: string) => void;
  onClose: () => void;
}

export function FavouriteMenu({ target, onScheduleSave, onClose }: FavouriteMenuProps): ReactNode {
  const { t } = useTranslation();

  function listItems(favourite: Favourite): (MenuItem | false)[] {
    function saveName(name: string): void {
      onClose();
      renameFavourite(favourite.id, name);
    }

    function saveSchedule(schedule: AlertSchedule | null): void {
      onClose();
      setRouteSchedule(favourite.id, schedule);
      onScheduleSave(favourite.id);
    }

    return [
      { icon: Pencil, title: t('common.rename'), form: <NameForm initialName={favourite.name} onSave={saveName} /> },
      isFavouriteRoute(favourite) && {
        icon: CalendarClock,
        title: t('favourites.schedule'),
        subtitle: formatSchedule(favourite.schedule),
        form: <ScheduleForm initialSchedule={favourite.schedule} onSave={saveSchedule} />,
      },
      { icon: Trash, tone: 'danger', title: t('common.delete'), onPress: () => deleteFavourite(favourite) },
    ];
  }

  return (
    <MenuSheet
      title={target?.favourite.name}
      items={target ? listItems(target.favourite) : []}
      initialTitle={target?.isRenaming ? t('common.rename') : undefined}
      onClose={onClose}
    />
  );
}
