import { useTranslation } from 'react-i18next';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { showToast } from '@/components/ui/toast';
import { useRequireConnection } from '@/components/useRequireConnection';
import type { FavoriteItem } from './favoriteChanges';
import { useSetFavorite } from './useSetFavorite';

/** Returns an action that removes a favorite and offers Undo. */
export function useRemoveFavorite(): (favorite: FavoriteItem) => void {
  const { t } = useTranslation();
  const requireConnection = useRequireConnection();
  const setFavorite = useSetFavorite();
  return requireConnection(({ venue, isAvailable }: FavoriteItem) => {
    playSelectionHaptic();
    setFavorite({ venue, isFavorite: false });
    const undoAction = {
      label: t('favorites.undo'),
      onPress: () => setFavorite({ venue, isFavorite: true }),
    };
    // The server refuses to add a venue that is no longer published.
    showToast(t('favorites.removed'), { action: isAvailable ? undoAction : undefined });
  });
}
