import { View } from '@tamagui/core';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { type AnimatedRef } from 'react-native-reanimated';
import { PAGE_PADDING } from '@/tamagui.config';
import { Icon } from '../ui/icon';
import { ChevronDown } from '../ui/icons';
import { BottomPanel, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface ExpandablePanelProps {
  /** One short line above `header`. */
  caption: ReactNode;
  header: ReactNode;
  footer: ReactNode;
  /** The collapsed panel shows all of it, and the expanded panel scrolls it. */
  children: ReactNode;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

/** The height of the scrolling part, as a fraction of the window's. */
const EXPANDED_FRACTION = 0.44;
const CAPTION_ROW_HEIGHT = 26;

/** Covers the whole header, so that a tap anywhere on it toggles the details. */
function DetailsToggle({ isExpanded, onExpandedChange }: ExpandablePanelProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(isExpanded ? 'route.collapse' : 'route.expand')}
      position="absolute"
      top={0}
      bottom={0}
      left={0}
      right={0}
      flexDirection="column"
      gap={0}
      paddingTop={6}
      paddingHorizontal={PAGE_PADDING}
      onPress={() => onExpandedChange(!isExpanded)}
    >
      <View width={40} height={4} borderRadius="$pill" backgroundColor="$border" />
      <Row alignSelf="flex-end" height={CAPTION_ROW_HEIGHT} gap={2}>
        <Text variant="badge" color="$accent" maxFontSizeMultiplier={1.2}>
          {t(isExpanded ? 'route.map' : 'route.details')}
        </Text>
        <Icon icon={isExpanded ? ChevronDown : ChevronUp} color="accent" size={16} />
      </Row>
    </Touchable>
  );
}

/** A tap on the header or a drag trades map for details. Once expanded, only the header can be dragged. */
export function ExpandablePanel(props: ExpandablePanelProps): ReactNode {
  const { caption, header, footer, children, scrollRef, isExpanded, onExpandedChange } = props;
  const expandedHeight = useWindowDimensions().height * EXPANDED_FRACTION;
  const [collapsedHeight, setCollapsedHeight] = useState<number>();

  useEffect(() => {
    if (!isExpanded) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isExpanded, scrollRef]);

  function createDragGesture(isEnabled: boolean): PanGesture {
    return Gesture.Pan()
      .enabled(isEnabled)
      .activeOffsetY([-12, 12])
      .runOnJS(true)
      .onUpdate(({ translationY }) => translationY !== 0 && onExpandedChange(translationY < 0));
  }

  return (
    <BottomPanel>
      <GestureDetector gesture={createDragGesture(true)}>
        <Animated.View style={{ paddingHorizontal: PAGE_PADDING, paddingTop: 10, paddingBottom: 4 }}>
          <Row height={CAPTION_ROW_HEIGHT} paddingInlineEnd={84}>
            {caption}
          </Row>
          {header}
          <DetailsToggle {...props} />
        </Animated.View>
      </GestureDetector>
      <GestureDetector gesture={createDragGesture(!isExpanded)}>
        <Animated.View
          style={{
            height: isExpanded ? expandedHeight : collapsedHeight,
            maxHeight: expandedHeight,
            transitionProperty: 'height',
            transitionDuration: 220,
          }}
        >
          <Animated.ScrollView
            ref={scrollRef}
            scrollEnabled={isExpanded}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingHorizontal: PAGE_PADDING }}
            onContentSizeChange={(_, height) => !isExpanded && setCollapsedHeight(height)}
          >
            {children}
          </Animated.ScrollView>
        </Animated.View>
      </GestureDetector>
      <View
        paddingHorizontal={PAGE_PADDING}
        paddingTop={6}
        gap={6}
        borderTopWidth={1}
        borderColor={isExpanded ? '$border' : '$surface'}
      >
        {footer}
      </View>
    </BottomPanel>
  );
}
