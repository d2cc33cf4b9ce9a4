import { FlashList } from '@shopify/flash-list';
import { View } from '@tamagui/core';
import { router } from 'expo-router';
import ServerOff from 'lucide-react-native/icons/server-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteFavourite } from '@/hooks/favourites/favourite-actions';
import { useFavouriteCheck } from '@/hooks/favourites/use-favourite-monitoring';
import { openDestination } from '@/hooks/route/trip-links';
import { useServices } from '@/hooks/use-services';
import { COMMUTE_ROLES } from '@/lib/commute/commute-places';
import { requestBackgroundLocation, requestNotifications, useDevice } from '@/store/device/use-device';
import { isFavouriteRoute, setRouteNotify, useFavourites, type Favourite } from '@/store/favourites/use-favourites';
import { updatePreferences, usePreferences } from '@/store/settings/use-preferences';
import { AlertBlockers } from '../alert-blockers';
import { CommutePlaceList } from '../commute/commute-place-list';
import { PlaceCard } from '../search/place-card';
import { Banner } from '../ui/banner';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { EmptyState } from '../ui/empty-state';
import { Star, WifiOff } from '../ui/icons';
import { SectionTitle } from '../ui/list';
import { MenuButton } from '../ui/menu-sheet';
import { PageFrame, useContentStyle } from '../ui/page';
import { AddressChangeBanner } from './address-change-banner';
import { FavouriteMenu, type MenuTarget } from './favourite-menu';
import { RouteCard } from './route-card';
import { SwipeRow } from './swipe-row';

function OutdatedBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useDevice((state) => state.isOnline);
  const { isError } = useFavouriteCheck();
  if (!isOnline) return <Banner icon={WifiOff} message={t('common.outdated')} />;
  return isError && <Banner icon={ServerOff} message={t('favourites.serverError')} />;
}

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const contentStyle = useContentStyle(true);
  const { routes, places } = useFavourites();
  const { refetch } = useFavouriteCheck();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isOfferingBackground, setIsOfferingBackground] = useState(false);
  const [menuTarget, setMenuTarget] = useState<MenuTarget | null>(null);

  async function refreshStatuses(): Promise<void> {
    setIsRefreshing(true);
    if (useDevice.getState().isOnline) await refetch();
    setIsRefreshing(false);
  }

  async function setNotify(routeId: string, notify: boolean): Promise<void> {
    setRouteNotify(routeId, notify);
    if (!notify) return;
    await requestNotifications(services);
    if (
      usePreferences.getState().hasSeenBackgroundOffer ||
      useDevice.getState().locationAccess?.background === 'granted'
    ) {
      return;
    }
    updatePreferences({ hasSeenBackgroundOffer: true });
    setIsOfferingBackground(true);
  }

  function renderRow(favourite: Favourite): ReactElement {
    const openMenu = (): void => setMenuTarget({ favourite });
    return (
      <View gap={10} paddingBottom={10}>
        {favourite === routes[0] && <SectionTitle title={t('favourites.routes')} />}
        {favourite === places[0] && <SectionTitle title={t('favourites.places')} />}
        {/* The key closes a swiped row when the list recycles it. */}
        <SwipeRow
          key={favourite.id}
          onRename={() => setMenuTarget({ favourite, isRenaming: true })}
          onDelete={() => deleteFavourite(favourite)}
        >
          {isFavouriteRoute(favourite) ? (
            <RouteCard
              route={favourite}
              onNotifyChange={(notify) => setNotify(favourite.id, notify)}
              onMenuPress={openMenu}
            />
          ) : (
            <PlaceCard
              place={favourite}
              accessory={<MenuButton name={favourite.name} onPress={openMenu} />}
              onPress={openDestination}
            />
          )}
        </SwipeRow>
      </View>
    );
  }

  return (
    <PageFrame isTab title={t('favourites.title')}>
      <FlashList
        data={[...routes, ...places]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <View gap={10}>
            <CommutePlaceList />
            {COMMUTE_ROLES.map((role) => (
              <AddressChangeBanner key={role} role={role} />
            ))}
            {routes.length > 0 && <OutdatedBanner />}
            {routes.some(({ notify }) => notify) && <AlertBlockers preference="notifyFavourites" />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Star}
            title={t('favourites.emptyTitle')}
            body={t('favourites.emptyBody')}
            action={{ label: t('favourites.findPlace'), onPress: () => router.push('/search') }}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
        refreshing={isRefreshing}
        onRefresh={refreshStatuses}
      />
      <FavouriteMenu
        target={menuTarget}
        onScheduleSave={(routeId) => setNotify(routeId, true)}
        onClose={() => setMenuTarget(null)}
      />
      <ConfirmSheet
        isOpen={isOfferingBackground}
        title={t('favourites.backgroundTitle')}
        body={t('favourites.backgroundBody')}
        action={{ label: t('common.allow'), onPress: () => requestBackgroundLocation(services) }}
        onClose={() => setIsOfferingBackground(false)}
      />
    </PageFrame>
  );
}
