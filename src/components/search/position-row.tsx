import type { Place } from '@darbak/core/api/search';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { createPinnedPlace, isUnnamedPin } from '@darbak/core/places';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNamedPlace } from '@/hooks/search/use-pin-names';
import { useDevice } from '@/store/device/use-device';
import { SavePlaceSheet } from '../favourites/star-button';
import { LocateFixed } from '../ui/icons';
import { LinkRow, RowGroup } from '../ui/list';

interface PositionRowProps {
  /** The position whose address the row shows. It can lag behind the user's. */
  settledPosition: LatLng;
  /** Without it, a tap offers to save the position as a place. */
  onSelect?: (place: Place) => void;
}

/** Within ordinary GPS error, the settled position is as good as the latest one, and already has its address. */
const MAX_POSITION_ERROR_M = 15;

export function PositionRow({ settledPosition, onSelect }: PositionRowProps): ReactNode {
  const { t } = useTranslation();
  const settledPlace = useNamedPlace(createPinnedPlace(settledPosition));
  const [placeToSave, setPlaceToSave] = useState<Place>();

  function selectPosition(): void {
    const position = useDevice.getState().position ?? settledPosition;
    const isSettled = getDistanceM(position, settledPosition) <= MAX_POSITION_ERROR_M;
    (onSelect ?? setPlaceToSave)(isSettled ? settledPlace : createPinnedPlace(position));
  }

  return (
    <>
      <RowGroup>
        <LinkRow
          icon={LocateFixed}
          title={t(onSelect ? 'common.currentLocation' : 'search.savePosition')}
          subtitle={isUnnamedPin(settledPlace) ? undefined : settledPlace.name}
          onPress={selectPosition}
        />
      </RowGroup>
      <SavePlaceSheet
        place={placeToSave ?? settledPlace}
        isOpen={placeToSave !== undefined}
        onClose={() => setPlaceToSave(undefined)}
      />
    </>
  );
}
