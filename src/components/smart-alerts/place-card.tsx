import { toPosition } from '@darbak/core/geo';
import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPlaceName } from '@/i18n/smart-alert-text';
import { COMMUTE_ROLES } from '@/lib/commute/commute-places';
import type { LearnedPlace, PlaceLabel } from '@/lib/smart-alerts/smart-alert-types';
import { useCommute } from '@/store/commute/use-commute';
import { updateLearnedPlace } from '@/store/smart-alerts/use-smart-alerts';
import { BaseMap } from '../map/base-map';
import { MarkerLayer } from '../map/marker-layer';
import { BriefcaseBusiness, GraduationCap, House, MapPin } from '../ui/icons';
import { Card, Row } from '../ui/layout';
import { RowContent } from '../ui/list';
import { MenuButton } from '../ui/menu-sheet';
import { Touchable } from '../ui/touchable';
import { Confirmation } from './confirmation';

const LABEL_ICONS: Record<PlaceLabel, LucideIcon> = {
  home: House,
  work: BriefcaseBusiness,
  university: GraduationCap,
  other: MapPin,
};

export function LearnedPlaceCard({
  place,
  showsMap,
  onPress,
  onMenuPress,
}: {
  place: LearnedPlace;
  showsMap: boolean;
  onPress: () => void;
  onMenuPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const name = getPlaceName(place);
  const isAddress = useCommute((addresses) => COMMUTE_ROLES.some((role) => role === place.label && addresses[role]));
  return (
    <Card padding={0} gap={0} overflow="hidden">
      {showsMap && (
        <View height={120} pointerEvents="none" aria-hidden>
          <BaseMap initialCamera={{ centerCoordinate: toPosition(place), zoomLevel: 14 }} ornamentBottom={4}>
            <MarkerLayer id="place" shape="pin" markers={[{ point: place, image: 'destination' }]} />
          </BaseMap>
        </View>
      )}
      <Row paddingHorizontal={14} gap={2}>
        <Touchable flex={1} aria-expanded={showsMap} onPress={onPress}>
          <RowContent
            icon={LABEL_ICONS[place.label]}
            title={name}
            subtitle={t('smartAlerts.visits', { count: place.visits })}
          />
        </Touchable>
        <Confirmation
          name={name}
          isConfirmed={place.confirmed || isAddress}
          onConfirm={() => updateLearnedPlace(place.id, { confirmed: true })}
        />
        <MenuButton name={name} onPress={onMenuPress} />
      </Row>
    </Card>
  );
}
