import type { CityId } from '@darbak/core/cities';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import type { PlaceCategory } from '@darbak/core/place-kinds';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getFieldText } from '@/lib/search/search-input';
import { consumeSharedText } from '@/store/search/use-shared-text';
import { showToast } from '@/store/ui/use-toast';
import { useServices } from '../use-services';
import { useSearchOrigin, type SearchOrigin } from './use-search-origin';

/** What the user has asked for. It lasts only while this Search screen is open. */
interface SearchCriteria {
  text: string;
  category?: PlaceCategory;
  chosenCity?: CityId;
  /** The map's centre at the last "search this area". */
  area?: LatLng;
}

export interface SearchForm extends SearchCriteria, SearchOrigin {
  /** The point around which results are sought. */
  centre: LatLng;
  /** True when the user has moved so far from `centre` that other places may be nearer. */
  hasMovedAway: boolean;
  isMapRequested: boolean;
  setIsMapRequested: (isRequested: boolean) => void;
  /** Starts a new search, without the category and the area, so that neither filters it unnoticed. */
  typeText: (text: string) => void;
  changeCriteria: (changes: Partial<SearchCriteria>) => void;
  /** Like `changeCriteria`, and replaces the keyboard with the map. */
  submitCriteria: (changes: Partial<SearchCriteria>) => void;
  pasteText: () => Promise<void>;
}

const MAX_CENTRE_DISTANCE_M = 1000;

export function useSearchForm(): SearchForm {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const [criteria, setCriteria] = useState<SearchCriteria>({ text: '' });
  const [isMapRequested, setIsMapRequested] = useState(false);
  const searchOrigin = useSearchOrigin(criteria.chosenCity);
  const { origin, isCityCentre } = searchOrigin;

  // The origin is captured when the criteria change, so that a moving car does not replace the list under the user.
  const [anchor, setAnchor] = useState({ criteria, isCityCentre, origin });
  if (anchor.criteria !== criteria || anchor.isCityCentre !== isCityCentre) {
    setAnchor({ criteria, isCityCentre, origin });
  }

  function changeCriteria(changes: Partial<SearchCriteria>): void {
    setCriteria((previous) => ({ ...previous, ...changes }));
  }

  function submitCriteria(changes: Partial<SearchCriteria>): void {
    Keyboard.dismiss();
    setIsMapRequested(true);
    changeCriteria(changes);
  }

  function receiveText(text: string): void {
    submitCriteria({ text: getFieldText(text, origin), category: undefined, area: undefined });
  }

  async function pasteText(): Promise<void> {
    const text = (await sharing.readClipboard()).trim();
    if (text === '') showToast(t('search.clipboardEmpty'));
    else receiveText(text);
  }

  const isFocused = useIsFocused();
  // Unlike a paste, a share has nothing to do with the city that was chosen for an earlier search.
  const receiveSharedText = useEffectEvent((text: string) => {
    changeCriteria({ chosenCity: undefined });
    receiveText(text);
  });
  useEffect(() => (isFocused ? consumeSharedText((text) => receiveSharedText(text)) : undefined), [isFocused]);

  return {
    ...criteria,
    ...searchOrigin,
    centre: criteria.area ?? anchor.origin,
    hasMovedAway: !criteria.area && getDistanceM(anchor.origin, origin) > MAX_CENTRE_DISTANCE_M,
    isMapRequested,
    setIsMapRequested,
    typeText: (text) => changeCriteria({ text, category: undefined, area: undefined }),
    changeCriteria,
    submitCriteria,
    pasteText,
  };
}
