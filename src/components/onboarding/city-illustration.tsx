import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '@/hooks/ui/use-colors';
import type { ColorName } from '@/tamagui.config';

const BLOCK_SIZE = 60;
const BLOCK_OFFSETS = range(-180, 600, BLOCK_SIZE);
const ROUTE = 'M300 360V300Q300 240 240 240H200Q180 240 180 220V140Q180 120 160 120H120';
const CONGESTED_ROADS: [ColorName, string][] = [
  ['red', 'M300 180V-120'],
  ['orange', 'M360 240H600M120 240H-120'],
  ['red', 'M180 300V600'],
  ['orange', 'M180 60V-120'],
];

/** A street grid, with either a green way between congested roads or the user's position. */
export function CityIllustration({ subject }: { subject: 'route' | 'position' }): ReactNode {
  const colors = useColors();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-45 -40 520 540"
      preserveAspectRatio="xMidYMid slice"
      style={{ position: 'absolute' }}
    >
      <G transform="rotate(-24 210 230)" fill="none" strokeLinecap="round">
        {BLOCK_OFFSETS.flatMap((x) =>
          BLOCK_OFFSETS.map((y) => (
            <Rect key={`${x},${y}`} x={x + 4} y={y + 4} width={52} height={52} rx={12} fill={colors.accentSoft} />
          )),
        )}
        {CONGESTED_ROADS.map(([color, path]) => (
          <Path key={path} d={path} stroke={colors[color]} strokeWidth={8} />
        ))}
        {subject === 'route' ? (
          <>
            <Path d={ROUTE} stroke={colors.surface} strokeWidth={22} />
            <Path d={ROUTE} stroke={colors.green} strokeWidth={13} />
            <Circle cx={300} cy={360} r={12} fill={colors.surface} stroke={colors.accent} strokeWidth={7} />
            <Circle cx={120} cy={120} r={16} fill={colors.accent} stroke={colors.surface} strokeWidth={6} />
          </>
        ) : (
          <>
            <Path d="M120 240H360M180 60V300M300 180V600" stroke={colors.green} strokeWidth={8} />
            <Circle cx={215} cy={240} r={110} fill={colors.accent} opacity={0.12} />
            <Circle cx={215} cy={240} r={60} fill={colors.accent} opacity={0.18} />
            <Circle cx={215} cy={240} r={19} fill={colors.accent} stroke={colors.surface} strokeWidth={7} />
          </>
        )}
      </G>
    </Svg>
  );
}
