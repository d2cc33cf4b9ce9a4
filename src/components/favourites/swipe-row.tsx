import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Button } from '../ui/button';
import { Pencil, Trash } from '../ui/icons';
import { Row } from '../ui/layout';

interface SwipeRowProps {
  onRename: () => void;
  onDelete: () => void;
  children: ReactNode;
}

const ACTION_LAYOUT = {
  width: 92,
  flexDirection: 'column',
  borderRadius: '$card',
  paddingHorizontal: 4,
  gap: 2,
} as const;

/** The actions are hidden from screen readers, which reach the same ones through the row's menu. */
export function SwipeRow({ onRename, onDelete, children }: SwipeRowProps): ReactNode {
  const { t } = useTranslation();

  function renderActions(_progress: unknown, _translation: unknown, swipeable: SwipeableMethods): ReactNode {
    function startRename(): void {
      swipeable.close();
      onRename();
    }

    return (
      <Row aria-hidden alignItems="stretch" paddingInlineStart={8}>
        <Button {...ACTION_LAYOUT} tone="accent" icon={Pencil} label={t('common.rename')} onPress={startRename} />
        <Button {...ACTION_LAYOUT} tone="danger" icon={Trash} label={t('common.delete')} onPress={onDelete} />
      </Row>
    );
  }

  // "Left" is the physical side, which is the trailing edge in a right-to-left layout.
  return (
    <Swipeable renderLeftActions={renderActions} overshootLeft={false}>
      {children}
    </Swipeable>
  );
}
