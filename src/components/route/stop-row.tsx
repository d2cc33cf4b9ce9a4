import { formatDuration } from '@darbak/core/duration-text';
import { View } from '@tamagui/core';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Sortable from 'react-native-sortables';
import { formatClockTime, formatDistance, joinFacts } from '@/i18n/format';
import { getStopName, getStopSubtitle } from '@/lib/route/planned-stop';
import { MIN_NOTED_GAP_M } from '@/lib/route/previewed-trip';
import type { Waypoint } from '@/lib/route/waypoints';
import type { StopProblem } from '@/store/route/plan-trip';
import { TOUCH_TARGET_SIZE } from '@/tamagui.config';
import { Icon } from '../ui/icon';
import { MapPin, MapPinOff } from '../ui/icons';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export interface StopItem extends Waypoint {
  /** Stays the same when the list is reordered. */
  key: string;
  /** That of the stop's pin. Absent for an ordinary destination and for a stop with a `problem`. */
  number?: number;
  arrivalMs?: number;
  /** From the end of the road to the stop. */
  gapM?: number;
  problem?: StopProblem;
}

const MARKER_SIZE = 28;

function StopMarker({ number, problem }: Pick<StopItem, 'number' | 'problem'>): ReactNode {
  return (
    <View
      width={MARKER_SIZE}
      height={MARKER_SIZE}
      borderRadius="$pill"
      backgroundColor={number === undefined ? undefined : '$accent'}
      alignItems="center"
      justifyContent="center"
    >
      {number === undefined ? (
        <Icon icon={problem ? MapPinOff : MapPin} color={problem ? 'danger' : 'accent'} size={22} />
      ) : (
        <Text variant="badge" color="$onAccent" maxFontSizeMultiplier={1.2}>
          {number}
        </Text>
      )}
    </View>
  );
}

export function StopRow({ item, onPress }: { item: StopItem; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { stayMinutes, number, arrivalMs, gapM = 0, problem } = item;
  const stay = stayMinutes > 0 && t('route.stops.stay', { duration: formatDuration(stayMinutes * 60, 'genitive') });
  const gap = gapM >= MIN_NOTED_GAP_M && t('route.stops.gap', { distance: formatDistance(gapM) });
  const details = joinFacts(stay, getStopSubtitle(item), gap);
  const problemText = problem && t(`route.stops.problems.${problem}`);
  const time = arrivalMs === undefined ? undefined : formatClockTime(arrivalMs);
  const role = number === undefined ? t('route.stops.destination') : t('route.stops.numbered', { number });

  return (
    <Row gap={0} backgroundColor="$surface" borderTopWidth={1} borderColor="$border">
      <Touchable
        aria-label={joinFacts(problemText ?? role, getStopName(item), details, time && t('route.arrivalAt', { time }))}
        flex={1}
        gap={10}
        minHeight={52}
        paddingVertical={4}
        onPress={onPress}
      >
        <StopMarker number={number} problem={problem} />
        <View flex={1} alignItems="flex-start">
          <Text variant="label" numberOfLines={2} maxWidth="100%">
            {getStopName(item)}
          </Text>
          {Boolean(details || problem) && (
            <Text variant="caption" color={problem ? '$danger' : '$textMuted'} numberOfLines={2} maxWidth="100%">
              {joinFacts(problemText, details)}
            </Text>
          )}
        </View>
        <Text variant="badge" flexShrink={0}>
          {time}
        </Text>
      </Touchable>
      {/* A screen reader reorders through the row's menu instead. */}
      <Sortable.Handle>
        <View
          testID="stop-handle"
          aria-hidden
          width={TOUCH_TARGET_SIZE}
          height={52}
          alignItems="flex-end"
          justifyContent="center"
        >
          <Icon icon={GripVertical} color="textMuted" />
        </View>
      </Sortable.Handle>
    </Row>
  );
}
