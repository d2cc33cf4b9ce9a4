import { MINUTE_MS } from '@darbak/core/time';
import { expect, type Page } from '@playwright/test';
import { editResponses } from '../support/fixtures';
import { test } from './fixtures';

const MALL_CAR_PARK = { lat: 24.756767, lng: 46.629872 };
const LATER_STOP = { lat: 24.716, lng: 46.668 };
const LONG_INSTRUCTION = 'خذ المخرج على اليمين باتجاه طريق أم المؤمنين عائشة';
const ROUND_MESSAGE = [
  'عبدالله 055 333 4444 https://maps.google.com/?q=24.7300,46.6650',
  'مكتب النور https://maps.google.com/?q=24.7225,46.6720',
  `سعد +966 54 111 2233 https://maps.google.com/?q=${LATER_STOP.lat},${LATER_STOP.lng}`,
].join('\n');

async function skipToOffset(page: Page, offsetM: number) {
  await page.evaluate(() => window.preview!.car.setSignal(false));
  await page.clock.fastForward(5 * MINUTE_MS);
  await page.evaluate((valueM) => {
    const { car } = window.preview!;
    car.setSignal(true);
    car.moveAlongRoute(valueM, 0);
  }, offsetM);
  await page.waitForTimeout(1000);
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  // Repeats a moving car's location, so that the signal is not lost during a capture.
  await page.addInitScript(() =>
    setInterval(() => {
      const { car, services } = window.preview ?? {};
      if (car?.hasSignal && services?.location.position.speedMps) {
        services.location.setPosition(services.location.position);
      }
    }, 3000),
  );
});

test('navigation', async ({ page, phone, captureScreen }) => {
  test.slow();
  await phone.startAsGuest();
  await phone.previewRouteTo('جامعة الملك سعود');
  await phone.tapButton('ابدأ');
  await captureScreen('navigation-start');
  const offsetsM = await page.evaluate(() => window.preview!.getActiveTrip()!.guidance.instructionOffsetsM);
  const turnM = offsetsM.find((offsetM, index) => offsetM - offsetsM[index - 1] > 1000)!;
  await skipToOffset(page, turnM - 150);
  await captureScreen('navigation');
  await phone.tapButton('عرض المسار كاملًا');
  await captureScreen('navigation-overview');
  await phone.tapButton('العودة إلى موقعي');
  await page.getByTestId('maneuver-banner').click();
  await captureScreen('navigation-steps');
  await phone.tapButton('إغلاق');
  await phone.tapButton('إضافة بلاغ');
  await captureScreen('navigation-report');
  await phone.tapButton('إغلاق');
  await phone.setOnline(false);
  await captureScreen('navigation-offline');
  await phone.setOnline(true);

  await editResponses(page, 'route', (body) => {
    const current = body.routes[body.preferredIndex];
    Object.assign(body, { routes: [current, { ...current, durationS: current.durationS + 420 }], preferredIndex: 1 });
  });
  await skipToOffset(page, turnM - 100);
  await expect(phone.getButton('اسلكه')).toBeVisible();
  await captureScreen('navigation-detour');
  await skipToOffset(page, offsetsM.at(-1)!);
  await captureScreen('arrival');
});

test('navigation from a car park', async ({ phone, captureScreen }) => {
  await phone.startAsGuest(MALL_CAR_PARK);
  await phone.previewRouteTo('جامعة الملك سعود');
  await phone.tapButton('ابدأ');
  await captureScreen('navigation-car-park');
});

test('navigation with a long instruction, in a round', async ({ page, phone, captureScreen }) => {
  test.slow();
  await editResponses(page, 'route', (body) => {
    const [{ instructions, legs, spans }] = body.routes;
    Object.assign(instructions[1], { text: LONG_INSTRUCTION, distanceM: 100 });
    legs[0].stopGapM &&= 310;
    for (const span of spans) span.parallelRoad = 'main';
  });
  await phone.startAsGuest();
  await phone.searchFor(ROUND_MESSAGE);
  await phone.tapButton('اجعلها محطات في جولة');
  await phone.tapButton('ابدأ');
  await phone.moveAlongRoute(10);
  await captureScreen('navigation-long-instruction');
  await phone.tapButton('إضافة بلاغ');
  await phone.tapButton('إرسال بلاغ: حادث');
  await page.evaluate(() => window.preview!.car.setSignal(false));
  await page.clock.fastForward(3500);
  await captureScreen('navigation-weak-signal');

  await page.evaluate(() => window.preview!.car.setSignal(true));
  await phone.setOnline(false);
  await phone.moveAlongRoute(20, 300);
  await page.clock.fastForward(11_000);
  await phone.moveAlongRoute(30, 300);
  await captureScreen('navigation-off-route');
  await phone.setPosition(LATER_STOP);
  await page.clock.fastForward(MINUTE_MS);
  await phone.setPosition(LATER_STOP);
  await captureScreen('navigation-later-stop');
  await phone.tapButton('ليس الآن');
  await page.getByTestId('next-stop').click();
  await captureScreen('navigation-stop-actions');
  await phone.tapButton('إغلاق');
  await phone.driveLeg();
  await captureScreen('navigation-far-stop');
});
