import { View } from '@tamagui/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type AnimatedRef } from 'react-native-reanimated';
import { PAGE_PADDING } from '@/tamagui.config';
import { BottomPanel } from '../ui/layout';
import { Touchable } from '../ui/touchable';

interface ExpandablePanelProps {
  header: ReactNode;
  /** The start of the scrolling part, to which the collapsed panel fits its height. */
  overview: ReactNode;
  footer: ReactNode;
  children: ReactNode;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

/** The height of the scrolling part, as a fraction of the window's. */
const MAX_COLLAPSED_FRACTION = 0.24;
const EXPANDED_FRACTION = 0.46;

/** Dragging the header or tapping the grabber trades map for details. The details scroll in either state. */
export function ExpandablePanel(props: ExpandablePanelProps): ReactNode {
  const { header, overview, footer, children, scrollRef, isExpanded, onExpandedChange } = props;
  const { t } = useTranslation();
  const windowHeight = useWindowDimensions().height;
  const [overviewHeight, setOverviewHeight] = useState(Infinity);
  const height = isExpanded
    ? windowHeight * EXPANDED_FRACTION
    : Math.min(overviewHeight, windowHeight * MAX_COLLAPSED_FRACTION);

  useEffect(() => {
    if (!isExpanded) scrollRef.current?.scrollTo({ y: 0 });
  }, [isExpanded, scrollRef]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY([-12, 12])
    .runOnJS(true)
    .onUpdate(({ translationY }) => translationY !== 0 && onExpandedChange(translationY < 0));

  return (
    <BottomPanel>
      <GestureDetector gesture={dragGesture}>
        <Animated.View style={{ paddingHorizontal: PAGE_PADDING, paddingTop: 14, paddingBottom: 4 }}>
          {header}
          <Touchable
            aria-label={t(isExpanded ? 'route.collapse' : 'route.expand')}
            position="absolute"
            top={0}
            left="35%"
            right="35%"
            alignItems="flex-start"
            justifyContent="center"
            onPress={() => onExpandedChange(!isExpanded)}
          >
            <View width={40} height={5} marginTop={7} borderRadius="$pill" backgroundColor="$border" />
          </Touchable>
        </Animated.View>
      </GestureDetector>
      <Animated.View style={{ height, transitionProperty: 'height', transitionDuration: 220 }}>
        <Animated.ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: PAGE_PADDING, paddingBottom: 8 }}
        >
          <View paddingBottom={6} onLayout={({ nativeEvent }) => setOverviewHeight(nativeEvent.layout.height)}>
            {overview}
          </View>
          {children}
        </Animated.ScrollView>
      </Animated.View>
      <View paddingHorizontal={PAGE_PADDING} paddingTop={8} gap={6} borderTopWidth={1} borderColor="$border">
        {footer}
      </View>
    </BottomPanel>
  );
}
