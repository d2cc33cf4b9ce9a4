import { View } from '@tamagui/core';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './button';
import { Ellipsis } from './icons';
import { LinkRow, type RowContentProps } from './list';
import { Sheet, type SheetControl } from './sheet';

/** An item either acts and closes the menu, or replaces the menu with its `form`. */
export type MenuItem = RowContentProps & ({ onPress: () => void } | { form: ReactNode });

interface MenuProps extends Pick<SheetControl, 'onClose'> {
  items: (MenuItem | false)[];
  /** The title of the item whose form shows at first. */
  initialTitle?: string;
}

export function MenuButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={Ellipsis} color="textMuted" label={t('common.optionsFor', { name })} onPress={onPress} />;
}

function Menu({ items, initialTitle, onClose }: MenuProps): ReactNode {
  const [openTitle, setOpenTitle] = useState(initialTitle);
  const openItem = compact(items).find(({ title }) => title === openTitle);

  function selectItem(item: MenuItem): void {
    if ('form' in item) return setOpenTitle(item.title);
    onClose();
    item.onPress();
  }

  if (openItem && 'form' in openItem) return openItem.form;
  return (
    <View>
      {compact(items).map((item) => (
        <LinkRow key={item.title} {...item} onPress={() => selectItem(item)} />
      ))}
    </View>
  );
}

/** It is open while it has a `title`. */
export function MenuSheet({ title, ...menu }: MenuProps & { title: string | undefined }): ReactNode {
  return (
    <Sheet isOpen={title !== undefined} title={title} onClose={menu.onClose}>
      <Menu {...menu} />
    </Sheet>
  );
}
