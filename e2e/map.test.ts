import { CLOSED_SPEED } from '@darbak/core/api/traffic';
import { MINUTE_MS } from '@darbak/core/time';
import { expect } from '@playwright/test';
import { advanceTime, editResponses, test } from './support/fixtures';

test('acceptance check 1: guest start', async ({ phone }) => {
  await phone.startAsGuest();
  await expect(phone.getText('18° الرياض')).toBeVisible();
  for (const level of ['green', 'orange', 'red']) {
    await expect.poll(() => phone.countDrawnFeatures(`traffic-${level}`)).toBeGreaterThan(0);
  }
});

test('acceptance check 2: refresh timer', async ({ page, phone }) => {
  await phone.startAsGuest();
  const previousText = await phone.getText('آخر تحديث').innerText();
  await advanceTime(page, MINUTE_MS);
  await expect(phone.getText('آخر تحديث')).not.toHaveText(previousText);
});

test('acceptance check 3: traffic colour', async ({ page, phone }) => {
  let speedKmh = 20;
  await editResponses(page, 'getTrafficGeometry', ({ freeFlowSpeeds }) => freeFlowSpeeds.fill(60));
  await editResponses(page, 'traffic', ({ speeds }) => speeds.fill(speedKmh));
  const listDrawnLevels = async () => {
    const counts = await Promise.all(
      ['orange', 'red', 'grey'].map((level) => phone.countDrawnFeatures(`traffic-${level}`)),
    );
    return ['orange', 'red', 'grey'].filter((_, index) => counts[index] > 0);
  };
  await phone.startAsGuest();
  await expect.poll(listDrawnLevels).toEqual(['red']);
  speedKmh = CLOSED_SPEED;
  await advanceTime(page, MINUTE_MS);
  await expect.poll(listDrawnLevels).toEqual(['grey']);
});

test('acceptance check 11: weather', async ({ page, phone }) => {
  await phone.startAsGuest();
  await phone.pickCity('جدة');
  await expect(phone.getText(/2[67]° جدة/)).toBeVisible();
  await editResponses(page, 'weather', (weather) => (weather.tempC = 31));
  await advanceTime(page, 10 * MINUTE_MS);
  await expect(phone.getText('31° جدة')).toBeVisible();
});
