import '@/i18n';
import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { AppProviders } from '@/components/app-providers';
import type { Services } from '@/services/services';
import { connectStores } from '@/store/connect-stores';
import { createBackgroundHandlers } from '@/tasks/background-handlers';

/** Connects the stores and the background tasks to `services`, and returns the root component. */
export function startApp(services: Services): ComponentType {
  connectStores(services);
  services.background.defineTasks(createBackgroundHandlers(services));
  const routes = require.context('./app');

  return function App(): ReactNode {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
