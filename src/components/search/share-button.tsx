import type { Place } from '@darbak/core/api/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceSharing } from '@/hooks/search/use-place-sharing';
import { Icon } from '../ui/icon';
import { Share2 } from '../ui/icons';
import { Touchable } from '../ui/touchable';

/** Its icon is smaller than that of the star beside it, which is the more frequent action. */
export function ShareButton({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const { sharePlace } = usePlaceSharing();
  return (
    <Touchable
      aria-label={t('search.share', { name: place.name })}
      justifyContent="flex-end"
      paddingInlineEnd={6}
      onPress={() => sharePlace(place)}
    >
      <Icon icon={Share2} color="textMuted" size={18} />
    </Touchable>
  );
}
