import { PLACE_KINDS, type PlaceCategory, type PlaceKind } from '@darbak/core/place-kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchForm } from '@/hooks/search/use-search-form';
import { PAGE_PADDING } from '@/tamagui.config';
import { Chip, ChipRow } from '../ui/chip';
import { LayoutGrid, X } from '../ui/icons';
import { PLACE_ICONS } from './place-icons';

const CATEGORIES: PlaceCategory[] = ['fuel', 'restaurant', 'mosque', 'hospital', 'other'];
const OTHER_KINDS: PlaceKind[] = [
  'pharmacy',
  'cafe',
  'parking',
  'atm',
  'grocery',
  'carWash',
  'tyres',
  'mall',
  'hotel',
  'park',
  'university',
];

/** A chip replaces the typed text. «أخرى» swaps the categories for its own kinds, so there is always one row. */
export function CategoryChips({ form, isFloating }: { form: SearchForm; isFloating: boolean }): ReactNode {
  const { t } = useTranslation();

  function toggleCategory(category: PlaceCategory): void {
    if (category === form.category) form.typeText('');
    else form.submitCriteria({ category, text: '' });
  }

  function renderCategory(category: PlaceCategory): ReactNode {
    const isSelected = category === form.category;
    const icon = category === 'other' ? LayoutGrid : PLACE_ICONS[category];
    return (
      <Chip
        key={category}
        label={t(`search.categories.${category}`)}
        icon={isSelected ? X : icon}
        isSelected={isSelected}
        isFloating={isFloating}
        onPress={() => toggleCategory(category)}
      />
    );
  }

  function renderKind(kind: PlaceKind): ReactNode {
    const { label } = PLACE_KINDS[kind];
    const isSelected = label === form.text;
    return (
      <Chip
        key={kind}
        label={label}
        icon={PLACE_ICONS[kind]}
        isSelected={isSelected}
        isFloating={isFloating}
        onPress={() => form.submitCriteria({ text: isSelected ? '' : label })}
      />
    );
  }

  // The keys give each row its own scroll position.
  return form.category === 'other' ? (
    <ChipRow key="kinds" inset={PAGE_PADDING}>
      {renderCategory('other')}
      {OTHER_KINDS.map(renderKind)}
    </ChipRow>
  ) : (
    <ChipRow key="categories" inset={PAGE_PADDING}>
      {CATEGORIES.map(renderCategory)}
    </ChipRow>
  );
}
