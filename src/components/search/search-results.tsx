import type { Place } from '@darbak/core/api/search';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { View } from '@tamagui/core';
import { isEqual } from 'es-toolkit';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchForm } from '@/hooks/search/use-search-form';
import type { SearchOutcome } from '@/hooks/search/use-search-outcome';
import type { ResultRow } from '@/lib/search/result-rows';
import { SectionTitle } from '../ui/list';
import { useContentStyle } from '../ui/page';
import { PlaceCard } from './place-card';
import { SearchNotices, SearchStatus } from './search-status';
import { UnreadLineCard } from './unread-line-card';

interface SearchResultsProps {
  form: SearchForm;
  outcome: SearchOutcome;
  onSelect: (place: Place) => void;
}

export function SearchResults({ form, outcome, onSelect }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  const { rows, search, searchKey, selectedIndex, tappedIndex } = outcome;

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);
  useEffect(() => {
    if (tappedIndex !== undefined) void listRef.current?.scrollToIndex({ index: tappedIndex, animated: true });
  }, [tappedIndex]);

  function renderRow(row: ResultRow, index: number): ReactNode {
    if (row.type === 'title') {
      return <SectionTitle title={t(`search.sections.${row.section}`, { count: row.rowCount })} />;
    }
    if (row.type === 'unread') return <UnreadLineCard line={row.line} />;
    const origin = form.area ?? form.origin;
    const distanceM = isEqual(form.centre, origin) ? row.distanceM : undefined;
    return (
      <PlaceCard
        {...row}
        origin={origin}
        distanceM={distanceM}
        isHighlighted={index === selectedIndex}
        onPress={onSelect}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      getItemType={({ type }) => type}
      renderItem={({ item, index }) => (
        <View paddingBottom={8} opacity={search.isStale ? 0.6 : 1}>
          {renderRow(item, index)}
        </View>
      )}
      ListHeaderComponent={<SearchNotices form={form} outcome={outcome} />}
      ListFooterComponent={<SearchStatus form={form} outcome={outcome} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...contentStyle, paddingTop: 2 }}
      onEndReached={search.loadNextPage}
    />
  );
}
