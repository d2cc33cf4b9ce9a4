import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { default as Animated, AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { RoutePreview } from '@/hooks/route/use-route-preview';
import { requestPlace } from '@/hooks/search/request-place';
import { applyRoleName } from '@/i18n/commute-text';
import type { CommutePlaces } from '@/lib/commute/commute-places';
import { useCommute } from '@/store/commute/use-commute';
import { clearUnreadLines, locateUnreadLine, moveWaypoint } from '@/store/route/stop-actions';
import { TOUCH_TARGET_SIZE } from '@/tamagui.config';
import { UnreadLineCard } from '../search/unread-line-card';
import { IconButton } from '../ui/button';
import { Search } from '../ui/icons';
import { Row } from '../ui/layout';
import { SectionTitle } from '../ui/list';
import { StopMenu } from './stop-menu';
import { StopRow, type StopItem } from './stop-row';

interface StopListProps {
  preview: RoutePreview;
  /** Scrolls when a stop is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

function listItems(
  { waypoints, waypointIndexes, problems, trip }: RoutePreview,
  commutePlaces: CommutePlaces,
): StopItem[] {
  const identities = waypoints.map(({ place, note, stayMinutes }) => [place.providerId, note, stayMinutes].join('/'));
  return waypoints.map((waypoint, index) => {
    const repeatCount = identities.slice(0, index).filter((identity) => identity === identities[index]).length;
    const legIndex = waypointIndexes.indexOf(index);
    return {
      ...waypoint,
      place: applyRoleName(waypoint.place, commutePlaces),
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
  const { unreadLines = [] } = preview.draft;
  const items = listItems(preview, useCommute());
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
      {unreadLines.length > 0 && (
        <SectionTitle
          title={t('search.sections.unread')}
          action={{ label: t('route.rounds.clearUnread'), onPress: clearUnreadLines }}
        />
      )}
      {unreadLines.map((line, index) => (
        <Row key={index} gap={0} marginInlineStart={-14}>
          <View flex={1}>
            <UnreadLineCard line={line} />
          </View>
          <IconButton
            icon={Search}
            color="accent"
            label={t('route.rounds.locate', { text: line.text })}
            onPress={() => requestPlace({ role: 'stop', onSelect: (place) => locateUnreadLine(index, place) })}
          />
        </Row>
      ))}
      <StopMenu
        waypoints={items}
        departAtMs={preview.trip?.departAtMs}
        index={items.findIndex(({ key }) => key === menuKey)}
        onClose={() => setMenuKey(undefined)}
      />
    </View>
  );
}
