import { CITIES } from '@darbak/core/cities';
import { screen } from 'expo-router/testing-library';
import { getCamera, pressControl, relaunchApp, renderApp, typeText } from '@test/support/render-app';
import { installApp, type TestServices } from '@test/support/test-services';

describe('a guest in Dammam who allows location', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = installApp();
    services.location.setPosition(CITIES.dammam.centre);
    await renderApp(services);
    await pressControl('الدخول كضيف');
    await pressControl('السماح بالوصول إلى الموقع');
  });

  it('sees the map of Dammam', () => {
    expect(getCamera().centre).toEqual(CITIES.dammam.centre);
  });

  it('is asked for foreground location only', () => {
    expect(services.location.access).toMatchObject({ foreground: 'granted', background: 'requestable' });
  });
});

describe('a guest who chooses Medina from the list', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = installApp();
    await renderApp(services);
    await pressControl('الدخول كضيف');
    await pressControl('سأختار مدينتي بنفسي');
    await pressControl(CITIES.medina.name);
  });

  it('sees the map of Medina', () => {
    expect(getCamera().centre).toEqual(CITIES.medina.centre);
  });

  it('is not asked to choose a city again', () => {
    expect(screen.queryByText(/اختر مدينة/)).toBeNull();
  });

  it('sees Medina after a restart', async () => {
    await relaunchApp(services);
    expect(getCamera().centre).toEqual(CITIES.medina.centre);
  });
});

it('leads from registration to Location Permission', async () => {
  await renderApp(installApp());
  await pressControl('إنشاء حساب أو تسجيل الدخول');
  await pressControl('إنشاء حساب');
  await typeText('البريد الإلكتروني', 'driver@example.com');
  await typeText('كلمة المرور', 'long enough');
  await pressControl('إنشاء الحساب');
  expect(screen).toHavePathname('/location-permission');
});
