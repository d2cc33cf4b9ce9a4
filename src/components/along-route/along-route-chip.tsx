import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { Chip } from '../ui/chip';
import { Fuel } from '../ui/icons';
import { Sheet } from '../ui/sheet';
import { AlongRouteSearch } from './along-route-search';

export function AlongRouteChip({ preview, isFloating }: { preview: FoundPreview; isFloating: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Chip
        tone={isFloating ? 'surface' : 'neutral'}
        icon={Fuel}
        label={t('alongRoute.search')}
        isFloating={isFloating}
        isIconOnly={isFloating}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('alongRoute.title')} onClose={closeSheet}>
        <AlongRouteSearch preview={preview} onAdded={closeSheet} />
      </Sheet>
    </>
  );
}
