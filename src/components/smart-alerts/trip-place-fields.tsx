import { createPinnedPlace } from '@darbak/core/places';
import { View } from '@tamagui/core';
import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestPlace } from '@/hooks/search/request-place';
import { applyRoleName } from '@/i18n/commute-text';
import { getPlaceName } from '@/i18n/smart-alert-text';
import { listLearnedPlaces } from '@/lib/smart-alerts/places';
import { useCommute } from '@/store/commute/use-commute';
import { setManualTripEnd, setManualTripStop, useManualTrip } from '@/store/smart-alerts/use-manual-trip';
import { useSmartAlerts } from '@/store/smart-alerts/use-smart-alerts';
import { IconButton } from '../ui/button';
import { Chip } from '../ui/chip';
import { CircleDot, MapPin, Plus, X } from '../ui/icons';
import { Row } from '../ui/layout';
import { LinkRow, RowGroup } from '../ui/list';

const MAX_CHIP_COUNT = 6;

/** A chip fills the first end that is still empty. */
function LearnedPlaceChips(): ReactNode {
  const { from, to } = useManualTrip();
  const places = listLearnedPlaces(useSmartAlerts((state) => state.places));
  if ((from && to) || places.length === 0) return null;
  return (
    <Row flexWrap="wrap" columnGap={6} rowGap={0}>
      {orderBy(places, ['visits'], ['desc'])
        .slice(0, MAX_CHIP_COUNT)
        .map((place) => (
          <Chip
            key={place.id}
            label={getPlaceName(place)}
            onPress={() => setManualTripEnd(from ? 'to' : 'from', createPinnedPlace(place, getPlaceName(place)))}
          />
        ))}
    </Row>
  );
}

function StopRow(): ReactNode {
  const { t } = useTranslation();
  const stop = useManualTrip((state) => state.stop);
  const pickStop = (): void => requestPlace({ role: 'destination', onSelect: setManualTripStop });
  if (!stop) return <LinkRow icon={Plus} title={t('smartAlerts.addStop')} onPress={pickStop} />;
  return (
    <Row gap={0}>
      <View flex={1}>
        <LinkRow icon={MapPin} title={t('smartAlerts.stopOnTheWay')} subtitle={stop.name} onPress={pickStop} />
      </View>
      <IconButton
        icon={X}
        color="textMuted"
        label={t('smartAlerts.removeStop')}
        onPress={() => setManualTripStop(null)}
      />
    </Row>
  );
}

export function TripPlaceFields(): ReactNode {
  const { t } = useTranslation();
  const ends = useManualTrip();
  const addresses = useCommute();
  return (
    <>
      <RowGroup>
        {(['from', 'to'] as const).map((field) => (
          <LinkRow
            key={field}
            icon={field === 'from' ? CircleDot : MapPin}
            title={t(`common.${field}`)}
            subtitle={ends[field] ? applyRoleName(ends[field], addresses).name : t('smartAlerts.choosePlace')}
            onPress={() =>
              requestPlace({
                role: field === 'from' ? 'origin' : 'destination',
                onSelect: (place) => setManualTripEnd(field, place),
              })
            }
          />
        ))}
        {ends.from && ends.to && <StopRow />}
      </RowGroup>
      <LearnedPlaceChips />
    </>
  );
}
