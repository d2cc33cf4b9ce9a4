import { CITIES } from '@darbak/core/cities';
import { setBackendNowMs } from '@dev/backend/clock';
import { getNextOccurrenceMs, SPECIAL_DAYS } from '@dev/special-days';
import { RUSH_HOUR_MS } from '@dev/times';
import { test } from './fixtures';

const FRIDAY_NOON_MS = getNextOccurrenceMs(SPECIAL_DAYS['Friday noon'], RUSH_HOUR_MS);

test.afterEach(() => setBackendNowMs(RUSH_HOUR_MS));

test('prayer times', async ({ phone, captureScreen }) => {
  test.slow();
  await phone.startAsGuest();
  await phone.jumpToTime(FRIDAY_NOON_MS);
  await phone.tapButton(/^الطقس/);
  await captureScreen('prayer-weather');
  await phone.tapButton('إغلاق');
  await phone.previewRouteTo('جامعة الأميرة نورة', 'جامعة');
  await captureScreen('prayer-line');
  await phone.tapButton('مسجد قريب');
  await phone
    .getButton(/^توقف عند/)
    .first()
    .waitFor();
  await captureScreen('prayer-mosques');
  await phone.tapButton('إغلاق');
  await phone.jumpToTime(getNextOccurrenceMs(SPECIAL_DAYS['Ramadan afternoon'], RUSH_HOUR_MS));
  await phone.getButton('مسجد قريب').waitFor({ state: 'hidden' });
  await phone.tapButton(/^وقت الرحلة/);
  await phone.tapButton('قبل الإفطار');
  await captureScreen('prayer-iftar');
});

test('a holy mosque', async ({ phone, captureScreen }) => {
  test.slow();
  await phone.startAsGuest(CITIES.jeddah.centre);
  await phone.jumpToTime(FRIDAY_NOON_MS);
  await phone.previewRouteTo('المسجد الحرام');
  await captureScreen('prayer-crowds');
  await phone.tapButton('المواقف');
  await phone.getButton(/مواقف كدي/).waitFor();
  await captureScreen('prayer-car-parks');
});
