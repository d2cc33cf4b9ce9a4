import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createEmulatorContext } from '@dev/backend/emulator-context';
import { createUser } from '@dev/backend/emulator-data';
import { SAMPLE_DATASET_DIRECTORY } from '@dev/paths';
import { TEST_LOGIN } from '@dev/test-login';
import { test } from './fixtures';

test('full storage', async ({ page, phone, captureScreen }) => {
  await phone.startAsGuest();
  await phone.openTab('الإعدادات');
  await page.evaluate(() => void (window.preview!.services.storage.isFull = true));
  await page.getByRole('switch', { name: 'تنبيهات المفضلة' }).click();
  await captureScreen('storage-toast');
  await phone.openTab('الخريطة');
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen('storage-banner');
});

test('ended session', async ({ page, phone, captureScreen }) => {
  const login = { ...TEST_LOGIN, email: `${randomUUID().slice(0, 8)}@darbak.test` };
  const { uid } = await createUser(login);
  await phone.startAsGuest();
  await phone.openTab('الإعدادات');
  await phone.tapButton(/^تستخدم دربك كضيف/);
  await captureScreen('sign-in-empty');
  await phone.fillField('البريد الإلكتروني', login.email);
  await phone.fillField('كلمة المرور', login.password);
  await phone.tapButton('دخول');
  await expect(phone.getButton('تسجيل الخروج')).toBeVisible();

  await createEmulatorContext(SAMPLE_DATASET_DIRECTORY, Date.now).auth.deleteUser(uid);
  await page.reload();
  await expect(phone.getText('انتهت جلستك')).toBeVisible();
  await captureScreen('session-ended');
  await phone.tapButton('عن دربك وبياناتك');
  await phone.getText('نحفظ بريدك الإلكتروني').scrollIntoViewIfNeeded();
  await captureScreen('about-privacy');
});
