import { orderBy, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveLearnedPlace } from '@/hooks/commute/commute-actions';
import { showDeletionToast } from '@/hooks/favourites/favourite-actions';
import { getPlaceName } from '@/i18n/smart-alert-text';
import { COMMUTE_ROLES } from '@/lib/commute/commute-places';
import { PLACE_LABELS, type LearnedPlace } from '@/lib/smart-alerts/smart-alert-types';
import { useCommute } from '@/store/commute/use-commute';
import { updateLearnedPlace } from '@/store/smart-alerts/use-smart-alerts';
import { listCommuteMenuItems } from '../commute/learned-place-items';
import { Pencil, Trash } from '../ui/icons';
import { SectionTitle } from '../ui/list';
import { MenuSheet, type MenuItem } from '../ui/menu-sheet';
import { NameForm } from '../ui/name-form';
import { LearnedPlaceCard } from './place-card';

/** Each map is a native view with its own memory, so further places show theirs on a tap. */
const INITIAL_MAP_COUNT = 3;

export function PlaceList({ places }: { places: LearnedPlace[] }): ReactNode {
  const { t } = useTranslation();
  const addresses = useCommute();
  const [menuPlace, setMenuPlace] = useState<LearnedPlace>();
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const labelNames: string[] = PLACE_LABELS.map((label) => t(`smartAlerts.labels.${label}`));

  function listMenuItems(place: LearnedPlace): MenuItem[] {
    /** The name of a label sets that label, and moves Home or Work here if the user has set that elsewhere. */
    function saveName(name: string): void {
      const label = PLACE_LABELS[labelNames.indexOf(name)];
      const isLabel = label !== undefined && label !== 'other';
      setMenuPlace(undefined);
      updateLearnedPlace(place.id, { name: isLabel ? null : name, label: label ?? place.label, confirmed: true });
      const role = COMMUTE_ROLES.find((other) => other === label);
      if (role && addresses[role] && label !== place.label) saveLearnedPlace(role, place);
    }

    function deletePlace(): void {
      updateLearnedPlace(place.id, { isDeleted: true });
      showDeletionToast(getPlaceName(place), () => updateLearnedPlace(place.id, { isDeleted: false }));
    }

    return [
      {
        icon: Pencil,
        title: t('common.rename'),
        form: (
          <NameForm
            initialName={getPlaceName(place)}
            suggestions={[t('smartAlerts.school'), ...labelNames]}
            onSave={saveName}
          />
        ),
      },
      ...listCommuteMenuItems(place),
      { icon: Trash, tone: 'danger', title: t('common.delete'), onPress: deletePlace },
    ];
  }

  return (
    <>
      {places.length > 0 && <SectionTitle title={t('smartAlerts.places')} />}
      {orderBy(places, [({ label }) => PLACE_LABELS.indexOf(label), 'visits'], ['asc', 'desc']).map((place, index) => (
        <LearnedPlaceCard
          key={place.id}
          place={place}
          showsMap={toggledIds.includes(place.id) ? index >= INITIAL_MAP_COUNT : index < INITIAL_MAP_COUNT}
          onPress={() => setToggledIds(xor(toggledIds, [place.id]))}
          onMenuPress={() => setMenuPlace(place)}
        />
      ))}
      <MenuSheet
        title={menuPlace && getPlaceName(menuPlace)}
        items={menuPlace ? listMenuItems(menuPlace) : []}
        onClose={() => setMenuPlace(undefined)}
      />
    </>
  );
}
