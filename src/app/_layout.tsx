import { View } from '@tamagui/core';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { TriangleAlert } from '@/components/ui/icons';
import { ToastHost } from '@/components/ui/toast-host';
import { useColors } from '@/hooks/ui/use-colors';
import { useAppSync } from '@/hooks/use-app-sync';
import { usePreferences } from '@/store/settings/use-preferences';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: retry };
  return (
    <View flex={1} justifyContent="center" backgroundColor="$page">
      <EmptyState icon={TriangleAlert} title={t('common.crashTitle')} body={t('common.crashBody')} action={action} />
    </View>
  );
}

function AppSync(): null {
  useAppSync();
  return null;
}

export default function RootLayout(): ReactNode {
  const hasOnboarded = usePreferences((state) => state.hasOnboarded);
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().page } }}>
        <Stack.Protected guard={hasOnboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="navigation" options={{ gestureEnabled: false }} />
        </Stack.Protected>
        <Stack.Protected guard={!hasOnboarded}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="location-permission" />
        </Stack.Protected>
      </Stack>
      {hasOnboarded && <AppSync />}
      <ToastHost />
    </>
  );
}
