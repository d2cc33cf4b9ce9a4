import { uniq } from 'es-toolkit';
import { getStringAsync } from 'expo-clipboard';
import { addEventListener, clearInitialURL, getLinkingURL, openURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { isGeoUrl } from '@/lib/search/incoming-urls';
import type { SharingService } from '../sharing';

/**
 * Returns the pending text, or '', and clears it, because both native modules keep their last value. The payloads are
 * read unresolved: `useIncomingShare` would send a request to each shared URL.
 */
function takePendingText(url: string | null): string {
  // iOS delivers a place's name and its link as separate payloads. A shared file's value is its path.
  const payloads = getSharedPayloads().filter(({ shareType }) => shareType === 'text' || shareType === 'url');
  clearSharedPayloads();
  clearInitialURL();
  return url !== null && isGeoUrl(url) ? url : uniq(payloads.map(({ value }) => value)).join('\n');
}

export const sharingService: SharingService = {
  watchSharedText(listener) {
    function deliverPendingText(url: string | null): void {
      const text = takePendingText(url);
      if (text !== '') listener(text);
    }

    // Unlike `getInitialURL`, this also returns a URL that arrived after the launch, such as during onboarding.
    deliverPendingText(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => deliverPendingText(url));
    return () => subscription.remove();
  },

  readClipboard: () => getStringAsync(),
  openLink: async (url) => void (await openURL(url)),
};
