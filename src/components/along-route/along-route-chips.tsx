import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { ALONG_ROUTE_KINDS, type AlongRouteKind } from '@/lib/along-route/search-requests';
import { PLACE_ICONS } from '../search/place-icons';
import { Chip } from '../ui/chip';
import { Search } from '../ui/icons';
import { Sheet } from '../ui/sheet';
import { AlongRouteSearch } from './along-route-search';

/** Children for a `ChipRow`. */
export function AlongRouteChips({ preview }: { preview: FoundPreview }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [selectedKind, setSelectedKind] = useState<AlongRouteKind | null>(null);
  const closeSheet = (): void => setIsOpen(false);

  function openSheet(kind: AlongRouteKind | null): void {
    setSelectedKind(kind);
    setIsOpen(true);
  }

  return (
    <>
      {ALONG_ROUTE_KINDS.map((kind) => (
        <Chip
          key={kind}
          tone="neutral"
          icon={PLACE_ICONS[kind]}
          isIconOnly
          label={t('alongRoute.findKind', { kind: t(`alongRoute.kinds.${kind}`) })}
          onPress={() => openSheet(kind)}
        />
      ))}
      <Chip tone="neutral" icon={Search} label={t('alongRoute.search')} onPress={() => openSheet(null)} />
      <Sheet isOpen={isOpen} title={t('alongRoute.title')} onClose={closeSheet}>
        <AlongRouteSearch
          preview={preview}
          selectedKind={selectedKind}
          onSelectKind={setSelectedKind}
          onAdded={closeSheet}
        />
      </Sheet>
    </>
  );
}
