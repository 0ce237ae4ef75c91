import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, getTint, typography } from '@/theme/tokens';

/** Android draws a selection in this exact color, where iOS lightens it and also tints the caret. */
const SELECTION_COLOR = Platform.select({
  android: getTint('accent', 0.35),
  default: colors.accent,
});

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input without a frame. `TextField` and `SearchField` draw the frame. */
export function Input({ className, style, ...props }: InputProps): ReactNode {
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.onSurfaceMuted}
      selectionColor={SELECTION_COLOR}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accentLight}
      maxFontSizeMultiplier={2}
      className={clsx('min-w-0 flex-1', className)}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // A line height would push the text of a single-line input off center on iOS.
  input: {
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
