import type { ColorName } from '@/tamagui.config';

/** The pairs of colours in which text and icons appear on a filled shape. */
export const TONES = {
  primary: { background: 'accent', foreground: 'onAccent' },
  accent: { background: 'accentSoft', foreground: 'accent' },
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  green: { background: 'greenSoft', foreground: 'greenText' },
  orange: { background: 'orangeSoft', foreground: 'orangeText' },
  red: { background: 'redSoft', foreground: 'redText' },
  grey: { background: 'greySoft', foreground: 'greyText' },
  unknown: { background: 'surfaceMuted', foreground: 'textMuted' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
