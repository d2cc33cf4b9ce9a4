import { getLocalDay } from '@darbak/core/time';
import { View } from '@tamagui/core';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useServerNowMs } from '@/hooks/device/use-now';
import { openRoutePreview } from '@/hooks/route/trip-links';
import { useOpeningRequest } from '@/hooks/search/request-place';
import { t } from '@/i18n';
import { formatClockTime, formatDay, joinFacts } from '@/i18n/format';
import { joinStopNames } from '@/lib/route/planned-stop';
import { countStops, listWaypoints } from '@/lib/route/waypoints';
import { deleteRound, saveRound, useSavedRounds, type SavedRound } from '@/store/route/use-saved-rounds';
import { showToast } from '@/store/ui/use-toast';
import { IconButton } from '../ui/button';
import { IconBadge } from '../ui/icon';
import { X } from '../ui/icons';
import { Row } from '../ui/layout';
import { SectionTitle } from '../ui/list';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const COLLAPSED_ROUND_COUNT = 3;

function formatPlannedTime(plannedAtMs: number, nowMs: number): string {
  const ageDays = getLocalDay(nowMs) - getLocalDay(plannedAtMs);
  if (ageDays >= 7) return t('route.rounds.overAWeekAgo');
  return `${ageDays === 1 ? t('route.rounds.yesterday') : formatDay(plannedAtMs, nowMs)} ${formatClockTime(plannedAtMs)}`;
}

function RoundCard({ round, nowMs }: { round: SavedRound; nowMs: number }): ReactNode {
  const title = joinFacts(
    t('route.stops.count', { count: countStops(round) }),
    round.plannedAtMs !== undefined && formatPlannedTime(round.plannedAtMs, nowMs),
  );
  const stopNames = joinStopNames(listWaypoints(round));
  const name = joinFacts(title, stopNames);

  function openRound(): void {
    Keyboard.dismiss();
    openRoutePreview(round);
  }

  function removeRound(): void {
    deleteRound(round.roundId);
    showToast(t('route.rounds.deleted'), { label: t('common.undo'), onPress: () => saveRound(round) });
  }

  return (
    <Row backgroundColor="$surface" borderRadius="$card" paddingInlineStart={14} paddingInlineEnd={4}>
      <Touchable
        aria-label={t('route.rounds.open', { name })}
        flex={1}
        gap={12}
        paddingVertical={10}
        onPress={openRound}
      >
        <IconBadge icon={ListOrdered} />
        <View flex={1}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" numberOfLines={1}>
            {stopNames}
          </Text>
        </View>
      </Touchable>
      <IconButton icon={X} color="textMuted" label={t('route.rounds.delete', { name })} onPress={removeRound} />
    </Row>
  );
}

/** A section of Search's suggestions. A round is no answer to another screen's request for one place. */
export function SavedRounds(): ReactNode {
  const rounds = useSavedRounds((state) => state.rounds);
  const nowMs = useServerNowMs();
  const [showsAll, setShowsAll] = useState(false);
  if (useOpeningRequest() || rounds.length === 0) return null;
  const shownRounds = showsAll ? rounds : rounds.slice(0, COLLAPSED_ROUND_COUNT);
  const showAllAction = { label: t('route.rounds.showAll'), onPress: () => setShowsAll(true) };
  return (
    <>
      <SectionTitle
        title={t('route.rounds.savedTitle')}
        action={shownRounds.length < rounds.length ? showAllAction : undefined}
      />
      {shownRounds.map((round) => (
        <RoundCard key={round.roundId} round={round} nowMs={nowMs} />
      ))}
    </>
  );
}
