import type { TFunction } from 'i18next';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import type { MenuAction } from '@/components/ui/overlays';

/** Returns the menu actions that move the image at `index` among `imageCount` images. */
export function createMoveActions(
  t: TFunction,
  index: number,
  imageCount: number,
  moveTo: (toIndex: number) => void,
): MenuAction[] {
  return [
    index > 0 && { label: t('editor.images.makeCover'), icon: Star, onPress: () => moveTo(0) },
    index > 1 && {
      label: t('editor.images.moveEarlier'),
      icon: ArrowLeft,
      onPress: () => moveTo(index - 1),
    },
    index < imageCount - 1 && {
      label: t('editor.images.moveLater'),
      icon: ArrowRight,
      onPress: () => moveTo(index + 1),
    },
  ].filter(action => action !== false);
}
