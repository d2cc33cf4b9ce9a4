import { expect, type Request } from '@playwright/test';
import { uniq } from 'es-toolkit';
import { FUNCTIONS_URL } from '@dev/addresses';
import { createUser } from '@dev/backend/emulator-data';
import { TEST_LOGIN } from '@dev/test-login';
import { test } from './support/fixtures';

function listFunctionNames(requests: Request[]) {
  return uniq(requests.map((request) => new URL(request.url()).pathname.split('/').at(-1)));
}

test('of the functions that a signed-in user calls, only submitReport receives an identity', async ({
  page,
  phone,
}) => {
  const requests: Request[] = [];
  const { uid } = await createUser(TEST_LOGIN);
  await phone.startAsGuest();
  await page.goto('/sign-in');
  await phone.fillField('البريد الإلكتروني', TEST_LOGIN.email);
  await phone.fillField('كلمة المرور', TEST_LOGIN.password);
  await phone.tapButton('دخول');
  await expect(phone.getButton('تسجيل الخروج')).toBeVisible();

  page.on('request', (request) => request.url().startsWith(FUNCTIONS_URL) && requests.push(request));
  await page.goto('/');
  await phone.previewRouteTo('جامعة الملك سعود');
  await phone.saveRoute('الجامعة');
  await phone.returnToMap();
  await phone.tapButton('إضافة بلاغ');
  await phone.tapButton('إرسال بلاغ: زحمة');
  await expect
    .poll(() => listFunctionNames(requests))
    .toEqual(expect.arrayContaining(['traffic', 'search', 'route', 'getRouteStatuses', 'submitReport']));

  const identityPattern = new RegExp(`authorization|guest-?id|${uid}`, 'i');
  const identifiedRequests = requests.filter((request) =>
    identityPattern.test(JSON.stringify([request.url(), request.headers(), request.postData()])),
  );
  expect(listFunctionNames(identifiedRequests)).toEqual(['submitReport']);
});
