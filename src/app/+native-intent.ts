import { isGeoUrl, isShareUrl } from '@/lib/search/incoming-urls';

/** The sharing service handles these URLs. As routes they would be unmatched, and replace the current screen. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isGeoUrl(path) && !isShareUrl(path)) return path;
  return initial ? '/' : null;
}
