import { getPointAt } from '@darbak/core/path';
import { createPinnedPlace } from '@darbak/core/places';
import { MINUTE_MS } from '@darbak/core/time';
import { noop } from 'es-toolkit';
import { act, screen } from 'expo-router/testing-library';
import { startNavigation } from '@/store/navigation/navigation-session';
import { getActiveTrip } from '@/store/navigation/use-navigation';
import { HOME, WORK } from '@dev/simulators/commute';
import { planCommute } from '@test/support/fixtures';
import { advanceTime, installAsGuest, pressControl, renderApp } from '@test/support/render-app';
import { getKerbPoint, planRound } from '@test/support/round';
import type { TestServices } from '@test/support/test-services';

const ROUTE = planCommute();
const CHOICE_NAME = /^توقف عند/;
let services: TestServices;

beforeEach(async () => {
  services = installAsGuest();
  startNavigation(services, ROUTE, createPinnedPlace(WORK, 'العمل'));
  await renderApp(services, '/navigation');
});

const listChoices = () => screen.queryAllByRole('button', { name: CHOICE_NAME });

/** Offers one place 600 m along the route, and leaves every later search unanswered. */
async function offerOnePlace() {
  const results = [{ ...createPinnedPlace(HOME, 'ساسكو'), offsetM: 600, detourS: 130 }];
  services.api.handlers.searchAlongRoute = () => ({ results });
  await pressControl('وقود في الطريق');
  services.api.handlers.searchAlongRoute = () => new Promise(noop);
}

async function driveTo(offsetM: number) {
  await advanceTime(MINUTE_MS);
  act(() => services.location.setPosition(getPointAt(getActiveTrip()!.guidance.path, offsetM)));
  await advanceTime();
}

it('shows three choices after one tap', async () => {
  await pressControl('مسجد في الطريق');
  expect(listChoices()).toHaveLength(3);
});

it('makes the tapped choice the next stop', async () => {
  await pressControl('وقود في الطريق');
  await pressControl(CHOICE_NAME);
  expect(getActiveTrip()!.state.stops).toMatchObject([{ place: { kind: 'fuel' } }]);
});

it('adds a choice beyond the next stop after that stop', async () => {
  const { route, stops, destination } = planRound([getKerbPoint(400)]);
  act(() => startNavigation(services, route, destination, { stops }));
  await pressControl('وقود في الطريق');
  await pressControl(CHOICE_NAME);
  expect(getActiveTrip()!.state.stops.map(({ place }) => place.kind)).toEqual(['location', 'fuel']);
});

it('returns to the progress panel once the stop is added', async () => {
  await pressControl('وقود في الطريق');
  await pressControl(CHOICE_NAME);
  expect(screen.getByTestId('next-stop')).toBeOnTheScreen();
});

it("counts a choice's distance down as the car moves", async () => {
  await offerOnePlace();
  await driveTo(400);
  expect(listChoices()[0]).toHaveAccessibleName('توقف عند ساسكو، يزيد دقيقتين، بعد 200 م');
});

it('removes a passed choice without waiting for the server', async () => {
  await offerOnePlace();
  await driveTo(700);
  expect(listChoices()).toHaveLength(0);
});

it('says that the route is unchanged when adding fails', async () => {
  await pressControl('وقود في الطريق');
  services.api.isServerUp = false;
  await pressControl(CHOICE_NAME);
  expect(screen.getByText('تعذّرت إضافة المحطة، ومسارك لم يتغير')).toBeOnTheScreen();
});

it('closes on a second tap on the kind', async () => {
  await pressControl('وقود في الطريق');
  await pressControl('وقود في الطريق');
  expect(listChoices()).toHaveLength(0);
});

it('closes after two minutes', async () => {
  await pressControl('وقود في الطريق');
  await advanceTime(2 * MINUTE_MS);
  expect(listChoices()).toHaveLength(0);
});
