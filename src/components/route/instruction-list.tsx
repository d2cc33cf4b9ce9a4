import type { Instruction } from '@darbak/core/api/instructions';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { formatDistance } from '@/i18n/format';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { ManeuverIcon } from './maneuver-icon';

export function InstructionRows({ instructions }: { instructions: Instruction[] }): ReactNode {
  return (
    <View>
      {instructions.map((instruction, index) => (
        <Row
          key={index}
          role="listitem"
          gap={14}
          paddingVertical={12}
          paddingHorizontal={4}
          borderTopWidth={index === 0 ? 0 : 1}
          borderColor="$border"
        >
          <ManeuverIcon maneuver={instruction} color="accent" size={26} />
          <Text flex={1}>{instruction.text}</Text>
          {instruction.distanceM > 0 && <Text variant="caption">{formatDistance(instruction.distanceM)}</Text>}
        </Row>
      ))}
    </View>
  );
}
