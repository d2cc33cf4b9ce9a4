import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { TamaguiProvider } from '@tamagui/core';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useThemeName } from '@/hooks/ui/use-colors';
import { useServices } from '@/hooks/use-services';
import { usePreferences } from '@/store/settings/use-preferences';
import { tamaguiConfig } from '@/tamagui.config';

export function AppTheme({ children }: { children: ReactNode }): ReactNode {
  const { device } = useServices();
  const themeName = useThemeName();
  const preference = usePreferences((state) => state.theme);
  const [areFontsLoaded, fontError] = useFonts({ IBMPlexSansArabic_400Regular, IBMPlexSansArabic_600SemiBold });
  useEffect(() => device.applyTheme(preference), [device, preference]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      {children}
    </TamaguiProvider>
  );
}
