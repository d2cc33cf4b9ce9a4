import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Sheet, type SheetControl } from './sheet';
import { Text } from './text';
import type { Action } from './touchable';

interface ConfirmSheetProps extends SheetControl {
  title: string;
  body: string;
  action: Action;
  isDestructive?: boolean;
}

export function ConfirmSheet({ body, action, isDestructive = false, ...sheet }: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();

  function confirmAction(): void {
    sheet.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheet}>
      <Text variant="muted">{body}</Text>
      <Button label={action.label} tone={isDestructive ? 'danger' : 'primary'} onPress={confirmAction} />
      <Button label={t(isDestructive ? 'common.cancel' : 'common.notNow')} tone="neutral" onPress={sheet.onClose} />
    </Sheet>
  );
}
