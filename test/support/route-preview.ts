import { createPinnedPlace } from '@darbak/core/places';
import { screen } from 'expo-router/testing-library';
import type { TripDraft } from '@/lib/route/trip-draft';
import { setTripDraft } from '@/store/route/use-trip-draft';
import { WORK } from '@dev/simulators/commute';
import { pressControl, renderApp } from './render-app';
import type { TestServices } from './test-services';

/** Opens Route Preview from the user's position to `WORK`, unless `draft` says otherwise. */
export function renderPreview(services: TestServices, draft?: Partial<TripDraft>) {
  setTripDraft({ origin: null, destination: createPinnedPlace(WORK), ...draft });
  return renderApp(services, '/route');
}

/** Like `renderPreview`, with the panel expanded. */
export async function renderDetails(services: TestServices, draft?: Partial<TripDraft>) {
  await renderPreview(services, draft);
  await pressControl('عرض التفاصيل');
}

/** Returns the latest request for the previewed trip, leaving out those for one path, such as the chart's. */
export function getLastTripRequest({ api }: TestServices) {
  return api.listRequests('route').findLast(({ preferredPolyline }) => !preferredPolyline);
}

export function listLabels(pattern: RegExp): string[] {
  return screen.queryAllByLabelText(pattern).map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}
