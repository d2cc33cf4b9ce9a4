import { CLOSED_SPEED } from '@darbak/core/api/traffic';
import { CITIES, type CityId } from '@darbak/core/cities';
import { movePoint } from '@darbak/core/geo';
import { MINUTE_MS } from '@darbak/core/time';
import { expect, type Page } from '@playwright/test';
import { uniq } from 'es-toolkit';
import { advanceTime, editResponses, test } from './support/fixtures';
import type { Phone } from './support/phone';

const getPointIn = (city: CityId) => movePoint(CITIES[city].centre, 45, 1500);
const isClearOfControls = ({ x, y }: { x: number; y: number }) => x > 30 && x < 360 && y > 200 && y < 600;

async function serveSpeeds(page: Page, getSpeedKmh: (index: number) => number) {
  await editResponses(page, 'getTrafficGeometry', ({ freeFlowSpeeds }) => freeFlowSpeeds.fill(60));
  await editResponses(page, 'traffic', (body) => (body.speeds = [...body.speeds.keys()].map(getSpeedKmh)));
}

async function findDrawnSegment(phone: Phone) {
  const findSegment = async () => (await phone.listDrawnFeatures('traffic-green')).find(isClearOfControls);
  await expect.poll(findSegment).toBeDefined();
  return (await findSegment())!;
}

for (const city of ['riyadh', 'dammam', 'medina'] as const) {
  test(`acceptance check 1: guest start in ${city}`, async ({ phone }) => {
    await phone.startAsGuest(getPointIn(city));
    await expect(phone.getButton(new RegExp(`^الطقس المتوقع في ${CITIES[city].name}`))).toBeVisible();
    for (const layerId of ['traffic-green', 'traffic-orange', 'position-symbols']) {
      await expect.poll(() => phone.countDrawnFeatures(layerId)).toBeGreaterThan(0);
    }
  });
}

test('acceptance check 2: refresh timer', async ({ page, phone }) => {
  await phone.startAsGuest(getPointIn('mecca'));
  const previousText = await phone.getText('آخر تحديث').innerText();
  await advanceTime(page, MINUTE_MS);
  await expect(phone.getText('آخر تحديث')).not.toHaveText(previousText);
});

test('acceptance check 3: traffic colour', async ({ page, phone }) => {
  let speedKmh = 20;
  await serveSpeeds(page, () => speedKmh);
  await phone.startAsGuest(getPointIn('jeddah'));
  await expect.poll(() => phone.countDrawnFeatures('traffic-red')).toBeGreaterThan(0);
  expect(await phone.countDrawnFeatures('traffic-grey')).toBe(0);
  speedKmh = CLOSED_SPEED;
  await advanceTime(page, MINUTE_MS);
  await expect.poll(() => phone.countDrawnFeatures('traffic-grey')).toBeGreaterThan(0);
});

test('acceptance check 11: weather', async ({ page, phone }) => {
  const chip = phone.getButton(/^الطقس المتوقع في جدة/);
  await phone.startAsGuest();
  await phone.pickCity('جدة');
  await expect(chip).toHaveText(/2[67]°/);
  await editResponses(page, 'weather', (weather) => (weather.tempC = 31));
  await advanceTime(page, 10 * MINUTE_MS);
  await expect(chip).toHaveText('31°');
});

test('a restart in Jeddah opens on the position', async ({ page, phone }) => {
  await phone.startAsGuest(getPointIn('jeddah'));
  await page.reload();
  await expect(phone.getButton('تغيير المدينة: جدة')).toBeVisible();
  await expect.poll(() => phone.countDrawnFeatures('position-symbols')).toBe(1);
});

test('a tap on a road opens its sheet', async ({ page, phone }) => {
  await phone.startAsGuest();
  const { x, y } = await findDrawnSegment(phone);
  await page.mouse.click(x, y);
  await expect(phone.getText('السرعة دون زحمة')).toBeVisible();
});

test('dark mode keeps the camera', async ({ page, phone }) => {
  await phone.startAsGuest();
  await findDrawnSegment(phone);
  await phone.panMap(getPointIn('riyadh'), 13);
  const expected = await phone.getCamera();
  const lightColor = (await findDrawnSegment(phone)).color;
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(async () => (await findDrawnSegment(phone))?.color).not.toBe(lightColor);
  await phone.waitForMaps();
  expect(await phone.getCamera()).toEqual(expected);
});

test("dark mode keeps a refreshed segment's level", async ({ page, phone }) => {
  let jammedIndex = -1;
  const listColors = async () => uniq((await phone.listDrawnFeatures('traffic-green')).map(({ color }) => color));
  await serveSpeeds(page, (index) => (index === jammedIndex ? 20 : 60));
  await phone.startAsGuest();
  jammedIndex = (await findDrawnSegment(phone)).properties.index;
  await advanceTime(page, MINUTE_MS);
  await expect.poll(listColors).toHaveLength(2);
  await page.emulateMedia({ colorScheme: 'dark' });
  const listRedIndexes = async () =>
    uniq((await phone.listDrawnFeatures('traffic-red')).map(({ properties }) => properties.index));
  await expect.poll(listRedIndexes).toEqual([jammedIndex]);
});

const MAP_SCREENS: Record<string, (phone: Phone) => Promise<void>> = {
  Map: (phone) => phone.waitForMaps(),
  'Route Preview': (phone) => phone.previewRouteTo('مطار'),
  Navigation: async (phone) => {
    await phone.previewRouteTo('مطار');
    await phone.tapButton('ابدأ');
    await expect(phone.getButton('ابدأ')).toBeHidden();
  },
  Report: async (phone) => {
    await phone.tapButton('إضافة بلاغ');
    await phone.tapButton('تحديد على الخريطة');
    await expect(phone.getButton('رجوع')).toBeVisible();
  },
};

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  for (const [name, openScreen] of Object.entries(MAP_SCREENS)) {
    test(`nothing covers Mapbox's ornaments on ${name}`, async ({ phone }) => {
      await phone.startAsGuest();
      await openScreen(phone);
      await expect.poll(() => phone.listCoveredOrnaments()).toEqual([]);
    });
  }
});
