import { useColorScheme } from 'react-native';
import { usePreferences } from '@/store/settings/use-preferences';
import { THEMES, type ColorName } from '@/tamagui.config';

export function useThemeName(): keyof typeof THEMES {
  const preference = usePreferences((state) => state.theme);
  const systemScheme = useColorScheme();
  return (preference === 'system' ? systemScheme : preference) === 'dark' ? 'dark' : 'light';
}

/** Plain colour values, for the map, icons and native controls, which take no theme tokens. */
export function useColors(): Record<ColorName, string> {
  return THEMES[useThemeName()];
}
