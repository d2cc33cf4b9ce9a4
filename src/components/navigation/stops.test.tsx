import { routeStatusesEndpoint } from '@darbak/core/api/route';
import { HOUR_MS, MINUTE_MS } from '@darbak/core/time';
import { delay } from 'es-toolkit';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { formatArrivalTime } from '@/i18n/format';
import { getEndPoint } from '@/lib/navigation/guidance';
import { ApiError } from '@/services/api-client';
import { startNavigation } from '@/store/navigation/navigation-session';
import { getActiveTrip } from '@/store/navigation/use-navigation';
import { createDeliveries, toMessage } from '@test/support/deliveries';
import { advanceTime, installAsGuest, pressControl, renderApp } from '@test/support/render-app';
import { getKerbPoint, planRound } from '@test/support/round';
import { restartApp, shiftPhoneClock, type TestServices } from '@test/support/test-services';

const ROUND = planRound([2000, 4500].map(getKerbPoint));
let services: TestServices;

beforeEach(async () => {
  services = installAsGuest();
  startNavigation(services, ROUND.route, ROUND.destination, ROUND);
  await renderApp(services, '/navigation');
});

async function finishLeg() {
  await advanceTime(MINUTE_MS);
  act(() => services.location.setPosition(getEndPoint(getActiveTrip()!.guidance)));
  await advanceTime();
}

async function openStopsSheet() {
  fireEvent.press(screen.getByTestId('next-stop'));
  await advanceTime();
}

it("shows the next stop's arrival", () => {
  const time = formatArrivalTime(Date.now(), ROUND.route.legs[0].durationS);
  expect(screen.getByText(new RegExp(`الوصول ${time}`))).toBeOnTheScreen();
});

it("shows the whole trip's arrival, after its stays", () => {
  const time = formatArrivalTime(Date.now(), ROUND.route.durationS + 600);
  expect(screen.getByText(`النهاية ${time}`)).toBeOnTheScreen();
});

it("shows the arrival by the server's clock", async () => {
  const time = formatArrivalTime(Date.now() + 5000, ROUND.route.durationS + 600);
  shiftPhoneClock(services, 3 * HOUR_MS);
  await act(() => services.api.call(routeStatusesEndpoint, { polylines: [ROUND.route.polyline] }));
  await advanceTime(5000);
  expect(screen.getByText(`النهاية ${time}`)).toBeOnTheScreen();
});

it("shows a stop's note on arrival", async () => {
  await finishLeg();
  expect(screen.getByText(/طرد 1/)).toBeOnTheScreen();
});

it.each(['تخطّي', 'التالي'])('ignores the second tap of a double tap on %s', async (label) => {
  await finishLeg();
  await pressControl(label);
  await pressControl(/وقود/);
  expect(screen.getByTestId('next-stop')).toBeOnTheScreen();
});

it('asks before ending a trip with stops', async () => {
  await pressControl('إنهاء');
  expect(screen.getByText(/التوجيه إلى المحطات المتبقية/)).toBeOnTheScreen();
});

it('skips the next stop from the list', async () => {
  await openStopsSheet();
  await pressControl('تخطّي');
  expect(screen.getByTestId('next-stop')).toHaveTextContent(/طرد 2/);
});

it('says that the route still passes a skipped stop after a lost reply', async () => {
  services.api.isServerUp = false;
  await openStopsSheet();
  await pressControl('تخطّي');
  expect(screen.getByText(/بالمحطة السابقة/)).toBeOnTheScreen();
});

it('names the destination in the offer to resume', async () => {
  screen.unmount();
  await renderApp(restartApp(services));
  expect(screen.getByText('لم تكتمل رحلتك إلى المستودع · المتبقي محطتان')).toBeOnTheScreen();
});

it('says that returning to a skipped stop needs a connection', async () => {
  await finishLeg();
  await pressControl('تخطّي');
  await advanceTime(1000);
  act(() => services.device.setOnline(false));
  await openStopsSheet();
  await pressControl(/طرد 1/);
  await pressControl('اذهب إليها الآن');
  expect(screen.getByText(/لا يوجد اتصال، ومسارك لم يتغير/)).toBeOnTheScreen();
});

