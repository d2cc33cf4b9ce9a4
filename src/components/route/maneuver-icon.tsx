import type { Instruction } from '@darbak/core/api/instructions';
import type { ManeuverType } from '@darbak/core/maneuver';
import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useColors } from '@/hooks/ui/use-colors';
import type { ColorName } from '@/tamagui.config';
import { createRoundaboutShape, type ManeuverShape } from './roundabout-shape';

interface ManeuverIconProps {
  maneuver: Pick<Instruction, 'type' | 'modifier' | 'exitAngleDeg'>;
  color: ColorName;
  size: number;
}

const BRANCH = { path: 'M8 21v-5c0-4 5-6 10-11M12 5h6v6', context: 'M8 16V3' };
const PARALLEL_ROAD = { path: 'M7 21v-2c0-4 9-3 9-8V3M12 7l4-4 4 4', context: 'M7 18V3' };

/** On a 24-unit grid, turning to the right. `context` is the road that is not taken. */
const SHAPES: Record<ManeuverType, ManeuverShape> = {
  depart: { path: 'M12 21V4M6.5 9.5 12 4l5.5 5.5' },
  turn: { path: 'M6 21v-8a4 4 0 0 1 4-4h10M15 4l5 5-5 5' },
  'slight-turn': { path: 'M8 21v-6.5a4 4 0 0 1 1.2-2.8L17 4M10 4h7v7' },
  'sharp-turn': { path: 'M6 21V5l13 12M19 10v7h-7' },
  fork: { path: 'M11 21v-7l8-9M13 5h6v6', context: 'M11 14 4 6' },
  ramp: BRANCH,
  exit: BRANCH,
  'service-road': PARALLEL_ROAD,
  'main-road': PARALLEL_ROAD,
  merge: { path: 'M18 21c0-5-7-5-7-10V3M6.5 7.5 11 3l4.5 4.5', context: 'M11 21V11' },
  // Without `exitAngleDeg`, no exit is drawn.
  roundabout: { path: 'M12 22v-5a6 6 0 0 0 0-12h-1M14 2l-3 3 3 3', context: 'M12 17a6 6 0 0 1-4-10.5' },
  'u-turn': { path: 'M18 21V9A5 5 0 0 0 8 9v9M3.5 13.5 8 18l4.5-4.5' },
  stop: { path: 'M12 21c-4-4-7-7-7-11a7 7 0 0 1 14 0c0 4-3 7-7 11zM12 9a1 1 0 0 0 0 2 1 1 0 0 0 0-2' },
  arrive: { path: 'M7 21V4h12l-3 4.5 3 4.5H7' },
};

/** Left stays left whatever the layout's direction. */
export function ManeuverIcon({ maneuver, color, size }: ManeuverIconProps): ReactNode {
  const { type, modifier, exitAngleDeg } = maneuver;
  const { path, context } = exitAngleDeg === null ? SHAPES[type] : createRoundaboutShape(exitAngleDeg);
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      <G
        fill="none"
        stroke={useColors()[color]}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={modifier === 'left' ? 'translate(24 0) scale(-1 1)' : undefined}
      >
        {context !== undefined && <Path d={context} opacity={0.35} />}
        <Path d={path} />
      </G>
    </Svg>
  );
}
