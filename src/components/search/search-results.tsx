import type { Place } from '@darbak/core/api/search';
import { CITIES } from '@darbak/core/cities';
import { FlashList } from '@shopify/flash-list';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PlaceSearch } from '@/hooks/search/use-place-search';
import { pickCity } from '@/store/map/use-city';
import { PAGE_PADDING } from '@/tamagui.config';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Search, SearchX } from '../ui/icons';
import { SectionTitle } from '../ui/list';
import { PlaceCard } from './place-card';

interface SearchResultsProps {
  search: Extract<PlaceSearch, { status: 'found' }>;
  onSelect: (place: Place) => void;
}

export function SearchResults({ search, onSelect }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { results, bestMatch, suggestedCity, loadNextPage } = search;

  const header = (
    <View gap={8} paddingBottom={8}>
      {suggestedCity && (
        <Button
          tone="accent"
          icon={Search}
          label={t('search.searchIn', { city: CITIES[suggestedCity].name })}
          onPress={() => pickCity(suggestedCity)}
        />
      )}
      {bestMatch && (
        <>
          <SectionTitle title={t('search.bestMatch')} />
          <PlaceCard place={bestMatch} distanceM={bestMatch.distanceM} isHighlighted onPress={onSelect} />
          {results.length > 0 && <SectionTitle title={t('search.nearest')} />}
        </>
      )}
    </View>
  );

  return (
    <FlashList
      // A new nearest result means a new list, which starts at its top.
      key={results[0]?.providerId}
      data={results}
      keyExtractor={({ providerId }, index) => `${providerId}/${index}`}
      renderItem={({ item }) => (
        <View paddingBottom={8}>
          <PlaceCard place={item} distanceM={item.distanceM} onPress={onSelect} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        bestMatch ? null : (
          <EmptyState icon={SearchX} title={t('search.noResultsTitle')} body={t('search.noResultsBody')} />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: PAGE_PADDING, paddingBottom: bottom + PAGE_PADDING }}
      onEndReached={loadNextPage}
    />
  );
}
