import { getRoadNameAt } from '@darbak/core/api/instructions';
import type { Carriageway } from '@darbak/core/api/route';
import { isolateBidi } from '@darbak/core/text';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSpanAt } from '@/lib/navigation/guidance';
import { useDevice } from '@/store/device/use-device';
import { switchCarriageway } from '@/store/navigation/navigation-session';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { FLOATING_SHADOW, TOUCH_TARGET_SIZE } from '@/tamagui.config';
import { Button } from '../ui/button';
import { Card, Row } from '../ui/layout';
import { Text } from '../ui/text';

export const ROAD_BAR_HEIGHT = TOUCH_TARGET_SIZE;

function CarriagewayButton({ carriageway }: { carriageway: Carriageway }): ReactNode {
  const { t } = useTranslation();
  const { mutate: requestSwitch, isPending } = useMutation({ mutationFn: switchCarriageway });
  return (
    <Button
      label={t(`navigation.onCarriageway.${carriageway}`)}
      tone="accent"
      isBusy={isPending}
      minHeight={ROAD_BAR_HEIGHT}
      paddingHorizontal={12}
      boxShadow={FLOATING_SHADOW}
      onPress={() => requestSwitch(carriageway)}
    />
  );
}

/** Names the current road, and offers the other carriageway where one runs beside it. */
export function RoadBar({ trip: { guidance, state } }: { trip: ActiveTrip }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useDevice((device) => device.isOnline);
  const isOnRoute = state.deviatedAtMs === null;
  const roadName = isOnRoute && getRoadNameAt(guidance.instructions.slice(0, state.instructionIndex), state.offsetM);
  const parallelRoad = isOnRoute && isOnline && getSpanAt(guidance, state.offsetM).parallelRoad;
  return (
    <Row minHeight={ROAD_BAR_HEIGHT} justifyContent="center" gap={6} pointerEvents="box-none">
      {roadName && (
        <Card isFloating flexShrink={1} paddingVertical={4} paddingHorizontal={12}>
          <Text variant="label" numberOfLines={1} aria-label={t('navigation.currentRoad', { roadName })}>
            {isolateBidi(roadName)}
          </Text>
        </Card>
      )}
      {parallelRoad && <CarriagewayButton carriageway={parallelRoad} />}
    </Row>
  );
}
