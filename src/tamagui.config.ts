import { createFont, createTamagui } from '@tamagui/core';

const light = {
  page: '#F4F4F8',
  surface: '#FFFFFF',
  surfaceMuted: '#EEEEF4',
  surfaceTranslucent: '#FFFFFFD9',
  border: '#E0DFE9',
  switchOff: '#908F9F',
  text: '#1B1A25',
  textMuted: '#5F5E70',
  accent: '#5A48D6',
  accentSoft: '#ECE9FC',
  onAccent: '#FFFFFF',
  banner: '#4636B8',
  bannerMuted: '#33278F',
  onBanner: '#FFFFFF',
  danger: '#AD1A66',
  dangerSoft: '#FBE8F2',
  green: '#22A861',
  greenText: '#0F6E3A',
  greenSoft: '#E1F5E9',
  orange: '#F79A12',
  orangeText: '#8F4C00',
  orangeSoft: '#FFEFD6',
  red: '#DC2F3C',
  redText: '#B31B28',
  redSoft: '#FDE6E7',
  grey: '#5C606C',
  greyText: '#4C505B',
  greySoft: '#E7E8EC',
};

const dark: typeof light = {
  page: '#101016',
  surface: '#1D1D27',
  surfaceMuted: '#2A2A37',
  surfaceTranslucent: '#1D1D27E0',
  border: '#373746',
  switchOff: '#55546A',
  text: '#F3F2F8',
  textMuted: '#A9A8BA',
  accent: '#A79BFF',
  accentSoft: '#2D2950',
  onAccent: '#17123A',
  banner: '#3A2E96',
  bannerMuted: '#2A2170',
  onBanner: '#FFFFFF',
  danger: '#FF8CC4',
  dangerSoft: '#421D31',
  green: '#2FB572',
  greenText: '#6FDCA0',
  greenSoft: '#173527',
  orange: '#F5A032',
  orangeText: '#FFC06B',
  orangeSoft: '#3E2C12',
  red: '#F04A56',
  redText: '#FF949B',
  redSoft: '#451D22',
  grey: '#A4A8B5',
  greyText: '#C3C6D0',
  greySoft: '#32343E',
};

export const THEMES = { light, dark };
export type ColorName = keyof typeof light;

export const PAGE_PADDING = 16;
export const TOUCH_TARGET_SIZE = 44;
/** The second layer is a hairline that outlines a dark control on the dark map, where a shadow cannot. */
export const FLOATING_SHADOW = '0 2px 12px rgba(20, 16, 50, 0.16), 0 0 0 1px rgba(255, 255, 255, 0.16)';

const FONT_SIZES = { caption: 13, body: 15, true: 15, subtitle: 17, title: 20, heading: 28, display: 34 };
const LINE_HEIGHTS = { caption: 20, body: 24, true: 24, subtitle: 26, title: 30, heading: 42, display: 51 };
const SPACING = { 0: 0, true: 12 };

/** Each weight is a font of its own, because that is how expo-font registers it on both platforms. */
export const tamaguiConfig = createTamagui({
  themes: THEMES,
  fonts: {
    body: createFont({ family: 'IBMPlexSansArabic_400Regular', size: FONT_SIZES, lineHeight: LINE_HEIGHTS }),
    heading: createFont({ family: 'IBMPlexSansArabic_600SemiBold', size: FONT_SIZES, lineHeight: LINE_HEIGHTS }),
  },
  tokens: {
    radius: { 0: 0, true: 14, control: 14, card: 20, sheet: 28, pill: 999 },
    space: SPACING,
    size: SPACING,
    zIndex: { 0: 0, true: 0 },
  },
  settings: { defaultFont: 'body', styleCompat: 'react-native', defaultPosition: 'relative' },
});

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui reads its types from this interface.
  interface TamaguiCustomConfig extends Readonly<typeof tamaguiConfig> {}
}
