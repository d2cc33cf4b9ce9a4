import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { PAGE_PADDING } from '@/tamagui.config';
import { BottomPanel } from '../ui/layout';
import { Touchable } from '../ui/touchable';

interface ExpandablePanelProps {
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The height of the scrolling part, as a fraction of the window's. */
const HEIGHT_FRACTIONS = { collapsed: 0.17, expanded: 0.46 };

/** Dragging the header or tapping the grabber trades map for details. The details scroll in either state. */
export function ExpandablePanel({ header, footer, children }: ExpandablePanelProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const height = useWindowDimensions().height * HEIGHT_FRACTIONS[isExpanded ? 'expanded' : 'collapsed'];
  const dragGesture = Gesture.Pan()
    .activeOffsetY([-12, 12])
    .runOnJS(true)
    .onUpdate(({ translationY }) => translationY !== 0 && setIsExpanded(translationY < 0));

  return (
    <BottomPanel>
      <GestureDetector gesture={dragGesture}>
        <Animated.View style={{ paddingHorizontal: PAGE_PADDING, paddingTop: 22, paddingBottom: 4 }}>
          {header}
          <Touchable
            aria-label={t(isExpanded ? 'route.collapse' : 'route.expand')}
            position="absolute"
            top={0}
            left="35%"
            right="35%"
            alignItems="flex-start"
            justifyContent="center"
            onPress={() => setIsExpanded(!isExpanded)}
          >
            <View width={40} height={5} marginTop={9} borderRadius="$pill" backgroundColor="$border" />
          </Touchable>
        </Animated.View>
      </GestureDetector>
      <Animated.View style={{ height, transitionProperty: 'height', transitionDuration: 220 }}>
        <ScrollView contentContainerStyle={{ gap: 10, paddingHorizontal: PAGE_PADDING, paddingVertical: 8 }}>
          {children}
        </ScrollView>
      </Animated.View>
      <View paddingHorizontal={PAGE_PADDING} paddingTop={10} gap={8} borderTopWidth={1} borderColor="$border">
        {footer}
      </View>
    </BottomPanel>
  );
}
