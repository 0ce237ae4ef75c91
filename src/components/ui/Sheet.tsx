import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/theme/tokens';
import { useBottomInset } from './insets';
import { registerOpenSheet } from './overlays';
import { SectionHeader } from './SectionHeader';
import { sheetAppearanceProps, SheetBackdrop } from './sheetParts';
import { hideToast } from './toast';
import { useAndroidBackHandler } from './useAndroidBackHandler';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** A `TextButton` at the right of the title. */
  trailing?: ReactNode;
  /** Rendered in a portal: contexts of the calling screen, such as a form's, don't reach it. */
  children: ReactNode;
}

/** A modal bottom sheet as tall as its content. */
export function Sheet({ isOpen, onClose, title, trailing, children }: SheetProps): ReactNode {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  // A sheet is above every screen, so it hides while sign-in or a deep link covers its own.
  const isShown = useIsFocused() && isOpen;
  useAndroidBackHandler(isShown, onClose);

  useEffect(() => (isShown ? registerOpenSheet() : undefined), [isShown]);

  useEffect(() => {
    if (isShown) {
      Keyboard.dismiss();
      // An earlier toast would cover the sheet's lowest controls.
      hideToast();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      // Dismissing a modal that is not presented would block its next presentation.
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isShown;
  }, [isShown]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      {...sheetAppearanceProps}
      backdropComponent={SheetBackdrop}
      topInset={insets.top + sizes.screenMargin}
      stackBehavior="push"
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-2 px-screenMargin"
          style={{ paddingBottom: bottomInset + 8 }}
        >
          <SectionHeader title={title} trailing={trailing} />
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
