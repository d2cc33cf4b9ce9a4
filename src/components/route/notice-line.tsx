import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '../ui/icon';
import { Info } from '../ui/icons';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable, type Action } from '../ui/touchable';

export interface NoticeLineProps {
  message: string;
  icon?: LucideIcon;
  /** For a notice that the trip differs from what the user asked for. */
  isWarning?: boolean;
  action?: Action;
}

export function NoticeLine({ message, icon = Info, isWarning = false, action }: NoticeLineProps): ReactNode {
  const color = isWarning ? 'danger' : 'textMuted';
  return (
    <Row aria-live="polite" gap={6}>
      <Icon icon={icon} color={color} size={16} />
      <Text variant={isWarning ? 'badge' : 'caption'} color={`$${color}`} flex={1} paddingVertical={2}>
        {message}
      </Text>
      {action && (
        <Touchable justifyContent="flex-end" onPress={() => action.onPress()}>
          <Text variant="badge" color="$accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}
