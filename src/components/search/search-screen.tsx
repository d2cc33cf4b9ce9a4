import type { Place } from '@darbak/core/api/search';
import { View, type ViewProps } from '@tamagui/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openDestination } from '@/hooks/route/trip-links';
import { useOpeningRequest } from '@/hooks/search/request-place';
import { useSearchForm } from '@/hooks/search/use-search-form';
import { useSearchOutcome } from '@/hooks/search/use-search-outcome';
import { findCommuteRole } from '@/lib/commute/commute-places';
import { useCommute } from '@/store/commute/use-commute';
import { addRecentPlace } from '@/store/search/use-recent-places';
import { FLOATING_SHADOW, PAGE_PADDING } from '@/tamagui.config';
import { PANEL_OVERLAP } from '../ui/layout';
import { Screen } from '../ui/page';
import { CategoryChips } from './category-chips';
import { InputRefusal } from './input-refusal';
import { ResultsMap } from './results-map';
import { ScopeBar } from './scope-bar';
import { SearchField } from './search-field';
import { SearchResults } from './search-results';
import { SearchSuggestions } from './search-suggestions';
import { TripBanner } from './trip-banner';

const PANEL_OVER_MAP: ViewProps = {
  backgroundColor: '$page',
  borderTopLeftRadius: '$sheet',
  borderTopRightRadius: '$sheet',
  boxShadow: FLOATING_SHADOW,
  marginTop: -PANEL_OVERLAP,
  paddingTop: 10,
};

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const request = useOpeningRequest();
  const form = useSearchForm();
  const outcome = useSearchOutcome(form);
  const [headerHeight, setHeaderHeight] = useState(0);
  const { input, search, rows } = outcome;
  const canShowMap = rows.length > 0 || search.status === 'loading';
  const isMapShown = canShowMap && form.isMapRequested;
  const placeholderKey = request?.role === 'origin' ? 'search.originPlaceholder' : 'search.placeholder';

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    request?.onSelect(place);
    if (!findCommuteRole(useCommute.getState(), place)) addRecentPlace(place);
    if (request) router.back();
    else openDestination(place);
  }

  function selectPosition(place: Place): void {
    if (request?.onSelectPosition) request.onSelectPosition();
    else request?.onSelect(place);
    router.back();
  }

  function renderBody(): ReactNode {
    if (input.type === 'refused' || input.type === 'tooLong') return <InputRefusal form={form} input={input} />;
    return (
      <>
        <ScopeBar form={form} canShowMap={canShowMap} />
        {search.status === 'idle' && rows.length === 0 ? (
          <SearchSuggestions
            form={form}
            onSelect={selectPlace}
            onSelectPosition={request ? selectPosition : undefined}
          />
        ) : (
          <SearchResults form={form} outcome={outcome} onSelect={selectPlace} />
        )}
      </>
    );
  }

  return (
    <Screen isFullBleed>
      <View height={isMapShown ? '54%' : undefined}>
        {isMapShown && <ResultsMap form={form} outcome={outcome} topInset={headerHeight} onSelect={selectPlace} />}
        <View
          paddingHorizontal={PAGE_PADDING}
          paddingTop={top + 8}
          paddingBottom={2}
          gap={6}
          pointerEvents="box-none"
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          <SearchField
            form={form}
            placeholder={t(request?.commuteRole ? `commute.${request.commuteRole}.question` : placeholderKey)}
            isBusy={search.isStale}
            isFloating={isMapShown}
          />
          <TripBanner isFloating={isMapShown} />
          {input.type === 'text' && <CategoryChips form={form} isFloating={isMapShown} />}
        </View>
      </View>
      <View flex={1} {...(isMapShown && PANEL_OVER_MAP)}>
        {renderBody()}
      </View>
    </Screen>
  );
}
