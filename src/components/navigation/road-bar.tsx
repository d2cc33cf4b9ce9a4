import { getRoadNameAt } from '@darbak/core/api/instructions';
import type { Carriageway } from '@darbak/core/api/route';
import { isolateBidi } from '@darbak/core/text';
import { styled } from '@tamagui/core';
import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { formatDistance } from '@/i18n/format';
import { getSpanAt } from '@/lib/navigation/guidance';
import { useDevice } from '@/store/device/use-device';
import { switchCarriageway } from '@/store/navigation/navigation-session';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { FLOATING_SHADOW, TOUCH_TARGET_SIZE } from '@/tamagui.config';
import { REPORT_APPEARANCE } from '../reports/report-appearance';
import { Icon } from '../ui/icon';
import { RouteOff, SatelliteDish, WifiOff } from '../ui/icons';
import { Row } from '../ui/layout';
import { Touchable } from '../ui/touchable';
import { OverlayText } from './overlay-text';

interface Notice {
  icon: LucideIcon;
  message: string;
}

export const ROAD_BAR_HEIGHT = TOUCH_TARGET_SIZE;

const Pill = styled(Row, {
  flexShrink: 1,
  gap: 6,
  paddingVertical: 4,
  paddingHorizontal: 12,
  borderRadius: '$pill',
  backgroundColor: '$surface',
  boxShadow: FLOATING_SHADOW,
});

/** Returns the notice with the highest priority. */
function findNotice({ reportNotice, state, route }: ActiveTrip): Notice | null {
  if (state.isEstimated) return { icon: SatelliteDish, message: t('navigation.estimatedPosition') };
  if (reportNotice && !reportNotice.isPassed) {
    const { type } = reportNotice.report;
    const distance = formatDistance(Math.max(0, reportNotice.offsetM - state.offsetM));
    return { icon: REPORT_APPEARANCE[type].icon, message: t(`navigation.reportAhead.${type}`, { distance }) };
  }
  return route.isIndirect ? { icon: RouteOff, message: t('navigation.stops.indirectRoute') } : null;
}

function NoticePill({ icon, message }: Notice): ReactNode {
  return (
    <Pill aria-live="polite" flexShrink={0} maxWidth="100%" minHeight={36}>
      <Icon icon={icon} color="accent" size={18} />
      <OverlayText variant="badge">{message}</OverlayText>
    </Pill>
  );
}

function CarriagewayButton({ carriageway }: { carriageway: Carriageway }): ReactNode {
  const { mutate: requestSwitch, isPending } = useMutation({ mutationFn: switchCarriageway });
  return (
    <Touchable aria-busy={isPending} disabled={isPending} onPress={() => requestSwitch(carriageway)}>
      <Pill backgroundColor="$accentSoft" minHeight={ROAD_BAR_HEIGHT}>
        <OverlayText variant="badge" color="$accent">
          {t(`navigation.onCarriageway.${carriageway}`)}
        </OverlayText>
      </Pill>
    </Touchable>
  );
}

/** Names the current road, and offers the other carriageway where one runs beside it. */
function CurrentRoad({ trip: { guidance, state } }: { trip: ActiveTrip }): ReactNode {
  const isOnline = useDevice((device) => device.isOnline);
  const isOnRoute = state.deviatedAtMs === null;
  const roadName = isOnRoute && getRoadNameAt(guidance.instructions.slice(0, state.instructionIndex), state.offsetM);
  const parallelRoad = isOnRoute && isOnline && getSpanAt(guidance, state.offsetM).parallelRoad;
  return (
    <>
      {roadName && (
        <Pill>
          <OverlayText variant="label" aria-label={t('navigation.currentRoad', { roadName })}>
            {isolateBidi(roadName)}
          </OverlayText>
        </Pill>
      )}
      {parallelRoad && <CarriagewayButton carriageway={parallelRoad} />}
      {!isOnline && <NoticePill icon={WifiOff} message={t('navigation.offline')} />}
    </>
  );
}

/** One line under the car. A notice takes the place of the road's name, so that it hides none of the road ahead. */
export function RoadBar({ trip }: { trip: ActiveTrip }): ReactNode {
  const notice = findNotice(trip);
  return (
    <Row minHeight={ROAD_BAR_HEIGHT} justifyContent="center" gap={6} pointerEvents="box-none">
      {notice ? <NoticePill {...notice} /> : <CurrentRoad trip={trip} />}
    </Row>
  );
}
