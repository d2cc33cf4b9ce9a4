import { screen } from 'expo-router/testing-library';
import { updatePreferences } from '@/store/settings/use-preferences';
import { installAsGuest, renderApp } from '@test/support/render-app';

it.each([
  [false, /^التعلّم متوقف/],
  [true, /^إشعار قبل موعد خروجك/],
])('describes the smart alerts switch when smartAlerts is %s', async (smartAlerts, expected) => {
  const services = installAsGuest();
  updatePreferences({ smartAlerts });
  await renderApp(services, '/settings');
  expect(screen.getByText(expected)).toBeVisible();
});
