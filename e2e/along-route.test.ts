import { expect } from '@playwright/test';
import { HOME } from '@dev/simulators/commute';
import { test } from './support/fixtures';

test.use({ startMs: Date.parse('2027-01-10T17:05:00+03:00'), viewport: { width: 360, height: 640 } });

test('adds stops on the way from Route Preview through Navigation', async ({ page, phone }) => {
  const choices = phone.getButton(/^توقف عند/);
  await phone.startAsGuest(HOME);
  await phone.previewRouteTo('جامعة الملك سعود');

  await test.step('a mosque for the adhan', async () => {
    await expect(phone.getText('أذان المغرب 5:23 م أثناء رحلتك')).toBeVisible();
    await phone.tapButton('مسجد قريب');
    await choices.first().click();
    await phone.tapButton('ابدأ');
    await expect(page.getByTestId('next-stop')).toContainText(/مسجد|جامع/);
  });

  await test.step('three choices below the car', async () => {
    await phone.tapButton('وقود في الطريق');
    await expect(choices).toHaveCount(3);
    await expect(async () => {
      const locators = [page.getByTestId('maneuver-banner'), page.getByTestId('car'), choices.first()];
      const [banner, car, choice] = await Promise.all(locators.map((locator) => locator.boundingBox()));
      expect(car!.y).toBeGreaterThan(banner!.y + banner!.height);
      expect(car!.y + car!.height).toBeLessThan(choice!.y);
    }).toPass();
  });

  await test.step('fuel as the next stop', async () => {
    await choices.first().click();
    await expect(page.getByTestId('next-stop')).toContainText('محطة');
  });
});
