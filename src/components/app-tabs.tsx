import { View } from '@tamagui/core';
import { BlurView } from 'expo-blur';
import { TabList, Tabs, TabSlot, TabTrigger, type TabTriggerSlotProps } from 'expo-router/ui';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useThemeName } from '@/hooks/ui/use-colors';
import { FLOATING_SHADOW } from '@/tamagui.config';
import { Icon } from './ui/icon';
import { BellRing, MapIcon, Settings, Star } from './ui/icons';
import { useTabBarLayout } from './ui/tab-bar-layout';
import { Text } from './ui/text';

const TABS = [
  { name: 'index', href: '/', labelKey: 'map.title', icon: MapIcon },
  { name: 'favourites', href: '/favourites', labelKey: 'favourites.title', icon: Star },
  { name: 'smart-alerts', href: '/smart-alerts', labelKey: 'smartAlerts.tab', icon: BellRing },
  { name: 'settings', href: '/settings', labelKey: 'settings.title', icon: Settings },
] as const;

function TabButton({
  icon,
  label,
  isFocused,
  onPress,
}: TabTriggerSlotProps & { icon: LucideIcon; label: string }): ReactNode {
  const color = isFocused ? 'accent' : 'textMuted';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isFocused}
      onPress={onPress}
      style={({ pressed }) => ({ flex: 1, opacity: pressed ? 0.65 : 1 })}
    >
      <View
        flex={1}
        alignItems="center"
        justifyContent="center"
        borderRadius="$pill"
        backgroundColor={isFocused ? '$accentSoft' : 'transparent'}
      >
        <Icon icon={icon} color={color} size={22} />
        <Text
          variant={isFocused ? 'badge' : 'caption'}
          color={`$${color}`}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

function FloatingTabBar({ children }: { children: ReactNode }): ReactNode {
  const { bottom, height } = useTabBarLayout();
  return (
    <View
      position="absolute"
      left={12}
      right={12}
      bottom={bottom}
      height={height}
      borderRadius="$pill"
      boxShadow={FLOATING_SHADOW}
    >
      <BlurView intensity={60} tint={useThemeName()} style={{ flex: 1, borderRadius: height / 2, overflow: 'hidden' }}>
        <View role="tablist" flex={1} flexDirection="row" padding={5} backgroundColor="$surfaceTranslucent">
          {children}
        </View>
      </BlurView>
    </View>
  );
}

export function AppTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs>
      <TabSlot style={{ flexShrink: 1 }} />
      <TabList asChild>
        <FloatingTabBar>
          {TABS.map(({ name, href, labelKey, icon }) => (
            <TabTrigger key={name} name={name} href={href} asChild>
              <TabButton icon={icon} label={t(labelKey)} />
            </TabTrigger>
          ))}
        </FloatingTabBar>
      </TabList>
    </Tabs>
  );
}
