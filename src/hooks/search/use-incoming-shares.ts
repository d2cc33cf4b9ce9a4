import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { setSharedText } from '@/store/search/use-shared-text';
import { useServices } from '../use-services';

/** Shows text from other apps in Search, above the current screen, so a running trip continues. */
export function useIncomingShares(): void {
  const { sharing } = useServices();
  const isSearchOpen = usePathname() === '/search';
  const showText = useEffectEvent((text: string) => {
    setSharedText(text);
    if (!isSearchOpen) router.push('/search');
  });
  useEffect(() => sharing.watchSharedText((text) => showText(text)), [sharing]);
}
