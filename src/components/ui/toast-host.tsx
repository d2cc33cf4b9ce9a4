import type { ViewProps } from '@tamagui/core';
import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { hideToast, useToast } from '@/store/ui/use-toast';
import { FLOATING_SHADOW } from '@/tamagui.config';
import { TextButton } from './button';
import { Row } from './layout';
import { useTabBarLayout } from './tab-bar-layout';
import { Text } from './text';

const VISIBLE_MS = 4500;
const VISIBLE_WITH_ACTION_MS = 8000;
/** The screens that render `InlineToast`, because their main controls are at the bottom. */
const INLINE_TOAST_PATHNAMES = ['/', '/navigation'];

function ToastBar(layout: Pick<ViewProps, 'position' | 'left' | 'right' | 'bottom'>): ReactNode {
  const toast = useToast((state) => state.toast);

  function runAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  if (!toast) return null;
  return (
    <Row
      {...layout}
      testID="toast"
      minHeight={52}
      paddingHorizontal={16}
      backgroundColor="$text"
      borderRadius="$card"
      boxShadow={FLOATING_SHADOW}
      pointerEvents={toast.action ? 'auto' : 'none'}
    >
      <Text flex={1} color="$page" paddingVertical={10}>
        {toast.message}
      </Text>
      {toast.action && <TextButton label={toast.action.label} color="accentSoft" onPress={runAction} />}
    </Row>
  );
}

/** A child for the `TopOverlay` of a screen in `INLINE_TOAST_PATHNAMES`. */
export function InlineToast(): ReactNode {
  return useIsFocused() ? <ToastBar /> : null;
}

export function ToastHost(): ReactNode {
  const toast = useToast((state) => state.toast);
  const isInline = INLINE_TOAST_PATHNAMES.includes(usePathname());
  const { clearance } = useTabBarLayout();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return isInline ? null : <ToastBar position="absolute" left={16} right={16} bottom={clearance + 28} />;
}
