import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useOrnamentPositions } from './ornament-layout';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

it("subtracts the home bar's inset from screenBottom only on iOS, where Mapbox adds it", () => {
  const { result } = renderHook(() => useOrnamentPositions(106), {
    wrapper: (props: PropsWithChildren) => <SafeAreaInsetsContext value={INSETS} {...props} />,
  });
  expect(result.current.logoPosition.bottom).toBe(Platform.OS === 'ios' ? 72 : 106);
});
