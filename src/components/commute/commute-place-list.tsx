import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteCommutePlace, requestCommutePlace } from '@/hooks/commute/commute-actions';
import { openDestination } from '@/hooks/route/trip-links';
import { COMMUTE_ROLES, type CommuteRole } from '@/lib/commute/commute-places';
import { useCommute } from '@/store/commute/use-commute';
import { MapPin, Search, Trash } from '../ui/icons';
import { Row } from '../ui/layout';
import { RowGroup } from '../ui/list';
import { MenuButton, MenuSheet, type MenuItem } from '../ui/menu-sheet';
import { CommutePlaceButton } from './commute-place-button';
import { CommutePlaceTiles } from './commute-place-tiles';
import { SuggestionBanner } from './suggestion-banner';

/** Home and Work at the top of Favourites. They share one row until either is set and needs a menu. */
export function CommutePlaceList(): ReactNode {
  const { t } = useTranslation();
  const places = useCommute();
  const [menuRole, setMenuRole] = useState<CommuteRole>();

  function listMenuItems(role: CommuteRole): MenuItem[] {
    const openPinScreen = (): void => router.push({ pathname: '/commute-pin', params: { role } });
    return [
      { icon: Search, title: t('commute.change'), onPress: () => requestCommutePlace(role) },
      { icon: MapPin, title: t('commute.pickOnMap'), onPress: openPinScreen },
      { icon: Trash, tone: 'danger', title: t('common.delete'), onPress: () => deleteCommutePlace(role) },
    ];
  }

  return (
    <>
      {places.home || places.work ? (
        <RowGroup>
          {COMMUTE_ROLES.map((role) => (
            <Row key={role} gap={0} marginInlineEnd={-10}>
              <CommutePlaceButton role={role} onSelect={openDestination} />
              {places[role] && <MenuButton name={t(`commute.${role}.address`)} onPress={() => setMenuRole(role)} />}
            </Row>
          ))}
        </RowGroup>
      ) : (
        <CommutePlaceTiles roles={COMMUTE_ROLES} onSelect={openDestination} />
      )}
      <SuggestionBanner />
      <MenuSheet
        title={menuRole && t(`commute.${menuRole}.address`)}
        items={menuRole ? listMenuItems(menuRole) : []}
        onClose={() => setMenuRole(undefined)}
      />
    </>
  );
}
