import { screen, within } from 'expo-router/testing-library';
import { installAsGuest, advanceTime, pressControl, renderApp, setSwitch } from '@test/support/render-app';
import { restartApp } from '@test/support/test-services';
import { updatePreferences, usePreferences } from '../settings/use-preferences';

const NOTICE = /مساحة الجوال ممتلئة/;

function installWithFullStorage() {
  const services = installAsGuest();
  services.storage.isFull = true;
  return services;
}

it('shows a traffic refresh that cannot be cached', async () => {
  await renderApp(installWithFullStorage());
  expect(screen.getByText(/آخر تحديث/)).toBeVisible();
});

it('tells the user that saving fails', async () => {
  await renderApp(installWithFullStorage());
  expect(screen.getByText(NOTICE)).toBeVisible();
});

it('shows a toast when the first write fails on another screen', async () => {
  await renderApp(installWithFullStorage(), '/settings');
  await setSwitch('التوجيه الصوتي', false);
  expect(within(screen.getByTestId('toast')).getByText(NOTICE)).toBeVisible();
});

it('leaves nothing over another screen after the toast', async () => {
  await renderApp(installWithFullStorage(), '/settings');
  await setSwitch('التوجيه الصوتي', false);
  await advanceTime(10_000);
  expect(screen.queryByText(NOTICE)).toBeNull();
});

it('does not repeat a dismissed notice on the next failed write', async () => {
  await renderApp(installWithFullStorage());
  await pressControl('إغلاق');
  await advanceTime(60_000);
  expect(screen.queryByText(NOTICE)).toBeNull();
});

it('saves the changes held in memory once the user has freed storage', () => {
  const services = installWithFullStorage();
  updatePreferences({ defaultCity: 'medina' });
  services.device.setForeground(false);
  services.storage.isFull = false;
  services.device.setForeground(true);
  restartApp(services);
  expect(usePreferences.getState().defaultCity).toBe('medina');
});
