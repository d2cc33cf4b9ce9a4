import { act, screen } from 'expo-router/testing-library';
import { startNavigation } from '@/store/navigation/navigation-session';
import { showToast } from '@/store/ui/use-toast';
import { installAsGuest, renderApp } from '@test/support/render-app';
import { getKerbPoint, planRound } from '@test/support/round';

it.each(['/', '/navigation'])('lays a toast out among the banners of %s', async (pathname) => {
  const services = installAsGuest();
  const round = planRound([getKerbPoint(2000)]);
  if (pathname === '/navigation') startNavigation(services, round.route, round.destination, round);
  await renderApp(services, pathname);
  act(() => showToast('تم'));
  expect(screen.getByTestId('toast')).not.toHaveStyle({ position: 'absolute' });
});

it('floats a toast over a list screen', async () => {
  await renderApp(installAsGuest(), '/settings');
  act(() => showToast('تم'));
  expect(screen.getByTestId('toast')).toHaveStyle({ position: 'absolute' });
});
