import type { Place } from '@darbak/core/api/search';
import { View } from '@tamagui/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestCommutePlace } from '@/hooks/commute/commute-actions';
import { useOpeningRequest } from '@/hooks/search/request-place';
import { findNamedRole } from '@/i18n/commute-text';
import { COMMUTE_ROLES } from '@/lib/commute/commute-places';
import { useCommute } from '@/store/commute/use-commute';
import { MapPin } from '../ui/icons';
import { LinkRow, RowGroup } from '../ui/list';
import { CommutePlaceTiles } from './commute-place-tiles';
import { ROLE_ICONS } from './role-icons';
import { SuggestionBanner } from './suggestion-banner';

/**
 * The first row of Search's start page. While Search picks a place for another screen, it has no invitations, because
 * a second request would replace that screen's.
 */
export function SearchShortcuts({ onSelect }: { onSelect: (place: Place) => void }): ReactNode {
  const { t } = useTranslation();
  const request = useOpeningRequest();
  const places = useCommute();
  if (request?.commuteRole) {
    const href = { pathname: '/commute-pin', params: { role: request.commuteRole } } as const;
    return (
      <RowGroup>
        <LinkRow icon={MapPin} title={t('commute.pickOnMap')} onPress={() => router.replace(href)} />
      </RowGroup>
    );
  }

  const roles = COMMUTE_ROLES.filter((role) => !request || places[role]);
  if (roles.length === 0) return null;
  return (
    <>
      <CommutePlaceTiles roles={roles} onSelect={onSelect} />
      {!request && <SuggestionBanner />}
    </>
  );
}

/** Offers to set Home or Work when `text` names one that is unset. */
export function TypedRoleInvitation({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const request = useOpeningRequest();
  const places = useCommute();
  const role = findNamedRole(text);
  if (!role || places[role] || request) return null;
  return (
    <View marginBottom={8}>
      <RowGroup>
        <LinkRow
          icon={ROLE_ICONS[role]}
          title={t(`commute.${role}.add`)}
          subtitle={t('commute.unsetHint')}
          onPress={() => requestCommutePlace(role)}
        />
      </RowGroup>
    </View>
  );
}
