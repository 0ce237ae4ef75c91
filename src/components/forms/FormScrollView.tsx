import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** Leaves room for a field's error message between the field and the keyboard. */
const KEYBOARD_CLEARANCE = 56;

interface FormScrollViewProps {
  children: ReactNode;
  /** Classes of the content container. */
  className?: string;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** Scrolls the focused field above the keyboard. */
export function FormScrollView({
  children,
  className = 'gap-4 px-screenMargin pb-6 pt-2',
  ref,
}: FormScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      <View className={className}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
