import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openDestination } from '@/hooks/route/trip-links';
import { useFavourites } from '@/store/favourites/use-favourites';
import { FLOATING_SHADOW, TOUCH_TARGET_SIZE } from '@/tamagui.config';
import { CommuteChips } from '../commute/commute-chips';
import { Chip, ChipRow } from '../ui/chip';
import { Icon } from '../ui/icon';
import { Search, Star } from '../ui/icons';
import { TopOverlay } from '../ui/layout';
import { Text } from '../ui/text';
import { InlineToast } from '../ui/toast-host';
import { Touchable } from '../ui/touchable';
import { CityChip } from './city-chip';
import { MapBanners } from './map-banners';

const SEARCH_BAR_HEIGHT = 54;
/** From the status bar to the end of the chips. */
export const HEADER_HEIGHT = 8 + SEARCH_BAR_HEIGHT + 8 + TOUCH_TARGET_SIZE;

export function MapHeader(): ReactNode {
  const { t } = useTranslation();
  const places = useFavourites((state) => state.places);
  return (
    <TopOverlay>
      <Touchable
        aria-label={t('search.field')}
        backgroundColor="$surface"
        borderRadius="$pill"
        boxShadow={FLOATING_SHADOW}
        minHeight={SEARCH_BAR_HEIGHT}
        paddingHorizontal={18}
        gap={12}
        onPress={() => router.push('/search')}
      >
        <Icon icon={Search} color="accent" size={22} />
        <Text variant="subtitle" color="$textMuted">
          {t('map.searchPrompt')}
        </Text>
      </Touchable>
      <ChipRow inset={12}>
        <CityChip />
        <CommuteChips />
        {places.map((place) => (
          <Chip key={place.id} label={place.name} icon={Star} isFloating onPress={() => openDestination(place)} />
        ))}
      </ChipRow>
      <MapBanners />
      <InlineToast />
    </TopOverlay>
  );
}
