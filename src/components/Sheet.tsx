import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import React, { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services/services-context';
import { usePalette, useThemeScheme } from '../theme/theme';
import { ThemeProvider } from '../theme/ThemeProvider';
import { useHideScreens } from './SheetHost';
import { Text } from './Text';

const CORNER_RADII = {
  borderTopLeftRadius: 28,
  borderTopRightRadius: 28,
};
/** The sheet follows only vertical drags, so a slider or a strip inside it keeps horizontal ones. */
const DRAG_THRESHOLD: [number, number] = [-10, 10];

// The library's own background and handle are adjustable controls with English labels.
function SheetBackground({
  style,
}: BottomSheetBackgroundProps): React.JSX.Element {
  return <View className="pointer-events-none" style={style} />;
}

function SheetHandle(): React.JSX.Element {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-8 rounded-full bg-muted" />
    </View>
  );
}

export interface SheetProps {
  isOpen: boolean;
  /** The user dismissed the sheet: by a swipe, the backdrop or Android's Back. */
  onClose(): void;
  title: string;
  headerAction?: React.ReactNode;
  isBackdropDimmed?: boolean;
  /** Rendered in a portal, outside the screen's navigation context. */
  children: React.ReactNode;
}

export function Sheet({
  isOpen,
  onClose,
  title,
  headerAction,
  isBackdropDimmed = true,
  children,
}: SheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { device } = useServices();
  const scheme = useThemeScheme();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useHideScreens(isOpen);

  useEffect(() => {
    if (isOpen) {
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  useEffect(
    () => (isOpen ? device.subscribeToBackPress(onClose) : undefined),
    [device, isOpen, onClose],
  );

  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={isBackdropDimmed ? 0.6 : 0}
        accessibilityLabel={t('common.dismiss')}
        accessibilityHint=""
      />
    ),
    [isBackdropDimmed, t],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top}
      activeOffsetY={DRAG_THRESHOLD}
      failOffsetX={DRAG_THRESHOLD}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      onDismiss={handleDismiss}
      backdropComponent={renderBackdrop}
      backgroundStyle={{
        backgroundColor: palette.card,
        ...CORNER_RADII,
      }}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <ThemeProvider scheme={scheme} className="grow">
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            className="px-5"
            style={{ paddingBottom: insets.bottom + 16 }}
          >
            <View className="mb-2 min-h-11 flex-row items-center justify-between gap-3">
              <Text role="heading" variant="heading" className="shrink">
                {title}
              </Text>
              {headerAction}
            </View>
            {children}
          </View>
        </ThemeProvider>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
