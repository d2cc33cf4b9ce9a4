import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '@/hooks/ui/use-colors';
import { Button } from './button';
import { IconBadge } from './icon';
import { Text } from './text';
import type { Action } from './touchable';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  action?: Action;
}

export function EmptyState({ icon, title, body, action }: EmptyStateProps): ReactNode {
  return (
    <View alignItems="center" gap={8} paddingHorizontal={20} paddingVertical={28}>
      <IconBadge icon={icon} size={72} />
      <Text variant="subtitle" textAlign="center" marginTop={6}>
        {title}
      </Text>
      {body !== undefined && (
        <Text variant="muted" textAlign="center">
          {body}
        </Text>
      )}
      {action && <Button label={action.label} onPress={() => action.onPress()} marginTop={8} paddingHorizontal={28} />}
    </View>
  );
}

export function LoadingState({ label }: { label: string }): ReactNode {
  return (
    <View alignItems="center" gap={12} paddingVertical={56}>
      <ActivityIndicator color={useColors().accent} size="large" />
      <Text variant="muted">{label}</Text>
    </View>
  );
}
