import { create } from 'zustand';
import type { Unsubscribe } from '@/services/device';

/** Text from another app that Search has not shown yet. It is no route parameter, because it holds coordinates. */
const useSharedText = create<{ text: string | null }>(() => ({ text: null }));

export function setSharedText(text: string): void {
  useSharedText.setState({ text });
}

export function hasSharedText(): boolean {
  return useSharedText.getState().text !== null;
}

/** Passes the pending text and each later one to `listener`, and removes it from the store. */
export function consumeSharedText(listener: (text: string) => void): Unsubscribe {
  function deliverText({ text }: { text: string | null }): void {
    if (text === null) return;
    useSharedText.setState({ text: null });
    listener(text);
  }

  deliverText(useSharedText.getState());
  return useSharedText.subscribe(deliverText);
}
