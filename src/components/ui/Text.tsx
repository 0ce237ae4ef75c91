import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography, type ColorName } from '@/theme/tokens';

export type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const variantStyles = StyleSheet.create(typography);

/** Larger type grows less than body text, so that one long word still fits the screen's width. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  numeral: 1.2,
  display: 1.2,
  heading1: 1.4,
  heading2: 1.6,
  heading3: 1.75,
  lead: 1.65,
  article: 1.75,
};

export function Text({
  variant = 'body',
  color = 'onSurface',
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[variantStyles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
