import type { Place } from '@darbak/core/api/search';
import { CITIES } from '@darbak/core/cities';
import { PLACE_CATEGORIES, PLACE_KINDS, type PlaceCategory, type PlaceKind } from '@darbak/core/place-kinds';
import { createPinnedPlace } from '@darbak/core/places';
import { View } from '@tamagui/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useActiveCity } from '@/hooks/map/use-active-city';
import { openDestination } from '@/hooks/route/trip-links';
import { useOpeningRequest } from '@/hooks/search/request-place';
import { usePlaceSearch } from '@/hooks/search/use-place-search';
import { useSearchOrigin } from '@/hooks/search/use-search-origin';
import { addRecentPlace } from '@/store/search/use-recent-places';
import { PAGE_PADDING } from '@/tamagui.config';
import { CityPicker } from '../map/city-picker';
import { IconButton } from '../ui/button';
import { Chip, ChipRow } from '../ui/chip';
import { EmptyState, LoadingState } from '../ui/empty-state';
import { LayoutGrid, SearchX, X } from '../ui/icons';
import { Row } from '../ui/layout';
import { BackButton, Screen } from '../ui/page';
import { Text } from '../ui/text';
import { BareInput } from '../ui/text-field';
import { PLACE_ICONS } from './place-icons';
import { SearchResults } from './search-results';
import { SearchSuggestions } from './search-suggestions';

const COMMON_KINDS: PlaceKind[] = ['pharmacy', 'cafe', 'grocery', 'mall', 'atm', 'hotel', 'park', 'university'];

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const request = useOpeningRequest();
  const cityName = CITIES[useActiveCity()].name;
  const { origin, isCityCentre } = useSearchOrigin();
  const [text, setText] = useState('');
  const [category, setCategory] = useState<PlaceCategory>();
  const search = usePlaceSearch(text, category, origin);

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    addRecentPlace(place);
    if (!request) return openDestination(place);
    request.onSelect(place);
    router.back();
  }

  function selectPosition(position: Place): void {
    if (request?.onSelectPosition) request.onSelectPosition();
    else request?.onSelect(createPinnedPlace(position));
    router.back();
  }

  return (
    <Screen>
      <View paddingHorizontal={PAGE_PADDING} paddingTop={8} gap={4}>
        <Row
          backgroundColor="$surface"
          borderRadius="$pill"
          minHeight={54}
          paddingHorizontal={6}
          gap={2}
          marginBottom={2}
        >
          <BackButton />
          <BareInput
            aria-label={t('search.field')}
            placeholder={t(request?.role === 'origin' ? 'search.originPlaceholder' : 'search.placeholder')}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            value={text}
            onChangeText={setText}
          />
          {text !== '' && (
            <IconButton icon={X} color="textMuted" label={t('search.clear')} onPress={() => setText('')} />
          )}
        </Row>
        <ChipRow inset={PAGE_PADDING}>
          {PLACE_CATEGORIES.map((value) => (
            <Chip
              key={value}
              label={t(`search.categories.${value}`)}
              icon={value === 'other' ? LayoutGrid : PLACE_ICONS[value]}
              isSelected={value === category}
              onPress={() => setCategory(value === category ? undefined : value)}
            />
          ))}
        </ChipRow>
        {category === 'other' && (
          <ChipRow inset={PAGE_PADDING}>
            {COMMON_KINDS.map((kind) => {
              const { label } = PLACE_KINDS[kind];
              return (
                <Chip
                  key={kind}
                  label={label}
                  icon={PLACE_ICONS[kind]}
                  isSelected={text === label}
                  onPress={() => setText(text === label ? '' : label)}
                />
              );
            })}
          </ChipRow>
        )}
        <Row justifyContent="space-between" paddingInlineStart={4}>
          <Text variant="caption">
            {isCityCentre ? t('search.fromCentre', { city: cityName }) : t('search.fromPosition')}
          </Text>
          <CityPicker />
        </Row>
      </View>

      {(search.status === 'idle' || search.status === 'offline') && (
        <SearchSuggestions
          origin={origin}
          isOffline={search.status === 'offline'}
          onSelect={selectPlace}
          onSelectPosition={request ? selectPosition : undefined}
        />
      )}
      {search.status === 'loading' && <LoadingState label={t('common.loading')} />}
      {search.status === 'found' && <SearchResults search={search} onSelect={selectPlace} />}
      {search.status === 'failed' && (
        <EmptyState
          icon={SearchX}
          title={t(`search.errors.${search.reason}.title`)}
          body={t(`search.errors.${search.reason}.body`)}
          action={search.retrySearch && { label: t('common.retry'), onPress: search.retrySearch }}
        />
      )}
    </Screen>
  );
}
