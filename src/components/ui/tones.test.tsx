import { THEMES } from '@/tamagui.config';
import { TONES } from './tones';

function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => Number.parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const COLOR_PAIRS = [
  ...Object.values(TONES),
  { foreground: 'onBanner', background: 'banner' } as const,
  ...(['text', 'textMuted', 'accent', 'danger'] as const).flatMap((foreground) =>
    (['page', 'surface', 'surfaceMuted', 'accentSoft'] as const).map((background) => ({ foreground, background })),
  ),
];

it.each(Object.entries(THEMES))('every pair of colours in the %s theme meets WCAG AA', (_, theme) => {
  const failingPairs = COLOR_PAIRS.filter(({ foreground, background }) => {
    const ratio = (getLuminance(theme[foreground]) + 0.05) / (getLuminance(theme[background]) + 0.05);
    return Math.max(ratio, 1 / ratio) < 4.5;
  });
  expect(failingPairs).toEqual([]);
});
