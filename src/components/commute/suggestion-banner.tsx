import { isolateBidi } from '@darbak/core/text';
import { difference } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { acceptSuggestion } from '@/hooks/commute/commute-actions';
import { findNamedRole } from '@/i18n/commute-text';
import { COMMUTE_ROLES } from '@/lib/commute/commute-places';
import { findPlaceSuggestion } from '@/lib/commute/place-suggestion';
import { declineSuggestion, useCommute } from '@/store/commute/use-commute';
import { useFavourites } from '@/store/favourites/use-favourites';
import { useSmartAlerts } from '@/store/smart-alerts/use-smart-alerts';
import { Banner } from '../ui/banner';
import { Sparkles } from '../ui/icons';

/** Offers a known place as Home or Work, until the user answers. */
export function SuggestionBanner(): ReactNode {
  const { t } = useTranslation();
  const decidedRoles = useCommute((state) => state.decidedRoles);
  const savedPlaces = useFavourites((state) => state.places);
  const learnedPlaces = useSmartAlerts((state) => state.places);
  const roles = difference(COMMUTE_ROLES, decidedRoles);
  const suggestion = findPlaceSuggestion(roles, { savedPlaces, learnedPlaces, findNamedRole });
  if (!suggestion) return null;

  const { role, source, place } = suggestion;
  const message =
    source === 'learned'
      ? t(`commute.${role}.suggestLearned`)
      : t(`commute.${role}.suggestFavourite`, { name: isolateBidi(place.name) });
  return (
    <Banner
      icon={Sparkles}
      message={message}
      action={{ label: t('commute.accept'), onPress: () => acceptSuggestion(suggestion) }}
      onDismiss={() => declineSuggestion(role)}
    />
  );
}
