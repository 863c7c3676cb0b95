import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { i18n } from '@/i18n';
import { registerOpenSheet } from '@/stores/sheetStore';
import { COMPACT_FONT_SCALE } from '@/theme/tokens';

import { IsInSheetContext } from './BaseTextInput';
import { IconButton } from './Button';
import { Layer } from './Layer';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

const ANIMATION = { duration: 250 };
const TOP_MARGIN = 24;
const HANDLE_HEIGHT = 14;

function ClosingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={i18n.t('common.closeSheet')}
      accessibilityHint={i18n.t('common.closeSheet')}
    />
  );
}

function InertBackdrop({ style }: BottomSheetBackdropProps): ReactElement {
  return <View style={[style, { backgroundColor: 'black', opacity: 0.6 }]} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="rounded-t-card bg-card" />;
}

function SheetHandle(): ReactElement {
  return <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-muted" />;
}

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** False keeps the sheet open on a swipe or a tap outside it. */
  isDismissible?: boolean;
  /** The main action. It stays in view when the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

function PresentedSheet({
  title,
  subtitle,
  onClose,
  isDismissible = true,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const modal = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const maxHeight = height - insets.top - TOP_MARGIN;
  const sheetId = useId();
  const renderContainer = useCallback(
    (props: PropsWithChildren) => <Layer sheetId={sheetId} {...props} />,
    [sheetId],
  );

  useEffect(() => registerOpenSheet(sheetId), [sheetId]);
  useEffect(() => {
    isMounted.current = true;
    Keyboard.dismiss();
    const sheet = modal.current;
    sheet?.present();
    return () => {
      isMounted.current = false;
      // BottomSheetModal stays on screen if it unmounts before its opening animation starts.
      sheet?.dismiss();
    };
  }, []);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      backdropComponent={isDismissible ? ClosingBackdrop : InertBackdrop}
      backgroundComponent={SheetBackground}
      containerComponent={renderContainer}
      handleComponent={SheetHandle}
      enablePanDownToClose={isDismissible}
      keyboardBlurBehavior="restore"
      maxDynamicContentSize={maxHeight}
      stackBehavior="push"
      topInset={insets.top}
      // An unmounted sheet also reports its dismissal, possibly after its successor has opened.
      onDismiss={() => isMounted.current && onClose()}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        className="shrink grow"
      >
        <SheetScrollView maxHeight={maxHeight - HANDLE_HEIGHT} footer={footer}>
          <View className="-mr-2 flex-row items-start pl-10">
            <View className="flex-1 py-3">
              <Text
                variant="section"
                weight="bold"
                role="heading"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                className="text-center"
              >
                {title}
              </Text>
            </View>
            <IconButton isPlain icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {subtitle ? (
            <View pointerEvents="none" className="-mt-6">
              <Text variant="secondary" className="text-center">
                {subtitle}
              </Text>
            </View>
          ) : null}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </SheetScrollView>
      </View>
    </BottomSheetModal>
  );
}

/** A bottom sheet that is open while it is mounted. Its content has no screen's route context. */
export function Sheet(props: SheetProps): ReactElement | null {
  // A link or a notification can open another screen, which the sheet would cover.
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}