describe('a later stop in the list', () => {
  beforeEach(async () => {
    await openStopsSheet();
    await pressControl(/طرد 2/);
  });

  it.each([
    ['اذهب إليها الآن', [2, 1]],
    ['إلغاؤها', [1]],
    ['أنجزتها', [1]],
  ])('on «%s» leaves the stops %j', async (label, expectedNumbers) => {
    await pressControl(label);
    expect(getActiveTrip()!.state.stops.map(({ number }) => number)).toEqual(expectedNumbers);
  });

  it('closes the list after «اذهب إليها الآن» with a slow reply', async () => {
    const { route } = services.api.handlers;
    services.api.handlers.route = (request) => delay(1000).then(() => route(request));
    await pressControl('اذهب إليها الآن');
    await advanceTime(2000);
    expect(screen.queryByText('بقية الرحلة')).toBeNull();
  });

  it('shares its own arrival', async () => {
    await pressControl('مشاركة وقت الوصول');
    const time = formatArrivalTime(Date.now(), ROUND.route.legs[0].durationS + 300 + ROUND.route.legs[1].durationS);
    expect(services.device.sharedTexts).toEqual([expect.stringContaining(`إلى عميل 2، ووصولي المتوقع ${time}`)]);
  });
});

it('marks a later stop done where the car has parked', async () => {
  await advanceTime(5 * MINUTE_MS);
  act(() => services.location.setPosition(ROUND.stops[1].place));
  await advanceTime(1000);
  act(() => services.location.setPosition(ROUND.stops[1].place));
  await pressControl('أنجزتها');
  expect(getActiveTrip()!.state.pastStops).toMatchObject([{ stop: { number: 2 }, outcome: 'done' }]);
});

it("dials the phone number in a stop's note", async () => {
  const stops = ROUND.stops.map((stop) => ({ ...stop, note: 'سعد 054 111 2233' }));
  await act(async () => startNavigation(services, ROUND.route, ROUND.destination, { stops }));
  await finishLeg();
  await pressControl('اتصال');
  expect(services.sharing.openedLinks).toEqual(['tel:+966541112233']);
});

describe('locations that are shared during the trip', () => {
  const ADD_BUTTON = /إلى رحلتك الحالية/;

  async function shareMessage(message: string) {
    act(() => services.sharing.receiveText(message));
    await advanceTime(500);
  }

  it('become stops with their notes', async () => {
    await shareMessage(toMessage(createDeliveries(2)));
    await pressControl(ADD_BUTTON);
    expect(
      getActiveTrip()!
        .state.stops.map(({ note }) => note)
        .sort(),
    ).toEqual(['طرد 1', 'طرد 2', 'طلب 1', 'طلب 2']);
  });

  it('show beside the name of the next stop', async () => {
    await shareMessage(toMessage(createDeliveries(1)));
    expect(screen.getByText('الملاحة مستمرة إلى طرد 1')).toBeOnTheScreen();
  });

  it('lead back to Navigation once added', async () => {
    await shareMessage(toMessage(createDeliveries(1)));
    await pressControl(ADD_BUTTON);
    expect(screen).toHavePathname('/navigation');
  });

  it('report a failure in Navigation when the driver has returned before the timeout', async () => {
    await shareMessage(toMessage(createDeliveries(1)));
    services.api.handlers.route = () => delay(8000).then(() => Promise.reject(new ApiError('unreachable')));
    await pressControl(ADD_BUTTON);
    await pressControl('عُد إليها');
    await advanceTime(8000);
    expect(screen.getByText(/ومسارك لم يتغير/)).toBeOnTheScreen();
  });

  it('are refused with the reason when one is in another city', async () => {
    await shareMessage('geo:21.5433,39.1728');
    await pressControl(ADD_BUTTON);
    expect(screen.getByText(/ومسارك لم يتغير.*في مدينة أخرى/)).toBeOnTheScreen();
  });

  it('are refused beyond MAX_STOP_COUNT', async () => {
    await shareMessage(toMessage(createDeliveries(19)));
    expect(screen.getByText(/^لا تتسع رحلتك الحالية/)).toBeOnTheScreen();
  });
});

describe('on arrival', () => {
  beforeEach(async () => {
    for (const label of ['تخطّي', 'التالي']) {
      await finishLeg();
      await pressControl(label);
    }
    await finishLeg();
  });

  it('opens the skipped stop in Route Preview', async () => {
    await pressControl('عُد إليها');
    expect(screen).toHavePathname('/route');
  });

  it('shares «وصلت»', async () => {
    await pressControl('إرسال «وصلت»');
    expect(services.device.sharedTexts).toEqual([expect.stringContaining('وصلت إلى المستودع')]);
  });
});
