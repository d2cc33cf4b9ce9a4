import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/services/services';
import { queryClient } from '@/store/query-client';
import { AppTheme } from './app-theme';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <AppTheme>{children}</AppTheme>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
