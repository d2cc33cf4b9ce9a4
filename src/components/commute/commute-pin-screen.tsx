import { toLatLng } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { View } from '@tamagui/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { savePickedPlace } from '@/hooks/commute/commute-actions';
import { useSearchOrigin } from '@/hooks/search/use-search-origin';
import { useCommute } from '@/store/commute/use-commute';
import { PinPicker } from '../map/pin-picker';
import { Button } from '../ui/button';
import { BottomPanel } from '../ui/layout';
import { Screen } from '../ui/page';
import { Text } from '../ui/text';
import { ROLE_ICONS } from './role-icons';

/** The pin starts at the place that it replaces, or else where the user is. */
export function CommutePinScreen(): ReactNode {
  const { t } = useTranslation();
  const role = useLocalSearchParams().role === 'work' ? 'work' : 'home';
  const { origin } = useSearchOrigin();
  const [initialCentre] = useState(() => toLatLng(useCommute.getState()[role] ?? origin));
  const pinPosition = useRef(initialCentre);

  function savePin(): void {
    savePickedPlace(role, createPinnedPlace(pinPosition.current));
    router.back();
  }

  return (
    <Screen isFullBleed>
      <PinPicker initialCentre={initialCentre} onMove={(centre) => (pinPosition.current = centre)} />
      <BottomPanel paddingTop={20} paddingHorizontal={20} gap={12}>
        <View>
          <Text role="heading" variant="title">
            {t(`commute.${role}.question`)}
          </Text>
          <Text variant="muted">{t('commute.dragHint')}</Text>
        </View>
        <Button icon={ROLE_ICONS[role]} label={t(`commute.${role}.assign`)} onPress={savePin} />
      </BottomPanel>
    </Screen>
  );
}
