import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { default as Animated, AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { RoutePreview } from '@/hooks/route/use-route-preview';
import { clearUnreadLines, moveWaypoint } from '@/store/route/stop-actions';
import { TOUCH_TARGET_SIZE } from '@/tamagui.config';
import { UnreadLineCard } from '../search/unread-line-card';
import { BookmarkCheck } from '../ui/icons';
import { SectionTitle } from '../ui/list';
import { NoticeLine } from './notice-line';
import { StopMenu } from './stop-menu';
import { StopRow, type StopItem } from './stop-row';

interface StopListProps {
  preview: RoutePreview;
  /** Scrolls when a stop is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

function listItems({ waypoints, waypointIndexes, problems, trip }: RoutePreview): StopItem[] {
  const identities = waypoints.map(({ place, note, stayMinutes }) => [place.providerId, note, stayMinutes].join('/'));
  return waypoints.map((waypoint, index) => {
    const repeatCount = identities.slice(0, index).filter((identity) => identity === identities[index]).length;
    const legIndex = waypointIndexes.indexOf(index);
    return {
      ...waypoint,
      key: `${identities[index]}/${repeatCount}`,
      number: waypoint.isStop && legIndex !== -1 ? legIndex + 1 : undefined,
      arrivalMs: trip?.arrivalTimesMs[legIndex],
      gapM: trip?.route.legs[legIndex]?.stopGapM,
      problem: problems[index],
    };
  });
}

export function StopList({ preview, scrollRef }: StopListProps): ReactNode {
  const { t } = useTranslation();
  const [menuKey, setMenuKey] = useState<string>();
  const { roundId, unreadLines = [] } = preview.draft;
  const items = listItems(preview);
  return (
    <View marginTop={6} gap={4}>
      {/* The library positions rows by `left`, which a right-to-left layout mirrors, so rows move only vertically. */}
      <Sortable.Grid
        data={items}
        renderItem={({ item }) => <StopRow item={item} onPress={() => setMenuKey(item.key)} />}
        customHandle
        overDrag="vertical"
        enableActiveItemSnap={false}
        dragActivationDelay={0}
        dragActivationFailOffset={TOUCH_TARGET_SIZE}
        activeItemScale={1.03}
        inactiveItemOpacity={0.7}
        scrollableRef={scrollRef}
        autoScrollActivationOffset={40}
        onDragEnd={({ fromIndex, toIndex }) => moveWaypoint(fromIndex, toIndex)}
      />
      {roundId !== undefined && <NoticeLine icon={BookmarkCheck} message={t('route.rounds.savedHint')} />}
      {unreadLines.length > 0 && (
        <SectionTitle
          title={t('search.sections.unread')}
          action={{ label: t('route.rounds.clearUnread'), onPress: clearUnreadLines }}
        />
      )}
      {unreadLines.map((line, index) => (
        <UnreadLineCard key={index} line={line} />
      ))}
      <StopMenu
        waypoints={items}
        index={items.findIndex(({ key }) => key === menuKey)}
        onClose={() => setMenuKey(undefined)}
      />
    </View>
  );
}
