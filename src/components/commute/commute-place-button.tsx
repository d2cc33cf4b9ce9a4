import type { Place } from '@darbak/core/api/search';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestCommutePlace } from '@/hooks/commute/commute-actions';
import { nameByRole } from '@/i18n/commute-text';
import type { CommuteRole } from '@/lib/commute/commute-places';
import { useCommute } from '@/store/commute/use-commute';
import { IconBadge } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { ROLE_ICONS } from './role-icons';

interface CommutePlaceButtonProps {
  role: CommuteRole;
  onSelect: (place: Place) => void;
}

/** Selects Home or Work. While the place is unset, it opens Search to set it. */
export function CommutePlaceButton({ role, onSelect }: CommutePlaceButtonProps): ReactNode {
  const { t } = useTranslation();
  const place = useCommute((places) => places[role]);
  const name = t(`commute.${role}.name`);
  const address = place?.isLearned ? t('commute.learnedAddress') : place?.name;
  return (
    <Touchable
      aria-label={place ? `${name}، ${address}` : t(`commute.${role}.add`)}
      flex={1}
      paddingVertical={9}
      gap={10}
      onPress={() => (place ? onSelect(nameByRole(place, role)) : requestCommutePlace(role))}
    >
      <IconBadge icon={ROLE_ICONS[role]} tone={place ? 'primary' : 'accent'} />
      <View flex={1} alignItems="flex-start">
        <Text variant="label">{name}</Text>
        <Text variant="caption" color={place ? '$textMuted' : '$accent'} numberOfLines={place ? 1 : 2} maxWidth="100%">
          {address ?? t('commute.unset')}
        </Text>
      </View>
    </Touchable>
  );
}
