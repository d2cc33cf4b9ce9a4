import { EMULATOR_PORTS } from '@darbak/core/emulator-ports';
import { MINUTE_MS } from '@darbak/core/time';
import { expect } from '@playwright/test';
import { getBackendNowMs } from '@dev/backend/clock';
import { createEmulatorContext } from '@dev/backend/emulator-context';
import { SAMPLE_DATASET_DIRECTORY } from '@dev/paths';
import { TEST_LOGIN } from '@dev/test-login';
import { NIGHT_MS } from '@dev/times';
import { advanceTime, editResponses, test } from './support/fixtures';
import type { Phone } from './support/phone';

test.use({ startMs: NIGHT_MS });

async function saveRoute(phone: Phone) {
  await phone.previewRouteTo('جامعة الملك سعود');
  await phone.saveRoute('الجامعة');
  await phone.returnToMap();
  await phone.openTab('المفضلة');
}

async function monitorRoute(phone: Phone) {
  await phone.startAsGuest();
  await saveRoute(phone);
  await phone.page.getByRole('switch', { name: 'تنبيهات الجامعة' }).click();
  await phone.tapButton('ليس الآن');
}

test('acceptance check 7: favourites', async ({ page, phone }) => {
  await phone.startAsGuest();
  await phone.openTab('المفضلة');
  await expect(phone.getText('لا شيء في المفضلة بعد')).toBeVisible();
  await phone.openTab('الخريطة');
  await saveRoute(phone);
  await page.reload();
  await expect(phone.getButton(/^الجامعة سالك/)).toBeVisible();
});

for (const statuses of [
  ['red', 'red'],
  ['red', 'green', 'red'],
]) {
  test(`acceptance check 8: status alert for green, ${statuses.join(', ')}`, async ({ page, phone }) => {
    await monitorRoute(phone);
    for (const [index, status] of statuses.entries()) {
      const minutes = 40 + index;
      await editResponses(page, 'getRouteStatuses', (body) =>
        Object.assign(body.statuses[0], { status, durationS: minutes * 60 }),
      );
      await advanceTime(page, 5 * MINUTE_MS);
      await expect(phone.getText(`${minutes} دقيقة`)).toBeVisible();
    }
    expect(await phone.listNotifications()).toMatchObject([{ title: 'الجامعة' }]);
  });
}

test('a guest makes no Authentication call', async ({ page, phone }) => {
  const ports = new Set<number>();
  page.on('request', (request) => ports.add(Number(new URL(request.url()).port)));
  await monitorRoute(phone);
  expect(ports).not.toContain(EMULATOR_PORTS.auth);
});

test('sign-out after a restart removes the route that registration uploaded', async ({ page, phone }) => {
  const { firestore } = createEmulatorContext(SAMPLE_DATASET_DIRECTORY, getBackendNowMs);
  const countUploads = async () => (await firestore.collectionGroup('favouriteRoutes').get()).size;
  await monitorRoute(phone);
  await page.goto('/sign-in');
  await phone.tapButton('إنشاء حساب');
  await phone.fillField('البريد الإلكتروني', TEST_LOGIN.email);
  await phone.fillField('كلمة المرور', TEST_LOGIN.password);
  await phone.tapButton('إنشاء الحساب');
  await expect.poll(countUploads).toBe(1);
  await page.reload();
  await phone.tapButton('تسجيل الخروج');
  await expect.poll(countUploads).toBe(0);
});
