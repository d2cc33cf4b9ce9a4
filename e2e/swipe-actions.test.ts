import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test.beforeEach(async ({ page, phone }) => {
  await phone.startAsGuest();
  await phone.previewRouteTo('جامعة الملك سعود');
  await phone.saveRoute('مشوار الصباح');
  await phone.returnToMap();
  await phone.openTab('المفضلة');
  const { y } = (await phone.getText('مشوار الصباح').boundingBox())!;
  await page.mouse.move(80, y + 10);
  await page.mouse.down();
  await page.mouse.move(300, y + 10, { steps: 12 });
  await page.mouse.up();
});

test("a swiped favourite's Rename opens the name field", async ({ page, phone }) => {
  await phone.getText('إعادة تسمية').click();
  await expect(page.getByLabel('الاسم', { exact: true })).toHaveValue('مشوار الصباح');
});

test("a swiped favourite's Delete removes it", async ({ phone }) => {
  await phone.getText(/^حذف$/).click();
  await expect(phone.getText('لا شيء في المفضلة بعد')).toBeVisible();
});
