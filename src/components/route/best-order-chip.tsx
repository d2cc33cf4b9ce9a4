import { MAX_STOP_COUNT } from '@darbak/core/api/route';
import { createPinnedPlace, getRoutingPoint } from '@darbak/core/places';
import { toIsoString } from '@darbak/core/time';
import { View } from '@tamagui/core';
import { useMutation } from '@tanstack/react-query';
import { partition } from 'es-toolkit';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import type { RoutePreview } from '@/hooks/route/use-route-preview';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { joinStopNames } from '@/lib/route/planned-stop';
import { createOrderProblem, ROUND_ENDS, type OrderProblem } from '@/lib/route/stop-order';
import { applyBestOrder } from '@/store/route/best-order';
import { Chip } from '../ui/chip';
import { LoadingState } from '../ui/empty-state';
import { Flag, Sparkles, Zap } from '../ui/icons';
import { LinkRow } from '../ui/list';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { FieldError } from '../ui/text-field';

const ICONS = { free: Zap, fixed: Flag, return: Repeat };

function OrderForm({ preview, onDone }: { preview: RoutePreview; onDone: () => void }): ReactNode {
  const { api } = useServices();
  const { origin, waypoints, problems, trip, nowMs } = preview;
  const [unreachable, reachable] = partition(waypoints, (waypoint) => waypoints.indexOf(waypoint) in problems);
  const start = origin.isCurrentPosition
    ? createPinnedPlace(origin.place, t('route.order.startingPoint'))
    : origin.place;
  const departure = {
    origin: getRoutingPoint(start),
    headingDeg: origin.headingDeg,
    departAt: trip && trip.departAtMs > nowMs ? toIsoString(trip.departAtMs) : undefined,
  };
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (problem: OrderProblem) => applyBestOrder(api, departure, problem, unreachable),
    onSuccess: onDone,
  });
  if (isPending) return <LoadingState label={t('route.order.working')} />;

  // Without a fixed end, an ordinary destination becomes one more stop, for which a full trip has no room.
  const options = ROUND_ENDS.map((end) => ({ end, problem: createOrderProblem(reachable, start, end) })).filter(
    ({ problem: { stops } }) => stops.length > 0 && stops.length <= MAX_STOP_COUNT,
  );
  const names = { origin: origin.place.name, destination: joinStopNames(reachable.slice(-1)) };
  return (
    <View>
      <Text variant="muted">{t('route.order.question')}</Text>
      {options.map(({ end, problem }) => (
        <LinkRow
          key={end}
          icon={ICONS[end]}
          title={t(`route.order.${end}.title`)}
          subtitle={t(`route.order.${end}.subtitle`, names)}
          onPress={() => mutate(problem)}
        />
      ))}
      {isError && <FieldError message={t('route.order.failed')} />}
    </View>
  );
}

export function BestOrderChip({ preview }: { preview: RoutePreview }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Chip tone="neutral" icon={Sparkles} label={t('route.order.title')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('route.order.title')} onClose={closeSheet}>
        <OrderForm preview={preview} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
