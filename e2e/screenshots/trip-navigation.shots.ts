import { MINUTE_MS } from '@darbak/core/time';
import { expect, type Page } from '@playwright/test';
import { editResponses } from '../support/fixtures';
import { test } from './fixtures';

const MALL_CAR_PARK = { lat: 24.756767, lng: 46.629872 };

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
