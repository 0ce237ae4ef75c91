import { useTranslation } from 'react-i18next';
import type { Scene } from '@/api/generated/types.gen';
import { useLocalize } from '@/i18n/localize';
import { EMPTY_TEXT } from '../form/translations';

/** Returns a function that names a scene by its title, or by its position while it has none. */
export function useSceneName(scenes: Scene[]): (sceneId: string) => string {
  const { t } = useTranslation();
  const localize = useLocalize();
  return sceneId => {
    const index = scenes.findIndex(scene => scene.id === sceneId);
    return (
      localize(scenes[index]?.title ?? EMPTY_TEXT).text ||
      t('editor.tour.untitledScene', { position: index + 1 })
    );
  };
}
