import { findCity } from '@darbak/core/cities';
import { formatDuration } from '@darbak/core/duration-text';
import type { LatLng } from '@darbak/core/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '@/i18n/format';
import { Banner } from '../ui/banner';
import { Construction, Footprints, WifiOff, Zap } from '../ui/icons';
import type { RouteChoice } from './route-options';

interface RouteNoticesProps extends RouteChoice {
  origin: LatLng;
  destination: LatLng;
  isOutdated: boolean;
}

const MIN_NOTED_GAP_M = 150;
const MIN_NOTED_SAVING_S = 60;

export function RouteNotices({
  routes,
  preferredIndex,
  selected,
  onSelect,
  origin,
  destination,
  isOutdated,
}: RouteNoticesProps): ReactNode {
  const { t } = useTranslation();
  const savingS = routes.indexOf(selected) === preferredIndex ? selected.durationS - routes[0].durationS : 0;
  const entersMecca = findCity(destination) === 'mecca' && findCity(origin) !== 'mecca';
  return (
    <>
      {isOutdated && <Banner icon={WifiOff} message={t('common.outdated')} />}
      {savingS >= MIN_NOTED_SAVING_S && (
        <Banner
          icon={Zap}
          message={t('route.fasterAvailable', { duration: formatDuration(savingS, 'genitive') })}
          action={{ label: t('route.showFaster'), onPress: () => onSelect(routes[0].polyline) }}
        />
      )}
      {selected.status === 'grey' && <Banner icon={Construction} message={t('route.closedNotice')} />}
      {selected.destinationGapM >= MIN_NOTED_GAP_M && (
        <Banner
          icon={Footprints}
          message={t('route.destinationGap', { distance: formatDistance(selected.destinationGapM) })}
        />
      )}
      {entersMecca && <Banner message={t('route.meccaNotice')} />}
    </>
  );
}
