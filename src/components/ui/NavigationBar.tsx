import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_OVERLAY_FONT_SCALE } from '@/theme/tokens';
import { IconButton, type IconButtonVariant } from './IconButton';
import { Text } from './Text';

interface BackButtonProps {
  variant?: IconButtonVariant;
  /** Shows a cross, for a screen that slides in from the bottom. */
  isClose?: boolean;
}

export function BackButton({ variant, isClose }: BackButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant={variant}
      icon={isClose ? X : ChevronLeft}
      label={isClose ? t('common.close') : t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

interface NavigationBarProps {
  title?: string;
  isClose?: boolean;
  trailing?: ReactNode;
}

export function NavigationBar({ title, isClose, trailing }: NavigationBarProps): ReactNode {
  return (
    <View className="min-h-navigationBar flex-row items-center gap-2 px-floatingMargin">
      <BackButton isClose={isClose} />
      {title ? (
        <Text
          role="heading"
          variant="heading3"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          className="flex-1 text-center"
        >
          {title}
        </Text>
      ) : (
        <View className="flex-1" />
      )}
      <View className="min-w-touchTarget flex-row justify-end gap-2">{trailing}</View>
    </View>
  );
}
