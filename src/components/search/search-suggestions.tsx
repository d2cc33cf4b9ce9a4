import type { Place } from '@darbak/core/api/search';
import { CITIES } from '@darbak/core/cities';
import { differenceBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSettledPosition } from '@/hooks/device/use-settled-position';
import { useLandmarks } from '@/hooks/search/use-landmarks';
import type { SearchForm } from '@/hooks/search/use-search-form';
import { useDevice } from '@/store/device/use-device';
import { useFavourites } from '@/store/favourites/use-favourites';
import { clearRecentPlaces, useRecentPlaces } from '@/store/search/use-recent-places';
import { SearchShortcuts } from '../commute/search-shortcuts';
import { SavedRounds } from '../route/saved-rounds';
import { Banner } from '../ui/banner';
import { EmptyState } from '../ui/empty-state';
import { Search, WifiOff } from '../ui/icons';
import { SectionTitle } from '../ui/list';
import { useContentStyle } from '../ui/page';
import type { Action } from '../ui/touchable';
import { PlaceCard } from './place-card';
import { PositionRow } from './position-row';

interface SearchSuggestionsProps {
  form: SearchForm;
  onSelect: (place: Place) => void;
  /** Given when the user's position is a possible answer, as for the end of a trip. */
  onSelectPosition?: (place: Place) => void;
}

interface Section {
  title: string;
  places: Place[];
  action?: Action;
}

function getProviderId({ providerId }: Place): string {
  return providerId;
}

/** Returns the non-empty sections, with each place only in the first one that has it. */
function removeRepeats(sections: Section[]): Section[] {
  return sections.flatMap((section, index) => {
    const earlierPlaces = sections.slice(0, index).flatMap(({ places }) => places);
    const places = differenceBy(section.places, earlierPlaces, getProviderId);
    return places.length > 0 ? { ...section, places } : [];
  });
}

/** The destinations that Search offers before anything is typed. */
export function SearchSuggestions({ form, onSelect, onSelectPosition }: SearchSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const isOnline = useDevice((state) => state.isOnline);
  const position = useSettledPosition();
  const savedPlaces = useFavourites((state) => state.places);
  const recentPlaces = useRecentPlaces((state) => state.places);
  const landmarks = useLandmarks(form.city);

  const preferSaved = (place: Place): Place =>
    savedPlaces.find(({ providerId }) => providerId === place.providerId) ?? place;
  const sections = removeRepeats([
    {
      title: t('search.recent'),
      places: recentPlaces.map(preferSaved),
      action: { label: t('search.clearRecent'), onPress: clearRecentPlaces },
    },
    { title: t('search.saved'), places: savedPlaces },
    { title: t('search.landmarks', { city: CITIES[form.city].name }), places: landmarks ?? [] },
  ]);

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...contentStyle, paddingTop: 2, gap: 8 }}
    >
      {!isOnline && <Banner icon={WifiOff} message={t('search.offline.body')} />}
      <SearchShortcuts onSelect={onSelect} />
      {position && onSelectPosition && <PositionRow settledPosition={position} onSelect={onSelectPosition} />}
      <SavedRounds />
      {sections.flatMap(({ places, ...heading }) => [
        <SectionTitle key={heading.title} {...heading} />,
        ...places.map((place) => (
          <PlaceCard key={`${place.providerId}/${place.lat}`} place={place} origin={form.origin} onPress={onSelect} />
        )),
      ])}
      {sections.length === 0 && landmarks !== null && (
        <EmptyState icon={Search} title={t('search.startTitle')} body={t('search.startBody')} />
      )}
      {position && !onSelectPosition && landmarks !== null && <PositionRow settledPosition={position} />}
    </ScrollView>
  );
}
