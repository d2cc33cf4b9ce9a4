import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { noop } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/hooks/ui/use-colors';
import { IconButton } from './button';
import { X } from './icons';
import { Row } from './layout';
import { Text } from './text';

export interface SheetControl {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControl {
  title: string | undefined;
  /** When false, the screen behind stays bright and usable. */
  isModal?: boolean;
  children: ReactNode;
}

const MAX_HEIGHT_FRACTION = 0.85;

/** Receives the y coordinate of an open sheet's top edge in the window, and `Infinity` when it closes. */
export const SheetTopContext = createContext<(top: number) => void>(noop);

/** Its content is mounted anew each time it opens, and stays as it was while the sheet slides away. */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, isModal = true, onClose } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const windowHeight = useWindowDimensions().height;
  const contentBottom = windowHeight - useSafeAreaInsets().bottom;
  const reportTop = use(SheetTopContext);
  const sheetRef = useRef<TrueSheet>(null);
  const [shownProps, setShownProps] = useState<SheetProps | null>(null);
  const isFocused = useIsFocused();
  if (isFocused && isOpen && shownProps !== props) setShownProps(props);
  // When another screen opens, TrueSheet hides a mounted sheet without an event, and presents it again on return.
  if (!isFocused && shownProps) setShownProps(null);

  useEffect(() => {
    if (!isOpen) void sheetRef.current?.dismiss();
  }, [isOpen]);

  function reportClosing(): void {
    reportTop(Infinity);
    if (isOpen) onClose();
  }

  const handleBlur = useEffectEvent(reportClosing);
  useEffect(() => {
    if (!isFocused) handleBlur();
  }, [isFocused]);

  /** TrueSheet ignores `dismiss` until the presentation has finished. */
  function handlePresentation(): void {
    if (!isOpen) void sheetRef.current?.dismiss();
  }

  function handleDismissal(): void {
    setShownProps(null);
    reportClosing();
  }

  if (!shownProps) return null;
  return (
    <TrueSheet
      ref={sheetRef}
      detents={['auto']}
      initialDetentIndex={0}
      dimmed={isModal}
      cornerRadius={28}
      backgroundColor={colors.surface}
      grabberOptions={{ color: colors.border, adaptive: false }}
      accessibilityOptions={{ grabberLabel: t('common.sheetHandle'), paneTitle: shownProps.title }}
      onDidPresent={handlePresentation}
      onDidDismiss={handleDismissal}
    >
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: windowHeight * MAX_HEIGHT_FRACTION }}
        onLayout={({ nativeEvent }) => reportTop(contentBottom - nativeEvent.layout.height)}
        contentContainerStyle={{ gap: 12, padding: 20 }}
      >
        <Row>
          <Text role="heading" variant="title" flex={1}>
            {shownProps.title}
          </Text>
          <IconButton icon={X} color="textMuted" label={t('common.close')} onPress={onClose} />
        </Row>
        {shownProps.children}
      </ScrollView>
    </TrueSheet>
  );
}
