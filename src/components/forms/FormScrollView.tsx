import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { MIN_BOTTOM_INSET, useBottomInset } from '../ui/insets';

/** Leaves room for a field's error message between the field and the keyboard. */
const KEYBOARD_CLEARANCE = 56;

interface FormScrollViewProps {
  children: ReactNode;
  /** Classes of the content container. */
  className?: string;
  /** An `ActionBar`. It is pinned below the content and rises with the keyboard. */
  footer?: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** Scrolls the focused field above the keyboard. */
export function FormScrollView({
  children,
  className = 'gap-4 px-screenMargin pb-6 pt-2',
  footer,
  ref,
}: FormScrollViewProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the home indicator, so it may cover the footer's padding for it too.
  const coveredHeight = useBottomInset() - MIN_BOTTOM_INSET;
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={KEYBOARD_CLEARANCE + Math.max(footerHeight - coveredHeight, 0)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View className={className}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: coveredHeight }}>
          <View
            className="bg-background"
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}
