import type { SearchResponse } from '@darbak/core/api/search';
import type { LatLng } from '@darbak/core/geo';
import { delay } from 'es-toolkit';
import { act, screen } from 'expo-router/testing-library';
import { advanceTime, typeText } from './render-app';
import type { TestServices } from './test-services';

export const SEARCH_FIELD = 'البحث عن مكان';

export function typeQuery(text: string) {
  return typeText(SEARCH_FIELD, text);
}

/** Returns the accessibility label of each rendered place row: its name, facts and distance. */
export function listRowLabels(): string[] {
  return screen
    .queryAllByLabelText(/، [\d.]+ ك?م$/)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

export function delayReplies({ api }: TestServices, name: string, delayMs: number) {
  const handleRequest = api.handlers[name];
  api.handlers[name] = (request) => delay(delayMs).then(() => handleRequest(request));
}

export function editSearchResponses({ api }: TestServices, getChanges: (response: SearchResponse) => object) {
  const { search } = api.handlers;
  api.handlers.search = (request) => {
    const response = search(request) as SearchResponse;
    return { ...response, ...getChanges(response) };
  };
}

export async function movePhone({ location }: TestServices, position: LatLng) {
  await act(async () => location.setPosition(position));
  await advanceTime(5000);
}

export async function setOnline({ device }: TestServices, isOnline: boolean) {
  act(() => device.setOnline(isOnline));
  await advanceTime();
}
