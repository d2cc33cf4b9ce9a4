import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';

const ROUND_MESSAGE = [
  'أبو خالد، الدور الثاني https://maps.google.com/?q=24.7190,46.6790',
  'أم سعد، الدفع نقدًا https://maps.google.com/?q=24.7225,46.6720',
  'مكتب النور https://maps.google.com/?q=24.7160,46.6680',
].join('\n');
const ARRIVED_TEXT = 'وصلت، الحمد لله على السلامة';
const LEG_TIMEOUT = { timeout: 60_000 };

test.use({ viewport: { width: 360, height: 640 } });

const startDriving = (page: Page) => page.evaluate(() => window.preview!.car.startDriving(12));

/** True when the map, under the car that takes no touches, is topmost at the car's top and bottom edges. */
function isCarUncovered(page: Page) {
  return page.getByTestId('car').evaluate((car) => {
    const { x, width, top, bottom } = car.getBoundingClientRect();
    return [top, bottom].every((y) => document.elementFromPoint(x + width / 2, y) instanceof HTMLCanvasElement);
  });
}

test.describe('a trip with a stop', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.startAsGuest();
    await phone.previewRouteTo('المكتب https://maps.google.com/?q=24.7225,46.6720', '.*المكتب');
    await phone.tapButton('إضافة محطة');
    await phone.fillField('البحث عن مكان', 'الروضة https://maps.google.com/?q=24.7190,46.6790');
    await phone
      .getButton(/الروضة/)
      .first()
      .click();
    await phone.tapButton('محطة واحدة');
    await phone.tapButton(/^المحطة 1/);
    await phone.tapButton('ملاحظة ومدة التوقف');
    await phone.fillField('الملاحظة', 'البوابة الخلفية');
    await phone.fillField('مدة التوقف بالدقائق', '10');
    await phone.tapButton('حفظ');
    await expect(phone.getText(/10 دقائق للتوقف/)).toBeVisible();
  });

  test('is driven to its end', async ({ page, phone }) => {
    await phone.tapButton('ابدأ');
    await startDriving(page);
    await expect(phone.getText('وصلت إلى المحطة الأولى')).toBeVisible(LEG_TIMEOUT);
    await expect(page.getByTestId('stop-note')).toContainText('البوابة الخلفية');
    await expect(phone.getText(ARRIVED_TEXT)).toBeVisible(LEG_TIMEOUT);
  });

  test('starts from its favourite with its note', async ({ page, phone }) => {
    await phone.saveRoute('مشوار الصباح');
    await page.goto('/favourites');
    await phone.tapButton('ابدأ إلى مشوار الصباح');
    await expect(page.getByTestId('next-stop')).toContainText('البوابة الخلفية');
  });
});

test.describe('a pasted round', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.startAsGuest();
    await phone.searchFor(ROUND_MESSAGE);
    await phone.tapButton('اجعلها محطات في جولة');
    await phone.tapButton('ابدأ');
  });

  test('is driven to its end', async ({ page, phone }) => {
    await startDriving(page);
    for (const note of ['أبو خالد، الدور الثاني', 'أم سعد، الدفع نقدًا', 'مكتب النور']) {
      await expect(page.getByTestId('stop-note')).toContainText(note, LEG_TIMEOUT);
      await expect.poll(() => isCarUncovered(page)).toBe(true);
    }
    await phone.tapButton('التالي');
    await expect(phone.getText('انتهت الجولة')).toBeVisible();
  });

  test('resumes at its stop after a kill', async ({ page, phone }) => {
    await phone.driveLeg();
    await expect(phone.getButton('التالي')).toBeVisible();
    const { position } = await page.evaluate(() => window.preview!.getActiveTrip()!.state);
    await page.goto('/');
    await expect(phone.getButton('متابعة')).toBeVisible();
    await phone.setPosition(position);
    await phone.tapButton('متابعة');
    await expect(page.getByTestId('stop-note')).toContainText('أبو خالد، الدور الثاني');
  });

  test('offers its skipped stop again on arrival', async ({ phone }) => {
    for (const label of ['تخطّي', 'التالي', 'التالي']) {
      await phone.driveLeg();
      await phone.tapButton(label);
    }
    await phone.tapButton('عُد إليها');
    await expect(phone.getButton(/^تغيير الوجهة: أبو خالد/)).toBeVisible();
    await expect(phone.getButton('ابدأ')).toBeVisible();
  });
});
