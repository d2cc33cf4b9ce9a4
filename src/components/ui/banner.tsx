import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FLOATING_SHADOW, TOUCH_TARGET_SIZE } from '@/tamagui.config';
import { IconButton, TextButton } from './button';
import { Icon } from './icon';
import { Info, X } from './icons';
import { Row } from './layout';
import { Text } from './text';
import { TONES } from './tones';
import type { Action } from './touchable';

interface BannerProps {
  message: string;
  icon?: LucideIcon;
  /** `surface` floats over the map. */
  tone?: 'accent' | 'danger' | 'surface';
  action?: Action;
  onDismiss?: () => void;
}

export function Banner({ message, icon = Info, tone = 'accent', action, onDismiss }: BannerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      aria-live="polite"
      backgroundColor={`$${TONES[tone].background}`}
      boxShadow={tone === 'surface' ? FLOATING_SHADOW : undefined}
      borderRadius="$control"
      minHeight={TOUCH_TARGET_SIZE}
      paddingHorizontal={12}
    >
      <Icon icon={icon} color={tone === 'danger' ? 'danger' : 'accent'} size={18} />
      <Text flex={1} paddingVertical={8}>
        {message}
      </Text>
      {action && <TextButton {...action} />}
      {onDismiss && <IconButton icon={X} color="textMuted" label={t('common.close')} onPress={onDismiss} />}
    </Row>
  );
}
