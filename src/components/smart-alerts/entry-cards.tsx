import { toPosition } from '@darbak/core/geo';
import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinuteOfDay } from '@/i18n/format';
import { getPlaceName, getTripName } from '@/i18n/smart-alert-text';
import type { SmartAlertTrip } from '@/lib/smart-alerts/patterns';
import type { LearnedPlace, PlaceLabel } from '@/lib/smart-alerts/smart-alert-types';
import { updateLearnedPlace, updatePattern } from '@/store/smart-alerts/use-smart-alerts';
import { BaseMap } from '../map/base-map';
import { MarkerLayer } from '../map/marker-layer';
import { Badge } from '../ui/badge';
import { Chip } from '../ui/chip';
import { BriefcaseBusiness, Check, GraduationCap, House, MapPin } from '../ui/icons';
import { Card, Row } from '../ui/layout';
import { RowContent } from '../ui/list';
import { MenuButton } from '../ui/menu-sheet';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { WeekdayChips } from '../ui/weekday-picker';

const LABEL_ICONS: Record<PlaceLabel, LucideIcon> = {
  home: House,
  work: BriefcaseBusiness,
  university: GraduationCap,
  other: MapPin,
};

function Confirmation({
  name,
  isConfirmed,
  onConfirm,
}: {
  name: string;
  isConfirmed: boolean;
  onConfirm: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (isConfirmed) return <Text variant="caption">{t('smartAlerts.confirmed')}</Text>;
  return (
    <Chip
      tone="accent"
      icon={Check}
      label={t('smartAlerts.confirm')}
      accessibilityLabel={t('smartAlerts.confirmFor', { name })}
      onPress={onConfirm}
    />
  );
}

export function TripCard({
  trip,
  isPaused,
  onMenuPress,
}: {
  trip: SmartAlertTrip;
  isPaused: boolean;
  onMenuPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { pattern } = trip;
  const name = getTripName(trip);
  return (
    <Card>
      <Row gap={2}>
        <View flex={1} alignItems="flex-start">
          <Text variant="title">{formatMinuteOfDay(pattern.minuteOfDay)}</Text>
          <Text>{name}</Text>
          {(pattern.isMuted || isPaused) && (
            <Badge tone="unknown" label={t(pattern.isMuted ? 'smartAlerts.muted' : 'smartAlerts.paused')} />
          )}
        </View>
        <Confirmation
          name={name}
          isConfirmed={pattern.confirmed}
          onConfirm={() => updatePattern(pattern.id, { confirmed: true })}
        />
        <MenuButton name={name} onPress={onMenuPress} />
      </Row>
      <WeekdayChips weekdays={pattern.weekdays} />
    </Card>
  );
}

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
          isConfirmed={place.confirmed}
          onConfirm={() => updateLearnedPlace(place.id, { confirmed: true })}
        />
        <MenuButton name={name} onPress={onMenuPress} />
      </Row>
    </Card>
  );
}
