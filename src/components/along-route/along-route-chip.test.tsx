import { interpolatePoint } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { range } from 'es-toolkit';
import { act, screen } from 'expo-router/testing-library';
import { createStop } from '@/lib/route/planned-stop';
import { requireDraft } from '@/store/route/use-trip-draft';
import { HOME, WORK } from '@dev/simulators/commute';
import { advanceTime, installAsGuest, pressControl, typeText } from '@test/support/render-app';
import { renderPreview } from '@test/support/route-preview';
import type { TestServices } from '@test/support/test-services';

const CHOICE_NAME = /^توقف عند/;
let services: TestServices;
beforeEach(() => void (services = installAsGuest()));

const createStopAt = (fraction: number) =>
  createStop(createPinnedPlace(interpolatePoint(HOME, WORK, fraction), 'عميل'));
const listStopKinds = () => requireDraft().stops?.map(({ place }) => place.kind);

async function searchForText(text: string) {
  await renderPreview(services);
  await pressControl('بحث في الطريق');
  await typeText('اسم المكان أو نوعه', text);
  await advanceTime(200);
}

it('adds a place of the tapped kind as a stop', async () => {
  await renderPreview(services);
  await pressControl('بحث في الطريق');
  await pressControl('صيدلية في الطريق');
  await pressControl(CHOICE_NAME);
  expect(listStopKinds()).toEqual(['pharmacy']);
});

it('adds a place on a later leg after the stop that precedes it', async () => {
  await renderPreview(services, { stops: [createStopAt(0.1)] });
  await pressControl('بحث في الطريق');
  await pressControl(/^توقف عند.*بعد 1\d(\.\d)? كم/);
  expect(listStopKinds()).toEqual(['location', 'fuel']);
});

it('does not offer a place that is already a stop', async () => {
  await renderPreview(services);
  await pressControl('بحث في الطريق');
  await pressControl(CHOICE_NAME);
  await pressControl('بحث في الطريق');
  await pressControl(CHOICE_NAME);
  const [first, second] = requireDraft().stops!;
  expect(first.place.providerId).not.toBe(second.place.providerId);
});

it('finds typed text', async () => {
  await searchForText(' النهدى ');
  await pressControl(CHOICE_NAME);
  expect(requireDraft().stops?.[0].place.name).toBe('صيدلية النهدي');
});

it.each([
  ['a link', 'https://maps.google.com/?q=24.7743,46.7386', /هذا موقع محدد/],
  ['text over the limit', 'قهوة '.repeat(200), /النص أطول من 500/],
])('refuses %s on the phone', async (_name, text, expectedMessage) => {
  await searchForText(text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(services.api.listRequests('searchAlongRoute').filter(({ query }) => query)).toEqual([]);
});

it('says so when nothing matches', async () => {
  await searchForText('زرافة');
  expect(screen.getByText(/لم نجد شيئًا/)).toBeOnTheScreen();
});

it('recovers from a failed search on Retry', async () => {
  await renderPreview(services);
  services.api.isServerUp = false;
  await pressControl('بحث في الطريق');
  services.api.isServerUp = true;
  await pressControl('إعادة المحاولة');
  expect(screen.queryAllByRole('button', { name: CHOICE_NAME })).not.toEqual([]);
});

it('searches when the connection returns', async () => {
  await renderPreview(services);
  act(() => services.device.setOnline(false));
  await pressControl('بحث في الطريق');
  expect(screen.getByText(/البحث يحتاج إلى اتصال/)).toBeOnTheScreen();
  act(() => services.device.setOnline(true));
  await advanceTime();
  expect(screen.queryAllByRole('button', { name: CHOICE_NAME })).not.toEqual([]);
});

it('gives the limit on a trip with 20 stops', async () => {
  await renderPreview(services, { stops: range(1, 21).map((index) => createStopAt(index / 21)) });
  await pressControl('بحث في الطريق');
  expect(screen.getByText('في رحلتك 20 محطة، وهذا هو الحد الأقصى')).toBeOnTheScreen();
});
