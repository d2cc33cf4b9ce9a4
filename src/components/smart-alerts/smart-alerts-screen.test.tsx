import { screen } from 'expo-router/testing-library';
import { advanceTime, installAsGuest, pressControl, renderApp, setSwitch, typeText } from '@test/support/render-app';
import { restartApp, type TestServices } from '@test/support/test-services';

let services: TestServices;
beforeEach(() => void (services = installAsGuest()));

describe('turning learning on', () => {
  beforeEach(async () => {
    await renderApp(services, '/smart-alerts');
    await setSwitch('تعلّم أماكني وأوقاتي', true);
  });

  it('explains before it requests background location', () => {
    expect(screen.getByText('التعلّم يحتاج إلى موقعك في الخلفية')).toBeOnTheScreen();
    expect(services.location.access.background).toBe('requestable');
  });

  it('starts location updates after consent', async () => {
    await pressControl('متابعة');
    expect(services.background.activeTracking).toEqual(new Set(['smartAlerts']));
  });

  it('says that learning is paused after the permission is revoked', async () => {
    await pressControl('متابعة');
    services.location.access.background = 'blocked';
    await advanceTime(10_000);
    expect(screen.getByText(/التعلّم متوقف مؤقتًا/)).toBeOnTheScreen();
  });
});

describe('a trip added by hand', () => {
  beforeEach(async () => {
    await renderApp(services, '/smart-alerts');
    await pressControl('إضافة رحلة');
    await pressControl('من');
    await pressControl(/^موقعي الحالي/);
    await pressControl('إلى');
    await typeText('البحث عن مكان', 'جامعة الملك سعود');
    await pressControl(/^جامعة الملك سعود/);
    await pressControl('حفظ');
  });

  it('is the next departure', () => {
    expect(screen.getByText('اليوم 7:00 ص')).toBeOnTheScreen();
  });

  it('moves its alert when its time is edited', async () => {
    await pressControl(/^خيارات من/);
    await pressControl('تعديل الوقت والأيام');
    await pressControl('وقت الخروج: تأخير ساعة');
    await pressControl('حفظ');
    expect(services.notifications.listPending()[0].fireAtMs).toBe(Date.parse('2027-01-10T07:45+03:00'));
  });

  it('opens in Route Preview from its alert at a cold start', async () => {
    screen.unmount();
    services.notifications.launchTarget = services.notifications.listPending()[0].target;
    await renderApp(restartApp(services));
    expect(screen.getByRole('button', { name: 'تغيير الوجهة: جامعة الملك سعود' })).toBeOnTheScreen();
  });
});

it('offers Retry when the encrypted storage cannot be opened', async () => {
  const openEncrypted = jest.spyOn(services.storage, 'openEncrypted').mockRejectedValue(new Error('locked'));
  jest.spyOn(console, 'warn').mockReturnValue();
  await renderApp(services, '/smart-alerts');
  openEncrypted.mockRestore();
  await pressControl('إعادة المحاولة');
  expect(screen.getByText('تنبيه قبل أن تخرج')).toBeOnTheScreen();
});
