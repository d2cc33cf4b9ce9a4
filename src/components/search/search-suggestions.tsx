import type { Place } from '@darbak/core/api/search';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '@/store/device/use-device';
import { useFavourites } from '@/store/favourites/use-favourites';
import { clearRecentPlaces, useRecentPlaces } from '@/store/search/use-recent-places';
import { PAGE_PADDING } from '@/tamagui.config';
import { SavePlaceSheet } from '../favourites/star-button';
import { Banner } from '../ui/banner';
import { EmptyState } from '../ui/empty-state';
import { Search, WifiOff } from '../ui/icons';
import { SectionTitle } from '../ui/list';
import { PlaceCard } from './place-card';

interface SearchSuggestionsProps {
  origin: LatLng;
  isOffline: boolean;
  onSelect: (place: Place) => void;
  /** Without it, tapping the current position offers to save it. */
  onSelectPosition?: (place: Place) => void;
}

export function SearchSuggestions({
  origin,
  isOffline,
  onSelect,
  onSelectPosition,
}: SearchSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const position = useDevice((state) => state.position);
  const savedPlaces = useFavourites((state) => state.places);
  const recentPlaces = useRecentPlaces((state) => state.places);
  const [isSavingPosition, setIsSavingPosition] = useState(false);
  const currentPlace = position && createPinnedPlace(position, t('common.currentLocation'));

  function renderPlace(place: Place, index: number): ReactNode {
    return <PlaceCard key={index} place={place} distanceM={getDistanceM(origin, place)} onPress={onSelect} />;
  }

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: 8, padding: PAGE_PADDING, paddingTop: 8, paddingBottom: bottom + PAGE_PADDING }}
    >
      {isOffline && <Banner icon={WifiOff} message={t('search.offline')} />}
      {currentPlace && (
        <>
          <PlaceCard place={currentPlace} onPress={onSelectPosition ?? (() => setIsSavingPosition(true))} />
          <SavePlaceSheet place={currentPlace} isOpen={isSavingPosition} onClose={() => setIsSavingPosition(false)} />
        </>
      )}
      {recentPlaces.length > 0 && (
        <SectionTitle
          title={t('search.recent')}
          action={{ label: t('search.clearRecent'), onPress: clearRecentPlaces }}
        />
      )}
      {recentPlaces.map(renderPlace)}
      {savedPlaces.length > 0 && <SectionTitle title={t('search.saved')} />}
      {savedPlaces.map(renderPlace)}
      {!isOffline && savedPlaces.length + recentPlaces.length === 0 && (
        <EmptyState icon={Search} title={t('search.startTitle')} body={t('search.startBody')} />
      )}
    </ScrollView>
  );
}
