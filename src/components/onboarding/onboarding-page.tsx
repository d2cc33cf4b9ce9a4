import { View } from '@tamagui/core';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { BottomPanel } from '../ui/layout';
import { CityIllustration } from './city-illustration';

export function OnboardingPage({
  subject,
  children,
}: ComponentProps<typeof CityIllustration> & { children: ReactNode }): ReactNode {
  return (
    <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
      <View flexGrow={1} minHeight={120} backgroundColor="$surface" aria-hidden>
        <CityIllustration subject={subject} />
      </View>
      <BottomPanel paddingTop={24} paddingHorizontal={20} gap={12}>
        {children}
      </BottomPanel>
    </ScrollView>
  );
}
