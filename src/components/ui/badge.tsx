import type { RouteStatus } from '@darbak/core/traffic-level';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from './layout';
import { Text } from './text';
import { TONES, type Tone } from './tones';

export function Badge({
  label,
  tone = 'accent',
  children,
}: {
  label: string;
  tone?: Tone;
  children?: ReactNode;
}): ReactNode {
  const { background, foreground } = TONES[tone];
  return (
    <Row backgroundColor={`$${background}`} borderRadius="$pill" paddingHorizontal={10} paddingVertical={3} gap={6}>
      {children}
      <Text variant="badge" color={`$${foreground}`}>
        {label}
      </Text>
    </Row>
  );
}

/** The dot of an unknown status is hollow, like an unknown road on the map. */
export function StatusBadge({ status }: { status: RouteStatus }): ReactNode {
  const { t } = useTranslation();
  const isUnknown = status === 'unknown';
  return (
    <Badge label={t(`common.status.${status}`)} tone={status}>
      <View
        width={10}
        height={10}
        borderRadius="$pill"
        borderWidth={isUnknown ? 1.5 : 5}
        borderColor={isUnknown ? '$grey' : `$${status}`}
      />
    </Badge>
  );
}
