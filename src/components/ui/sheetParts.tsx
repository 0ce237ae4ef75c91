import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, motion } from '@/theme/tokens';

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="rounded-t-card border-t border-border bg-surface" />;
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center pb-1.5 pt-2.5">
      <View className="h-1 w-9 rounded-full bg-borderStrong" />
    </View>
  );
}

export function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
      style={[style, styles.backdrop]}
    />
  );
}

/** The look of every bottom sheet. The library's defaults hide the content from VoiceOver. */
export const sheetAppearanceProps = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  animationConfigs: motion.spring,
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
};

const styles = StyleSheet.create({ backdrop: { backgroundColor: colors.backdrop } });
