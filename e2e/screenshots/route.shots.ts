import { CITIES } from '@darbak/core/cities';
import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import { test } from './fixtures';

const JEDDAH_AIRPORT = { lat: 21.6615, lng: 39.1735 };
const DELIVERIES = [
  'أبو فهد، طلب 1042 https://maps.google.com/?q=24.6903,46.6853',
  'نورة، البوابة الخلفية 24.7743, 46.7386',
  'Ahmed, villa 12 24.7136, 46.6353',
  'صيدلية الحي https://maps.app.goo.gl/AbCdEf123',
  'أم سعد 24.7601, 46.7702',
  'فرع جدة 21.5433, 39.1728',
  'مكتب المحاماة، الدور الثالث 24.7402, 46.6571',
].join('\n');

test('route', async ({ page, phone, captureScreen }) => {
  await phone.startAsGuest();
  await phone.previewRouteTo('جامعة الملك سعود');
  await captureScreen('route');
  await phone.tapButton('عرض التفاصيل');
  await captureScreen('route-details');
  await phone.tapButton('عرض الخريطة');

  await phone.tapButton(/^وقت الرحلة/);
  await phone.tapButton('غدًا');
  await phone.tapButton('صباحًا');
  await captureScreen('route-timing');
  await phone.tapButton('تم');
  await phone.tapButton('ذكّرني');
  await phone.declineExactAlarmOffer();
  await captureScreen('route-arrive-by');

  await phone.tapButton(/^وقت الرحلة/);
  await page.getByRole('radio', { name: 'الآن', exact: true }).click();
  await phone.tapButton('إضافة محطة');
  await phone.fillField('البحث عن مكان', 'النخيل مول');
  await phone
    .getButton(/^النخيل مول/)
    .first()
    .click();
  await expect(phone.getButton('ابدأ')).toBeEnabled();
  await captureScreen('route-stop');
});

test('long trip', async ({ page, phone, captureScreen }) => {
  await phone.startAsGuest({ lat: 24.5601, lng: 46.6701 });
  await phone.previewRouteTo('مطار الملك خالد');
  await captureScreen('route-airport');
  await phone.tapButton('اختر الصالة');
  await captureScreen('route-terminal-sheet');
  await phone.tapButton('إغلاق');
  await phone.tapButton('عرض التفاصيل');
  await page.getByRole('radio', { name: /^الخروج 8:00/ }).click();
  await expect(phone.getButton('ذكّرني')).toBeEnabled();
  await captureScreen('route-chart');
  await phone.tapButton('عرض الخريطة');
  await phone.tapButton(/^وقت الرحلة/);
  await page.getByRole('radio', { name: 'أصل قبل' }).click();
  await phone.getButton('وقت الوصول: تقديم ساعة').dblclick();
  await phone.tapButton('تم');
  await expect(phone.getText('لن تصل')).toBeVisible();
  await captureScreen('route-late');
});

test('round', async ({ phone, captureScreen }) => {
  await phone.startAsGuest();
  await phone.shareText(DELIVERIES);
  await captureScreen('round-offer');
  await phone.tapButton('اجعلها محطات في جولة');
  await expect(phone.getButton('ابدأ')).toBeEnabled();
  await captureScreen('round');
  await phone.tapButton('أفضل ترتيب');
  await captureScreen('round-order');
  await phone.tapButton(/^عند أي محطة/);
  await expect(phone.getButton('تراجع')).toBeVisible();
  await phone.tapButton('عرض التفاصيل');
  await captureScreen('round-ordered');
  await phone.tapButton(/^المحطة 3/);
  await captureScreen('round-stop-menu');
  await phone.tapButton(/^ملاحظة ومدة التوقف/);
  await phone.tapButton('10 دقائق');
  await captureScreen('round-stop-form');
  await phone.setOnline(false);
  await phone.tapButton('حفظ');
  await captureScreen('round-offline');
  await phone.setOnline(true);
  await phone.tapButton('رجوع');
  await phone.tapButton('مسح البحث');
  await captureScreen('round-saved');

  const lines = range(23).map(
    (index) =>
      `طلب ${index + 1}: ${(24.6801 + ((index * 7) % 13) / 100).toFixed(4)}, ${(46.6301 + ((index * 5) % 17) / 100).toFixed(4)}`,
  );
  await phone.shareText(lines.join('\n'));
  await phone.tapButton('اجعلها محطات في جولة');
  await expect(phone.getButton('ابدأ')).toBeEnabled();
  await captureScreen('round-full');
});

test('route to Mecca', async ({ phone, captureScreen }) => {
  await phone.startAsGuest(JEDDAH_AIRPORT);
  await phone.searchFor('الحرم');
  await expect(phone.getButton('ابحث في مكة المكرمة')).toBeVisible();
  await captureScreen('search-other-city');
  await phone
    .getButton(/^المسجد الحرام/)
    .first()
    .click();
  await expect(phone.getButton('ابدأ')).toBeVisible();
  await captureScreen('route-mecca');
  await phone.setPosition(CITIES.medina.centre);
  await expect(phone.getButton(/^اعرضه من وسط/)).toBeVisible();
  await captureScreen('route-unconnected');
  await phone.setOnline(false);
  await phone.tapButton(/^اعرضه من وسط/);
  await captureScreen('route-offline');
});
