import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../ui/chip';
import { Check } from '../ui/icons';
import { Text } from '../ui/text';

interface ConfirmationProps {
  name: string;
  isConfirmed: boolean;
  onConfirm: () => void;
}

export function Confirmation({ name, isConfirmed, onConfirm }: ConfirmationProps): ReactNode {
  const { t } = useTranslation();
  if (isConfirmed) return <Text variant="caption">{t('smartAlerts.confirmed')}</Text>;
  return (
    <Chip
      tone="accent"
      icon={Check}
      label={t('smartAlerts.confirm')}
      accessibilityLabel={t('smartAlerts.confirmFor', { name })}
      onPress={onConfirm}
    />
  );
}
