import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/hooks/ui/use-colors';
import { PAGE_PADDING } from '@/tamagui.config';
import { IconButton } from './button';
import { ArrowRight } from './icons';
import { Row } from './layout';
import { useTabBarLayout } from './tab-bar-layout';
import { Text } from './text';

interface PageProps {
  title: string;
  titleAccessory?: ReactNode;
  /** A tab has a large title and ends above the tab bar. Any other page has a back button. */
  isTab?: boolean;
  children: ReactNode;
}

export function BackButton({ isFloating }: { isFloating?: boolean }): ReactNode {
  const { t } = useTranslation();
  const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
  return <IconButton icon={ArrowRight} label={t('common.back')} isFloating={isFloating} onPress={goBack} />;
}

/** Fills the screen, and shrinks to stay above the keyboard. */
export function Screen({ isFullBleed = false, children }: { isFullBleed?: boolean; children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: useColors().page, paddingTop: isFullBleed ? 0 : top }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

export function useContentStyle(isTab = false): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const { clearance } = useTabBarLayout();
  const paddingBottom = (isTab ? clearance : bottom) + PAGE_PADDING;
  return { paddingHorizontal: PAGE_PADDING, paddingTop: 8, paddingBottom };
}

/** A titled screen whose content scrolls by itself. */
export function PageFrame({ title, titleAccessory, isTab = false, children }: PageProps): ReactNode {
  return (
    <Screen>
      <Row paddingHorizontal={isTab ? PAGE_PADDING + 4 : 6} paddingTop={isTab ? 12 : 4} paddingBottom={4}>
        {!isTab && <BackButton />}
        <Text role="heading" variant={isTab ? 'heading' : 'title'}>
          {title}
        </Text>
        {titleAccessory}
      </Row>
      {children}
    </Screen>
  );
}

export function Page({ children, ...frame }: PageProps): ReactNode {
  const contentStyle = useContentStyle(frame.isTab);
  return (
    <PageFrame {...frame}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ ...contentStyle, gap: 10 }}>
        {children}
      </ScrollView>
    </PageFrame>
  );
}
