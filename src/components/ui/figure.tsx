import type { ReactNode } from 'react';
import { Card, Row } from './layout';
import { Text } from './text';

export function Figure({ label, value, unit }: { label: string; value: string | number; unit?: string }): ReactNode {
  return (
    <Card flex={1} alignSelf="stretch" backgroundColor="$surfaceMuted" gap={0}>
      <Text variant="caption">{label}</Text>
      <Row alignItems="baseline" gap={6}>
        <Text variant="title">{value}</Text>
        <Text variant="caption">{unit}</Text>
      </Row>
    </Card>
  );
}
