import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ALONG_ROUTE_KINDS, type AlongRouteKind } from '@/lib/along-route/search-requests';
import { PLACE_ICONS } from '../search/place-icons';
import { Icon } from '../ui/icon';
import { X } from '../ui/icons';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { TONES } from '../ui/tones';
import { Touchable } from '../ui/touchable';

export interface KindSelection {
  selectedKind: AlongRouteKind | null;
  /** Receives null when the selected kind is tapped again. */
  onSelectKind: (kind: AlongRouteKind | null) => void;
}

/** Unlike a row of chips, it never scrolls, so each kind is always in the same position. */
export function KindBar({ selectedKind, onSelectKind }: KindSelection): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={6}>
      {ALONG_ROUTE_KINDS.map((kind) => {
        const isSelected = kind === selectedKind;
        const label = t(`alongRoute.kinds.${kind}`);
        const { background, foreground } = TONES[isSelected ? 'primary' : 'neutral'];
        return (
          <Touchable
            key={kind}
            aria-label={t('alongRoute.findKind', { kind: label })}
            aria-selected={isSelected}
            flexGrow={1}
            justifyContent="center"
            gap={4}
            borderRadius="$pill"
            backgroundColor={`$${background}`}
            onPress={() => onSelectKind(isSelected ? null : kind)}
          >
            <Icon icon={isSelected ? X : PLACE_ICONS[kind]} size={18} color={isSelected ? foreground : 'accent'} />
            <Text variant="badge" color={`$${foreground}`} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
