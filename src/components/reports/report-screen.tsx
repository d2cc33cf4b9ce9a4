import { router, useNavigation } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchOrigin } from '@/hooks/search/use-search-origin';
import { useMapViewport } from '@/store/map/use-map-viewport';
import { PinPicker } from '../map/pin-picker';
import { BottomPanel } from '../ui/layout';
import { Screen } from '../ui/page';
import { Text } from '../ui/text';
import { ReportForm } from './report-form';
import { ReportPins } from './report-pins';

/** The pin starts where the Map was centred. */
export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { origin } = useSearchOrigin();
  const screen = useNavigation();
  const [viewport] = useState(() => useMapViewport.getState().viewport);
  const initialCentre = viewport?.centre ?? origin;
  const pinPosition = useRef(initialCentre);
  return (
    <Screen isFullBleed>
      <PinPicker
        initialCentre={initialCentre}
        initialZoom={viewport?.zoom}
        onMove={(centre) => (pinPosition.current = centre)}
      >
        <ReportPins />
      </PinPicker>
      <BottomPanel paddingTop={16} paddingHorizontal={20} gap={10}>
        <Text role="heading" variant="subtitle">
          {t('reports.dragHint')}
        </Text>
        <ReportForm
          getLocation={() => pinPosition.current}
          isOpen={() => screen.isFocused()}
          hasNote
          onDone={() => router.dismissTo('/')}
        />
      </BottomPanel>
    </Screen>
  );
}
