import { CITIES } from '@darbak/core/cities';
import { View } from '@tamagui/core';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { SearchForm } from '@/hooks/search/use-search-form';
import { PAGE_PADDING } from '@/tamagui.config';
import { CitySheet } from '../map/city-picker';
import { TextButton } from '../ui/button';
import { Chip } from '../ui/chip';
import { ChevronDown, MapIcon, X } from '../ui/icons';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

/** Unlike the Map's city picker, this one changes only the current search. */
function ScopeChip({ form: { area, city, changeCriteria } }: { form: SearchForm }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { name } = CITIES[city];
  if (area) {
    return (
      <Chip
        label={t('search.thisArea')}
        accessibilityLabel={t('search.leaveArea')}
        icon={X}
        tone="accent"
        onPress={() => changeCriteria({ area: undefined })}
      />
    );
  }
  return (
    <>
      <Chip
        label={name}
        accessibilityLabel={t('search.changeCity', { city: name })}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <CitySheet
        isOpen={isOpen}
        selected={city}
        onSelect={(chosenCity) => changeCriteria({ chosenCity })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** Says where the search is and from where distances count, and switches between the list and the map. */
export function ScopeBar({ form, canShowMap }: { form: SearchForm; canShowMap: boolean }): ReactNode {
  const { t } = useTranslation();
  const { area, city, isCityCentre, isMapRequested } = form;
  // The chip beside the caption has the city's full name, so «مكة» and «المدينة» are enough.
  const [shortName] = CITIES[city].name.split(' ');
  const originCaption = isCityCentre ? t('search.fromCentre', { city: shortName }) : t('search.fromPosition');

  function toggleMap(): void {
    Keyboard.dismiss();
    form.setIsMapRequested(!isMapRequested);
  }

  return (
    <Row paddingHorizontal={PAGE_PADDING} paddingBottom={2} gap={6}>
      <View flex={1} alignItems="flex-start" paddingInlineStart={4}>
        {form.hasMovedAway && canShowMap ? (
          <TextButton label={t('search.refresh')} onPress={() => form.changeCriteria({})} />
        ) : (
          <Text variant="caption">{area ? t('search.fromArea') : originCaption}</Text>
        )}
      </View>
      <ScopeChip form={form} />
      {canShowMap && (
        <Chip
          label={t(isMapRequested ? 'search.showList' : 'search.showMap')}
          isIconOnly
          icon={isMapRequested ? List : MapIcon}
          onPress={toggleMap}
        />
      )}
    </Row>
  );
}
