import { screen } from 'expo-router/testing-library';
import { pressControl, renderApp, typeText } from '@test/support/render-app';
import { installApp } from '@test/support/test-services';

it('leads a guest to the map, asking for foreground location only', async () => {
  const services = installApp();
  await renderApp(services);
  await pressControl('الدخول كضيف');
  await pressControl('السماح بالوصول إلى الموقع');
  expect(screen.getByText(/آخر تحديث/)).toBeOnTheScreen();
  expect(services.location.access).toMatchObject({ foreground: 'granted', background: 'requestable' });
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
