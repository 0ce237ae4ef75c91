import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, MAX_OVERLAY_FONT_SCALE } from '@/theme/tokens';
import { FavoriteCard, type FavoriteCardProps } from './FavoriteCard';

/** A card whose swipe to the left reveals Remove. */
export function SwipeableFavorite({ favorite, onRemove }: FavoriteCardProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function renderRemoveAction(): ReactNode {
    return (
      <View className="w-23">
        {/* Extends under the card, to fill the space beside its rounded corners. */}
        <View className="absolute inset-y-0 -left-14 right-0 rounded-r-card bg-dangerFill" />
        <Touchable
          aria-hidden={!isOpen}
          disabled={!isOpen}
          onPress={onRemove}
          className="flex-1 items-center justify-center gap-1.5"
        >
          <Icon icon={Trash} color="onDangerFill" />
          <Text
            variant="smallStrong"
            color="onDangerFill"
            maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          >
            {t('favorites.removeShort')}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderRemoveAction}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.card}
    >
      <FavoriteCard favorite={favorite} onRemove={onRemove} />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible', marginBottom: sizes.screenMargin / 2 },
  // Opaque, because the card is translucent while pressed.
  card: { backgroundColor: colors.background, borderRadius: radii.card },
});
