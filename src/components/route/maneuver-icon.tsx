import type { Maneuver } from '@darbak/core/api/instructions';
import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useColors } from '@/hooks/ui/use-colors';
import type { ColorName } from '@/tamagui.config';

type WithoutSide<Name> = Name extends `${infer Base}-${'left' | 'right'}` ? Base : Name;
type Shape = WithoutSide<Maneuver>;

const BRANCH = { path: 'M8 21v-5c0-4 5-6 10-11M12 5h6v6', context: 'M8 16V3' };

/** On a 24-unit grid, turning to the right. `context` is the road that is not taken. */
const SHAPES: Record<Shape, { path: string; context?: string }> = {
  depart: { path: 'M12 21V4M6.5 9.5 12 4l5.5 5.5' },
  turn: { path: 'M6 21v-8a4 4 0 0 1 4-4h10M15 4l5 5-5 5' },
  slight: { path: 'M8 21v-6.5a4 4 0 0 1 1.2-2.8L17 4M10 4h7v7' },
  sharp: { path: 'M6 21V5l13 12M19 10v7h-7' },
  fork: { path: 'M11 21v-7l8-9M13 5h6v6', context: 'M11 14 4 6' },
  ramp: BRANCH,
  exit: BRANCH,
  'service-road': { path: 'M7 21v-2c0-4 9-3 9-8V3M12 7l4-4 4 4', context: 'M7 18V3' },
  merge: { path: 'M18 21c0-5-7-5-7-10V3M6.5 7.5 11 3l4.5 4.5', context: 'M11 21V11' },
  roundabout: { path: 'M12 22v-4a4.5 4.5 0 0 0 0-9V2M8.5 5.5 12 2l3.5 3.5', context: 'M12 18a4.5 4.5 0 0 1 0-9' },
  'u-turn': { path: 'M18 21V9A5 5 0 0 0 8 9v9M3.5 13.5 8 18l4.5-4.5' },
  arrive: { path: 'M7 21V4h12l-3 4.5 3 4.5H7' },
};

/** Left stays left whatever the layout's direction. */
export function ManeuverIcon({
  maneuver,
  color,
  size,
}: {
  maneuver: Maneuver;
  color: ColorName;
  size: number;
}): ReactNode {
  const { path, context } = SHAPES[maneuver.replace(/-(left|right)$/, '') as Shape];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      <G
        fill="none"
        stroke={useColors()[color]}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={maneuver.endsWith('left') ? 'translate(24 0) scale(-1 1)' : undefined}
      >
        {context !== undefined && <Path d={context} opacity={0.35} />}
        <Path d={path} />
      </G>
    </Svg>
  );
}
